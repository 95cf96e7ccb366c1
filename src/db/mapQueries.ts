import { sql } from 'kysely';
import type { WindDirection } from '../types/enums';
import type {
  HarvestMapRecord,
  MapRecords,
  SightingMapRecord,
  SignMapRecord,
  TripMapRecord,
} from '../types/mapRecords';
import { listSpots } from './spotRepository';
import type { JournalDatabase } from './tables';

async function listSignMapRecords(database: JournalDatabase): Promise<SignMapRecord[]> {
  const rows = await database
    .selectFrom('sign')
    .select(['id', 'lat', 'lon', 'types', 'freshness', 'foundAt as time', 'timeZone'])
    .orderBy('foundAt', 'desc')
    .execute();
  return rows.map(row => ({ ...row, types: JSON.parse(row.types) }));
}

function listSightingMapRecords(database: JournalDatabase): Promise<SightingMapRecord[]> {
  return database
    .selectFrom('sighting')
    .innerJoin('trip', 'trip.id', 'sighting.tripId')
    .select([
      'sighting.id as id',
      'species',
      'animalClass',
      'count',
      'travelDir',
      'seenAt as time',
      'timeZone',
    ])
    .select(({ fn }) => [
      fn.coalesce('sighting.lat', 'trip.lat').as('lat'),
      fn.coalesce('sighting.lon', 'trip.lon').as('lon'),
    ])
    .orderBy('seenAt', 'desc')
    .execute();
}

function listHarvestMapRecords(database: JournalDatabase): Promise<HarvestMapRecord[]> {
  return database
    .selectFrom('harvest')
    .innerJoin('trip', 'trip.id', 'harvest.tripId')
    .select([
      'harvest.id as id',
      'species',
      'animalClass',
      'count',
      'points',
      'harvestedAt as time',
      'timeZone',
    ])
    .select(({ fn }) => [
      fn.coalesce('harvest.lat', 'trip.lat').as('lat'),
      fn.coalesce('harvest.lon', 'trip.lon').as('lon'),
    ])
    .orderBy('harvestedAt', 'desc')
    .execute();
}

/** Spots are ordered most hunted first, and the other records newest first. */
export async function listMapRecords(database: JournalDatabase): Promise<MapRecords> {
  return {
    spots: await listSpots(database),
    signs: await listSignMapRecords(database),
    sightings: await listSightingMapRecords(database),
    harvests: await listHarvestMapRecords(database),
  };
}

/** A null `tripId` selects the trip with the latest start. */
export async function findTripMapRecord(
  database: JournalDatabase,
  tripId: string | null,
): Promise<TripMapRecord | null> {
  const record = await database
    .selectFrom('trip')
    .leftJoin('weather', join => join.onRef('weather.tripId', '=', 'trip.id').on('isOutdated', '=', 0))
    .select(['lat', 'lon', 'startAt', 'endAt', 'timeZone', 'windSpeedKph'])
    .select(sql<WindDirection | null>`coalesce(windDir, trip.measuredWindDir)`.as('windDir'))
    .where('trip.id', '=', tripId ?? sql<string>`(select id from trip order by startAt desc limit 1)`)
    .executeTakeFirst();
  return record ?? null;
}
