import type { PositionFix } from '../../types/capabilities/device';
import type { Coordinates, Spot, Trip } from '../../types/entities';
import { findNearestWithin, measureDistanceMeters } from '../geography';
import { toSearchKey } from '../text';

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
  if (fix && fix.accuracyMeters <= MAX_ACCURACY_METERS) {
    return { ...createFixLocation(fix, spots), origin: 'position' };
  }
  return lastTrip ? { ...copyTripLocation(lastTrip), origin: 'lastTrip' } : null;
}

/** A trip under another name is at another stand, however near. */
export function isTripAtSpot(trip: Pick<Trip, 'lat' | 'lon' | 'locationName'>, spot: Spot): boolean {
  const hasSameName = toSearchKey(trip.locationName ?? spot.name) === toSearchKey(spot.name);
  return hasSameName && measureDistanceMeters(trip, spot) <= SPOT_RADIUS_METERS;
}

/** Returns true when `next` refines the position of `previous`, and neither is a saved spot. */
export function isPinCorrection(previous: TripLocation | null, next: TripLocation | null): boolean {
  return (
    previous?.spotId === null &&
    next?.spotId === null &&
    measureDistanceMeters(previous, next) <= SPOT_RADIUS_METERS
  );
}
