import { createApi } from '@reduxjs/toolkit/query/react';
import type { WeatherTarget } from '../domain/weather/manualWeather';
import { getLatestWeather, type LatestWeather } from '../services/currentWeatherService';
import { fetchTripWeather } from '../services/tripWeatherService';
import type { WeatherReport } from '../types/capabilities/weather';
import type { Coordinates } from '../types/entities';
import { runServiceCall } from './runServiceCall';

/** Separate from journalApi, so that a slow request never delays a list's refresh. */
export const weatherApi = createApi({
  reducerPath: 'weatherApi',
  baseQuery: runServiceCall,
  keepUnusedDataFor: 0,
  endpoints: build => ({
    fetchTripWeather: build.query<WeatherReport, WeatherTarget>({
      query: target => context => fetchTripWeather(context, target),
    }),
    getLatestWeather: build.query<LatestWeather, Coordinates>({
      query: coordinates => context => getLatestWeather(context, coordinates),
    }),
  }),
});

export const { useFetchTripWeatherQuery, useGetLatestWeatherQuery } = weatherApi;
