import { readdirSync } from 'node:fs';
import { createTestContext } from '../../../test/createTestContext';
import { UNREADABLE_PHOTO } from '../../../test/fakePhotoSource';
import { createPhotoFixture, createSignFixture } from '../../../test/fixtures';
import { listPhotoFileNames, listRows, writePhotoFiles } from '../../../test/storedState';
import { replaceDraft } from '../../db/draftRepository';
import { deleteFieldRecord, saveSign } from '../fieldRecordService';
import { sweepOrphanedPhotos } from '../photoFileService';
import { importPhotos } from '../photoImportService';

const sign = createSignFixture();
const createSignPhotos = length => Array.from({ length }, () => createPhotoFixture('sign', sign));

async function createContextWithPhotos(photos, options = {}) {
  const context = await createTestContext({ ...options, records: { sign: [sign], photo: photos } });
  await writePhotoFiles(context, photos);
  return context;
}

describe('importPhotos', () => {
  it('cuts a multi-photo pick to the free limit', async () => {
    const context = await createTestContext();
    context.photoSource.pickedContents = ['a', 'b', 'c'];

    expect(await importPhotos(context, 'library', 1)).toMatchObject({
      photos: { length: 2 },
      failure: 'photoLimit',
    });
  });

  it('has no limit for Pro', async () => {
    const context = await createTestContext({ plan: 'monthly' });

    expect(await importPhotos(context, 'camera', 50)).toMatchObject({ photos: { length: 1 }, failure: null });
  });

  it('skips an unreadable photo and keeps the rest', async () => {
    const context = await createTestContext();
    context.photoSource.pickedContents = ['a', UNREADABLE_PHOTO, 'c'];

    const { failure } = await importPhotos(context, 'library', 0);

    expect(failure).toBe('unreadable');
    expect(listPhotoFileNames(context)).toHaveLength(2);
  });

  it('deletes the temporary files of readable and unreadable photos', async () => {
    const context = await createTestContext();
    context.photoSource.pickedContents = ['a', UNREADABLE_PHOTO];

    await importPhotos(context, 'library', 0);

    expect(readdirSync(context.fileStore.cacheDirectory)).toEqual([]);
  });

  it('reports a full disk and leaves no partial file', async () => {
    const context = await createTestContext();
    context.fileStore.moveFile = async (_, targetPath) => {
      await context.fileStore.writeText(targetPath, 'partial');
      throw new Error('ENOSPC: no space left on device');
    };

    expect(await importPhotos(context, 'camera', 0)).toEqual({ photos: [], failure: 'storageFull' });
    expect([...listPhotoFileNames(context), ...readdirSync(context.fileStore.cacheDirectory)]).toEqual([]);
  });
});

describe("saving a record's photos", () => {
  it('rejects a fourth photo on the free tier and writes nothing', async () => {
    const context = await createTestContext();

    await expect(saveSign(context, { ...sign, photos: createSignPhotos(4) })).rejects.toMatchObject({
      code: 'photoLimit',
    });
    expect(await listRows(context, 'sign')).toEqual([]);
  });

  it('keeps five photos through an edit after a lapse', async () => {
    const photos = createSignPhotos(5);
    const context = await createContextWithPhotos(photos, { plan: 'lapsed' });

    await saveSign(context, { ...sign, notes: 'Edited', photos });

    expect(await listRows(context, 'photo')).toHaveLength(5);
  });

  it('deletes the file of a removed photo', async () => {
    const photos = createSignPhotos(2);
    const context = await createContextWithPhotos(photos);

    await saveSign(context, { ...sign, photos: [photos[0]] });

    expect(listPhotoFileNames(context)).toEqual([`${photos[0].id}.jpg`]);
  });
});

it("deletes a record's photo files with it", async () => {
  const context = await createContextWithPhotos(createSignPhotos(2));

  await deleteFieldRecord(context, 'sign', sign.id);

  expect(listPhotoFileNames(context)).toEqual([]);
});

describe('sweepOrphanedPhotos', () => {
  const [savedPhoto, draftPhoto, orphanedPhoto] = createSignPhotos(3);

  async function sweepAfterHours(hourCount) {
    const context = await createContextWithPhotos([savedPhoto], {
      now: new Date(Date.now() + hourCount * 3_600_000).toISOString(),
    });
    await writePhotoFiles(context, [draftPhoto, orphanedPhoto]);
    await replaceDraft(context.database, {
      routeName: 'SignEditor',
      routeParams: {},
      formValues: { photos: [draftPhoto] },
    });
    await sweepOrphanedPhotos(context);
    return listPhotoFileNames(context);
  }

  it('deletes only a file that neither a row nor the draft references', async () => {
    expect((await sweepAfterHours(25)).sort()).toEqual(
      [`${savedPhoto.id}.jpg`, `${draftPhoto.id}.jpg`].sort(),
    );
  });

  it('keeps an orphan younger than a day', async () => {
    expect(await sweepAfterHours(1)).toHaveLength(3);
  });
});
