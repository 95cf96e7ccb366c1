// The records of a backup. Each schema accepts every record that the app can store, and enforces the table's constraints.
import { z } from 'zod';
import { PHOTO_DIRECTORY } from '../../data/storageLayout';
import type { EntityByTable, EntityTable, OptionalCoordinates } from '../../types/entities';
import {
  ANIMAL_CLASSES,
  COMPASS_POINTS,
  FRESHNESS_LEVELS,
  HUNTING_METHODS,
  PHOTO_OWNER_TYPES,
  PRESSURE_TRENDS,
  SIGN_TYPES,
  SKY_CONDITIONS,
  STAND_TYPES,
  TERRAINS,
  VISIBILITIES,
  WIND_DIRECTIONS,
} from '../../types/enums';
import { coordinatesSchema, nameSchema, speciesSchema } from '../validation/fieldSchemas';
import { MEASUREMENT_RULES, type MeasurementName } from '../validation/measurementRules';
import { CONVERSION_TOLERANCE } from '../validation/measurementSchema';

// Restore writes a file to this path, so the pattern admits no other directory.
const PHOTO_URI_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]{1,64}\\.jpg$`);

/** Normalises to the form of `toISOString`, because the database compares instants as text. */
export const instantSchema = z.iso.datetime({ offset: true }).transform(text => new Date(text).toISOString());

const idSchema = z.string().min(1).max(64);
const optionalTextSchema = z.string().nullable();

function createMeasurementRange(name: MeasurementName): z.ZodNumber {
  const { quantity, minimum, maximum } = MEASUREMENT_RULES[name];
  // An editor accepts a converted value that is a rounding error below a non-zero minimum.
  const lowestStoredValue = minimum === 0 ? 0 : minimum - CONVERSION_TOLERANCE;
  return (quantity === 'count' ? z.int() : z.number()).min(lowestStoredValue).max(maximum);
}

function hasBothOrNoCoordinates({ lat, lon }: OptionalCoordinates): boolean {
  return (lat === null) === (lon === null);
}

const spotSchema = coordinatesSchema.extend({
  id: idSchema,
  name: nameSchema.min(1),
  notes: optionalTextSchema,
});

const tripSchema = coordinatesSchema
  .extend({
    id: idSchema,
    startAt: instantSchema,
    endAt: instantSchema.nullable(),
    timeZone: z.string(),
    spotId: idSchema.nullable(),
    locationName: nameSchema.nullable(),
    method: z.enum(HUNTING_METHODS).nullable(),
    targetSpecies: speciesSchema,
    terrain: z.enum(TERRAINS).nullable(),
    standType: z.enum(STAND_TYPES).nullable(),
    visibility: z.enum(VISIBILITIES).nullable(),
    windDir: z.enum(WIND_DIRECTIONS).nullable(),
    scents: z.array(z.string()),
    calls: z.array(z.string()),
    rattling: z.boolean().nullable(),
    decoys: z.array(z.string()),
    notes: optionalTextSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ startAt, endAt }) => endAt === null || endAt >= startAt, { path: ['endAt'] });

const weatherMeasurementsSchema = z.object({
  tempC: createMeasurementRange('tempC').nullable(),
  pressureHpa: createMeasurementRange('pressureHpa').nullable(),
  windSpeedKph: createMeasurementRange('windSpeedKph').nullable(),
  windDirDeg: z.number().min(0).max(360).nullable(),
});

const weatherSchema = weatherMeasurementsSchema.extend({
  id: idSchema,
  tripId: idSchema,
  source: z.enum(['auto', 'manual']),
  observedAt: instantSchema,
  pressureTrend: z.enum(PRESSURE_TRENDS).nullable(),
  sky: z.enum(SKY_CONDITIONS).nullable(),
  humidityPct: createMeasurementRange('humidityPct').nullable(),
  isOutdated: z.boolean(),
});

const weatherPointSchema = weatherMeasurementsSchema.extend({
  id: idSchema,
  weatherId: idSchema,
  time: instantSchema,
});

const animalRecordSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  species: speciesSchema,
  animalClass: z.enum(ANIMAL_CLASSES),
  count: createMeasurementRange('count'),
  lat: coordinatesSchema.shape.lat.nullable(),
  lon: coordinatesSchema.shape.lon.nullable(),
  notes: optionalTextSchema,
});

const sightingSchema = animalRecordSchema
  .extend({
    seenAt: instantSchema,
    distanceYd: createMeasurementRange('distanceYd').nullable(),
    travelDir: z.enum(COMPASS_POINTS).nullable(),
  })
  .refine(hasBothOrNoCoordinates, { path: ['lon'] });

const harvestSchema = animalRecordSchema
  .extend({
    harvestedAt: instantSchema,
    weapon: optionalTextSchema,
    shotDistanceYd: createMeasurementRange('shotDistanceYd').nullable(),
    weightLb: createMeasurementRange('weightLb').nullable(),
    points: createMeasurementRange('points').nullable(),
    antlerScore: createMeasurementRange('antlerScore').nullable(),
    insideSpreadIn: createMeasurementRange('insideSpreadIn').nullable(),
    outsideSpreadIn: createMeasurementRange('outsideSpreadIn').nullable(),
    beamHeightIn: createMeasurementRange('beamHeightIn').nullable(),
    totalInches: createMeasurementRange('totalInches').nullable(),
    beardLengthIn: createMeasurementRange('beardLengthIn').nullable(),
  })
  .refine(hasBothOrNoCoordinates, { path: ['lon'] });

const signSchema = coordinatesSchema.extend({
  id: idSchema,
  tripId: idSchema.nullable(),
  spotId: idSchema.nullable(),
  types: z.array(z.enum(SIGN_TYPES)).min(1),
  foundAt: instantSchema,
  timeZone: z.string(),
  freshness: z.enum(FRESHNESS_LEVELS).nullable(),
  notes: optionalTextSchema,
});

const photoSchema = z.object({
  id: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  fileUri: z.string().regex(PHOTO_URI_PATTERN),
  takenAt: instantSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});

export const RECORD_SCHEMAS: { [Table in EntityTable]: z.ZodType<EntityByTable[Table]> } = {
  spot: spotSchema,
  trip: tripSchema,
  weather: weatherSchema,
  weatherPoint: weatherPointSchema,
  sighting: sightingSchema,
  harvest: harvestSchema,
  sign: signSchema,
  photo: photoSchema,
};
