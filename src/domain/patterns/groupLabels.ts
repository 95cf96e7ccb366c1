import { DIRECTION_NAMES } from '../../data/enumLabels';
import { HUNTING_METHODS, PRESSURE_TRENDS, STAND_TYPES, WIND_DIRECTIONS } from '../../types/enums';
import type { PatternDimension, PatternGroup, PredictorFactor } from '../../types/patterns';
import { MOON_BAND_NAMES } from '../astronomy/moonPhase';
import { capitalizeFirst } from '../text';
import { formatSeasonYears } from '../time/seasons';

export type GroupIdentity = Pick<PatternGroup, 'key' | 'label'>;

function describeEnumValue(key: string): GroupIdentity {
  return { key, label: capitalizeFirst(key) };
}

/** The groups of each dimension whose values do not depend on the journal. */
export const FIXED_GROUPS: Record<Exclude<PatternDimension, 'spot' | 'tactic'>, GroupIdentity[]> = {
  wind: WIND_DIRECTIONS.map(key => ({ key, label: capitalizeFirst(DIRECTION_NAMES[key]) })),
  moon: MOON_BAND_NAMES.map((label, moonBand) => ({ key: String(moonBand), label })),
  pressureTrend: PRESSURE_TRENDS.map(describeEnumValue),
  standType: STAND_TYPES.map(describeEnumValue),
  method: HUNTING_METHODS.map(describeEnumValue),
};

export const FACTOR_NAMES: Record<PredictorFactor, string> = {
  wind: 'Wind',
  moon: 'Moon',
  pressureTrend: 'Pressure',
  spot: 'Spot',
};

const TACTIC_NOUNS = { scents: 'scent', calls: 'call', decoys: 'decoy' };

/** `key` is "<trip column>:<value>". "calls:Grunt" is labelled "Grunt call", and "calls:Cow call" "Cow call". */
export function describeTactic(key: string): GroupIdentity {
  const separatorIndex = key.indexOf(':');
  const column = key.slice(0, separatorIndex) as keyof typeof TACTIC_NOUNS | 'rattling';
  const value = key.slice(separatorIndex + 1);
  if (column === 'rattling') return { key, label: value === '1' ? 'Rattling' : 'No rattling' };
  const noun = TACTIC_NOUNS[column];
  return { key, label: capitalizeFirst(value.toLowerCase().includes(noun) ? value : `${value} ${noun}`) };
}

/** Returns a name that is clear outside the group's chart: "Northwest wind" or "Rising pressure". */
export function formatGroupTitle(dimension: PatternDimension, { label }: GroupIdentity): string {
  if (dimension === 'wind') return `${label} wind`;
  return dimension === 'pressureTrend' ? `${label} pressure` : label;
}

export function formatSpeciesFilter(species: string | null): string {
  return species ?? 'All species';
}

export function formatSeasonFilter(seasonStartYear: number | null): string {
  return seasonStartYear === null ? 'All seasons' : formatSeasonYears(seasonStartYear);
}
