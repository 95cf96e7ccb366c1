import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette } from '../../theme';
import { AppIcon, type IconSource } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { SELECTED_STYLE } from '../common/ChoiceChip';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';

export interface LocationSummary {
  icon: IconSource;
  title: string;
  description: string;
}

interface Props {
  summary: LocationSummary | null;
  isLocating: boolean;
}

const UNSET_SUMMARY: LocationSummary = {
  icon: 'map-marker-question-outline',
  title: 'No location yet',
  description: 'Tap Here, or pick it on the map',
};
const LOCATING_SUMMARY: LocationSummary = {
  icon: 'crosshairs-gps',
  title: 'Finding you…',
  description: 'Carry on. Save waits for the fix.',
};

export function LocationSummaryCard({ summary, isLocating }: Props): ReactElement {
  const { icon, title, description } = isLocating ? LOCATING_SUMMARY : (summary ?? UNSET_SUMMARY);
  const isSelected = summary !== null && !isLocating;
  return (
    <HorizontalStack
      accessible
      role="group"
      aria-label={`Location: ${title}, ${description}`}
      aria-live="polite"
      gap={12}
      style={[styles.card, isSelected && SELECTED_STYLE]}
    >
      <AppIcon icon={icon} color={isSelected ? 'onSurface' : 'caption'} />
      <VerticalStack fills>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={isSelected ? 'onSurface' : 'caption'}>
          {description}
        </AppText>
      </VerticalStack>
      {isLocating && <ActivityIndicator aria-hidden color={palette.primary} />}
      {isSelected && <AppIcon icon="check-circle" size={22} />}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, minHeight: 60, paddingHorizontal: 15, paddingVertical: 8 },
});
