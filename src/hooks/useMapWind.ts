import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { measureDistanceMeters } from '../domain/geography';
import { chooseMapWind, type MapWind } from '../domain/map/mapWind';
import { MINUTE_MS } from '../domain/time/durations';
import { useFindTripMapRecordQuery } from '../store/mapEndpoints';
import { useGetLatestWeatherQuery } from '../store/weatherApi';
import type { WeatherReport } from '../types/capabilities/weather';
import type { Coordinates } from '../types/entities';
import type { WindDirection } from '../types/enums';
import type { TripMapRecord } from '../types/mapRecords';
import { useCurrentInstant } from './useCurrentInstant';

interface MapWindInput {
  /** Null while the map shows no range rings. */
  ringCenter: Coordinates | null;
  manualWindDir: WindDirection | null;
  focusedTripId: string | undefined;
  latestTrip: TripMapRecord | null;
}

/** Spots this close together share one weather request. */
const SHARED_WEATHER_RADIUS_METERS = 5000;
const WEATHER_POLL_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns null after a failed request: a cached report can be too old to draw a scent cone from. */
function useCurrentWeatherNear(point: Coordinates | null): WeatherReport | null {
  const isFocused = useIsFocused();
  const [requestPoint, setRequestPoint] = useState(point);
  if (point && (!requestPoint || measureDistanceMeters(point, requestPoint) > SHARED_WEATHER_RADIUS_METERS))
    setRequestPoint(point);
  const { currentData } = useGetLatestWeatherQuery(isFocused && requestPoint ? requestPoint : skipToken, {
    pollingInterval: WEATHER_POLL_INTERVAL_MS,
  });
  return currentData?.failureCode === null ? currentData.report : null;
}

export function useMapWind({
  ringCenter,
  manualWindDir,
  focusedTripId,
  latestTrip,
}: MapWindInput): MapWind | null {
  const now = useCurrentInstant();
  const currentWeather = useCurrentWeatherNear(ringCenter);
  const { currentData: focusedTrip = null } = useFindTripMapRecordQuery(focusedTripId ?? skipToken);
  return (
    ringCenter && chooseMapWind(ringCenter, { manualWindDir, focusedTrip, latestTrip, currentWeather }, now)
  );
}
