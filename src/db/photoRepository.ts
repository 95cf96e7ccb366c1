import type { Photo } from '../types/entities';
import type { JournalDatabase } from './tables';

export function listOwnedPhotos(database: JournalDatabase, ownerIds: string[]): Promise<Photo[]> {
  return database
    .selectFrom('photo')
    .selectAll()
    .where('ownerId', 'in', ownerIds)
    .orderBy('takenAt')
    .execute();
}

/** Returns the members of `fileUris` that a row references; without `fileUris`, every referenced file. */
export async function listReferencedFileUris(
  database: JournalDatabase,
  fileUris?: string[],
): Promise<Set<string>> {
  const query = database.selectFrom('photo').select('fileUri');
  const rows = await (fileUris ? query.where('fileUri', 'in', fileUris) : query).execute();
  return new Set(rows.map(row => row.fileUri));
}

export async function insertPhotos(database: JournalDatabase, photos: Photo[]): Promise<void> {
  if (photos.length > 0) await database.insertInto('photo').values(photos).execute();
}

export async function deletePhotoRows(database: JournalDatabase, photos: Photo[]): Promise<void> {
  const photoIds = photos.map(photo => photo.id);
  if (photoIds.length > 0) await database.deleteFrom('photo').where('id', 'in', photoIds).execute();
}
