import { tapButton } from './previewTest';

/** Taps Back up, and returns the path of the downloaded file. */
export async function downloadBackup(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Back up')]);
  return download.path();
}

export async function openRestoreChooser(page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, /^Restore backup/)]);
  return chooser;
}
