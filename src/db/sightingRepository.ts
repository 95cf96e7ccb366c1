import type { Sighting } from '../types/entities';
import { fromSightingRow, toSightingRow } from './rowMapping';
import type { JournalDatabase } from './tables';

export async function findSighting(database: JournalDatabase, sightingId: string): Promise<Sighting | null> {
  const row = await database
    .selectFrom('sighting')
    .selectAll()
    .where('id', '=', sightingId)
    .executeTakeFirst();
  return row ? fromSightingRow(row) : null;
}

export async function listTripSightings(database: JournalDatabase, tripId: string): Promise<Sighting[]> {
  return (await database.selectFrom('sighting').selectAll().where('tripId', '=', tripId).execute()).map(
    fromSightingRow,
  );
}

export async function upsertSighting(
  database: JournalDatabase,
  sighting: Sighting,
  tripTimeZone: string,
): Promise<void> {
  const row = toSightingRow(sighting, tripTimeZone);
  await database
    .insertInto('sighting')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
