import { unzipSync, zipSync, type Unzipped, type Zippable } from 'fflate';
import { getFileName } from '../../src/domain/getFileName';
import { createProgressCounter } from '../../src/domain/progress';
import type { ArchiveEntry, ZipArchiver } from '../../src/types/capabilities/files';
import type { ProgressListener } from '../../src/types/journalTransfer';

interface ByteStore {
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

/** Reads and writes real zip files. Unlike the phone's library it works in memory, and checks neither CRCs nor encryption. */
export function createFflateZipArchiver({ readBytes, writeBytes }: ByteStore): ZipArchiver {
  async function writeFiles(
    entries: Unzipped,
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void> {
    const files = Object.entries(entries).filter(([path]) => !path.endsWith('/'));
    const addProgress = createProgressCounter(files.length, onProgress);
    for (const [path, bytes] of files) {
      await writeBytes(`${outputDirectory}/${path}`, bytes);
      addProgress(1);
    }
  }

  return {
    async createArchive(filePaths, archivePath, onProgress) {
      const addProgress = createProgressCounter(filePaths.length, onProgress);
      const files: Zippable = {};
      for (const path of filePaths) {
        files[getFileName(path)] = [await readBytes(path), { level: path.endsWith('.jpg') ? 0 : 1 }];
        addProgress(1);
      }
      await writeBytes(archivePath, zipSync(files));
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, sizeBytes: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },

    async extractEntry(archivePath, entryPath, outputDirectory) {
      const entries = unzipSync(await readBytes(archivePath), { filter: ({ name }) => name === entryPath });
      await writeFiles(entries, outputDirectory, () => {});
    },

    async extractArchive(archivePath, outputDirectory, onProgress) {
      await writeFiles(unzipSync(await readBytes(archivePath)), outputDirectory, onProgress);
    },
  };
}
