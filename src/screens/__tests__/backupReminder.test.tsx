import { screen } from '@testing-library/react-native';
import { createTripFixture, TEST_NOW } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';
import { loadUserSettings } from '../../services/userSettingsService';

const REMINDER_TEXT = /This phone holds the only copy/;

function renderWithOneTrip() {
  return renderApp({ records: { trip: [createTripFixture()] } });
}

it('shows the reminder after the first trip', async () => {
  await renderWithOneTrip();

  expect(await screen.findByText(REMINDER_TEXT)).toBeOnTheScreen();
});

it('hides the reminder and stores the time when it is dismissed', async () => {
  const { context } = await renderWithOneTrip();

  await pressButton('Dismiss backup reminder');

  expect(screen.queryByText(REMINDER_TEXT)).not.toBeOnTheScreen();
  expect(await loadUserSettings(context)).toMatchObject({ backupReminderDismissedAt: TEST_NOW });
});

it('replaces the reminder with a confirmation after a backup', async () => {
  await renderWithOneTrip();

  await pressButton('Back up');

  expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  expect(screen.queryByText(REMINDER_TEXT, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
