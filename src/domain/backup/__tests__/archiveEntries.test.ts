import { assertExtractable } from '../archiveEntries';

function createEntry(overrides = {}) {
  return { path: 'photo.jpg', sizeBytes: 1, isEncrypted: false, ...overrides };
}

function findErrorCode(entries) {
  try {
    assertExtractable(entries);
    return null;
  } catch (error) {
    return error.code;
  }
}

it.each(['../a', 'a/../../b', '..\\a', 'a/..', '/a', '\\a', 'C:\\a'])('rejects the path %s', path => {
  expect(findErrorCode([createEntry({ path })])).toBe('unsafePath');
});

it('rejects an encrypted entry', () => {
  expect(findErrorCode([createEntry({ isEncrypted: true })])).toBe('encryptedArchive');
});

it.each([
  [60_000, null],
  [60_001, 'archiveTooLarge'],
])('gives %i files the error %s', (fileCount, expectedCode) => {
  expect(findErrorCode(Array(fileCount).fill(createEntry()))).toBe(expectedCode);
});

it.each([
  [20e9, null],
  [20e9 + 1, 'archiveTooLarge'],
])('gives two files of %i bytes the error %s', (sizeBytes, expectedCode) => {
  expect(findErrorCode(Array(2).fill(createEntry({ sizeBytes })))).toBe(expectedCode);
});
