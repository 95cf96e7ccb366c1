import { createNewRecordFilter } from '../db/createNewRecordFilter';
import { insertJournalRecords } from '../db/insertJournalRecords';
import { listPhotoUris } from '../db/journalRepository';
import { listSpots } from '../db/spotRepository';
import { getFileName } from '../domain/getFileName';
import { createProgressCounter, scaleProgress } from '../domain/progress';
import { createZeroCounts } from '../domain/recordCounts';
import { findTimeZone, isSupportedTimeZone } from '../domain/time/timeZones';
import type { FileStore } from '../types/capabilities/files';
import type { JournalRecords, Sign, Trip } from '../types/entities';
import type { ProgressListener, RecordBatch, RecordCounts } from '../types/journalTransfer';
import { forEachBackupBatch, pickBackup, type ExtractedBackup } from './backupReader';
import type { ServiceContext } from './serviceContext';
import { discardTransferDirectory, getPhotoDirectory, resetTransferDirectory } from './transferDirectories';

/** A valid backup in the cache directory. Pass it to restoreBackup, or call discardRestorePreview. */
export interface RestorePreview {
  backup: ExtractedBackup;
  /** What the backup has and the phone lacks. A photo also counts when the phone lacks only its file. */
  newCounts: RecordCounts;
  /** New photo records whose file is not in the backup. */
  missingPhotoFileCount: number;
}

function listPhotoFileNames(batch: RecordBatch): string[] {
  return batch.table === 'photo' ? batch.records.map(photo => getFileName(photo.fileUri)) : [];
}

/** Lists the photo files that the journal references, the phone has lost, and `backup` has. */
async function listRecoverableFileNames(
  { database, fileStore }: ServiceContext,
  backup: ExtractedBackup,
): Promise<string[]> {
  const storedFiles = await fileStore.listFiles(getPhotoDirectory(fileStore));
  const storedFileNames = new Set(storedFiles.map(file => file.name));
  return (await listPhotoUris(database))
    .map(getFileName)
    .filter(fileName => !storedFileNames.has(fileName) && backup.fileNames.has(fileName));
}

async function compareWithJournal(
  context: ServiceContext,
  backup: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<RestorePreview> {
  const filterNewRecords = createNewRecordFilter(context.database);
  const newCounts = {
    ...createZeroCounts(),
    photo: (await listRecoverableFileNames(context, backup)).length,
  };
  let missingPhotoFileCount = 0;
  await forEachBackupBatch(context.fileStore, backup, onProgress, async batch => {
    const newBatch = await filterNewRecords(batch);
    newCounts[batch.table] += newBatch.records.length;
    missingPhotoFileCount += listPhotoFileNames(newBatch).filter(name => !backup.fileNames.has(name)).length;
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

/** Returns the file names of the inserted photos. The caller owns the transaction. */
async function insertNewRecords(
  { database, fileStore, clock }: ServiceContext,
  backup: ExtractedBackup,
  onProgress: ProgressListener,
): Promise<string[]> {
  const filterNewRecords = createNewRecordFilter(database);
  const spotNameById = new Map((await listSpots(database)).map(spot => [spot.id, spot.name]));
  const photoFileNames: string[] = [];
  await forEachBackupBatch(fileStore, backup, onProgress, async batch => {
    const newBatch = await filterNewRecords(batch);
    await insertJournalRecords(database, adaptToDevice(newBatch, spotNameById, clock.getTimeZone()));
    photoFileNames.push(...listPhotoFileNames(newBatch));
  });
  return photoFileNames;
}

async function movePhotoFiles(
  fileStore: FileStore,
  backup: ExtractedBackup,
  fileNames: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(fileNames.length, onProgress);
  for (const fileName of fileNames) {
    const targetPath = `${getPhotoDirectory(fileStore)}/${fileName}`;
    // A file at targetPath is an orphan, possibly incomplete, from an interrupted restore.
    await fileStore.deletePath(targetPath);
    await fileStore.moveFile(backup.pathPrefix + fileName, targetPath);
    addProgress(1);
  }
}

async function deleteUnreferencedFiles(
  { database, fileStore }: ServiceContext,
  fileNames: string[],
): Promise<void> {
  const referencedFileNames = new Set((await listPhotoUris(database)).map(getFileName));
  for (const fileName of fileNames.filter(name => !referencedFileNames.has(name))) {
    await fileStore.deletePath(`${getPhotoDirectory(fileStore)}/${fileName}`);
  }
}

/**
 * Adds the records that the phone lacks in one transaction, regardless of the free tier's limits. The photo files
 * are moved before the commit, so an interruption leaves at most orphan files, which the startup sweep deletes.
 */
export async function restoreBackup(
  context: ServiceContext,
  { backup }: RestorePreview,
  onProgress: ProgressListener,
): Promise<void> {
  let photoFileNames: string[] = [];
  try {
    const recoverableFileNames = await listRecoverableFileNames(context, backup);
    await context.database.transaction().execute(async database => {
      const newFileNames = await insertNewRecords(
        { ...context, database },
        backup,
        scaleProgress(onProgress, 0, 0.7),
      );
      photoFileNames = [...newFileNames.filter(name => backup.fileNames.has(name)), ...recoverableFileNames];
      await movePhotoFiles(context.fileStore, backup, photoFileNames, scaleProgress(onProgress, 0.7, 1));
    });
  } catch (error) {
    await deleteUnreferencedFiles(context, photoFileNames).catch(cleanupError =>
      console.warn('cannot delete the photo files of a failed restore', cleanupError),
    );
    throw error;
  } finally {
    await discardRestorePreview(context);
  }
}
