import { FREE_PHOTO_LIMIT, getRemainingCount } from '../domain/tierLimits';
import { offsetInstant } from '../domain/time/zonedTime';
import type { PhotoOrigin } from '../types/capabilities/media';
import type { PhotoFile } from '../types/entities';
import { loadProAccess } from './entitlementService';
import { storePhotoFile } from './photoFileService';
import type { ServiceContext } from './serviceContext';
import { toServiceFailure } from './ServiceError';

export type PhotoImportFailure = 'denied' | 'unavailable' | 'photoLimit' | 'unreadable' | 'storageFull';

interface PhotoImport {
  /** Files without rows, which the caller attaches to a record. */
  photos: PhotoFile[];
  /** Why some or all of the picked photos are missing from `photos`. */
  failure: PhotoImportFailure | null;
}

const MAX_PHOTOS_PER_PICK = 30;

export async function importPhotos(
  context: ServiceContext,
  origin: PhotoOrigin,
  existingCount: number,
): Promise<PhotoImport> {
  const remainingCount = getRemainingCount(
    existingCount,
    FREE_PHOTO_LIMIT,
    (await loadProAccess(context)).isPro,
  );
  if (remainingCount === 0) return { photos: [], failure: 'photoLimit' };
  const pick = await context.photoSource.pickPhotos(origin, Math.min(remainingCount, MAX_PHOTOS_PER_PICK));
  if (pick.status !== 'picked')
    return { photos: [], failure: pick.status === 'cancelled' ? null : pick.status };

  // Some Android pickers ignore the selection limit.
  const result: PhotoImport = {
    photos: [],
    failure: pick.paths.length > remainingCount ? 'photoLimit' : null,
  };
  const importedAt = context.clock.getNow().toISOString();
  for (const [index, path] of pick.paths.slice(0, remainingCount).entries()) {
    try {
      // Photos sort by takenAt, so each is one millisecond after the previous one.
      result.photos.push(await storePhotoFile(context, path, offsetInstant(importedAt, index)));
    } catch (error) {
      result.failure = toServiceFailure(error).code === 'storageFull' ? 'storageFull' : 'unreadable';
    }
  }
  await Promise.allSettled(pick.paths.map(path => context.fileStore.deletePath(path)));
  return result;
}
