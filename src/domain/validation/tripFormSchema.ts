import { z } from 'zod';
import {
  HUNTING_METHODS,
  PRESSURE_TRENDS,
  SKY_CONDITIONS,
  STAND_TYPES,
  TERRAINS,
  VISIBILITIES,
  WIND_DIRECTIONS,
} from '../../types/enums';
import { TIME_PRESET_NAMES } from '../trip/timePresets';
import type { TripLocation } from '../trip/tripLocation';
import { createPointSchema, nameSchema, notesSchema, photosSchema, speciesSchema } from './fieldSchemas';
import { MEASUREMENT_RULES } from './measurementRules';
import { createMeasurementSchema } from './measurementSchema';

const weatherFieldsSchema = z.object({
  tempC: createMeasurementSchema(MEASUREMENT_RULES.tempC),
  pressureHpa: createMeasurementSchema(MEASUREMENT_RULES.pressureHpa),
  windSpeedKph: createMeasurementSchema(MEASUREMENT_RULES.windSpeedKph),
  humidityPct: createMeasurementSchema(MEASUREMENT_RULES.humidityPct),
  windDirDeg: z.number().nullable(),
  pressureTrend: z.enum(PRESSURE_TRENDS).nullable(),
  sky: z.enum(SKY_CONDITIONS).nullable(),
});

export type WeatherFields = z.output<typeof weatherFieldsSchema>;

export const tripFormSchema = z
  .object({
    id: z.string(),
    /** When the editor first opened. */
    openedAt: z.iso.datetime(),
    /** When the time zone changes, `wallClock` times keep their clock reading and `instant` times keep their instant. */
    timeMode: z.enum([...TIME_PRESET_NAMES, 'wallClock', 'instant']),
    startAt: z.iso.datetime('Choose when the trip started.'),
    endAt: z.iso.datetime().nullable(),
    timeZone: z.string(),
    location: createPointSchema<TripLocation>('Choose where you hunted: Here, the map or a spot.'),
    locationName: nameSchema,
    savesAsSpot: z.boolean(),
    targetSpecies: speciesSchema,
    method: z.enum(HUNTING_METHODS).nullable(),
    terrain: z.enum(TERRAINS).nullable(),
    standType: z.enum(STAND_TYPES).nullable(),
    /** While true, terrain and standType follow the selected spot. */
    inheritsSetup: z.boolean(),
    visibility: z.enum(VISIBILITIES).nullable(),
    windDir: z.enum(WIND_DIRECTIONS).nullable(),
    weather: weatherFieldsSchema,
    /** The weather when the editor opened. Saving writes weather only when `weather` differs from it. */
    initialWeather: z.custom<WeatherFields>(),
    scents: z.array(z.string()),
    calls: z.array(z.string()),
    rattling: z.boolean().nullable(),
    decoys: z.array(z.string()),
    notes: notesSchema,
    photos: photosSchema,
  })
  .refine(({ startAt, endAt }) => endAt === null || endAt >= startAt, {
    path: ['endAt'],
    error: 'The end time is before the start time.',
  })
  .refine(({ savesAsSpot, locationName }) => !savesAsSpot || locationName !== '', {
    path: ['locationName'],
    error: 'Give the spot a name.',
  });

export type TripFormValues = z.input<typeof tripFormSchema>;
export type TripFormOutput = z.output<typeof tripFormSchema>;
