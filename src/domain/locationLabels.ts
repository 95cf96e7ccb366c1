import { DIRECTION_NAMES } from '../data/enumLabels';
import type { Coordinates } from '../types/entities';
import type { UnitSystem } from '../types/enums';
import { measureBearingDeg, measureDistanceMeters } from './geography';
import { formatRangeMeters } from './units/measurementLabels';
import { toCompassPoint } from './wind';

export function describeFixAccuracy(accuracyMeters: number, units: UnitSystem): string {
  return `GPS, accurate to ${formatRangeMeters(accuracyMeters, units)}`;
}

/** Returns "60 yd northeast of your setup". */
export function describePinOffset(origin: Coordinates, pin: Coordinates, units: UnitSystem): string {
  const distanceMeters = measureDistanceMeters(origin, pin);
  if (distanceMeters === 0) return 'At your setup';
  return `${formatRangeMeters(distanceMeters, units)} ${DIRECTION_NAMES[toCompassPoint(measureBearingDeg(origin, pin))]} of your setup`;
}
