// How a trip's records follow a correction of its times or location.
import type { IsoInstant } from '../../types/entities';
import { getDayDifference, moveWallClock, toZonedClockTime, toZonedDate } from '../time/zonedTime';
import { getGapToTripMs, type TripSpan } from './tripTimes';

/** A record that was during the trip keeps its clock time on the corrected date and in the corrected zone. */
export function correctRecordTime(
  recordTime: IsoInstant,
  previousTrip: TripSpan,
  trip: TripSpan,
): IsoInstant {
  if (previousTrip.startAt === trip.startAt || getGapToTripMs(previousTrip, recordTime) > 0)
    return recordTime;
  const dayCount = getDayDifference(
    toZonedDate(previousTrip.startAt, previousTrip.timeZone),
    toZonedDate(trip.startAt, trip.timeZone),
  );
  const movedTime = moveWallClock(recordTime, previousTrip.timeZone, trip.timeZone, dayCount);
  const keepsStartClockTime =
    toZonedClockTime(previousTrip.startAt, previousTrip.timeZone) ===
    toZonedClockTime(trip.startAt, trip.timeZone);
  const candidates = keepsStartClockTime && dayCount === 0 ? [movedTime] : [recordTime, movedTime];
  const timeDuringTrip = candidates.find(time => getGapToTripMs(trip, time) === 0);
  // The start is the default time of a record added afterwards.
  return timeDuringTrip ?? (recordTime === previousTrip.startAt ? trip.startAt : movedTime);
}
