import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS } from '../domain/time/durations';
import type { LatestWeather } from '../services/currentWeatherService';
import { useGetLatestWeatherQuery } from '../store/weatherApi';
import type { Coordinates, IsoInstant } from '../types/entities';

export interface LatestWeatherState extends LatestWeather {
  isFetching: boolean;
  refreshWeather(): Promise<unknown>;
}

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Fetches again every 15 minutes while the screen is focused. */
export function useLatestWeather({ lat, lon }: Coordinates, now: IsoInstant): LatestWeatherState {
  // Rounding keeps GPS jitter from starting a new request.
  const query = useGetLatestWeatherQuery({ lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) });
  const isFocused = useIsFocused();
  const refreshWhenDue = useEffectEvent(() => {
    if (query.startedTimeStamp && Date.now() - query.startedTimeStamp > REFRESH_INTERVAL_MS) query.refetch();
  });
  useEffect(() => {
    if (isFocused) refreshWhenDue();
  }, [isFocused, now]);

  return {
    report: query.currentData?.report ?? null,
    failureCode: query.isError ? 'unknown' : (query.currentData?.failureCode ?? null),
    isFetching: query.isFetching,
    refreshWeather: query.refetch,
  };
}
