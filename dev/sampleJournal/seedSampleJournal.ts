import { insertJournalRecords } from '../../src/db/insertJournalRecords';
import type { ServiceContext } from '../../src/services/serviceContext';
import { createSampleJournal } from './createSampleJournal';

interface SeedOptions {
  tripCount: number;
  seed?: string;
  /** `species` is null for a photo of the landscape. */
  writePhoto(path: string, species: string | null): Promise<void>;
}

/** Fills an empty journal. A journal that has a trip or a spot is left unchanged. */
export async function seedSampleJournal(
  { database, clock, fileStore }: ServiceContext,
  { tripCount, seed, writePhoto }: SeedOptions,
): Promise<void> {
  const existingRow = await database
    .selectFrom('trip')
    .select('id')
    .unionAll(database.selectFrom('spot').select('id'))
    .limit(1)
    .executeTakeFirst();
  if (tripCount === 0 || existingRow) return;
  const records = createSampleJournal({ tripCount, seed, now: clock.getNow().toISOString() });
  for (const photo of records.photo) {
    const species = records.harvest.find(harvest => harvest.id === photo.ownerId)?.species ?? null;
    await writePhoto(`${fileStore.documentsDirectory}/${photo.fileUri}`, species);
  }
  await database.transaction().execute(transaction => insertJournalRecords(transaction, records));
}
