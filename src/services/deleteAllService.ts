import { deleteAllRows, vacuumDatabase } from '../db/journalRepository';
import { createProgressCounter } from '../domain/progress';
import type { ProgressListener } from '../types/journalTransfer';
import { clearLastWeather } from './currentWeatherService';
import type { ServiceContext } from './serviceContext';
import { getPhotoDirectory } from './photoFileService';
import { getTransferDirectory, TRANSFER_OPERATIONS } from './transferDirectories';

/**
 * Deletes every record and every copy of one, and keeps the entitlement and the settings. The rows are deleted
 * first, so a failure never leaves a record without its photo. After a failure, calling it again deletes the rest.
 */
export async function deleteAllData(context: ServiceContext, onProgress: ProgressListener): Promise<void> {
  const { database, fileStore } = context;
  await deleteAllRows(database);
  await clearLastWeather(context);

  const files = [
    ...(await fileStore.listFiles(getPhotoDirectory(fileStore))),
    // These are the recovery screen's copy of the database, and temporary files of the photo picker.
    ...(await fileStore.listFiles(fileStore.cacheDirectory)),
  ];
  const paths = [
    ...files.map(file => file.path),
    ...TRANSFER_OPERATIONS.map(operation => getTransferDirectory(fileStore, operation)),
  ];
  const addProgress = createProgressCounter(paths.length, onProgress);
  for (const path of paths) {
    await fileStore.deletePath(path);
    addProgress(1);
  }
  await vacuumDatabase(database);
}
