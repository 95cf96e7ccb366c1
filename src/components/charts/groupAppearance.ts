import { describeOutcomes, formatSuccessPct, hasSufficientSample } from '../../domain/patterns/successRates';
import type { PaletteColor } from '../../theme';
import type { PatternGroup } from '../../types/patterns';

/** The props of every chart of success rates. */
export interface RateChartProps {
  groups: PatternGroup[];
  bestGroup: PatternGroup | null;
  onSelectGroup(group: PatternGroup): void;
}

export function getGroupFillColor(group: { tripCount: number }, isBest: boolean): PaletteColor {
  if (!hasSufficientSample(group)) return 'outline';
  return isBest ? 'primary' : 'chartBar';
}

export function getGroupTextColor(group: PatternGroup): PaletteColor {
  return hasSufficientSample(group) ? 'onSurface' : 'caption';
}

export function formatGroupAccessibilityLabel(group: PatternGroup): string {
  if (group.tripCount === 0) return `${group.label}, no trips yet`;
  const caveat = hasSufficientSample(group) ? '' : ', too few to judge';
  return `${group.label}, ${formatSuccessPct(group)}, ${describeOutcomes(group)}${caveat}`;
}
