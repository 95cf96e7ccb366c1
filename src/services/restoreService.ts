import { createNewRecordFilter } from '../db/createNewRecordFilter';
import { insertJournalRecords } from '../db/insertJournalRecords';
import { listPhotos } from '../db/journalRepository';
import { listSpots } from '../db/spotRepository';
import { RECORDS_PER_FILE } from '../domain/backup/backupFormat';
import { getFileName } from '../domain/getFileName';
import { createProgressCounter, scaleProgress } from '../domain/progress';
import { createZeroCounts } from '../domain/recordCounts';
import { splitIntoBatches } from '../domain/splitIntoBatches';
import { findTimeZone, isSupportedTimeZone } from '../domain/time/timeZones';
import type { JournalRecords, Photo, Sign, Trip } from '../types/entities';
import type { ProgressListener, RecordBatch, RecordCounts } from '../types/journalTransfer';
import { forEachBackupBatch, pickBackup, type ExtractedBackup } from './backupReader';
import { deleteUnsavedPhotoFiles, resolveDocumentPath } from './photoFileService';
import { runInTransaction, type ServiceContext } from './serviceContext';
import { getPhotoDirectory } from './photoFileService';
import { discardTransferDirectory, resetTransferDirectory } from './transferDirectories';

/** A valid backup in the cache directory. Pass it to restoreBackup, or call discardRestorePreview. */
export interface RestorePreview {
  backup: ExtractedBackup;
  /** What the backup has and the phone lacks. A photo also counts when the phone lacks only its file. */
  newCounts: RecordCounts;
  /** New photo records whose file is not in the backup. */
  missingPhotoFileCount: number;
}

function selectPhotos(batch: RecordBatch): Photo[] {
  return batch.table === 'photo' ? batch.records : [];
}

function hasPhotoFile(backup: ExtractedBackup, photo: Photo): boolean {
  return backup.fileNames.has(getFileName(photo.fileUri));
}

/** Lists the stored photos whose file the phone has lost and `backup` has. */
async function listRecoverablePhotos(
  { database, fileStore }: ServiceContext,
  backup: ExtractedBackup,
): Promise<Photo[]> {
  const storedFiles = await fileStore.listFiles(getPhotoDirectory(fileStore));
  const storedFileNames = new Set(storedFiles.map(file => file.name));
  return (await listPhotos(database)).filter(
    photo => !storedFileNames.has(getFileName(photo.fileUri)) && hasPhotoFile(backup, photo),
  );
}

