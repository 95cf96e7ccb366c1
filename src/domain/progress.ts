import type { ProgressListener } from '../types/journalTransfer';

/** Returns the listener for a step that spans [`startFraction`, `endFraction`] of an operation. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return fraction => onProgress(startFraction * (1 - fraction) + endFraction * fraction);
}

/** Returns a function that adds to the completed count, and reports it as a fraction of `totalCount`. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (addedCount: number) => void {
  let completedCount = 0;
  return addedCount => {
    completedCount += addedCount;
    onProgress(completedCount >= totalCount ? 1 : completedCount / totalCount);
  };
}
