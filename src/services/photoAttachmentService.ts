import { deletePhotoRows, insertPhotos, listOwnedPhotos } from '../db/photoRepository';
import { FREE_PHOTO_LIMIT } from '../domain/tierLimits';
import type { Photo, PhotoFile, PhotoOwner } from '../types/entities';
import { loadProAccess } from './entitlementService';
import { deletePhotoFiles } from './photoFileService';
import { runInTransaction, type ServiceContext } from './serviceContext';
import { ServiceError } from './ServiceError';

/** Makes `photos` the owner's rows, and returns the rows that it removed. */
async function replacePhotoRows(
  context: ServiceContext,
  owner: PhotoOwner,
  photos: PhotoFile[],
): Promise<Photo[]> {
  const storedPhotos = await listOwnedPhotos(context.database, [owner.ownerId]);
  const addedPhotos = photos.filter(photo => !storedPhotos.some(({ id }) => id === photo.id));
  const removedPhotos = storedPhotos.filter(photo => !photos.some(({ id }) => id === photo.id));
  // After a lapse a record keeps its photos; only an addition is refused.
  if (addedPhotos.length > 0 && photos.length > FREE_PHOTO_LIMIT && !(await loadProAccess(context)).isPro) {
    throw new ServiceError(
      'photoLimit',
      `photo count must be at most ${FREE_PHOTO_LIMIT} without Pro, received ${photos.length}`,
    );
  }
  await deletePhotoRows(context.database, removedPhotos);
  await insertPhotos(
    context.database,
    addedPhotos.map(photo => ({ ...photo, ...owner })),
  );
  return removedPhotos;
}

/** Runs `writeOwner` and replaces the owner's photo rows in one transaction, then deletes the removed files. */
export async function writeRecordWithPhotos(
  context: ServiceContext,
  owner: PhotoOwner,
  photos: PhotoFile[],
  writeOwner: (transaction: ServiceContext) => Promise<void>,
): Promise<void> {
  const removedPhotos = await runInTransaction(context, async transaction => {
    await writeOwner(transaction);
    return replacePhotoRows(transaction, owner, photos);
  });
  await deletePhotoFiles(context, removedPhotos);
}

/** Adds imported photos to a stored record. On failure it deletes their files. */
export async function attachPhotos(
  context: ServiceContext,
  owner: PhotoOwner,
  photos: PhotoFile[],
): Promise<void> {
  try {
    await runInTransaction(context, async transaction => {
      const storedPhotos = await listOwnedPhotos(transaction.database, [owner.ownerId]);
      await replacePhotoRows(transaction, owner, [...storedPhotos, ...photos]);
    });
  } catch (error) {
    await deletePhotoFiles(context, photos);
    throw error;
  }
}
