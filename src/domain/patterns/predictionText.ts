import type { OutcomeCounts } from '../../types/patterns';
import { formatCountedNoun } from '../text';
import { formatGroupTitle } from './groupLabels';
import { computeSuccessScore, type FactorMatch } from './predictor';
import { formatSample, hasSufficientSample } from './successRates';

const USUAL_SCORE_TOLERANCE = 4;

interface PredictionText {
  headline: string;
  explanation: string;
}

/** `direction` is 1 for the factor furthest above `usualScore`, and -1 for the one furthest below. */
function describeStrongestFactor(matches: FactorMatch[], usualScore: number, direction: 1 | -1): string {
  const getEffect = ({ group }: FactorMatch): number =>
    (computeSuccessScore([group]) - usualScore) * direction;
  const [strongest] = matches
    .filter(match => hasSufficientSample(match.group) && getEffect(match) > 0)
    // Smoothing can lift a group with no successes above a low usualScore.
    .filter(match => direction === -1 || match.group.successCount > 0)
    .sort((first, second) => getEffect(second) - getEffect(first));
  if (!strongest) return 'No one factor stands out yet.';
  const title =
    strongest.factor === 'spot' ? 'This spot' : formatGroupTitle(strongest.factor, strongest.group);
  return `${title} ${direction === 1 ? 'helps' : 'hurts'} most: ${formatSample(strongest.group)} paid off.`;
}

function describeScoreDifference(difference: number): string {
  if (Math.abs(difference) <= USUAL_SCORE_TOLERANCE) return 'About as usual';
  return difference > 0 ? 'Better than usual' : 'Slower than usual';
}

/** Compares `score` with the rate of `totals`, smoothed as the factors are. */
export function describePrediction(
  score: number,
  matches: FactorMatch[],
  totals: OutcomeCounts,
): PredictionText {
  const trips = formatCountedNoun(totals.tripCount, 'trip');
  if (totals.successCount === 0) {
    return {
      headline: 'Too early to tell',
      explanation: `None of your ${trips} has paid off yet, so the score only favors what you've tried least.`,
    };
  }
  const usualScore = computeSuccessScore([totals]);
  const strongestFactor = describeStrongestFactor(matches, usualScore, score >= usualScore ? 1 : -1);
  return {
    headline: describeScoreDifference(score - usualScore),
    explanation: `Your usual is ${usualScore}, from ${trips}. ${strongestFactor}`,
  };
}
