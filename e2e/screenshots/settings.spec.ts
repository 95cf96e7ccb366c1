import { captureState } from '../support/captureState';
import { locateText, openPreview, tapButton, test } from '../support/previewTest';
import { downloadBackup, openRestoreChooser } from '../support/settingsActions';

async function captureStateAfterText(page, text, name) {
  await locateText(page, text).scrollIntoViewIfNeeded();
  await captureState(page, name);
}

test('backup, delete all and restore', async ({ page }) => {
  await openPreview(page, { tripCount: 60, plan: 'annual' });
  await tapButton(page, 'Settings');
  await captureStateAfterText(page, 'Not backed up yet', 'settings');

  const archivePath = await downloadBackup(page);
  await captureStateAfterText(page, 'Backup saved', 'settings-backup-saved');
  await tapButton(page, 'Done');
  await captureStateAfterText(page, 'Delete all data', 'settings-backed-up');

  await tapButton(page, 'Delete all data');
  await captureStateAfterText(page, 'Delete all data?', 'settings-delete-confirmation');
  await tapButton(page, 'Delete everything');
  await captureStateAfterText(page, 'All data deleted', 'settings-deleted');
  await tapButton(page, 'Done');

  await tapButton(page, 'Settings');
  await (await openRestoreChooser(page)).setFiles(archivePath);
  await captureStateAfterText(page, 'Backup from', 'settings-restore-preview');
  await tapButton(page, 'Restore');
  await captureStateAfterText(page, 'Backup restored', 'settings-restored');
});

test('empty journal and unreadable backup', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Settings');
  await captureStateAfterText(page, 'Nothing to back up', 'settings-empty');

  const chooser = await openRestoreChooser(page);
  await captureStateAfterText(page, 'Opening the backup', 'settings-progress');
  await chooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('truncated'),
  });
  await captureStateAfterText(page, "Couldn't open that file", 'settings-restore-error');
});

test('backup reminder', async ({ page }) => {
  await openPreview(page, { tripCount: 1 });
  await captureStateAfterText(page, 'This phone holds the only copy', 'backup-reminder');
});

test('about', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Settings');
  await tapButton(page, /^About/);
  await captureStateAfterText(page, 'What leaves this phone', 'about');
  await captureStateAfterText(page, 'Open-source software', 'about-credits');
});
