// The weather server's wire format, which docs/publishing.md describes.
import { z } from 'zod';
import { MEASUREMENT_RULES } from '../domain/validation/measurementRules';
import type { WeatherSample } from '../domain/weather/weatherReports';
import type { SkyCondition } from '../types/enums';

const SKY_BY_WMO_CODE_RANGE: [firstCode: number, lastCode: number, sky: SkyCondition][] = [
  [0, 1, 'clear'],
  [2, 2, 'partly'],
  [3, 3, 'overcast'],
  [45, 45, 'fog'],
  [48, 48, 'fog'],
  [51, 67, 'rain'],
  [71, 77, 'snow'],
  [80, 82, 'rain'],
  [85, 86, 'snow'],
  [95, 99, 'rain'],
];

export const FORECAST_VARIABLES = [
  'temperature_2m',
  'relative_humidity_2m',
  'pressure_msl',
  'wind_speed_10m',
  'wind_direction_10m',
  'weather_code',
] as const;

/** A missing, null or physically impossible value becomes null. */
function createValueSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodType<number | null> {
  return z.number().min(minimum).max(maximum).nullable().default(null).catch(null);
}

function toSkyCondition(code: number | null): SkyCondition | null {
  const range = SKY_BY_WMO_CODE_RANGE.find(
    ([firstCode, lastCode]) => code !== null && code >= firstCode && code <= lastCode,
  );
  return range?.[2] ?? null;
}

const sampleSchema = z
  .object({
    time: z.number(),
    temperature_2m: createValueSchema(MEASUREMENT_RULES.tempC),
    relative_humidity_2m: createValueSchema(MEASUREMENT_RULES.humidityPct),
    pressure_msl: createValueSchema(MEASUREMENT_RULES.pressureHpa),
    wind_speed_10m: createValueSchema(MEASUREMENT_RULES.windSpeedKph),
    wind_direction_10m: createValueSchema({ minimum: 0, maximum: 360 }),
    weather_code: createValueSchema({ minimum: 0, maximum: 99 }),
  })
  .transform((values): WeatherSample => ({
    time: new Date(values.time * 1000).toISOString(),
    tempC: values.temperature_2m,
    humidityPct: values.relative_humidity_2m,
    pressureHpa: values.pressure_msl,
    windSpeedKph: values.wind_speed_10m,
    windDirDeg: values.wind_direction_10m,
    sky: toSkyCondition(values.weather_code),
  }));

const hourlySchema = z
  .object({ time: z.array(z.number()) })
  .catchall(z.array(z.unknown()).nullable())
  .transform(columns =>
    columns.time.map((time, index) => {
      const values = FORECAST_VARIABLES.map(variable => [variable, columns[variable]?.[index]]);
      return sampleSchema.parse({ time, ...Object.fromEntries(values) });
    }),
  );

export const forecastReplySchema = z.object({
  current: sampleSchema.nullish(),
  hourly: hourlySchema.nullish(),
});
