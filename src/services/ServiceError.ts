/** A failure that a screen explains to the hunter. `code` selects the text; `message` is for developers. */
export class ServiceError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export interface ServiceFailure {
  /** A ServiceError's code, `storageFull`, or `unknown`. */
  code: string;
  message: string;
}

// The messages of SQLITE_FULL, POSIX ENOSPC and NSFileWriteOutOfSpaceError.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export function toServiceFailure(error: unknown): ServiceFailure {
  if (error instanceof ServiceError) return { code: error.code, message: error.message };
  const message = String(error);
  return { code: STORAGE_FULL_PATTERN.test(message) ? 'storageFull' : 'unknown', message };
}
