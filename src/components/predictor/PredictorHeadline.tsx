import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PaletteColor } from '../../theme';
import { ProgressRing } from '../charts/ProgressRing';
import { AppText } from '../common/AppText';
import { HorizontalStack, VerticalStack } from '../common/Stacks';

interface Props {
  headline: string;
  explanation: string;
  ring: { fraction: number; color: PaletteColor; accessibilityLabel: string };
  /** Centered in the ring. */
  children: ReactNode;
}

export function PredictorHeadline({ headline, explanation, ring, children }: Props): ReactElement {
  return (
    <HorizontalStack gap={16}>
      <View accessible role="img" aria-label={ring.accessibilityLabel}>
        <ProgressRing size={100} fraction={ring.fraction} color={ring.color}>
          {children}
        </ProgressRing>
      </View>
      <VerticalStack fills gap={2} aria-live="polite">
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {explanation}
        </AppText>
      </VerticalStack>
    </HorizontalStack>
  );
}
