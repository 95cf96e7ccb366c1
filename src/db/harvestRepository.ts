import type { Harvest } from '../types/entities';
import type { JournalDatabase } from './tables';

export async function findHarvest(database: JournalDatabase, harvestId: string): Promise<Harvest | null> {
  return (
    (await database.selectFrom('harvest').selectAll().where('id', '=', harvestId).executeTakeFirst()) ?? null
  );
}

export function listTripHarvests(database: JournalDatabase, tripId: string): Promise<Harvest[]> {
  return database.selectFrom('harvest').selectAll().where('tripId', '=', tripId).execute();
}

export async function upsertHarvest(database: JournalDatabase, harvest: Harvest): Promise<void> {
  await database
    .insertInto('harvest')
    .values(harvest)
    .onConflict(conflict => conflict.column('id').doUpdateSet(harvest))
    .execute();
}
