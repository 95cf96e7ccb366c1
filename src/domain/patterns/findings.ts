// The sentence with which each Patterns card states its result.
import type { SuccessRule, UnitSystem } from '../../types/enums';
import type { HourlySightings, OutcomeCounts, PatternGroup, TripPressurePoint } from '../../types/patterns';
import { formatCountedNoun, formatInteger } from '../text';
import { formatMeasurement } from '../units/measurementLabels';
import {
  describeOutcomes,
  findBestGroup,
  formatSuccessPct,
  getSuccessPct,
  hasSufficientSample,
  MIN_SAMPLE_SIZE,
} from './successRates';

/** Reads as one sentence: "<headline>: <evidence>". */
export interface Finding {
  headline: string;
  evidence: string;
}

const INSUFFICIENT_SAMPLE_HEADLINE = 'Too early to call';

export const SUCCESS_RULE_DESCRIPTIONS: Record<SuccessRule, string> = {
  harvestOrSighting: 'A trip pays off with a harvest, or a sighting of the species you were after.',
  harvestOnly: 'A trip pays off only with a harvest, as you chose in Settings.',
};

export function describeBreakdown(groups: readonly PatternGroup[], totals: OutcomeCounts): Finding {
  const comparableGroups = groups.filter(hasSufficientSample);
  if (comparableGroups.length === 0) {
    return {
      headline: INSUFFICIENT_SAMPLE_HEADLINE,
      evidence: `none of these has ${MIN_SAMPLE_SIZE} trips yet.`,
    };
  }
  const bestGroup = findBestGroup(groups);
  if (!bestGroup) {
    return {
      headline: 'No leader yet',
      evidence: `nothing with ${MIN_SAMPLE_SIZE} or more trips has paid off.`,
    };
  }
  if (comparableGroups.length === 1) {
    return {
      headline: bestGroup.label,
      evidence: `${describeOutcomes(bestGroup)}. Nothing else has ${MIN_SAMPLE_SIZE} trips to compare.`,
    };
  }
  const leaders = comparableGroups.filter(group => getSuccessPct(group) === getSuccessPct(bestGroup));
  return {
    headline: `${bestGroup.label} ${leaders.length > 1 ? 'ties for the lead' : 'leads'}`,
    evidence: `${describeOutcomes(bestGroup)}, against ${formatSuccessPct(totals)} overall.`,
  };
}

/** Returns "7–8 AM" or "11 AM–12 PM" for the `hour`, in [0, 23], that starts the range. */
export function formatHourRange(hour: number): string {
  const getPeriod = (value: number): string => (value % 24 < 12 ? 'AM' : 'PM');
  const startPeriod = getPeriod(hour) === getPeriod(hour + 1) ? '' : ` ${getPeriod(hour)}`;
  return `${hour % 12 || 12}${startPeriod}–${(hour % 12) + 1} ${getPeriod(hour + 1)}`;
}

/** Returns the hour with the most animals among those with a sufficient sample, or null. */
export function findPeakHour(hours: readonly HourlySightings[]): HourlySightings | null {
  return (
    hours.filter(hasSufficientSample).sort((first, second) => second.animalCount - first.animalCount)[0] ??
    null
  );
}

export function describeHourlySightings(hours: readonly HourlySightings[]): Finding {
  const animals = formatCountedNoun(
    hours.reduce((sum, { animalCount }) => sum + animalCount, 0),
    'animal',
  );
  const peak = findPeakHour(hours);
  if (!peak) {
    return {
      headline: INSUFFICIENT_SAMPLE_HEADLINE,
      evidence: `${animals} seen, but no hour has sightings from ${MIN_SAMPLE_SIZE} trips yet.`,
    };
  }
  return {
    headline: `${formatHourRange(peak.hour)} is your best hour`,
    evidence: `${formatInteger(peak.animalCount)} of ${animals} seen, on ${formatCountedNoun(peak.tripCount, 'trip')}.`,
  };
}

function formatMeanPressure(points: readonly TripPressurePoint[], units: UnitSystem): string {
  const meanHpa = points.reduce((sum, point) => sum + point.pressureHpa, 0) / points.length;
  return formatMeasurement(meanHpa, 'pressure', units);
}

/** `points` is not empty. */
export function describeTripPressures(points: readonly TripPressurePoint[], units: UnitSystem): Finding {
  const successes = points.filter(point => point.isSuccess);
  const failures = points.filter(point => !point.isSuccess);
  const headline = `Your last ${formatCountedNoun(points.length, 'reading')}`;
  if (Math.min(successes.length, failures.length) < MIN_SAMPLE_SIZE) {
    const outcomes = describeOutcomes({ successCount: successes.length, tripCount: points.length });
    return { headline, evidence: `pressure averaged ${formatMeanPressure(points, units)}, and ${outcomes}.` };
  }
  const successMean = `${formatMeanPressure(successes, units)} on the ${successes.length} trips that paid off`;
  const failureMean = `${formatMeanPressure(failures, units)} on the other ${failures.length}`;
  return { headline, evidence: `pressure averaged ${successMean}, and ${failureMean}.` };
}
