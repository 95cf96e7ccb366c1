import { captureState } from '../support/captureState';
import { locateText, openPreview, tapButton, test } from '../support/previewTest';
import { downloadBackup, openRestoreChooser } from '../support/settingsActions';

async function captureWithText(page, text, name) {
  await locateText(page, text).scrollIntoViewIfNeeded();
  await captureState(page, name);
}

test('backup, delete all and restore', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapButton(page, 'Settings');
  await captureWithText(page, 'Not backed up yet', 'settings');

  const archivePath = await downloadBackup(page);
  await captureWithText(page, 'Backup saved', 'settings-backup-saved');
  await tapButton(page, 'Done');
  await captureWithText(page, 'Delete all data', 'settings-backed-up');

  await tapButton(page, 'Delete all data');
  await captureWithText(page, 'Delete all data?', 'settings-delete-confirmation');
  await tapButton(page, 'Delete everything');
  await captureWithText(page, 'All data deleted', 'settings-deleted');
  await tapButton(page, 'Done');

  await tapButton(page, 'Settings');
  await (await openRestoreChooser(page)).setFiles(archivePath);
  await captureWithText(page, 'Backup from', 'settings-restore-preview');
  await tapButton(page, 'Restore');
  await captureWithText(page, 'Backup restored', 'settings-restored');
});

test('empty journal and unreadable backup', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Settings');
  await captureWithText(page, 'Nothing to back up', 'settings-empty');

  const chooser = await openRestoreChooser(page);
  await captureWithText(page, 'Opening the backup', 'settings-progress');
  await chooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('truncated'),
  });
  await captureWithText(page, "Couldn't open that file", 'settings-restore-error');
});

test('backup reminder', async ({ page }) => {
  await openPreview(page, { tripCount: 1 });
  await captureWithText(page, 'This phone holds the only copy', 'backup-reminder');
});

test('about', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Settings');
  await tapButton(page, /^About/);
  await captureWithText(page, 'What leaves this phone', 'about');
  await captureWithText(page, 'Open-source software', 'about-credits');
});
