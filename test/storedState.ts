import { readdirSync } from 'node:fs';

export function listRows(context, table) {
  return context.database.selectFrom(table).selectAll().execute();
}

export function listPhotoFileNames({ fileStore }) {
  return readdirSync(`${fileStore.documentsDirectory}/journal/photos`);
}

export async function writePhotoFiles({ fileStore }, photos) {
  for (const photo of photos)
    await fileStore.writeText(`${fileStore.documentsDirectory}/${photo.fileUri}`, photo.id);
}
