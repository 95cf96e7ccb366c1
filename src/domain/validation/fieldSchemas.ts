import { z } from 'zod';
import type { Coordinates, PhotoFile } from '../../types/entities';
import { getSpeciesProfile } from '../species';
import { formatInteger, normalizeName } from '../text';

const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 10_000;

const LATITUDE_MESSAGE = 'Latitude must be between −90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between −180 and 180.';

export const coordinatesSchema = z.object({
  lat: z.number(LATITUDE_MESSAGE).min(-90, LATITUDE_MESSAGE).max(90, LATITUDE_MESSAGE),
  lon: z.number(LONGITUDE_MESSAGE).min(-180, LONGITUDE_MESSAGE).max(180, LONGITUDE_MESSAGE),
});

/** Accepts an empty name; chain `.min(1, message)` to require one. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .refine(
    name => [...name].length <= MAX_NAME_LENGTH,
    `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const notesSchema = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `Keep notes to ${formatInteger(MAX_NOTES_LENGTH)} characters or fewer.`)
  .transform(notes => notes || null);

export const speciesSchema = nameSchema
  .min(1, 'Choose a species.')
  .overwrite(name => getSpeciesProfile(name).name);

export const photosSchema = z.array(z.custom<PhotoFile>());

/** A required point. Its errors are reported on the point itself, which is one field on screen. */
export function createPointSchema<Point extends Coordinates = Coordinates>(
  missingMessage: string,
): z.ZodType<Point, Point | null> {
  return z
    .custom<Point | null>()
    .superRefine((point, context) => {
      const message = point && coordinatesSchema.safeParse(point).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', message });
    })
    .refine(point => point !== null, missingMessage);
}
