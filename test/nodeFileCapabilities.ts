import { existsSync, mkdirSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function assertAbsent(path) {
  if (existsSync(path)) throw new Error(`EEXIST: targetPath ${path} already exists`);
}

/** A FileStore on real files in a new temporary directory. */
function createNodeFileStore() {
  const rootDirectory = mkdtempSync(join(process.env.TEST_TEMPORARY_DIRECTORY ?? tmpdir(), 'tinemark-'));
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

export function createNodeFileCapabilities() {
  const sharedPaths = [];
  return {
    fileStore: createNodeFileStore(),
    fileSharer: {
      sharedPaths,
      shareFiles: async paths => {
        sharedPaths.push(...paths);
      },
    },
  };
}
