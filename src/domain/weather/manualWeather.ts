import type { Trip } from '../../types/entities';
import type { TripRecords } from '../../types/readModels';
import type { TripFormValues, WeatherFields } from '../validation/tripFormSchema';

/** The values that determine a trip's automatic weather. */
export type WeatherTarget = Pick<Trip, 'lat' | 'lon' | 'startAt'>;

export function toWeatherTarget({ lat, lon, startAt }: WeatherTarget): WeatherTarget {
  return { lat, lon, startAt };
}

export function hasSameStartAndLocation(first: WeatherTarget, second: WeatherTarget): boolean {
  return first.lat === second.lat && first.lon === second.lon && first.startAt === second.startAt;
}

export function toWeatherFields(weather: WeatherFields | null): WeatherFields {
  return {
    tempC: weather?.tempC ?? null,
    pressureHpa: weather?.pressureHpa ?? null,
    windSpeedKph: weather?.windSpeedKph ?? null,
    humidityPct: weather?.humidityPct ?? null,
    windDirDeg: weather?.windDirDeg ?? null,
    pressureTrend: weather?.pressureTrend ?? null,
    sky: weather?.sky ?? null,
  };
}

/** windDirDeg has no input of its own, so it does not count. */
export function hasWeatherFields({ windDirDeg, ...fields }: WeatherFields): boolean {
  return Object.values(fields).some(value => value !== null);
}

export function isWeatherEdited({
  weather,
  initialWeather,
}: Pick<TripFormValues, 'weather' | 'initialWeather'>): boolean {
  return (Object.keys(weather) as (keyof WeatherFields)[]).some(
    name => weather[name] !== initialWeather[name],
  );
}

/** Returns what to fetch for the form, or null when its weather is manual or its stored trip has the same target. */
export function selectPullTarget(
  form: Pick<TripFormValues, 'weather' | 'initialWeather' | 'location' | 'startAt'>,
  storedRecords: TripRecords | null,
): WeatherTarget | null {
  if (!form.location || isWeatherEdited(form) || storedRecords?.weather?.source === 'manual') return null;
  const target = toWeatherTarget({ ...form.location, startAt: form.startAt });
  return storedRecords && hasSameStartAndLocation(storedRecords.trip, target) ? null : target;
}
