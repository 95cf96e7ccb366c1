import type { Entitlement, IsoInstant } from '../types/entities';
import { DAY_LENGTH_MS } from './time/durations';
import { getElapsedMs } from './time/zonedTime';

export const FREE_TRIP_LIMIT = 10;
export const FREE_PHOTO_LIMIT = 3;
const ENTITLEMENT_MAX_AGE_MS = 7 * DAY_LENGTH_MS;

export function isEntitlementActive(entitlement: Entitlement | null, now: IsoInstant): boolean {
  return (
    entitlement !== null &&
    entitlement.isPro &&
    getElapsedMs(entitlement.checkedAt, now) <= ENTITLEMENT_MAX_AGE_MS
  );
}

/** Returns Infinity for Pro. */
export function getRemainingCount(usedCount: number, freeLimit: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, freeLimit - usedCount);
}

export function describeRemainingTrips(remainingCount: number): string {
  return remainingCount === 0
    ? `All ${FREE_TRIP_LIMIT} free trips used`
    : `${remainingCount} of ${FREE_TRIP_LIMIT} free trips left`;
}
