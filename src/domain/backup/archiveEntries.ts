// Checks on an archive's entry list, which run before anything is extracted.
import type { ArchiveEntry } from '../../types/capabilities/files';
import { getFileName } from '../getFileName';
import { BackupError } from './BackupError';
import {
  MANIFEST_FILE_NAME,
  MAX_ARCHIVE_FILE_COUNT,
  MAX_ARCHIVE_GIGABYTES,
  MAX_JSON_FILE_MEGABYTES,
} from './backupFormat';

const ABSOLUTE_PATH_PATTERN = /^([a-z]:)?[/\\]/i;

function isUnsafePath(path: string): boolean {
  return ABSOLUTE_PATH_PATTERN.test(path) || path.split(/[/\\]/).includes('..');
}

export function assertWithinBackupLimits(files: Pick<ArchiveEntry, 'path' | 'sizeBytes'>[]): void {
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (files.length > MAX_ARCHIVE_FILE_COUNT || totalBytes > MAX_ARCHIVE_GIGABYTES * 1e9) {
    throw new BackupError('archiveTooLarge', `archive has ${files.length} files and ${totalBytes} bytes`);
  }
  for (const { path, sizeBytes } of files) {
    if (path.endsWith('.json') && sizeBytes > MAX_JSON_FILE_MEGABYTES * 1e6) {
      throw new BackupError('fileTooLarge', `${path} has ${sizeBytes} bytes`, {
        fileName: getFileName(path),
      });
    }
  }
}

export function assertExtractable(entries: ArchiveEntry[]): void {
  for (const { path, isEncrypted } of entries) {
    if (isUnsafePath(path)) throw new BackupError('unsafePath', `entry ${path} leaves the output directory`);
    if (isEncrypted) throw new BackupError('encryptedArchive', `entry ${path} is encrypted`);
  }
  assertWithinBackupLimits(entries);
}

/** The manifest may be at any depth, because zipping an unzipped backup again wraps it in a directory. */
export function findManifestPath(entries: ArchiveEntry[]): string {
  const [manifest, secondManifest] = entries.filter(({ path }) => getFileName(path) === MANIFEST_FILE_NAME);
  if (!manifest) throw new BackupError('notBackup', `archive has no ${MANIFEST_FILE_NAME}`);
  if (secondManifest) {
    throw new BackupError('multipleBackups', `archive has both ${manifest.path} and ${secondManifest.path}`);
  }
  return manifest.path;
}
