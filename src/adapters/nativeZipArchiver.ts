import type * as ZipArchive from 'react-native-zip-archive';
import type { ZipArchiver } from '../types/capabilities/files';

type ZipLibrary = Pick<typeof ZipArchive, 'zip' | 'unzip' | 'listContents' | 'subscribe' | 'BEST_SPEED'>;

// On iOS, a full disk has this message and no error number.
const IOS_WRITE_FAILURE_MESSAGE = 'failed to write extracted file';

function rethrowExtractionError(error: Error): never {
  throw error.message === IOS_WRITE_FAILURE_MESSAGE ? new Error(`ENOSPC: ${error.message}`) : error;
}

export function createNativeZipArchiver(library: ZipLibrary): ZipArchiver {
  return {
    async createArchive(filePaths, archivePath, onProgress) {
      // For a list of files, Android reports a progress of 1 after each file. Both platforms emit one event at the
      // start and one per file, so the events are counted instead.
      let eventIndex = 0;
      const subscription = library.subscribe(() => {
        onProgress(Math.min(1, eventIndex / filePaths.length));
        eventIndex += 1;
      });
      try {
        // Most of the bytes are JPEG, which a higher level does not shrink.
        await library.zip(filePaths, archivePath, library.BEST_SPEED);
      } finally {
        subscription.remove();
      }
    },

    async listEntries(archivePath) {
      const entries = await library.listContents(archivePath);
      return entries.map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
    },

    async extractEntry(archivePath, entryPath, outputDirectory) {
      await library
        .unzip(archivePath, outputDirectory, { entries: [entryPath] })
        .catch(rethrowExtractionError);
    },

    async extractArchive(archivePath, outputDirectory, onProgress) {
      const subscription = library.subscribe(({ progress }) => onProgress(progress));
      try {
        await library.unzip(archivePath, outputDirectory).catch(rethrowExtractionError);
      } finally {
        subscription.remove();
      }
    },
  };
}
