// Paths relative to the documents directory. The journal directory is excluded from cloud backup as a whole.
export const JOURNAL_DIRECTORY = 'journal';
export const DATABASE_FILE_NAME = 'tinemark.sqlite';
export const PHOTO_DIRECTORY = `${JOURNAL_DIRECTORY}/photos`;
