import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FACTOR_NAMES } from '../../domain/patterns/groupLabels';
import { computeSuccessScore } from '../../domain/patterns/predictor';
import { formatSample } from '../../domain/patterns/successRates';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme';
import type { PatternGroup, PredictorFactor } from '../../types/patterns';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  factor: PredictorFactor;
  /** Undefined when the factor is left out of the score. */
  group: PatternGroup | undefined;
  isOverridden: boolean;
  onPress(): void;
}

const CAPTION_PROPS = {
  variant: 'caption',
  numberOfLines: 2,
  maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
} as const;

function formatShortLabel(factor: PredictorFactor, group: PatternGroup, isOverridden: boolean): string {
  if (factor === 'wind' && group.key !== 'calm') return `${group.key} wind`;
  if (factor === 'moon' && !isOverridden) return FACTOR_NAMES.moon;
  if (factor === 'spot' && !isOverridden) return 'This spot';
  return group.label;
}

export function FactorButton({ factor, group, isOverridden, onPress }: Props): ReactElement {
  const score = group && computeSuccessScore([group]);
  const sample = group && formatSample(group);
  const spokenValue = group ? `${group.label}, scores ${score}, ${sample}` : 'not set';
  return (
    <PressTarget
      aria-label={`${FACTOR_NAMES[factor]}: ${spokenValue}`}
      accessibilityHint="Sets this condition by hand"
      onPress={onPress}
      style={styles.button}
    >
      <HorizontalStack gap={2}>
        <AppText variant="figure" color={isOverridden ? 'secondary' : 'onSurface'}>
          {score ?? '–'}
        </AppText>
        <AppIcon icon={isOverridden ? 'pencil' : 'chevron-down'} size={16} color="secondary" />
      </HorizontalStack>
      <AppText {...CAPTION_PROPS} color="onSurfaceVariant">
        {group ? formatShortLabel(factor, group, isOverridden) : FACTOR_NAMES[factor]}
      </AppText>
      <AppText {...CAPTION_PROPS} color="caption">
        {sample ?? 'Not set'}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'flex-start', minHeight: MIN_TARGET_SIZE },
});
