import type { Insertable } from 'kysely';
import { splitIntoBatches } from '../domain/splitIntoBatches';
import type { EntityTable, JournalRecords, Sighting } from '../types/entities';
import { toSightingRow, toSignRow, toTripRow, toWeatherRow } from './rowMapping';
import type { JournalDatabase, JournalTables, SightingTable } from './tables';

// Keeps a statement on the widest table below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

async function insertRows<Table extends EntityTable>(
  database: JournalDatabase,
  table: Table,
  rows: Insertable<JournalTables[Table]>[] = [],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE))
    await database.insertInto(table).values(batch).execute();
}

async function toSightingRows(database: JournalDatabase, sightings: Sighting[]): Promise<SightingTable[]> {
  const tripIds = sightings.map(sighting => sighting.tripId);
  const trips = await database
    .selectFrom('trip')
    .select(['id', 'timeZone'])
    .where('id', 'in', tripIds)
    .execute();
  const timeZoneByTripId = new Map(trips.map(trip => [trip.id, trip.timeZone]));
  return sightings.map(sighting => {
    const timeZone = timeZoneByTripId.get(sighting.tripId);
    if (!timeZone) throw new Error(`sighting ${sighting.id} references missing tripId ${sighting.tripId}`);
    return toSightingRow(sighting, timeZone);
  });
}

/** Inserts records in bulk, parents first. The caller owns the transaction. */
export async function insertJournalRecords(
  database: JournalDatabase,
  records: Partial<JournalRecords>,
): Promise<void> {
  await insertRows(database, 'spot', records.spot);
  await insertRows(database, 'trip', records.trip?.map(toTripRow));
  await insertRows(database, 'weather', records.weather?.map(toWeatherRow));
  await insertRows(database, 'weatherPoint', records.weatherPoint);
  for (const batch of splitIntoBatches(records.sighting ?? [], BATCH_SIZE)) {
    await insertRows(database, 'sighting', await toSightingRows(database, batch));
  }
  await insertRows(database, 'harvest', records.harvest);
  await insertRows(database, 'sign', records.sign?.map(toSignRow));
  await insertRows(database, 'photo', records.photo);
}
