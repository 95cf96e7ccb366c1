import { countRecords, countTripsCreatedAfter, forEachRecordBatch } from '../db/journalRepository';
import { listReferencedFileUris } from '../db/photoRepository';
import { assertWithinBackupLimits } from '../domain/backup/archiveEntries';
import {
  BACKUP_VERSION,
  getRecordFileName,
  MANIFEST_FILE_NAME,
  RECORDS_PER_FILE,
  type BackupManifest,
} from '../domain/backup/backupFormat';
import { getFileName } from '../domain/getFileName';
import { createProgressCounter, scaleProgress } from '../domain/progress';
import { sumRecordCounts } from '../domain/recordCounts';
import { toZonedDate } from '../domain/time/zonedTime';
import type { UserSettings } from '../domain/userSettings';
import type { FileEntry } from '../types/capabilities/files';
import type { ProgressListener } from '../types/journalTransfer';
import type { ServiceContext } from './serviceContext';
import { getPhotoDirectory } from './photoFileService';
import { discardTransferDirectory, resetTransferDirectory } from './transferDirectories';

export type BackupReminderSettings = Pick<UserSettings, 'lastBackupAt' | 'backupReminderDismissedAt'>;

const TRIPS_BETWEEN_REMINDERS = 10;

/** Writes the manifest and the record files from one transaction. `files` lists them and the photos that they name. */
function writeSnapshot(
  { database, fileStore, clock }: ServiceContext,
  directory: string,
  onProgress: ProgressListener,
): Promise<{ manifest: BackupManifest; files: FileEntry[] }> {
  return database.transaction().execute(async transaction => {
    const recordCounts = await countRecords(transaction);
    const manifest = { version: BACKUP_VERSION, createdAt: clock.getNow().toISOString(), recordCounts };
    await fileStore.writeText(`${directory}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest, null, 2));

    const addProgress = createProgressCounter(sumRecordCounts(recordCounts), onProgress);
    await forEachRecordBatch(transaction, RECORDS_PER_FILE, async ({ table, records }, batchIndex) => {
      await fileStore.writeText(
        `${directory}/${getRecordFileName(table, batchIndex)}`,
        JSON.stringify(records),
      );
      addProgress(records.length);
    });

    // The photo directory also holds the photos of drafts, and orphans.
    const photoFileNames = new Set([...(await listReferencedFileUris(transaction))].map(getFileName));
    const storedFiles = await fileStore.listFiles(getPhotoDirectory(fileStore));
    const photoFiles = storedFiles.filter(file => photoFileNames.has(file.name));
    return { manifest, files: [...(await fileStore.listFiles(directory)), ...photoFiles] };
  });
}

/** Zips the journal and asks where to save it. Returns null when the hunter cancels. */
export async function saveBackup(
  context: ServiceContext,
  onProgress: ProgressListener,
): Promise<BackupManifest | null> {
  const { fileStore, zipArchiver, documentPicker, clock } = context;
  try {
    const directory = await resetTransferDirectory(fileStore, 'backup');
    const { manifest, files } = await writeSnapshot(context, directory, scaleProgress(onProgress, 0, 0.3));
    // Restore would reject a larger backup.
    assertWithinBackupLimits(files);
    const date = toZonedDate(manifest.createdAt, clock.getTimeZone());
    const archivePath = `${directory}/tinemark-backup-${date}.zip`;
    const filePaths = files.map(file => file.path);
    await zipArchiver.createArchive(filePaths, archivePath, scaleProgress(onProgress, 0.3, 1));
    return (await documentPicker.saveArchive(archivePath)) === 'saved' ? manifest : null;
  } finally {
    await discardTransferDirectory(fileStore, 'backup');
  }
}

/** The reminder is due after the first trip, then ten trips after the later of the last backup and dismissal. */
export async function checkBackupReminderDue(
  { database }: ServiceContext,
  { lastBackupAt, backupReminderDismissedAt }: BackupReminderSettings,
): Promise<boolean> {
  const latestInstant = [lastBackupAt, backupReminderDismissedAt].filter(Boolean).sort().pop() ?? null;
  const dueTripCount = latestInstant === null ? 1 : TRIPS_BETWEEN_REMINDERS;
  return (await countTripsCreatedAfter(database, latestInstant)) >= dueTripCount;
}
