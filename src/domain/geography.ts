import { getDistance, getGreatCircleBearing } from 'geolib';
import type { Coordinates } from '../types/entities';

export const METERS_PER_YARD = 0.9144;

export function measureDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}

/** Returns the candidate nearest to `origin`, or null when none is within `maxDistanceMeters`. */
export function findNearestWithin<Candidate extends Coordinates>(
  origin: Coordinates,
  candidates: readonly Candidate[],
  maxDistanceMeters: number,
): Candidate | null {
  const [nearest] = candidates
    .map(candidate => ({ candidate, distanceMeters: measureDistanceMeters(origin, candidate) }))
    .filter(({ distanceMeters }) => distanceMeters <= maxDistanceMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  return nearest?.candidate ?? null;
}

/** Returns "44.3800° N, 91.7500° W". */
export function formatLatLon({ lat, lon }: Coordinates): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}

export function formatLocationName(location: Coordinates & { locationName: string | null }): string {
  return location.locationName ?? formatLatLon(location);
}

export function measureBearingDeg(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}
