import { readFileSync } from 'node:fs';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createBackupFile, readArchiveTexts, writeArchiveTexts } from '../../../test/backupActions';
import { createTestContext } from '../../../test/createTestContext';
import { createTripFixture } from '../../../test/fixtures';
import { createJournalContext, listCacheDirectory } from '../../../test/journalSnapshot';
import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import { pressButton, pressRadio } from '../../../test/screenActions';
import { countRecords } from '../../db/journalRepository';
import { INITIAL_USER_SETTINGS } from '../../domain/userSettings';
import { loadUserSettings, storeUserSettings } from '../../services/userSettingsService';

const [tripA, tripB, tripC] = ['Aspen', 'Birch', 'Cedar'].map(locationName =>
  createTripFixture({ locationName }),
);

async function openSettings(options = { records: { trip: [tripA, tripB] } }) {
  const { context } = await renderApp(options);
  await pressButton('Settings');
  return context;
}

async function backUpTrips(trips) {
  return createBackupFile(await createJournalContext({ trip: trips }));
}

async function pickBackupFile(context, archivePath) {
  context.documentPicker.pickedPath = archivePath;
  await pressButton(/^Restore backup/);
}

async function countTrips(context) {
  return (await countRecords(context.database)).trip;
}

describe('preferences', () => {
  it('keeps the selected units after a restart', async () => {
    const context = await openSettings();

    await pressRadio('Metric');
    await restartApp(context);
    await pressButton('Settings');

    expect(await screen.findByRole('radio', { name: 'Metric' })).toBeChecked();
  });

  it('stores the harvest-only success rule', async () => {
    const context = await openSettings();

    await userEvent.press(await screen.findByRole('switch', { name: /^Count harvests only/ }));

    expect(await loadUserSettings(context)).toMatchObject({ successRule: 'harvestOnly' });
  });

  it('reverts and reports a change that cannot be stored', async () => {
    const context = await openSettings();
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressRadio('Metric');

    expect(await screen.findByText(/That change wasn't saved/)).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });
});

describe('Export CSV', () => {
  it('shares a trips file of 4 lines for 3 trips (acceptance 10)', async () => {
    const context = await openSettings({ plan: 'free', tripCount: 3 });

    await pressButton(/^Export CSV/);

    await screen.findByText(/^Last exported/);
    const tripsPath = context.fileSharer.sharedPaths.find(path => path.endsWith('trips.csv'));
    expect(readFileSync(tripsPath, 'utf8').trimEnd().split('\r\n')).toHaveLength(4);
  });

  it('shows the date of the last export', async () => {
    await openSettings({ plan: 'free', tripCount: 3 });

    await pressButton(/^Export CSV/);

    expect(await screen.findByText('Last exported Thu, Nov 5')).toBeVisible();
  });

  it('names full storage as the cause of a failure', async () => {
    const context = await openSettings();
    jest.spyOn(context.fileStore, 'appendText').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/^Export CSV/);

    expect(await screen.findByText(/There isn't enough free storage/)).toBeOnTheScreen();
  });
});

describe('Back up', () => {
  it('shows the date of the saved backup', async () => {
    await openSettings();

    await pressButton('Back up');
    await pressButton('Done');

    expect(screen.getByText('Backed up Thu, Nov 5')).toBeVisible();
  });

  it('shows progress while the archive is written', async () => {
    const context = await openSettings();
    const createArchive = jest
      .spyOn(context.zipArchiver, 'createArchive')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Back up');
    await waitFor(() => expect(createArchive).toHaveBeenCalled());

    const [, , reportProgress] = createArchive.mock.lastCall;
    await act(async () => reportProgress(0.5));

    expect(screen.getByRole('progressbar', { name: 'Backing up' })).toHaveAccessibilityValue({ now: 65 });
  });

  it('records no date when the save dialog is cancelled', async () => {
    const context = await openSettings();
    const saveArchive = jest.spyOn(context.documentPicker, 'saveArchive').mockResolvedValue('cancelled');

    await pressButton('Back up');
    await waitFor(() => expect(saveArchive).toHaveBeenCalled());
    await waitFor(() => expect(screen.queryByText('Backing up')).not.toBeOnTheScreen());

    expect(screen.getByText('Not backed up yet')).toBeVisible();
  });

  it('counts the trips logged since the last backup', async () => {
    const context = await createTestContext({ records: { trip: [tripA, tripB] } });
    await storeUserSettings(context, { ...INITIAL_USER_SETTINGS, lastBackupAt: '2026-10-01T12:00:00.000Z' });
    await launchApp(context);

    await pressButton('Settings');

    expect(await screen.findByText('2 trips logged since then.')).toBeVisible();
  });
});

describe('Restore backup', () => {
  it('previews the counts before it adds anything', async () => {
    const context = await openSettings();

    await pickBackupFile(context, await backUpTrips([tripA, tripC]));

    expect(await screen.findByLabelText('Trips: 2 in the backup, 1 new')).toBeOnTheScreen();
    expect(await countTrips(context)).toBe(2);
  });

  it('lists the restored trip', async () => {
    const context = await openSettings();
    await pickBackupFile(context, await backUpTrips([tripA, tripC]));

    await pressButton('Restore');
    await pressButton('Done');
    await pressButton('Back');

    expect(await screen.findByText('Cedar')).toBeOnTheScreen();
  });

  it('deletes the extracted files when the preview is closed', async () => {
    const context = await openSettings();
    await pickBackupFile(context, await backUpTrips([tripC]));

    await pressButton(/^Close Backup from/);

    await waitFor(() => expect(listCacheDirectory(context)).toEqual([]));
  });

  it('says so when the backup has nothing new', async () => {
    const context = await openSettings();

    await pickBackupFile(context, await backUpTrips([tripA]));

    expect(await screen.findByText('This phone already has everything in this backup.')).toBeOnTheScreen();
  });

  it.each([
    ['an empty journal', [], 'Backed up Thu, Nov 5'],
    ['a journal with other trips', [tripA], 'Not backed up yet'],
  ])('sets the backup status after restoring into %s', async (_, trips, expectedStatus) => {
    const context = await openSettings({ records: { trip: trips } });
    await pickBackupFile(context, await backUpTrips([tripC]));

    await pressButton('Restore');
    await pressButton('Done');

    expect(await screen.findByText(expectedStatus)).toBeVisible();
  });

  it('names the invalid field of a damaged backup', async () => {
    const context = await openSettings();
    const texts = {
      ...readArchiveTexts(await backUpTrips([tripC])),
      'trip-1.json': JSON.stringify([{ ...tripC, lat: 91 }]),
    };

    await pickBackupFile(context, writeArchiveTexts(texts));

    expect(await screen.findByText(/“lat” in record 1 of trip-1.json isn't valid/)).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('keeps the journal when the confirmation is cancelled', async () => {
    const context = await openSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(await countTrips(context)).toBe(2);
  });

  it('returns to the confirmation after the offered backup', async () => {
    await openSettings();
    await pressButton('Delete all data');

    await pressButton('Back up first');
    await pressButton('Done');

    expect(await screen.findByText(/This erases 2 trips/)).toBeOnTheScreen();
  });

  it('shows the empty journal afterwards', async () => {
    await openSettings();

    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await pressButton('Done');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('holds exactly one trip after one is then saved', async () => {
    const context = await openSettings();
    await pressButton('Delete all data');
    await pressButton('Delete everything');
    await pressButton('Done');

    await pressButton('Log your first trip');
    await pressButton('Here');
    await pressRadio('Whitetail');
    await pressButton('Save trip');

    expect(await screen.findByRole('button', { name: 'Edit trip' })).toBeOnTheScreen();
    expect(await countTrips(context)).toBe(1);
  });

  it('reports a failure', async () => {
    const context = await openSettings();
    await pressButton('Delete all data');
    context.scenario.storage = 'full';

    await pressButton('Delete everything');

    expect(await screen.findByText("Deleting didn't finish")).toBeOnTheScreen();
  });
});

describe('About', () => {
  it.each([
    ['ok', /The weather server gets/],
    ['notConfigured', /doesn't look up weather/],
  ])('says what leaves the phone when weather is %s', async (weather, expectedText) => {
    await openSettings({ weather });

    await pressButton(/^About/);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
