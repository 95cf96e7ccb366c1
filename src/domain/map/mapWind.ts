import type { Coordinates, IsoInstant, WeatherMeasurements } from '../../types/entities';
import type { WindDirection } from '../../types/enums';
import type { TripMapRecord } from '../../types/mapRecords';
import { measureDistanceMeters } from '../geography';
import { formatZonedDay } from '../time/timeLabels';
import { isTripInProgress } from '../trip/tripTimes';
import { classifyWind, getDownwindPoint, toBearingDeg } from '../wind';

export interface MapWind {
  windDir: WindDirection;
  windSpeedKph: number | null;
  /** Null when calm. */
  downwindBearingDeg: number | null;
  sourceLabel: string;
}

interface WindSources {
  manualWindDir: WindDirection | null;
  /** The trip from which the hunter opened the map. */
  focusedTrip: TripMapRecord | null;
  latestTrip: TripMapRecord | null;
  currentWeather: WeatherMeasurements | null;
}

/** A trip's wind describes only the ground around its location. */
const TRIP_WIND_RADIUS_METERS = 100;

function createMapWind(
  { windDir, windSpeedKph }: Pick<TripMapRecord, 'windDir' | 'windSpeedKph'>,
  sourceLabel: string,
): MapWind | null {
  if (windDir === null) return null;
  const downwindBearingDeg = windDir === 'calm' ? null : toBearingDeg(getDownwindPoint(windDir));
  return { windDir, windSpeedKph, downwindBearingDeg, sourceLabel };
}

/** Returns the wind at `ringCenter` from the first source that applies, or null when it is unknown. */
export function chooseMapWind(
  ringCenter: Coordinates,
  { manualWindDir, focusedTrip, latestTrip, currentWeather }: WindSources,
  now: IsoInstant,
): MapWind | null {
  const isAtRingCenter = (trip: Coordinates): boolean =>
    measureDistanceMeters(trip, ringCenter) <= TRIP_WIND_RADIUS_METERS;

  if (manualWindDir) return createMapWind({ windDir: manualWindDir, windSpeedKph: null }, 'Set by you');
  if (focusedTrip?.windDir && isAtRingCenter(focusedTrip))
    return createMapWind(focusedTrip, formatZonedDay(focusedTrip.startAt, focusedTrip.timeZone, now));
  if (latestTrip?.windDir && isTripInProgress(latestTrip, now) && isAtRingCenter(latestTrip))
    return createMapWind(latestTrip, 'This trip');
  return currentWeather && createMapWind({ ...currentWeather, windDir: classifyWind(currentWeather) }, 'Now');
}
