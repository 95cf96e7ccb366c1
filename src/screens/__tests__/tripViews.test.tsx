import { screen } from '@testing-library/react-native';
import { createPhotoFixture, createTripFixture, TEST_NOW } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pickDateTime,
  pressButton,
  pressRadio,
  waitForRows,
} from '../../../test/screenActions';
import { listPhotoFileNames, writePhotoFiles } from '../../../test/storedState';

const renderWithTrip = overrides => renderApp({ records: { trip: [createTripFixture(overrides)] } });

it('shows a trip at 23:30 in Denver on its own date, on a phone in New York', async () => {
  await renderWithTrip({
    startAt: '2026-11-04T06:30:00.000Z',
    timeZone: 'America/Denver',
    lat: 39.74,
    lon: -104.99,
  });

  expect(await screen.findByTestId('trip-card')).toHaveAccessibleName(/Tuesday, November 3, .*11:30 PM/);
});

it('shows a new moon under 2% on 2024-04-08 (acceptance 6)', async () => {
  await renderWithTrip({ startAt: '2024-04-08T12:00:00.000Z' });

  await openFirstTrip();

  expect(await screen.findByText('New Moon')).toBeVisible();
  expect(screen.getByText('0% illuminated')).toBeVisible();
});

it('says so during the polar night', async () => {
  await renderWithTrip({
    startAt: '2025-12-21T20:00:00.000Z',
    timeZone: 'America/Anchorage',
    lat: 71.29,
    lon: -156.79,
  });

  await openFirstTrip();

  expect(await screen.findByText('Sun down all day')).toBeVisible();
});

it('shows the no-match state for a search without results', async () => {
  await renderWithTrip();

  await fillField('Search species or location', 'moose');

  expect(await screen.findByText('No matching trips')).toBeVisible();
});

it('shows an error, not an empty list, when a read fails', async () => {
  const { context } = await renderWithTrip();
  await screen.findByTestId('trip-card');
  context.scenario.storage = 'unreadable';

  await fillField('Search species or location', 'creek');

  expect(await screen.findByText("Couldn't load this")).toBeVisible();
});

it('summarises another season from its menu', async () => {
  const earlierTrip = createTripFixture({
    startAt: '2025-11-03T12:00:00.000Z',
    endAt: '2025-11-03T17:00:00.000Z',
  });
  await renderApp({ records: { trip: [createTripFixture(), earlierTrip] } });

  await pressButton('2026–27 season, change season');
  await pressRadio('2025–26');

  expect(await screen.findByLabelText('5 hours')).toBeVisible();
});

describe('a trip in progress', () => {
  const overrides = { startAt: '2026-11-05T18:50:00.000Z' };

  it('is pinned with its elapsed time', async () => {
    await renderWithTrip(overrides);

    expect(await screen.findByText('1 h 25 min')).toBeVisible();
  });

  it('ends now', async () => {
    const { context } = await renderWithTrip(overrides);

    await pressButton('End trip');

    await waitForRows(context, 'trip', [{ endAt: TEST_NOW }]);
  });

  it('resumes on Undo', async () => {
    await renderWithTrip(overrides);
    await pressButton('End trip');

    await pressButton('Undo');

    expect(await screen.findByText('In progress')).toBeVisible();
  });

  it('asks for its end time after more than 8 hours', async () => {
    const { context } = await renderWithTrip({ startAt: '2026-11-05T11:00:00.000Z' });
    await pressButton('End trip');

    await pickDateTime('Pick a time', '09:30');

    await waitForRows(context, 'trip', [{ endAt: '2026-11-05T15:30:00.000Z' }]);
  });

  it('takes a sighting at the current time from the list', async () => {
    const { context } = await renderWithTrip(overrides);

    await pressButton('Sighting');
    await pressButton('Save sighting');

    await waitForRows(context, 'sighting', [{ seenAt: TEST_NOW }]);
  });
});

it('deletes a trip and its two photo files after confirmation (acceptance 11)', async () => {
  const trip = createTripFixture();
  const photos = [createPhotoFixture('trip', trip), createPhotoFixture('trip', trip)];
  const { context } = await renderApp({ records: { trip: [trip], photo: photos } });
  await writePhotoFiles(context, photos);
  await openFirstTrip();

  await pressButton('Delete trip');
  await screen.findByText(/Its 2 photos will be deleted too/);
  await pressButton('Delete');

  expect(await screen.findByText('No trips yet')).toBeVisible();
  expect(listPhotoFileNames(context)).toEqual([]);
});
