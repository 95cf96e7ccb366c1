import type { IsoInstant, Trip } from '../../types/entities';
import { DAY_LENGTH_MS, HOUR_MS } from '../time/durations';
import {
  getElapsedMs,
  offsetDate,
  offsetInstant,
  toInstant,
  toZonedClockTime,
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
function getGapToTripMs(trip: TripSpan, instant: IsoInstant): number {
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
  const candidates = [0, 1].map(dayCount =>
    toInstant(offsetDate(toZonedDate(startAt, timeZone), dayCount), clockTime, timeZone),
  );
  return (
    candidates.find(candidate => getGapToTripMs({ startAt, endAt: null, timeZone }, candidate) === 0) ??
    sameDateEnd
  );
}

/** A start on another date moves the end by as many days, unless the trip lasts days and the end is still valid. */
export function moveTripStart({ startAt, endAt, timeZone }: TripSpan, nextStartAt: IsoInstant): TripSpan {
  const dayCount =
    getElapsedMs(toZonedDate(startAt, timeZone), toZonedDate(nextStartAt, timeZone)) / DAY_LENGTH_MS;
  const isMultiDay = endAt !== null && getElapsedMs(startAt, endAt) >= DAY_LENGTH_MS;
  if (endAt === null || dayCount === 0 || (isMultiDay && nextStartAt <= endAt))
    return { startAt: nextStartAt, endAt, timeZone };
  const nextEndDate = offsetDate(toZonedDate(endAt, timeZone), dayCount);
  return {
    startAt: nextStartAt,
    endAt: toInstant(nextEndDate, toZonedClockTime(endAt, timeZone), timeZone),
    timeZone,
  };
}
