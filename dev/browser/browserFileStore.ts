import { createStore, delMany, entries, set } from 'idb-keyval';
import type { FileStore } from '../../src/types/capabilities/files';

export interface BrowserFileStore extends FileStore {
  readBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

interface StoredFile {
  blob: Blob;
  modifiedAtMs: number;
}

/** Files in IndexedDB, keyed by path. Directories are implicit. */
export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  const store = createStore('tinemark-files', 'files');
  const files = new Map(await entries<string, StoredFile>(store));
  const objectUrls = new WeakMap<Blob, string>();

  const listPathsUnder = (path: string): string[] =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));

  function readBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`ENOENT: no file at ${path}`);
    return file.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const file = { blob, modifiedAtMs: Date.now() };
    await set(path, file, store);
    files.set(path, file);
  }

  async function deletePath(path: string): Promise<void> {
    const paths = listPathsUnder(path);
    await delMany(paths, store);
    paths.forEach(key => files.delete(key));
  }

  return {
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    readBlob,
    writeBlob,
    deletePath,
    getFileUri(path) {
      const blob = files.get(path)?.blob ?? new Blob();
      if (!objectUrls.has(blob)) objectUrls.set(blob, URL.createObjectURL(blob));
      return objectUrls.get(blob) as string;
    },
    checkExists: async path => listPathsUnder(path).length > 0,
    createDirectory: async () => {},
    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, { blob, modifiedAtMs }]) => ({
          name: path.slice(directory.length + 1),
          path,
          sizeBytes: blob.size,
          modifiedAtMs,
        })),
    readText: async path => readBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    appendText: async (path, text) => writeBlob(path, new Blob([readBlob(path), text])),
    copyFile: async (sourcePath, targetPath) => writeBlob(targetPath, readBlob(sourcePath)),
    moveFile: async (sourcePath, targetPath) =>
      writeBlob(targetPath, readBlob(sourcePath)).then(() => deletePath(sourcePath)),
  };
}
