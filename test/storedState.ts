import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

export function listRows(context, table) {
  return context.database.selectFrom(table).selectAll().execute();
}

export function listPhotoFileNames({ fileStore }) {
  return readdirSync(`${fileStore.documentsDirectory}/journal/photos`);
}

export async function writePhotoFiles({ fileStore }, photos, content = 'photo') {
  for (const photo of photos) await writeFile(`${fileStore.documentsDirectory}/${photo.fileUri}`, content);
}
