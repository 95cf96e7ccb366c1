import type { OutcomeCounts, PatternGroup } from '../../types/patterns';
import { formatCountedNoun, formatInteger } from '../text';

export const MIN_SAMPLE_SIZE = 3;

export function hasSufficientSample({ tripCount }: { tripCount: number }): boolean {
  return tripCount >= MIN_SAMPLE_SIZE;
}

/** Returns the unrounded percentage, or 0 when `tripCount` is 0. */
export function getSuccessPct({ successCount, tripCount }: OutcomeCounts): number {
  return tripCount === 0 ? 0 : (successCount * 100) / tripCount;
}

/** Returns "82%". */
export function formatSuccessPct(counts: OutcomeCounts): string {
  return `${Math.round(getSuccessPct(counts))}%`;
}

/** Returns "9 of 11", or "No trips". */
export function formatSample({ successCount, tripCount }: OutcomeCounts): string {
  if (tripCount === 0) return 'No trips';
  return `${formatInteger(successCount)} of ${formatInteger(tripCount)}`;
}

/** Returns "9 of 11 trips paid off", or "No trips yet". */
export function describeOutcomes({ successCount, tripCount }: OutcomeCounts): string {
  if (tripCount === 0) return 'No trips yet';
  return `${formatInteger(successCount)} of ${formatCountedNoun(tripCount, 'trip')} paid off`;
}

/** Returns the groups that have trips: sufficient samples first, then by rate, then by `tripCount`. */
export function rankGroups(groups: readonly PatternGroup[]): PatternGroup[] {
  return groups
    .filter(group => group.tripCount > 0)
    .sort(
      (first, second) =>
        Number(hasSufficientSample(second)) - Number(hasSufficientSample(first)) ||
        getSuccessPct(second) - getSuccessPct(first) ||
        second.tripCount - first.tripCount,
    );
}

/** Returns null when no group has both a sufficient sample and a success. */
export function findBestGroup(groups: readonly PatternGroup[]): PatternGroup | null {
  return rankGroups(groups).find(group => hasSufficientSample(group) && group.successCount > 0) ?? null;
}
