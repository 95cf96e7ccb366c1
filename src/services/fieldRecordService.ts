// A field record is a sighting, a harvest or sign.
import { deleteFieldRecordRows } from '../db/fieldRecordRepository';
import { findHarvest, upsertHarvest } from '../db/harvestRepository';
import { listOwnedPhotos } from '../db/photoRepository';
import { findSighting, upsertSighting } from '../db/sightingRepository';
import { findSign, upsertSign } from '../db/signRepository';
import { findSpot } from '../db/spotRepository';
import { findTrip } from '../db/tripRepository';
import { findTimeZone } from '../domain/time/timeZones';
import type { Harvest, PhotoFile, Sighting, Sign } from '../types/entities';
import type { FieldRecordType } from '../types/enums';
import type { AnimalRecordDetail, SignDetail, SignEditorData } from '../types/readModels';
import { writeRecordWithPhotos } from './photoAttachmentService';
import type { ServiceContext } from './serviceContext';

export type WithPhotos<Entity> = Entity & { photos: PhotoFile[] };

async function loadAnimalRecordDetail<Entity extends Sighting | Harvest>(
  { database }: ServiceContext,
  record: Entity | null,
): Promise<AnimalRecordDetail<Entity> | null> {
  const trip = record && (await findTrip(database, record.tripId));
  return record && trip && { record, trip, photos: await listOwnedPhotos(database, [record.id]) };
}

export async function findSightingDetail(
  context: ServiceContext,
  sightingId: string,
): Promise<AnimalRecordDetail<Sighting> | null> {
  return loadAnimalRecordDetail(context, await findSighting(context.database, sightingId));
}

export async function findHarvestDetail(
  context: ServiceContext,
  harvestId: string,
): Promise<AnimalRecordDetail<Harvest> | null> {
  return loadAnimalRecordDetail(context, await findHarvest(context.database, harvestId));
}

export function saveSighting(
  context: ServiceContext,
  { photos, ...sighting }: WithPhotos<Sighting>,
): Promise<void> {
  return writeRecordWithPhotos(
    context,
    { ownerType: 'sighting', ownerId: sighting.id },
    photos,
    async ({ database }) => {
      const trip = await findTrip(database, sighting.tripId);
      if (!trip) throw new Error(`sighting ${sighting.id} references missing tripId ${sighting.tripId}`);
      await upsertSighting(database, sighting, trip.timeZone);
    },
  );
}

export function saveHarvest(
  context: ServiceContext,
  { photos, ...harvest }: WithPhotos<Harvest>,
): Promise<void> {
  return writeRecordWithPhotos(
    context,
    { ownerType: 'harvest', ownerId: harvest.id },
    photos,
    ({ database }) => upsertHarvest(database, harvest),
  );
}

export function saveSign(
  context: ServiceContext,
  { photos, ...sign }: WithPhotos<Omit<Sign, 'timeZone'>>,
): Promise<void> {
  const timeZone = findTimeZone(sign, context.clock.getTimeZone());
  return writeRecordWithPhotos(context, { ownerType: 'sign', ownerId: sign.id }, photos, ({ database }) =>
    upsertSign(database, { ...sign, timeZone }),
  );
}

export function deleteFieldRecord(
  context: ServiceContext,
  type: FieldRecordType,
  recordId: string,
): Promise<void> {
  return writeRecordWithPhotos(context, { ownerType: type, ownerId: recordId }, [], ({ database }) =>
    deleteFieldRecordRows(database, type, [recordId]),
  );
}

export interface SignEditorRequest {
  signId?: string;
  tripId?: string;
  spotId?: string;
}

/** A stored sign's own trip and spot take precedence over those of `request`. */
export async function loadSignEditorData(
  { database }: ServiceContext,
  request: SignEditorRequest,
): Promise<SignEditorData> {
  const record = request.signId ? await findSign(database, request.signId) : null;
  const { tripId, spotId } = record ?? request;
  return {
    record,
    trip: tripId ? await findTrip(database, tripId) : null,
    spot: spotId ? await findSpot(database, spotId) : null,
    photos: record ? await listOwnedPhotos(database, [record.id]) : [],
  };
}

export async function findSignDetail(context: ServiceContext, signId: string): Promise<SignDetail | null> {
  const { record, ...relatedRecords } = await loadSignEditorData(context, { signId });
  return record && { record, ...relatedRecords };
}
