import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import { applyOpacity, palette } from '../../theme';
import type { ProFeature } from '../../types/enums';
import type { IconSource } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CARD_ROW_STYLE } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';

interface Props {
  feature: ProFeature;
  icon: IconSource;
  title: string;
  description: string;
  onUpgraded?(): void;
}

/** Stands in for any Pro feature on the free tier, and opens the paywall. */
export function LockedFeatureCard({ feature, icon, title, description, onUpgraded }: Props): ReactElement {
  const promptUpgrade = useUpgradePrompt();
  return (
    <PressTarget
      aria-label={`${title}, unlock with Pro`}
      accessibilityHint={description}
      onPress={() => promptUpgrade(feature, onUpgraded)}
      style={styles.card}
    >
      <IconDisc icon={icon} size={44} />
      <VerticalStack fills gap={2}>
        <HorizontalStack>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <TintedBadge icon="lock" label="Pro" color="primary" />
        </HorizontalStack>
        <AppText variant="caption" color="caption">
          {description}
        </AppText>
      </VerticalStack>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_ROW_STYLE, borderColor: applyOpacity(palette.primary, 0.22) },
  title: { flex: 1 },
});
