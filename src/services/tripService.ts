import uuid from 'react-native-uuid';
import { deleteFieldRecordRows } from '../db/fieldRecordRepository';
import { deletePhotoRows } from '../db/photoRepository';
import { countTripsUpTo, deleteTripRow, findTrip, upsertTrip } from '../db/tripRepository';
import { FREE_TRIP_LIMIT } from '../domain/tierLimits';
import { selectDeletedDependents } from '../domain/trip/tripDeletion';
import type { TripFormOutput } from '../domain/validation/tripFormSchema';
import { hasSameStartAndLocation } from '../domain/weather/manualWeather';
import type { IsoInstant, Trip } from '../types/entities';
import { loadProAccess } from './entitlementService';
import { writeRecordWithPhotos } from './photoAttachmentService';
import { deletePhotoFiles } from './photoFileService';
import { runInTransaction, type ServiceContext } from './serviceContext';
import { ServiceError } from './ServiceError';
import { writeSpot } from './spotService';
import { correctTripRecords } from './tripCorrectionService';
import { findTripRecords } from './tripQueryService';
import { writeFormWeather } from './tripWeatherService';

async function assertTripAllowed(context: ServiceContext): Promise<void> {
  if ((await countTripsUpTo(context.database, FREE_TRIP_LIMIT)) < FREE_TRIP_LIMIT) return;
  if ((await loadProAccess(context)).isPro) return;
  throw new ServiceError('tripLimit', `trip count must be at most ${FREE_TRIP_LIMIT} without Pro`);
}

async function resolveSpotId(
  transaction: ServiceContext,
  { location, locationName, savesAsSpot }: TripFormOutput,
): Promise<string | null> {
  if (!savesAsSpot || location.spotId) return location.spotId;
  const spot = { id: uuid.v4(), name: locationName, lat: location.lat, lon: location.lon, notes: null };
  await writeSpot(transaction, spot);
  return spot.id;
}

async function writeTrip(transaction: ServiceContext, form: TripFormOutput): Promise<void> {
  const { database, clock } = transaction;
  const storedTrip = await findTrip(database, form.id);
  if (!storedTrip) await assertTripAllowed(transaction);

  const {
    openedAt,
    timeMode,
    location,
    savesAsSpot,
    inheritsSetup,
    weather,
    initialWeather,
    photos,
    ...tripFields
  } = form;
  const now = clock.getNow().toISOString();
  const trip: Trip = {
    ...tripFields,
    lat: location.lat,
    lon: location.lon,
    locationName: form.locationName || null,
    spotId: await resolveSpotId(transaction, form),
    createdAt: storedTrip?.createdAt ?? now,
    updatedAt: now,
  };
  await upsertTrip(database, trip);
  await writeFormWeather(transaction, form, trip, storedTrip);
  if (storedTrip && !hasSameStartAndLocation(storedTrip, trip))
    await correctTripRecords(transaction, storedTrip, trip);
}

/** Creates or updates the trip `form.id` with its new spot, manual weather and photos, in one transaction. */
export function saveTripForm(context: ServiceContext, form: TripFormOutput): Promise<void> {
  return writeRecordWithPhotos(context, { ownerType: 'trip', ownerId: form.id }, form.photos, transaction =>
    writeTrip(transaction, form),
  );
}

/** A null `endAt` resumes the trip. */
export function setTripEnd(context: ServiceContext, tripId: string, endAt: IsoInstant | null): Promise<void> {
  return runInTransaction(context, async ({ database, clock }) => {
    const trip = await findTrip(database, tripId);
    if (trip) await upsertTrip(database, { ...trip, endAt, updatedAt: clock.getNow().toISOString() });
  });
}

export async function deleteTripWithRecords(context: ServiceContext, tripId: string): Promise<void> {
  const deletedPhotos = await runInTransaction(context, async transaction => {
    const records = await findTripRecords(transaction, tripId);
    if (!records) return [];
    const { signs, photos } = selectDeletedDependents(records);
    await deletePhotoRows(transaction.database, photos);
    await deleteFieldRecordRows(
      transaction.database,
      'sign',
      signs.map(sign => sign.id),
    );
    await deleteTripRow(transaction.database, tripId);
    return photos;
  });
  await deletePhotoFiles(context, deletedPhotos);
}
