import { z } from 'zod';
import { findNearestWithin } from '../domain/geography';
import { parseJsonText } from '../domain/validation/parseJsonText';
import type { WeatherReport } from '../types/capabilities/weather';
import type { Coordinates } from '../types/entities';
import type { ServiceContext } from './serviceContext';
import { toServiceFailure } from './ServiceError';
import { requireWeatherSource } from './tripWeatherService';

export interface LatestWeather {
  /** After a failure, the last report from near the same point. */
  report: WeatherReport | null;
  /** The ServiceFailure code, or null when `report` was just fetched. */
  failureCode: string | null;
}

const STORAGE_KEY = 'lastWeather';
const MAX_CACHE_ENTRY_COUNT = 8;
const CACHE_RADIUS_METERS = 5000;

const cacheSchema = z.array(
  z.object({ lat: z.number(), lon: z.number(), report: z.custom<WeatherReport>(Boolean) }),
);

export async function getLatestWeather(
  context: ServiceContext,
  { lat, lon }: Coordinates,
): Promise<LatestWeather> {
  const entries = parseJsonText(await context.keyValueStore.getItem(STORAGE_KEY), cacheSchema) ?? [];
  const nearestEntry = findNearestWithin({ lat, lon }, entries, CACHE_RADIUS_METERS);
  try {
    const report = await (await requireWeatherSource(context)).getCurrentWeather(lat, lon);
    const nextEntries = [{ lat, lon, report }, ...entries.filter(entry => entry !== nearestEntry)];
    // A failed cache write does not invalidate the report.
    await context.keyValueStore
      .setItem(STORAGE_KEY, JSON.stringify(nextEntries.slice(0, MAX_CACHE_ENTRY_COUNT)))
      .catch(() => {});
    return { report, failureCode: null };
  } catch (error) {
    return { report: nearestEntry?.report ?? null, failureCode: toServiceFailure(error).code };
  }
}

export function clearLastWeather({ keyValueStore }: ServiceContext): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY);
}
