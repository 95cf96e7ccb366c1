import { readFileSync } from 'node:fs';
import { expect, locateText, openPreview, tapButton, test } from '../support/previewTest';
import { downloadBackup, openRestoreChooser } from '../support/settingsActions';

test('exports 3 trips as a file of 4 lines (acceptance 10)', async ({ page }) => {
  await openPreview(page, { tripCount: 3 });
  await tapButton(page, 'Settings');

  const [tripsFile] = await Promise.all([
    page.waitForEvent('download', download => download.suggestedFilename() === 'trips.csv'),
    tapButton(page, /^Export CSV/),
  ]);

  const tripsText = readFileSync(await tripsFile.path(), 'utf8');
  expect(tripsText.trimEnd().split('\r\n')).toHaveLength(4);
});

test('restores a deleted journal from its backup, and keeps it after a reload', async ({ page }) => {
  await openPreview(page, { tripCount: 3 });
  await tapButton(page, 'Settings');
  await expect(locateText(page, 'Not backed up yet')).toBeVisible();
  const archivePath = await downloadBackup(page);
  await tapButton(page, 'Done');
  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Delete everything');
  await tapButton(page, 'Done');
  await expect(locateText(page, 'No trips yet')).toBeVisible();

  await tapButton(page, 'Settings');
  await (await openRestoreChooser(page)).setFiles(archivePath);
  await tapButton(page, 'Restore');
  await tapButton(page, 'Done');
  await openPreview(page);

  await expect(page.getByTestId('trip-card')).toHaveCount(3);
});
