import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { createNodeFileCapabilities } from '../../../test/nodeFileCapabilities';
import { createNativeDocumentPicker } from '../nativeDocumentPicker';

function createPickerFixture(platform = 'android') {
  const { fileStore } = createNodeFileCapabilities();
  const library = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
    pick: jest.fn(async () => [{ uri: 'content://documents/7' }]),
    keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
      const directory = `${fileStore.cacheDirectory}/unique directory`;
      await fileStore.createDirectory(directory);
      await fileStore.writeText(`${directory}/${fileName}`, `content of ${uri}`);
      return [
        { status: 'success', sourceUri: uri, localUri: pathToFileURL(`${directory}/${fileName}`).href },
      ];
    }),
    saveDocuments: jest.fn(async () => [{ uri: 'content://documents/8', name: 'backup.zip', error: null }]),
  };
  const picker = createNativeDocumentPicker(library, fileStore, platform);
  return { picker, library, fileStore, targetPath: `${fileStore.cacheDirectory}/picked.zip` };
}

describe('pickArchive', () => {
  it('moves the local copy to targetPath', async () => {
    const { picker, fileStore, targetPath } = createPickerFixture();

    expect(await picker.pickArchive(targetPath)).toBe('picked');
    expect(await fileStore.readText(targetPath)).toBe('content of content://documents/7');
  });

  it('deletes the directory that keepLocalCopy created', async () => {
    const { picker, fileStore, targetPath } = createPickerFixture();

    await picker.pickArchive(targetPath);

    expect(readdirSync(fileStore.cacheDirectory)).toEqual(['picked.zip']);
  });

  it.each([
    ['ios', 'public.zip-archive'],
    ['android', 'application/x-zip-compressed'],
  ])('on %s offers files of type %s', async (platform, expectedType) => {
    const { picker, library, targetPath } = createPickerFixture(platform);

    await picker.pickArchive(targetPath);

    expect(library.pick).toHaveBeenCalledWith({ type: expect.arrayContaining([expectedType]) });
  });

  it('returns cancelled for OPERATION_CANCELED', async () => {
    const { picker, library, targetPath } = createPickerFixture();
    library.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pickArchive(targetPath)).toBe('cancelled');
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    const { picker, library, targetPath } = createPickerFixture();
    library.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(picker.pickArchive(targetPath)).rejects.toThrow('ENOSPC');
  });
});

describe('saveArchive', () => {
  it('saves a copy from a percent-encoded URI', async () => {
    const { picker, library } = createPickerFixture();

    expect(await picker.saveArchive('/app cache/backup.zip')).toBe('saved');
    expect(library.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20cache/backup.zip'],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('returns cancelled for OPERATION_CANCELED', async () => {
    const { picker, library } = createPickerFixture();
    library.saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.saveArchive('/cache/backup.zip')).toBe('cancelled');
  });

  it('rejects when saveDocuments resolves with an error', async () => {
    const { picker, library } = createPickerFixture();
    library.saveDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);

    await expect(picker.saveArchive('/cache/backup.zip')).rejects.toThrow('No output stream');
  });
});
