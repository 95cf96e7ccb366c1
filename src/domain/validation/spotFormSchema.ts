import { z } from 'zod';
import { createPointSchema, nameSchema, notesSchema } from './fieldSchemas';

export const spotFormSchema = z
  .object({
    id: z.string(),
    name: nameSchema.min(1, 'Give the spot a name.'),
    pin: createPointSchema('Choose where the spot is: Here or the map.'),
    notes: notesSchema,
  })
  .transform(({ pin, ...fields }) => ({ ...fields, lat: pin.lat, lon: pin.lon }));
