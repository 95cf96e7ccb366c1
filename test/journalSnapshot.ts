import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { PHOTO_DIRECTORY } from '../src/data/storageLayout';
import { ENTITY_TABLES } from '../src/types/entities';
import { createTestContext } from './createTestContext';

export function getPhotoPath(context, photo) {
  return `${context.fileStore.documentsDirectory}/${photo.fileUri}`;
}

export function listPhotoDirectory(context) {
  return readdirSync(`${context.fileStore.documentsDirectory}/${PHOTO_DIRECTORY}`).sort();
}

export function listCacheDirectory(context) {
  return readdirSync(context.fileStore.cacheDirectory);
}

/** Creates a context that holds `records`, with a file for each photo. */
export async function createJournalContext(records, getPhotoContent = photo => `photo ${photo.id}`) {
  const context = await createTestContext({ records });
  for (const photo of records.photo ?? [])
    writeFileSync(getPhotoPath(context, photo), getPhotoContent(photo));
  return context;
}

/** Returns every row of every entity table, derived columns included, and the bytes of each photo in hexadecimal. */
export async function readJournalSnapshot(context) {
  const snapshot = {};
  for (const table of ENTITY_TABLES) {
    snapshot[table] = await context.database.selectFrom(table).selectAll().orderBy('id').execute();
  }
  const photoPaths = snapshot.photo.map(photo => getPhotoPath(context, photo));
  return {
    ...snapshot,
    photoBytes: photoPaths.map(path => (existsSync(path) ? readFileSync(path, 'hex') : null)),
  };
}
