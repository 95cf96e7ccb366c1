import type { FileStore } from '../types/capabilities/files';

/** Each operation writes its temporary files to its own subdirectory of the cache directory. */
export const TRANSFER_OPERATIONS = ['export', 'backup', 'restore'] as const;

type TransferOperation = (typeof TRANSFER_OPERATIONS)[number];

export function getTransferDirectory(fileStore: FileStore, operation: TransferOperation): string {
  return `${fileStore.cacheDirectory}/tinemark-${operation}`;
}

/** Deletes the files of the previous run, and returns the empty directory. */
export async function resetTransferDirectory(
  fileStore: FileStore,
  operation: TransferOperation,
): Promise<string> {
  const directory = getTransferDirectory(fileStore, operation);
  await fileStore.deletePath(directory);
  await fileStore.createDirectory(directory);
  return directory;
}

/** Never rejects, so that cleanup cannot replace the operation's result. The next run deletes what remains. */
export async function discardTransferDirectory(
  fileStore: FileStore,
  operation: TransferOperation,
): Promise<void> {
  const directory = getTransferDirectory(fileStore, operation);
  await fileStore.deletePath(directory).catch(error => console.warn(`cannot delete ${directory}`, error));
}
