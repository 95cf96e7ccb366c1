import { randomUUID } from 'node:crypto';

export const UNREADABLE_PHOTO = 'not an image';

/** Picks one temporary file for each entry of `pickedContents`, and ignores maxCount as some Android pickers do. */
export function createFakePhotoSource(scenario, fileStore) {
  async function writeTemporaryFile(content) {
    const path = `${fileStore.cacheDirectory}/${randomUUID()}.jpg`;
    await fileStore.writeText(path, content);
    return path;
  }
  const photoSource = {
    pickedContents: ['photo'],
    async pickPhotos() {
      if (scenario.permissions === 'denied') return { status: 'denied' };
      return {
        status: 'picked',
        paths: await Promise.all(photoSource.pickedContents.map(writeTemporaryFile)),
      };
    },
    async resizePhoto(path) {
      const content = await fileStore.readText(path);
      if (content === UNREADABLE_PHOTO) throw new Error(`cannot decode ${path}`);
      return { path: await writeTemporaryFile(content), width: 2048, height: 1536 };
    },
  };
  return photoSource;
}