async function compareWithJournal(
  context: ServiceContext,
  backup: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<RestorePreview> {
  const filterNewRecords = createNewRecordFilter(context.database);
  const newCounts = { ...createZeroCounts(), photo: (await listRecoverablePhotos(context, backup)).length };
  let missingPhotoFileCount = 0;
  await forEachBackupBatch(context.fileStore, backup, onProgress, async batch => {
    const newBatch = await filterNewRecords(batch);
    newCounts[batch.table] += newBatch.records.length;
    missingPhotoFileCount += selectPhotos(newBatch).filter(photo => !hasPhotoFile(backup, photo)).length;
  });
  return { backup, newCounts, missingPhotoFileCount };
}

export function discardRestorePreview({ fileStore }: ServiceContext): Promise<void> {
  return discardTransferDirectory(fileStore, 'restore');
}

/** Asks for a backup and validates all of it, without changing the journal. Returns null when the hunter cancels. */
export async function previewRestore(
  context: ServiceContext,
  onProgress: ProgressListener,
): Promise<RestorePreview | null> {
  try {
    const directory = await resetTransferDirectory(context.fileStore, 'restore');
    const backup = await pickBackup(context, directory, scaleProgress(onProgress, 0, 0.6));
    return backup && (await compareWithJournal(context, backup, scaleProgress(onProgress, 0.6, 1)));
  } catch (error) {
    await discardRestorePreview(context);
    throw error;
  }
}

function ensureSupportedTimeZone<Entity extends Trip | Sign>(record: Entity, deviceTimeZone: string): Entity {
  return isSupportedTimeZone(record.timeZone)
    ? record
    : { ...record, timeZone: findTimeZone(record, deviceTimeZone) };
}

/** A trip carries the current name of its spot, which may have been renamed since the backup. */
function applySpotName(trip: Trip, spotNameById: Map<string, string>): Trip {
  const spotName = trip.spotId && spotNameById.get(trip.spotId);
  return spotName ? { ...trip, locationName: spotName } : trip;
}

function adaptToDevice(
  batch: RecordBatch,
  spotNameById: Map<string, string>,
  deviceTimeZone: string,
): Partial<JournalRecords> {
  switch (batch.table) {
    case 'trip':
      return {
        trip: batch.records.map(trip =>
          ensureSupportedTimeZone(applySpotName(trip, spotNameById), deviceTimeZone),
        ),
      };
    case 'sign':
      return { sign: batch.records.map(sign => ensureSupportedTimeZone(sign, deviceTimeZone)) };
    default:
      return { [batch.table]: batch.records };
  }
}

/** Returns the inserted photos. */
async function insertNewRecords(
  transaction: ServiceContext,
  backup: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<Photo[]> {
  const { database, fileStore, clock } = transaction;
  const filterNewRecords = createNewRecordFilter(database);
  const spotNameById = new Map((await listSpots(database)).map(spot => [spot.id, spot.name]));
  const insertedPhotos: Photo[] = [];
  await forEachBackupBatch(fileStore, backup, onProgress, async batch => {
    const newBatch = await filterNewRecords(batch);
    await insertJournalRecords(database, adaptToDevice(newBatch, spotNameById, clock.getTimeZone()));
    insertedPhotos.push(...selectPhotos(newBatch));
  });
  return insertedPhotos;
}

async function movePhotoFiles(
  context: ServiceContext,
  backup: ExtractedBackup,
  photos: Photo[],
  onProgress: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(photos.length, onProgress);
  for (const { fileUri } of photos) {
    const targetPath = resolveDocumentPath(context, fileUri);
    // A file at targetPath is an orphan, possibly incomplete, from an interrupted restore.
    await context.fileStore.deletePath(targetPath);
    await context.fileStore.moveFile(backup.pathPrefix + getFileName(fileUri), targetPath);
    addProgress(1);
  }
}

async function deleteRolledBackPhotoFiles(context: ServiceContext, photos: Photo[]): Promise<void> {
  // Batches keep each query below SQLite's parameter limit.
  for (const batch of splitIntoBatches(photos, RECORDS_PER_FILE))
    await deleteUnsavedPhotoFiles(context, batch);
}

/**
 * Adds the records that the phone lacks in one transaction, regardless of the free tier's limits. The photo files
 * are moved before the commit, so an interruption leaves at most orphan files, which sweepOrphanedPhotos deletes.
 */
export async function restoreBackup(
  context: ServiceContext,
  { backup }: RestorePreview,
  onProgress: ProgressListener,
): Promise<void> {
  let photosToMove: Photo[] = [];
  try {
    const recoverablePhotos = await listRecoverablePhotos(context, backup);
    await runInTransaction(context, async transaction => {
      const insertedPhotos = await insertNewRecords(transaction, backup, scaleProgress(onProgress, 0, 0.7));
      photosToMove = [...insertedPhotos.filter(photo => hasPhotoFile(backup, photo)), ...recoverablePhotos];
      await movePhotoFiles(transaction, backup, photosToMove, scaleProgress(onProgress, 0.7, 1));
    });
  } catch (error) {
    await deleteRolledBackPhotoFiles(context, photosToMove).catch(cleanupError =>
      console.warn('cannot delete the photo files of a failed restore', cleanupError),
    );
    throw error;
  } finally {
    await discardRestorePreview(context);
  }
}
