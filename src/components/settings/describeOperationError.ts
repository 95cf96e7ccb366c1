import { BackupError, type BackupErrorLocation } from '../../domain/backup/BackupError';
import {
  MAX_ARCHIVE_FILE_COUNT,
  MAX_ARCHIVE_GIGABYTES,
  MAX_JSON_FILE_MEGABYTES,
} from '../../domain/backup/backupFormat';
import { formatInteger } from '../../domain/text';
import { toServiceFailure } from '../../services/ServiceError';

/** Returns "trip-1.json", or "“lat” in record 3 of trip-1.json". */
function formatErrorLocation({ fileName, recordIndex, fieldName }: BackupErrorLocation): string {
  const containerLabel = recordIndex === undefined ? fileName : `record ${recordIndex + 1} of ${fileName}`;
  return fieldName ? `“${fieldName}” in ${containerLabel}` : containerLabel;
}

function describeBackupError({ code, location }: BackupError): string {
  const locationLabel = location && formatErrorLocation(location);
  switch (code) {
    case 'fileUnavailable':
      return "That file couldn't be read. If it's in a cloud drive, download it first.";
    case 'unreadableArchive':
      return "That file isn't a complete zip. It may have been cut short or damaged when it was copied, so try copying it again.";
    case 'encryptedArchive':
      return 'That zip has a password. Unzip it, then zip it again without one.';
    case 'notBackup':
      return "That zip isn't a Tinemark backup. Look for a file whose name starts with “tinemark-backup”.";
    case 'multipleBackups':
      return 'That zip holds more than one backup. Zip and restore them one at a time.';
    case 'newerVersion':
      return 'That backup was made by a newer version of Tinemark. Update the app, then try again.';
    case 'unsafePath':
      return "That zip tries to put files outside its own folder, so it isn't safe to open.";
    case 'archiveTooLarge':
      return `That's more than a backup can hold: ${MAX_ARCHIVE_GIGABYTES} GB or ${formatInteger(MAX_ARCHIVE_FILE_COUNT)} files.`;
    case 'fileTooLarge':
      return `The backup's ${locationLabel} is over the ${MAX_JSON_FILE_MEGABYTES} MB limit.`;
    case 'missingFile':
      return `That backup is incomplete: ${locationLabel} is missing.`;
    case 'invalidContent':
      return `That backup is damaged: ${locationLabel} isn't valid.`;
  }
}

export function describeOperationError(error: unknown): string {
  if (error instanceof BackupError) return describeBackupError(error);
  return toServiceFailure(error).code === 'storageFull'
    ? "There isn't enough free storage. Free up some space and try again."
    : 'Something went wrong. Check that this phone has free storage, then try again.';
}
