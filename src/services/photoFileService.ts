// The files in the photo directory. A file is written before its row and deleted after it.
import uuid from 'react-native-uuid';
import { PHOTO_DIRECTORY } from '../data/storageLayout';
import { findDraft } from '../db/draftRepository';
import { listReferencedFileUris } from '../db/photoRepository';
import { DAY_LENGTH_MS } from '../domain/time/durations';
import type { FileStore } from '../types/capabilities/files';
import type { IsoInstant, PhotoFile } from '../types/entities';
import type { ServiceContext } from './serviceContext';

const MAX_SIDE_PX = 2048;
const ORPHAN_MIN_AGE_MS = DAY_LENGTH_MS;

export function resolveDocumentPath({ fileStore }: ServiceContext, relativePath: string): string {
  return `${fileStore.documentsDirectory}/${relativePath}`;
}

export function getPhotoDirectory(fileStore: FileStore): string {
  return `${fileStore.documentsDirectory}/${PHOTO_DIRECTORY}`;
}

/** Never rejects: a file that remains is an orphan, which sweepOrphanedPhotos removes later. */
async function deleteFiles({ fileStore }: ServiceContext, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStore.deletePath(path)));
}

export function deletePhotoFiles(context: ServiceContext, photos: PhotoFile[]): Promise<void> {
  return deleteFiles(
    context,
    photos.map(photo => resolveDocumentPath(context, photo.fileUri)),
  );
}

/** Deletes the files of those `photos` that have no row. */
export async function deleteUnsavedPhotoFiles(context: ServiceContext, photos: PhotoFile[]): Promise<void> {
  if (photos.length === 0) return;
  const referencedUris = await listReferencedFileUris(
    context.database,
    photos.map(photo => photo.fileUri),
  );
  await deletePhotoFiles(
    context,
    photos.filter(photo => !referencedUris.has(photo.fileUri)),
  );
}

/** Resizes the image at `sourcePath` into the photo directory. On failure it leaves no new file. */
export async function storePhotoFile(
  context: ServiceContext,
  sourcePath: string,
  takenAt: IsoInstant,
): Promise<PhotoFile> {
  const { path: resizedPath, width, height } = await context.photoSource.resizePhoto(sourcePath, MAX_SIDE_PX);
  const id = uuid.v4();
  const fileUri = `${PHOTO_DIRECTORY}/${id}.jpg`;
  const targetPath = resolveDocumentPath(context, fileUri);
  try {
    await context.fileStore.moveFile(resizedPath, targetPath);
  } catch (error) {
    await deleteFiles(context, [resizedPath, targetPath]);
    throw error;
  }
  return { id, fileUri, takenAt, width, height };
}

/** Deletes files older than a day that neither a row nor the draft references. */
export async function sweepOrphanedPhotos(context: ServiceContext): Promise<void> {
  const files = await context.fileStore.listFiles(getPhotoDirectory(context.fileStore));
  // Read the draft before the rows: a concurrent save moves a photo from the first to the second.
  const draftPhotos = (await findDraft(context.database))?.formValues.photos ?? [];
  const referencedUris = await listReferencedFileUris(context.database);
  draftPhotos.forEach(photo => referencedUris.add(photo.fileUri));
  const cutoffMs = context.clock.getNow().getTime() - ORPHAN_MIN_AGE_MS;
  const orphans = files.filter(
    file => file.modifiedAtMs < cutoffMs && !referencedUris.has(`${PHOTO_DIRECTORY}/${file.name}`),
  );
  await deleteFiles(
    context,
    orphans.map(file => file.path),
  );
}
