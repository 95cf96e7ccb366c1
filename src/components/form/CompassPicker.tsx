import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIRECTION_NAMES } from '../../data/enumLabels';
import { getPolarOffset } from '../../domain/arithmetic';
import { capitalizeFirst } from '../../domain/text';
import { toBearingDeg } from '../../domain/wind';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TARGET_SIZE, palette, radii } from '../../theme';
import type { WindDirection } from '../../types/enums';
import { AppText } from '../common/AppText';
import { SELECTED_STYLE } from '../common/ChoiceChip';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CARD_STYLE } from '../common/SurfaceCard';

interface Props {
  /** Precedes the direction's name, as in "Wind from". */
  label: string;
  options: readonly WindDirection[];
  value: WindDirection | null;
  hint: string;
  onChange(value: WindDirection | null): void;
}

const RING_RADIUS = 72;

export function CompassPicker({ label, options, value, hint, onChange }: Props): ReactElement {
  function renderOption(option: WindDirection): ReactElement {
    const { x, y } = option === 'calm' ? { x: 0, y: 0 } : getPolarOffset(toBearingDeg(option), RING_RADIUS);
    const isSelected = option === value;
    return (
      <PressTarget
        key={option}
        role="radio"
        aria-label={capitalizeFirst(DIRECTION_NAMES[option])}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : option)}
        style={[styles.point, { left: RING_RADIUS + x, top: RING_RADIUS + y }, isSelected && SELECTED_STYLE]}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {capitalizeFirst(option)}
        </AppText>
      </PressTarget>
    );
  }

  return (
    <HorizontalStack wraps gap={16} style={styles.card}>
      <View role="radiogroup" aria-label={label} style={styles.dial}>
        <View style={styles.ring} />
        {options.map(renderOption)}
      </View>
      <VerticalStack gap={2} style={styles.summary}>
        <AppText variant="caption" color="caption">
          {label}
        </AppText>
        <AppText
          variant="figure"
          color={value ? 'onSurface' : 'caption'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value ? capitalizeFirst(DIRECTION_NAMES[value]) : 'Not set'}
        </AppText>
        <AppText variant="caption" color="caption">
          {hint}
        </AppText>
      </VerticalStack>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, justifyContent: 'center', padding: 12 },
  dial: { padding: MIN_TARGET_SIZE / 2 },
  ring: {
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
  },
  point: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.surfaceVariant,
    backgroundColor: palette.surfaceVariant,
  },
  summary: { flexGrow: 1, flexBasis: 108 },
});
