import type { PositionFix } from '../../types/capabilities/device';
import type { Coordinates, Spot, Trip } from '../../types/entities';
import { findNearestWithin } from '../geography';

export interface TripLocation extends Coordinates {
  spotId: string | null;
  locationName: string | null;
  /** The app preselects `lastTrip` and `position`, and can replace them. It never replaces `chosen`. */
  origin: 'lastTrip' | 'position' | 'chosen';
  /** Set when the coordinates are those of a fix. */
  accuracyMeters: number | null;
}

const SPOT_RADIUS_METERS = 100;
const MAX_ACCURACY_METERS = 100;

export function createSpotLocation({ id, name, lat, lon }: Spot): TripLocation {
  return { lat, lon, spotId: id, locationName: name, origin: 'chosen', accuracyMeters: null };
}

export function createPointLocation({ lat, lon }: Coordinates): TripLocation {
  return { lat, lon, spotId: null, locationName: null, origin: 'chosen', accuracyMeters: null };
}

export function copyTripLocation({ lat, lon, spotId, locationName }: Trip): TripLocation {
  return { lat, lon, spotId, locationName, origin: 'chosen', accuracyMeters: null };
}

export function findSpotAtFix<SpotType extends Spot>(
  fix: PositionFix,
  spots: readonly SpotType[],
): SpotType | null {
  return fix.accuracyMeters <= MAX_ACCURACY_METERS ? findNearestWithin(fix, spots, SPOT_RADIUS_METERS) : null;
}

export function createFixLocation(fix: PositionFix, spots: readonly Spot[]): TripLocation {
  const spot = findSpotAtFix(fix, spots);
  return spot
    ? createSpotLocation(spot)
    : { ...createPointLocation(fix), accuracyMeters: fix.accuracyMeters };
}

/** `fix` is null when there is none, or when the trip does not start now. */
export function selectDefaultLocation(
  fix: PositionFix | null,
  spots: readonly Spot[],
  lastTrip: Trip | undefined,
): TripLocation | null {
  if (!fix || fix.accuracyMeters > MAX_ACCURACY_METERS) {
    return lastTrip ? { ...copyTripLocation(lastTrip), origin: 'lastTrip' } : null;
  }
  const location = createFixLocation(fix, spots);
  const tripAtFix = lastTrip && findNearestWithin(fix, [lastTrip], SPOT_RADIUS_METERS);
  return {
    ...location,
    locationName: location.locationName ?? tripAtFix?.locationName ?? null,
    origin: 'position',
  };
}
