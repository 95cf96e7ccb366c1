import uuid from 'react-native-uuid';
import type { PhotoSource } from '../../src/types/capabilities/media';
import type { Scenario } from '../scenario';
import type { BrowserFileStore } from './browserFileStore';
import { drawSamplePhoto } from './drawSamplePhoto';
import { openFileChooser } from './openFileChooser';

/** The camera returns a drawing; the library is the browser's file chooser. */
export function createBrowserPhotoSource(scenario: Scenario, fileStore: BrowserFileStore): PhotoSource {
  async function writeTemporaryFile(blob: Blob): Promise<string> {
    const path = `${fileStore.cacheDirectory}/${uuid.v4()}`;
    await fileStore.writeBlob(path, blob);
    return path;
  }

  return {
    async pickPhotos(origin, maxCount) {
      if (scenario.permissions === 'denied') return { status: 'denied' };
      const blobs =
        origin === 'camera'
          ? [await drawSamplePhoto(uuid.v4(), 'Whitetail')]
          : await openFileChooser('image/*', maxCount > 1);
      if (blobs.length === 0) return { status: 'cancelled' };
      return { status: 'picked', paths: await Promise.all(blobs.map(writeTemporaryFile)) };
    },
    async resizePhoto(path, maxSidePx) {
      if (scenario.storage === 'full') throw new Error('ENOSPC: no space left on device');
      const bitmap = await createImageBitmap(fileStore.readBlob(path));
      const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      return {
        path: await writeTemporaryFile(await canvas.convertToBlob({ type: 'image/jpeg' })),
        width,
        height,
      };
    },
  };
}
