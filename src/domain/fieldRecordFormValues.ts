// The initial values of the sighting, harvest and sign editors.
import type { Coordinates, IsoInstant, OptionalCoordinates, Photo, Trip } from '../types/entities';
import type { SignEditorData, TripRecords } from '../types/readModels';
import { capitalizeFirst } from './text';
import { getDefaultRecordTime } from './trip/tripTimes';
import type {
  AnimalFormValues,
  HarvestFormValues,
  SightingFormValues,
  SignFormValues,
} from './validation/fieldRecordSchemas';

type StoredRecord = OptionalCoordinates & { id: string; notes: string | null };
type StoredFormValues<Entity> = Omit<Entity, 'lat' | 'lon' | 'notes'> &
  Pick<AnimalFormValues, 'pin' | 'notes' | 'photos'>;

export function getOwnPin({ lat, lon }: OptionalCoordinates): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function toFormValues<Entity extends StoredRecord>(
  record: Entity,
  photos: Photo[],
): StoredFormValues<Entity> {
  const { lat, lon, notes, ...fields } = record;
  return {
    ...fields,
    pin: getOwnPin(record),
    notes: notes ?? '',
    photos: photos.filter(photo => photo.ownerId === record.id),
  };
}

function createAnimalDefaults(trip: Trip, id: string): AnimalFormValues {
  return {
    id,
    tripId: trip.id,
    species: trip.targetSpecies,
    animalClass: 'unknown',
    count: 1,
    pin: null,
    notes: '',
    photos: [],
  };
}

/** Returns the trip's sighting `id`, or the defaults of a new one. */
export function createSightingFormValues(
  { trip, sightings, photos }: TripRecords,
  id: string,
  now: IsoInstant,
): SightingFormValues {
  const storedSighting = sightings.find(sighting => sighting.id === id);
  if (storedSighting) return toFormValues(storedSighting, photos);
  return {
    ...createAnimalDefaults(trip, id),
    seenAt: getDefaultRecordTime(trip, now),
    distanceYd: null,
    travelDir: null,
  };
}

/** Returns the trip's harvest `id`, or the defaults of a new one. */
export function createHarvestFormValues(
  { trip, harvests, photos }: TripRecords,
  id: string,
  now: IsoInstant,
): HarvestFormValues {
  const storedHarvest = harvests.find(harvest => harvest.id === id);
  if (storedHarvest) return { ...toFormValues(storedHarvest, photos), weapon: storedHarvest.weapon ?? '' };
  return {
    ...createAnimalDefaults(trip, id),
    harvestedAt: getDefaultRecordTime(trip, now),
    weapon: trip.method && trip.method !== 'other' ? capitalizeFirst(trip.method) : '',
    shotDistanceYd: null,
    weightLb: null,
    points: null,
    antlerScore: null,
    insideSpreadIn: null,
    outsideSpreadIn: null,
    beamHeightIn: null,
    totalInches: null,
    beardLengthIn: null,
  };
}

/** New sign takes the trip's location but not its spot, so that it is deleted with the trip. */
export function createSignFormValues(
  { record, trip, spot, photos }: SignEditorData,
  coordinates: Coordinates | undefined,
  newId: string,
  now: IsoInstant,
): SignFormValues {
  if (record) return toFormValues(record, photos);
  const origin = coordinates ?? spot ?? trip;
  return {
    id: newId,
    tripId: trip?.id ?? null,
    spotId: spot?.id ?? null,
    types: [],
    pin: origin && getOwnPin(origin),
    foundAt: trip ? getDefaultRecordTime(trip, now) : now,
    freshness: null,
    notes: '',
    photos: [],
  };
}
