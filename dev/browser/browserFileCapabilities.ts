import { getFileName } from '../../src/domain/getFileName';
import type { FileCapabilities } from '../../src/types/capabilities/files';
import { createFflateZipArchiver } from '../standIns/fflateZipArchiver';
import type { BrowserFileStore } from './browserFileStore';
import { openFileChooser } from './openFileChooser';

/** Sharing and saving download the files; picking opens the browser's file chooser. */
export function createBrowserFileCapabilities(fileStore: BrowserFileStore): FileCapabilities {
  function downloadFile(path: string): void {
    Object.assign(document.createElement('a'), {
      href: fileStore.getFileUri(path),
      download: getFileName(path),
    }).click();
  }
  return {
    fileStore,
    fileSharer: { shareFiles: async paths => paths.forEach(downloadFile) },
    zipArchiver: createFflateZipArchiver({
      readBytes: async path => new Uint8Array(await fileStore.readBlob(path).arrayBuffer()),
      writeBytes: (path, bytes) => fileStore.writeBlob(path, new Blob([bytes as Uint8Array<ArrayBuffer>])),
    }),
    documentPicker: {
      async pickArchive(targetPath) {
        const [file] = await openFileChooser('.zip', false);
        if (!file) return 'cancelled';
        await fileStore.writeBlob(targetPath, file);
        return 'picked';
      },
      async saveArchive(archivePath) {
        downloadFile(archivePath);
        return 'saved';
      },
    },
  };
}
