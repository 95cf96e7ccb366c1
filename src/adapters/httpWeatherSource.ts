import axios from 'axios';
import type { z } from 'zod';
import { HOUR_MS } from '../domain/time/durations';
import { offsetInstant } from '../domain/time/zonedTime';
import {
  createWeatherReport,
  findNearestSample,
  hasWeatherValue,
  TIMELINE_HOURS_AFTER,
  TIMELINE_HOURS_BEFORE,
} from '../domain/weather/weatherReports';
import type { WeatherSource } from '../types/capabilities/weather';
import type { IsoInstant } from '../types/entities';
import { FORECAST_VARIABLES, forecastReplySchema } from './forecastReply';

interface HttpWeatherOptions {
  baseUrl: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;
const GRID_CELLS_PER_DEGREE = 20;
const VARIABLE_LIST = FORECAST_VARIABLES.join(',');

/** Rounds to 0.05° (about 5 km), so that the exact position never leaves the phone. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
}

function formatUtcHour(time: IsoInstant, offsetHours: number): string {
  return `${offsetInstant(time, offsetHours * HOUR_MS).slice(0, 13)}:00`;
}

function isOutOfRangeError(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response?.status === 400 && error.response.data?.error === true;
}

export function createHttpWeatherSource({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpWeatherOptions): WeatherSource {
  // React Native sends stored cookies unless withCredentials is false.
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs, withCredentials: false });

  async function fetchForecast(
    lat: number,
    lon: number,
    time: IsoInstant,
    current?: string,
  ): Promise<z.output<typeof forecastReplySchema>> {
    const { data } = await client.get('/v1/forecast', {
      params: {
        latitude: roundCoordinate(lat),
        longitude: roundCoordinate(lon),
        hourly: VARIABLE_LIST,
        current,
        start_hour: formatUtcHour(time, -TIMELINE_HOURS_BEFORE),
        end_hour: formatUtcHour(time, TIMELINE_HOURS_AFTER),
        timeformat: 'unixtime',
      },
    });
    return forecastReplySchema.parse(data);
  }

  return {
    async getCurrentWeather(lat, lon) {
      const { current, hourly } = await fetchForecast(lat, lon, new Date().toISOString(), VARIABLE_LIST);
      if (!current || !hasWeatherValue(current)) throw new Error('forecast reply has no value in "current"');
      return createWeatherReport(current, hourly ?? []);
    },
    async getHourlyWeather(lat, lon, time) {
      try {
        const samples = (await fetchForecast(lat, lon, time)).hourly ?? [];
        const nearestSample = findNearestSample(samples, time);
        return nearestSample && createWeatherReport(nearestSample, samples);
      } catch (error) {
        if (isOutOfRangeError(error)) return null;
        throw error;
      }
    },
  };
}
