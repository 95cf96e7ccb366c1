import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSpotFixture, createTripFixture, createWeatherFixture, TEST_NOW } from '../../../test/fixtures';
import { renderApp, restartApp } from '../../../test/renderApp';
import {
  fillField,
  openFirstTrip,
  pickDateTime,
  pressButton,
  pressCheckbox,
  pressRadio,
  saveTripEditor,
  waitForRows,
} from '../../../test/screenActions';
import { listRows } from '../../../test/storedState';

const spot = createSpotFixture();
const lastTrip = createTripFixture({
  spotId: spot.id,
  terrain: 'ridge',
  standType: 'ladder',
  windDir: 'NW',
  visibility: 'good',
  calls: ['Grunt'],
  rattling: true,
});
const records = { spot: [spot], trip: [lastTrip] };

async function openNewTrip() {
  const { context } = await renderApp({ records });
  await pressButton('New trip');
  return context;
}

async function saveNewTrip(context) {
  await saveTripEditor();
  return (await listRows(context, 'trip')).find(trip => trip.id !== lastTrip.id);
}

it('lists a first trip with a GPS location, also after a restart (acceptance 2)', async () => {
  const { context } = await renderApp();
  await pressButton('Log your first trip');
  await pressButton('Here');
  await pressRadio('Turkey');
  await pressRadio('Shotgun');
  await saveTripEditor();

  await restartApp(context);

  expect(await screen.findByTestId('trip-card')).toHaveTextContent(
    /44.3800° N, 91.7500° W.*Turkey · Shotgun · 2:15 PM/,
  );
});

it("defaults to the last trip's species, method and setup", async () => {
  expect(await saveNewTrip(await openNewTrip())).toMatchObject({
    startAt: TEST_NOW,
    targetSpecies: 'Whitetail',
    method: 'bow',
    terrain: 'ridge',
    standType: 'ladder',
  });
});

it("does not carry over the last trip's observations", async () => {
  expect(await saveNewTrip(await openNewTrip())).toMatchObject({
    windDir: null,
    visibility: null,
    calls: '[]',
    rattling: null,
  });
});

it('shows a message for each missing field and keeps the notes', async () => {
  await renderApp();
  await pressButton('Log your first trip');
  await fillField('Notes', 'Frost on the field');

  await pressButton('Save trip');

  expect(await screen.findByText('Choose a species.')).toBeVisible();
  expect(screen.getByText(/Choose where you hunted/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Frost on the field');
});

it('rejects an end before the start', async () => {
  await openNewTrip();
  await pressButton('Add end time');
  await pickDateTime(/^End date/, '2026-11-04');

  await pressButton('Save trip');

  expect(await screen.findByText('The end time is before the start time.')).toBeVisible();
});

it("saves a trip across midnight in the location's time zone", async () => {
  const context = await openNewTrip();
  await pressButton('Add end time');
  await pickDateTime(/^Start date/, '2026-10-10');
  await pickDateTime(/^Start time/, '21:00');
  await pickDateTime(/^End time/, '03:00');

  expect(await saveNewTrip(context)).toMatchObject({
    startAt: '2026-10-11T02:00:00.000Z',
    endAt: '2026-10-11T08:00:00.000Z',
  });
});

it('saves a custom species', async () => {
  const context = await openNewTrip();
  await pressButton('All species');
  await fillField('Search or add a species', '  nilgai ');
  await pressButton(/^Add “Nilgai”/);

  expect((await saveNewTrip(context)).targetSpecies).toBe('Nilgai');
});

it("saves catalogue calls beside the hunter's own", async () => {
  const context = await openNewTrip();
  await pressButton(/^Tactics/);
  await pressCheckbox('Bleat');
  await pressButton('Add your own call');
  await fillField('Name', 'tending grunt');
  await pressButton('Add');

  expect(JSON.parse((await saveNewTrip(context)).calls)).toEqual(['Bleat', 'Tending grunt']);
});

it('accepts −5 °F from a keypad without a minus sign', async () => {
  await openNewTrip();
  await pressButton(/^Wind and weather/);
  await fillField('Temperature', '5');
  await pressButton('Above or below zero');

  await saveTripEditor();

  expect(screen.getByText('−5°')).toBeVisible();
});

it('leaves stored weather unchanged by a save in other units', async () => {
  const weather = createWeatherFixture(lastTrip, {
    tempC: (58.7 - 32) / 1.8,
    pressureHpa: 30.12 * 33.8638866667,
  });
  const { context } = await renderApp({ records: { ...records, weather: [weather] } });
  await pressButton('Settings');
  await pressRadio(/^Metric/);
  await pressButton('Back');
  await openFirstTrip();
  await pressButton('Edit trip');
  await pressButton(/^Wind and weather/);
  await pressRadio('Fog');

  await saveTripEditor();

  expect(await listRows(context, 'weather')).toMatchObject([
    { sky: 'fog', tempC: weather.tempC, pressureHpa: weather.pressureHpa },
  ]);
});

it('writes one trip for a double tap on Save', async () => {
  const context = await openNewTrip();
  const saveButton = await screen.findByRole('button', { name: 'Save trip' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByRole('button', { name: 'Edit trip' });
  expect(await listRows(context, 'trip')).toHaveLength(2);
});

it('reports a full disk, keeps the input and stores nothing', async () => {
  const context = await openNewTrip();
  await fillField('Notes', 'Two does at dawn');
  context.scenario.storage = 'full';

  await pressButton('Save trip');

  expect(await screen.findByText(/out of storage/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two does at dawn');
  expect(await listRows(context, 'trip')).toHaveLength(1);
});

describe('a draft', () => {
  async function writeDraft() {
    const context = await openNewTrip();
    await fillField('Notes', 'Fresh scrape');
    await waitForRows(context, 'draft', [{ routeName: 'TripEditor' }]);
    return context;
  }

  it('reopens its editor after the process dies', async () => {
    await restartApp(await writeDraft());

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Fresh scrape');
  });

  it('is kept when the hunter keeps editing', async () => {
    await writeDraft();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Fresh scrape');
  });

  it('is deleted when the hunter discards it', async () => {
    const context = await writeDraft();

    await pressButton('Close');
    await pressButton('Discard');

    await waitForRows(context, 'draft', []);
  });

  it('is deleted by a save', async () => {
    const context = await writeDraft();

    await saveTripEditor();

    await waitForRows(context, 'draft', []);
  });
});

it('does not render the other fields while the hunter types notes', async () => {
  await openNewTrip();
  await screen.findByLabelText('Notes');
  // A render replaces the props object of the host element.
  const propsBeforeTyping = screen.getByText('This morning').props;

  await fillField('Notes', 'F');
  await fillField('Notes', 'Fr');

  expect(screen.getByText('This morning').props).toBe(propsBeforeTyping);
});
