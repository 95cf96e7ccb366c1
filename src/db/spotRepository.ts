import { sql } from 'kysely';
import type { Spot } from '../types/entities';
import type { SpotWithTripCount } from '../types/readModels';
import type { JournalDatabase } from './tables';

/** Lists every spot, most hunted first. */
export function listSpots(database: JournalDatabase): Promise<SpotWithTripCount[]> {
  return database
    .selectFrom('spot')
    .selectAll()
    .orderBy('tripCount', 'desc')
    .orderBy(sql`name collate nocase`)
    .execute();
}

export async function findSpot(database: JournalDatabase, spotId: string): Promise<SpotWithTripCount | null> {
  return (await database.selectFrom('spot').selectAll().where('id', '=', spotId).executeTakeFirst()) ?? null;
}

export async function upsertSpot(database: JournalDatabase, spot: Spot): Promise<void> {
  const { id, ...changes } = spot;
  await database
    .insertInto('spot')
    .values(spot)
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
}

/** The spot's trips and sign keep their names and coordinates. */
export async function deleteSpot(database: JournalDatabase, spotId: string): Promise<void> {
  await database.deleteFrom('spot').where('id', '=', spotId).execute();
}
