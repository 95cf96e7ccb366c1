import {
  PREDICTOR_FACTORS,
  type FactorKeys,
  type ObservedConditions,
  type OutcomeCounts,
  type PatternGroup,
  type PatternTotals,
  type PredictorFactor,
  type PredictorHistory,
} from '../../types/patterns';

export const MIN_HISTORY_TRIP_COUNT = 5;

export interface FactorMatch {
  factor: PredictorFactor;
  group: PatternGroup;
}

export interface RankedSpot {
  group: PatternGroup;
  score: number;
}

export function countMissingTrips({ tripCount, pendingTripCount }: PatternTotals): number {
  return Math.max(0, MIN_HISTORY_TRIP_COUNT - tripCount - pendingTripCount);
}

export function toFactorKeys({ windDir, moonBand, pressureTrend, spotId }: ObservedConditions): FactorKeys {
  return { wind: windDir, moon: String(moonBand), pressureTrend, spot: spotId };
}

/** Returns the mean of (successCount + 1) / (tripCount + 2) over a non-empty list, × 100, rounded half up. */
export function computeSuccessScore(factorCounts: readonly OutcomeCounts[]): number {
  // The sum is an exact fraction: in floating point, the mean of 1/2, 1/2, 1/2 and 4/5 rounds to 57, not 58.
  let numerator = 0n;
  let denominator = 1n;
  for (const { successCount, tripCount } of factorCounts) {
    numerator = numerator * BigInt(tripCount + 2) + BigInt(successCount + 1) * denominator;
    denominator *= BigInt(tripCount + 2);
  }
  const meanDenominator = denominator * BigInt(factorCounts.length);
  return Number((100n * numerator + meanDenominator / 2n) / meanDenominator);
}

/** Omits a factor whose key is null or names a deleted spot. */
export function matchFactors({ groupsByFactor }: PredictorHistory, factorKeys: FactorKeys): FactorMatch[] {
  return PREDICTOR_FACTORS.flatMap(factor => {
    const group = groupsByFactor[factor].find(({ key }) => key === factorKeys[factor]);
    return group ? [{ factor, group }] : [];
  });
}

/** Scores every spot under the other three `factorKeys`, highest first. */
export function rankSpotsByScore(history: PredictorHistory, factorKeys: FactorKeys): RankedSpot[] {
  const sharedGroups = matchFactors(history, { ...factorKeys, spot: null }).map(match => match.group);
  return history.groupsByFactor.spot
    .map(group => ({ group, score: computeSuccessScore([...sharedGroups, group]) }))
    .sort((first, second) => second.score - first.score || second.group.tripCount - first.group.tripCount);
}
