export interface FileEntry {
  name: string;
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Every path is absolute and has no URI scheme. */
export interface FileStore {
  documentsDirectory: string;
  cacheDirectory: string;
  /** Returns the URI that an image view loads. */
  getFileUri(path: string): string;
  checkExists(path: string): Promise<boolean>;
  /** Creates missing parents, and excludes the directory from the system's cloud backup. */
  createDirectory(path: string): Promise<void>;
  /** Lists the files directly inside `directory`, which must exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
}

export interface FileSharer {
  /** Opens the system share sheet. `paths` are inside the cache directory. */
  shareFiles(paths: string[]): Promise<void>;
}

export interface FileCapabilities {
  fileStore: FileStore;
  fileSharer: FileSharer;
}
