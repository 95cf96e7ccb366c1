import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../types/capabilities/files';

export function createNativeFileStore(fileSystem: typeof FileSystem): FileStore {
  return {
    documentsDirectory: fileSystem.DocumentDirectoryPath,
    cacheDirectory: fileSystem.CachesDirectoryPath,
    getFileUri: path => `file://${path}`,
    checkExists: path => fileSystem.exists(path),
    createDirectory: path => fileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    async listFiles(directory) {
      const entries = await fileSystem.readDir(directory);
      return entries
        .filter(entry => entry.isFile())
        .map(({ name, path, size, mtime }) => ({
          name,
          path,
          sizeBytes: size,
          modifiedAtMs: mtime?.getTime() ?? 0,
        }));
    },
    readText: path => fileSystem.readFile(path, 'utf8'),
    writeText: (path, text) => fileSystem.writeFile(path, text, 'utf8'),
    appendText: (path, text) => fileSystem.appendFile(path, text, 'utf8'),
    copyFile: (sourcePath, targetPath) => fileSystem.copyFile(sourcePath, targetPath),
    moveFile: (sourcePath, targetPath) => fileSystem.moveFile(sourcePath, targetPath),
    async deletePath(path) {
      // unlink is recursive, so a path with an empty file name would delete the whole parent directory.
      if (path === '' || path.endsWith('/')) throw new Error(`path must end with a name, received "${path}"`);
      if (await fileSystem.exists(path)) await fileSystem.unlink(path);
    },
  };
}
