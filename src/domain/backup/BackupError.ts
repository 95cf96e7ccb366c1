export type BackupErrorCode =
  | 'fileUnavailable'
  | 'unreadableArchive'
  | 'encryptedArchive'
  | 'notBackup'
  | 'multipleBackups'
  | 'newerVersion'
  | 'unsafePath'
  | 'archiveTooLarge'
  | 'fileTooLarge'
  | 'missingFile'
  | 'invalidContent';

/** The position of a defect inside a backup. */
export interface BackupErrorLocation {
  fileName: string;
  recordIndex?: number;
  fieldName?: string;
}

/** A defect in a backup. `code` and `location` select the text on screen; `message` is for developers. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: BackupErrorLocation | undefined;

  constructor(code: BackupErrorCode, message: string, location?: BackupErrorLocation) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.location = location;
  }
}
