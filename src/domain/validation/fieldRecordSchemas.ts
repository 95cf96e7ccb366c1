import { z } from 'zod';
import type { Coordinates, OptionalCoordinates } from '../../types/entities';
import { ANIMAL_CLASSES, COMPASS_POINTS, FRESHNESS_LEVELS, SIGN_TYPES } from '../../types/enums';
import { clearHiddenHarvestFields } from '../harvestFields';
import {
  coordinatesSchema,
  createPointSchema,
  nameSchema,
  notesSchema,
  photosSchema,
  speciesSchema,
} from './fieldSchemas';
import { MEASUREMENT_RULES } from './measurementRules';
import { CONVERSION_TOLERANCE, createMeasurementSchema } from './measurementSchema';

const animalFields = {
  id: z.string(),
  tripId: z.string(),
  species: speciesSchema,
  animalClass: z.enum(ANIMAL_CLASSES),
  count: createMeasurementSchema(MEASUREMENT_RULES.count).refine(
    count => count !== null,
    'Count must be at least 1.',
  ),
  pin: coordinatesSchema.nullable(),
  notes: notesSchema,
  photos: photosSchema,
};

function flattenPin<Fields extends { pin: Coordinates | null }>({
  pin,
  ...fields
}: Fields): Omit<Fields, 'pin'> & OptionalCoordinates {
  return { ...fields, lat: pin?.lat ?? null, lon: pin?.lon ?? null };
}

export const sightingFormSchema = z
  .object({
    ...animalFields,
    seenAt: z.iso.datetime(),
    distanceYd: createMeasurementSchema(MEASUREMENT_RULES.distanceYd),
    travelDir: z.enum(COMPASS_POINTS).nullable(),
  })
  .transform(flattenPin);

const harvestFieldsSchema = z
  .object({
    ...animalFields,
    harvestedAt: z.iso.datetime(),
    weapon: nameSchema.transform(weapon => weapon || null),
    shotDistanceYd: createMeasurementSchema(MEASUREMENT_RULES.shotDistanceYd),
    weightLb: createMeasurementSchema(MEASUREMENT_RULES.weightLb),
    points: createMeasurementSchema(MEASUREMENT_RULES.points),
    antlerScore: createMeasurementSchema(MEASUREMENT_RULES.antlerScore),
    insideSpreadIn: createMeasurementSchema(MEASUREMENT_RULES.insideSpreadIn),
    outsideSpreadIn: createMeasurementSchema(MEASUREMENT_RULES.outsideSpreadIn),
    beamHeightIn: createMeasurementSchema(MEASUREMENT_RULES.beamHeightIn),
    totalInches: createMeasurementSchema(MEASUREMENT_RULES.totalInches),
    beardLengthIn: createMeasurementSchema(MEASUREMENT_RULES.beardLengthIn),
  })
  .refine(
    ({ totalInches, insideSpreadIn }) =>
      totalInches === null || insideSpreadIn === null || totalInches >= insideSpreadIn - CONVERSION_TOLERANCE,
    {
      path: ['totalInches'],
      error: "The total can't be less than the inside spread.",
    },
  );

export type HarvestFormValues = z.input<typeof harvestFieldsSchema>;

// Hidden fields are cleared first, so that they are neither validated nor saved.
export const harvestFormSchema = z
  .custom<HarvestFormValues>()
  .transform(clearHiddenHarvestFields)
  .pipe(harvestFieldsSchema)
  .transform(flattenPin);

export const signFormSchema = z
  .object({
    id: z.string(),
    tripId: z.string().nullable(),
    spotId: z.string().nullable(),
    types: z.array(z.enum(SIGN_TYPES)).min(1, 'Choose at least one kind of sign.'),
    pin: createPointSchema('Choose where you found it: Here or the map.'),
    foundAt: z.iso.datetime(),
    freshness: z.enum(FRESHNESS_LEVELS).nullable(),
    notes: notesSchema,
    photos: photosSchema,
  })
  .transform(({ pin, ...fields }) => ({ ...fields, lat: pin.lat, lon: pin.lon }));

export type SightingFormValues = z.input<typeof sightingFormSchema>;
export type SignFormValues = z.input<typeof signFormSchema>;
export type AnimalFormValues = Pick<SightingFormValues, keyof typeof animalFields>;
