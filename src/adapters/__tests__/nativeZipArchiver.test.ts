import { toServiceFailure } from '../../services/ServiceError';
import { createNativeZipArchiver } from '../nativeZipArchiver';

/** `zip` and `unzip` emit one event for each of `progressValues`. */
function createFakeLibrary(progressValues = []) {
  const listeners = new Set();
  async function emitEvents() {
    for (const progress of progressValues)
      listeners.forEach(listener => listener({ progress, filePath: '' }));
  }
  return {
    listeners,
    BEST_SPEED: 1,
    zip: jest.fn(emitEvents),
    unzip: jest.fn(emitEvents),
    listContents: jest.fn(),
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

it.each([
  ['Android', [0, 1, 1, 1, 1, 1]],
  ['iOS', [0, 0.25, 0.5, 0.75, 1, 1]],
])('reports the fraction of files zipped from the events of %s', async (_, progressValues) => {
  const archiver = createNativeZipArchiver(createFakeLibrary(progressValues));
  const fractions = [];

  await archiver.createArchive(['/a', '/b', '/c', '/d'], '/backup.zip', fraction => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1, 1]);
});

it('forwards the progress of an extraction', async () => {
  const fractions = [];

  await createNativeZipArchiver(createFakeLibrary([0, 0.4, 1])).extractArchive(
    '/backup.zip',
    '/output',
    fraction => fractions.push(fraction),
  );

  expect(fractions).toEqual([0, 0.4, 1]);
});

it.each([
  ['createArchive', 'zip'],
  ['extractArchive', 'unzip'],
])('removes the listener of %s when %s rejects', async (methodName, libraryMethodName) => {
  const library = createFakeLibrary();
  library[libraryMethodName].mockRejectedValue(new Error('native failure'));

  await expect(createNativeZipArchiver(library)[methodName]('/source', '/target', jest.fn())).rejects.toThrow(
    'native failure',
  );

  expect(library.listeners.size).toBe(0);
});

it('lists the uncompressed size and the encryption of each entry', async () => {
  const library = createFakeLibrary();
  library.listContents.mockResolvedValue([
    { path: 'a.json', size: 900, compressedSize: 90, isDirectory: false, isEncrypted: true },
  ]);

  expect(await createNativeZipArchiver(library).listEntries('/backup.zip')).toEqual([
    { path: 'a.json', sizeBytes: 900, isEncrypted: true },
  ]);
});

it('extracts one entry through the entries option', async () => {
  const library = createFakeLibrary();

  await createNativeZipArchiver(library).extractEntry('/backup.zip', 'backup/a.json', '/output');

  expect(library.unzip).toHaveBeenCalledWith('/backup.zip', '/output', { entries: ['backup/a.json'] });
});

it('reports a failed write on iOS as full storage', async () => {
  const library = createFakeLibrary();
  library.unzip.mockRejectedValue(new Error('failed to write extracted file'));

  const failure = await createNativeZipArchiver(library)
    .extractArchive('/backup.zip', '/output', jest.fn())
    .catch(toServiceFailure);

  expect(failure.code).toBe('storageFull');
});
