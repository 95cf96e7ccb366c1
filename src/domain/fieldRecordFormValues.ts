import type {
  Coordinates,
  Harvest,
  IsoInstant,
  OptionalCoordinates,
  PhotoFile,
  Sighting,
  Trip,
} from '../types/entities';
import { capitalizeFirst } from './text';
import { getDefaultRecordTime } from './trip/tripTimes';

function createAnimalFields(
  trip: Trip,
  id: string,
): Pick<Sighting, 'id' | 'tripId' | 'species' | 'count' | 'notes' | 'lat' | 'lon' | 'animalClass'> {
  return {
    id,
    tripId: trip.id,
    species: trip.targetSpecies,
    animalClass: 'unknown',
    count: 1,
    notes: null,
    lat: null,
    lon: null,
  };
}

export function createDefaultSighting(trip: Trip, id: string, now: IsoInstant): Sighting {
  return {
    ...createAnimalFields(trip, id),
    seenAt: getDefaultRecordTime(trip, now),
    distanceYd: null,
    travelDir: null,
  };
}

export function createDefaultHarvest(trip: Trip, id: string, now: IsoInstant): Harvest {
  return {
    ...createAnimalFields(trip, id),
    harvestedAt: getDefaultRecordTime(trip, now),
    weapon: trip.method && trip.method !== 'other' ? capitalizeFirst(trip.method) : null,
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

export function getOwnPin({ lat, lon }: OptionalCoordinates): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

type PinnedRecord = OptionalCoordinates & { notes: string | null };
type RecordFormValues<Entity> = Omit<Entity, keyof PinnedRecord> & {
  pin: Coordinates | null;
  notes: string;
  photos: PhotoFile[];
};

export function toRecordFormValues<Entity extends PinnedRecord>(
  { lat, lon, notes, ...fields }: Entity,
  photos: PhotoFile[],
): RecordFormValues<Entity> {
  return { ...fields, pin: getOwnPin({ lat, lon }), notes: notes ?? '', photos };
}
