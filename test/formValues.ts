import { randomUUID } from 'node:crypto';
import { createTripFormValues } from '../src/domain/trip/tripFormValues';
import { createPointLocation } from '../src/domain/trip/tripLocation';
import { tripFormSchema } from '../src/domain/validation/tripFormSchema';
import { loadTripEditorData } from '../src/services/tripQueryService';

/** Returns the editor's values for the stored trip `tripId`, or valid values for a new trip. */
export async function loadTripFormValues(context, tripId = undefined) {
  const values = createTripFormValues(
    await loadTripEditorData(context, { tripId }),
    randomUUID(),
    context.scenario.now,
  );
  return {
    ...values,
    targetSpecies: values.targetSpecies || 'Whitetail',
    location: values.location ?? createPointLocation({ lat: 44.38, lon: -91.75 }),
  };
}

export async function createTripFormOutput(context, { tripId = undefined, ...changes } = {}) {
  return tripFormSchema.parse({ ...(await loadTripFormValues(context, tripId)), ...changes });
}
