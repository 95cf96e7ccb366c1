// Extracts and validates a backup. Nothing here touches the journal.
import { assertExtractable, findManifestPath } from '../domain/backup/archiveEntries';
import { BackupError, type BackupErrorCode } from '../domain/backup/BackupError';
import { listRecordFiles, MANIFEST_FILE_NAME, type BackupManifest } from '../domain/backup/backupFormat';
import { createKeyValidator } from '../domain/backup/createKeyValidator';
import { parseManifest, parseRecordFile } from '../domain/backup/parseBackupFiles';
import { createProgressCounter } from '../domain/progress';
import { sumRecordCounts } from '../domain/recordCounts';
import type { FileStore } from '../types/capabilities/files';
import type { ProgressListener, RecordBatch } from '../types/journalTransfer';
import type { ServiceContext } from './serviceContext';
import { toServiceFailure } from './ServiceError';

export interface ExtractedBackup {
  manifest: BackupManifest;
  /** The names of the files beside the manifest. */
  fileNames: ReadonlySet<string>;
  /** Followed by one of `fileNames`, it is the path of the extracted file. */
  pathPrefix: string;
}

/** Returns a rejection handler that attributes an error to the picked file, unless the phone's storage is full. */
function createRejectionHandler(code: BackupErrorCode): (error: unknown) => never {
  return error => {
    throw toServiceFailure(error).code === 'storageFull' ? error : new BackupError(code, String(error));
  };
}

/** A backslash in an entry's path is extracted as part of the file name on iOS, and as a separator on Android. */
async function findExtractedPath(
  fileStore: FileStore,
  outputDirectory: string,
  entryPath: string,
): Promise<string> {
  const literalPath = `${outputDirectory}/${entryPath}`;
  return (await fileStore.checkExists(literalPath)) ? literalPath : literalPath.replace(/\\/g, '/');
}

async function extractBackup(
  { fileStore, zipArchiver }: ServiceContext,
  archivePath: string,
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<ExtractedBackup> {
  const createRejectionHandlerUnreadable = createRejectionHandler('unreadableArchive');
  const entries = await zipArchiver.listEntries(archivePath).catch(createRejectionHandlerUnreadable);
  const manifestEntryPath = findManifestPath(entries);
  assertExtractable(entries);

  // The manifest is extracted alone, so that a newer version is rejected before gigabytes of photos are written.
  await zipArchiver
    .extractEntry(archivePath, manifestEntryPath, outputDirectory)
    .catch(createRejectionHandlerUnreadable);
  const manifestPath = await findExtractedPath(fileStore, outputDirectory, manifestEntryPath);
  const manifest = parseManifest(await fileStore.readText(manifestPath));
  // Extraction cannot overwrite the file when its entry is marked read-only.
  await fileStore.deletePath(manifestPath);
  await zipArchiver
    .extractArchive(archivePath, outputDirectory, onProgress)
    .catch(createRejectionHandlerUnreadable);

  const entryPrefix = manifestEntryPath.slice(0, -MANIFEST_FILE_NAME.length);
  const fileNames = entries
    .filter(({ path }) => path.startsWith(entryPrefix))
    .map(({ path }) => path.slice(entryPrefix.length));
  return {
    manifest,
    fileNames: new Set(fileNames),
    pathPrefix: manifestPath.slice(0, -MANIFEST_FILE_NAME.length),
  };
}

/** Asks for a backup and extracts it inside the empty `directory`. Returns null when the hunter cancels. */
export async function pickBackup(
  context: ServiceContext,
  directory: string,
  onProgress: ProgressListener,
): Promise<ExtractedBackup | null> {
  const archivePath = `${directory}/picked.zip`;
  const status = await context.documentPicker
    .pickArchive(archivePath)
    .catch(createRejectionHandler('fileUnavailable'));
  if (status === 'cancelled') return null;
  const backup = await extractBackup(context, archivePath, `${directory}/extracted`, onProgress);
  await context.fileStore.deletePath(archivePath);
  return backup;
}

/** Reads, validates and visits one record file at a time, parents first. */
export async function forEachBackupBatch(
  fileStore: FileStore,
  { manifest, fileNames, pathPrefix }: ExtractedBackup,
  onProgress: ProgressListener,
  visitBatch: (batch: RecordBatch) => Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(sumRecordCounts(manifest.recordCounts), onProgress);
  const validateKeys = createKeyValidator();
  for (const recordFile of listRecordFiles(manifest.recordCounts)) {
    const { fileName, recordCount } = recordFile;
    if (!fileNames.has(fileName))
      throw new BackupError('missingFile', `archive has no ${fileName}`, { fileName });
    const batch = parseRecordFile(recordFile, await fileStore.readText(pathPrefix + fileName));
    validateKeys(batch, fileName);
    await visitBatch(batch);
    addProgress(recordCount);
  }
}
