import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { saveBackup } from '../src/services/backupService';
import { previewRestore, restoreBackup } from '../src/services/restoreService';
import { createScratchDirectory } from './nodeFileCapabilities';

export function ignoreProgress() {}

/** Returns the path of the saved zip file. */
export async function createBackupFile(context) {
  await saveBackup(context, ignoreProgress);
  return context.documentPicker.savedPath;
}

export function previewBackupFile(context, archivePath) {
  context.documentPicker.pickedPath = archivePath;
  return previewRestore(context, ignoreProgress);
}

export async function restoreBackupFile(context, archivePath, onProgress = ignoreProgress) {
  await restoreBackup(context, await previewBackupFile(context, archivePath), onProgress);
}

/** Returns the text of each entry, by entry path. */
export function readArchiveTexts(archivePath) {
  const entries = Object.entries(unzipSync(readFileSync(archivePath)));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

/** Returns the path of a new zip file. */
export function writeArchiveTexts(textByEntryPath) {
  const entries = Object.entries(textByEntryPath).map(([path, text]) => [path, strToU8(text)]);
  const archivePath = join(createScratchDirectory(), 'archive.zip');
  writeFileSync(archivePath, zipSync(Object.fromEntries(entries), { level: 0 }));
  return archivePath;
}
