import { expect, locateText, openPreview, tapButton, tapTab, test } from '../support/previewTest';

const PRO_JOURNAL = { tripCount: 60, plan: 'annual' };

test('opens the trips of the tapped sector of the wind rose', async ({ page }) => {
  await openPreview(page, PRO_JOURNAL);
  await tapTab(page, 'Patterns');

  await page.getByTestId('wind-rose').click({ position: { x: 90, y: 90 } });

  await expect(locateText(page, 'Northwest wind')).toBeVisible();
});

test('draws one bar for each hour', async ({ page }) => {
  await openPreview(page, PRO_JOURNAL);
  await tapTab(page, 'Patterns');

  await expect(page.getByRole('button', { name: 'List sightings by hour' }).locator('path')).toHaveCount(24);
});

test('opens the trips with a sighting in an hour', async ({ page }) => {
  await openPreview(page, PRO_JOURNAL);
  await tapTab(page, 'Patterns');

  await tapButton(page, 'List sightings by hour');
  await tapButton(page, /^7–8 AM/);

  await expect(locateText(page, 'seen in this hour')).toBeVisible();
});
