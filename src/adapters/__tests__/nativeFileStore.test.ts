import { createNativeFileStore } from '../nativeFileStore';

it('excludes a new directory from iCloud backup', async () => {
  const mkdir = jest.fn();

  await createNativeFileStore({ mkdir }).createDirectory('/documents/journal');

  expect(mkdir).toHaveBeenCalledWith('/documents/journal', { NSURLIsExcludedFromBackupKey: true });
});

it('lists files and omits directories', async () => {
  const readDir = async () => [
    { name: 'a.jpg', path: '/photos/a.jpg', size: 12, mtime: new Date(5000), isFile: () => true },
    { name: 'nested', path: '/photos/nested', size: 0, mtime: new Date(5000), isFile: () => false },
  ];

  expect(await createNativeFileStore({ readDir }).listFiles('/photos')).toEqual([
    { name: 'a.jpg', path: '/photos/a.jpg', sizeBytes: 12, modifiedAtMs: 5000 },
  ]);
});

it.each([
  [true, 1],
  [false, 0],
])('when exists returns %s, calls unlink %i times', async (isPresent, expectedCallCount) => {
  const unlink = jest.fn();

  await createNativeFileStore({ exists: async () => isPresent, unlink }).deletePath('/photos/a.jpg');

  expect(unlink).toHaveBeenCalledTimes(expectedCallCount);
});

it.each(['', '/photos/'])('refuses to delete "%s", which has no file name', async path => {
  await expect(createNativeFileStore({}).deletePath(path)).rejects.toThrow('path must end with a name');
});
