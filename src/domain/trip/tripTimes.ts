import type { IsoInstant, Trip } from '../../types/entities';
import { DAY_LENGTH_MS, HOUR_MS } from '../time/durations';
import {
  getElapsedMs,
  offsetDate,
  offsetInstant,
  toInstant,
  moveWallClock,
  getDayDifference,
  toZonedDate,
} from '../time/zonedTime';

export type TripSpan = Pick<Trip, 'startAt' | 'endAt' | 'timeZone'>;

/** How long a trip without an end counts as in progress. */
const MAX_OPEN_DURATION_MS = 16 * HOUR_MS;
const TYPICAL_DURATION_MS = 3 * HOUR_MS;

export function getEarliestOpenStart(now: IsoInstant): IsoInstant {
  return offsetInstant(now, -MAX_OPEN_DURATION_MS);
}

function getEffectiveEnd(trip: TripSpan): IsoInstant {
  return trip.endAt ?? offsetInstant(trip.startAt, MAX_OPEN_DURATION_MS);
}

/** Returns 0 for an instant during the trip. */
export function getGapToTripMs(trip: TripSpan, instant: IsoInstant): number {
  return Math.max(0, getElapsedMs(instant, trip.startAt), getElapsedMs(getEffectiveEnd(trip), instant));
}

export function isTripInProgress(trip: TripSpan, now: IsoInstant): boolean {
  return trip.endAt === null && getGapToTripMs(trip, now) === 0;
}

export function getDefaultRecordTime(trip: TripSpan, now: IsoInstant): IsoInstant {
  return getGapToTripMs(trip, now) === 0 ? now : trip.startAt;
}

/** Returns three hours after the start, or `now` when that is sooner and after the start. */
export function getDefaultEndTime(startAt: IsoInstant, now: IsoInstant): IsoInstant {
  const typicalEndAt = offsetInstant(startAt, TYPICAL_DURATION_MS);
  return now > startAt && now < typicalEndAt ? now : typicalEndAt;
}

/** Dates `clockTime` (HH:mm) inside or nearest the trip. Among several such dates, the one nearest `currentTime`'s wins. */
export function resolveRecordTime(trip: TripSpan, currentTime: IsoInstant, clockTime: string): IsoInstant {
  const { timeZone } = trip;
  const sameDateTime = toInstant(toZonedDate(currentTime, timeZone), clockTime, timeZone);
  const getShiftMs = (instant: IsoInstant): number => Math.abs(getElapsedMs(sameDateTime, instant));
  const [bestTime = sameDateTime] = [currentTime, trip.startAt, getEffectiveEnd(trip)]
    .flatMap(instant => [-1, 0, 1].map(dayCount => offsetDate(toZonedDate(instant, timeZone), dayCount)))
    .map(date => toInstant(date, clockTime, timeZone))
    .sort(
      (first, second) =>
        getGapToTripMs(trip, first) - getGapToTripMs(trip, second) || getShiftMs(first) - getShiftMs(second),
    );
  return bestTime;
}

/** Dates an end `clockTime` so that an overnight trip ends on the next day. A multi-day trip keeps its end date. */
export function resolveEndTime(
  startAt: IsoInstant,
  endAt: IsoInstant,
  clockTime: string,
  timeZone: string,
): IsoInstant {
  const sameDateEnd = toInstant(toZonedDate(endAt, timeZone), clockTime, timeZone);
  if (getElapsedMs(startAt, endAt) >= DAY_LENGTH_MS) return sameDateEnd;
  const nextEndAt = findFirstOccurrence(startAt, clockTime, timeZone);
  return getElapsedMs(startAt, nextEndAt) <= MAX_OPEN_DURATION_MS ? nextEndAt : sameDateEnd;
}

/** A start on another date moves the end by as many days, unless the end still fits the trip. */
export function moveTripStart({ startAt, endAt, timeZone }: TripSpan, nextStartAt: IsoInstant): TripSpan {
  const span = { startAt: nextStartAt, endAt, timeZone };
  const dayCount = getDayDifference(toZonedDate(startAt, timeZone), toZonedDate(nextStartAt, timeZone));
  if (endAt === null || dayCount === 0) return span;
  const isMultiDay = getElapsedMs(startAt, endAt) >= DAY_LENGTH_MS;
  const keepsEnd =
    nextStartAt <= endAt && (isMultiDay || getElapsedMs(nextStartAt, endAt) <= MAX_OPEN_DURATION_MS);
  return keepsEnd ? span : { ...span, endAt: moveWallClock(endAt, timeZone, timeZone, dayCount) };
}

/** Returns the first instant from `startAt` on at which the wall clock shows `clockTime`. */
export function findFirstOccurrence(startAt: IsoInstant, clockTime: string, timeZone: string): IsoInstant {
  const startDate = toZonedDate(startAt, timeZone);
  const sameDateTime = toInstant(startDate, clockTime, timeZone);
  return sameDateTime >= startAt ? sameDateTime : toInstant(offsetDate(startDate, 1), clockTime, timeZone);
}

/** Dates a start `clockTime`. On today's date, a time over 12 hours ahead means yesterday, as after a night hunt. */
export function resolveStartTime(
  { startAt, timeZone }: TripSpan,
  clockTime: string,
  now: IsoInstant,
): IsoInstant {
  const date = toZonedDate(startAt, timeZone);
  const sameDateTime = toInstant(date, clockTime, timeZone);
  const meansYesterday =
    date === toZonedDate(now, timeZone) && getElapsedMs(now, sameDateTime) > DAY_LENGTH_MS / 2;
  return meansYesterday ? toInstant(offsetDate(date, -1), clockTime, timeZone) : sameDateTime;
}
