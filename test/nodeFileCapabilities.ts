import { existsSync, mkdirSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { createFflateZipArchiver } from '../dev/standIns/fflateZipArchiver';

function assertAbsent(path) {
  if (existsSync(path)) throw new Error(`EEXIST: targetPath ${path} already exists`);
}

export function createScratchDirectory() {
  return mkdtempSync(join(process.env.TEST_TEMPORARY_DIRECTORY ?? tmpdir(), 'tinemark-'));
}

/** A FileStore on real files in a new temporary directory. */
function createNodeFileStore() {
  const rootDirectory = createScratchDirectory();
  const [documentsDirectory, cacheDirectory] = ['documents', 'cache'].map(name => join(rootDirectory, name));
  mkdirSync(documentsDirectory);
  mkdirSync(cacheDirectory);
  return {
    documentsDirectory,
    cacheDirectory,
    getFileUri: path => `file://${path}`,
    checkExists: async path => existsSync(path),
    createDirectory: async path => {
      mkdirSync(path, { recursive: true });
    },
    async listFiles(directory) {
      const entries = await fs.readdir(directory, { withFileTypes: true });
      return Promise.all(
        entries
          .filter(entry => entry.isFile())
          .map(async ({ name }) => {
            const path = join(directory, name);
            const { size, mtimeMs } = await fs.stat(path);
            return { name, path, sizeBytes: size, modifiedAtMs: mtimeMs };
          }),
      );
    },
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => fs.writeFile(path, text),
    appendText: (path, text) => fs.appendFile(path, text),
    async copyFile(sourcePath, targetPath) {
      assertAbsent(targetPath);
      await fs.copyFile(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      assertAbsent(targetPath);
      await fs.rename(sourcePath, targetPath);
    },
    deletePath: path => fs.rm(path, { recursive: true, force: true }),
  };
}

async function writeBytes(path, bytes) {
  await fs.mkdir(dirname(path), { recursive: true });
  await fs.writeFile(path, bytes);
}

/** Picks the file at `pickedPath`, and records where it saved one in `savedPath`. `isCancelled` cancels both. */
function createNodeDocumentPicker() {
  const documentPicker = {
    pickedPath: null,
    savedPath: null,
    isCancelled: false,
    async pickArchive(targetPath) {
      if (documentPicker.isCancelled) return 'cancelled';
      assertAbsent(targetPath);
      await fs.copyFile(documentPicker.pickedPath, targetPath);
      return 'picked';
    },
    async saveArchive(archivePath) {
      if (documentPicker.isCancelled) return 'cancelled';
      documentPicker.savedPath = join(createScratchDirectory(), basename(archivePath));
      await fs.copyFile(archivePath, documentPicker.savedPath);
      return 'saved';
    },
  };
  return documentPicker;
}

export function createNodeFileCapabilities() {
  const sharedPaths = [];
  return {
    fileStore: createNodeFileStore(),
    zipArchiver: createFflateZipArchiver({ readBytes: fs.readFile, writeBytes }),
    documentPicker: createNodeDocumentPicker(),
    fileSharer: {
      sharedPaths,
      shareFiles: async paths => {
        sharedPaths.push(...paths);
      },
    },
  };
}
