import { DIRECTION_NAMES, IRREGULAR_CLASS_PLURALS } from '../data/enumLabels';
import type { Harvest, Sighting } from '../types/entities';
import type { SignType, UnitSystem, WindDirection } from '../types/enums';
import { getSpeciesProfile } from './species';
import { capitalizeFirst, formatCountedNoun, joinDetails } from './text';
import { formatMagnitude, formatMeasurement } from './units/measurementLabels';

type AnimalGroup = Pick<Sighting, 'species' | 'animalClass' | 'count'>;

/** Returns "Buck" or "4 does"; for the unknown class, "Coyote" or "12 geese". */
export function formatAnimalGroup({ species, animalClass, count }: AnimalGroup): string {
  if (animalClass !== 'unknown') {
    return count === 1
      ? capitalizeFirst(animalClass)
      : formatCountedNoun(count, animalClass, IRREGULAR_CLASS_PLURALS[animalClass]);
  }
  const { name, pluralName = name } = getSpeciesProfile(species);
  return count === 1 ? name : formatCountedNoun(count, name, pluralName.toLowerCase());
}

/** Returns "8-point buck", or "8-pt buck" with a `pointUnit` of "pt". */
export function formatHarvestTitle(
  harvest: AnimalGroup & Pick<Harvest, 'points'>,
  pointUnit = 'point',
): string {
  return harvest.points && harvest.count === 1
    ? `${harvest.points}-${pointUnit} ${harvest.animalClass}`
    : formatAnimalGroup(harvest);
}

export function formatSightingDetails(
  { distanceYd, travelDir }: Pick<Sighting, 'distanceYd' | 'travelDir'>,
  units: UnitSystem,
): string {
  return joinDetails([
    distanceYd !== null && formatMeasurement(distanceYd, 'distance', units, 0),
    travelDir && `heading ${DIRECTION_NAMES[travelDir]}`,
  ]);
}

export function formatHarvestDetails(
  { shotDistanceYd, weightLb, antlerScore, beardLengthIn }: Harvest,
  units: UnitSystem,
): string {
  return joinDetails([
    shotDistanceYd !== null && formatMeasurement(shotDistanceYd, 'distance', units, 0),
    weightLb !== null && formatMeasurement(weightLb, 'weight', units),
    antlerScore !== null && formatMeasurement(antlerScore, 'score', units),
    beardLengthIn !== null && `${formatMeasurement(beardLengthIn, 'length', units)} beard`,
  ]);
}

export function formatSignTypes(types: readonly SignType[]): string {
  return capitalizeFirst(types.join(', '));
}

/** Returns "NW 8", "NW", "8" or "Calm", without the unit; empty when nothing is known. */
export function formatWindReading(
  windDir: WindDirection | null,
  windSpeedKph: number | null,
  units: UnitSystem,
): string {
  if (windDir === 'calm') return 'Calm';
  return [windDir, windSpeedKph !== null && formatMagnitude(windSpeedKph, 'speed', units, 0)]
    .filter(Boolean)
    .join(' ');
}
