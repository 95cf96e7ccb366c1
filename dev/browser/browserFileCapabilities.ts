import type { FileCapabilities } from '../../src/types/capabilities/files';
import type { BrowserFileStore } from './browserFileStore';

export function createBrowserFileCapabilities(fileStore: BrowserFileStore): FileCapabilities {
  function downloadFile(path: string): void {
    Object.assign(document.createElement('a'), {
      href: fileStore.getFileUri(path),
      download: path.split('/').at(-1),
    }).click();
  }
  return { fileStore, fileSharer: { shareFiles: async paths => paths.forEach(downloadFile) } };
}
