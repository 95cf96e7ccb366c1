import type { ProgressListener } from '../journalTransfer';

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

export interface ArchiveEntry {
  /** As stored in the archive, and therefore untrusted. */
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

/** Works on paths only, so no file's content passes through JavaScript. Reading a damaged archive rejects. */
export interface ZipArchiver {
  /** Stores each file at the archive's root, under its file name. `archivePath` must not exist. */
  createArchive(filePaths: string[], archivePath: string, onProgress: ProgressListener): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractEntry(archivePath: string, entryPath: string, outputDirectory: string): Promise<void>;
  extractArchive(archivePath: string, outputDirectory: string, onProgress: ProgressListener): Promise<void>;
}

/** The system's dialogs for files outside the app. */
export interface DocumentPicker {
  /** Copies the zip file that the hunter picks to `targetPath`, which must not exist. */
  pickArchive(targetPath: string): Promise<'picked' | 'cancelled'>;
  /** Copies the zip file to a location that the hunter picks. `saved` means that the copy was written. */
  saveArchive(archivePath: string): Promise<'saved' | 'cancelled'>;
}

export interface FileCapabilities {
  fileStore: FileStore;
  fileSharer: FileSharer;
  zipArchiver: ZipArchiver;
  documentPicker: DocumentPicker;
}
