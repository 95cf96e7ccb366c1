import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { TEST_NOW } from '../../../test/fixtures';
import { createOutcomeRecords } from '../../../test/patternFixtures';
import { renderApp } from '../../../test/renderApp';
import { openFirstTrip, pressButton, pressRadio, saveTripEditor } from '../../../test/screenActions';

const NORTH_DEER_TRIPS = { successCount: 3, tripCount: 4, windDir: 'N' };
const SOUTH_TURKEY_TRIPS = {
  successCount: 0,
  tripCount: 3,
  windDir: 'S',
  targetSpecies: 'Turkey',
  startAt: '2026-04-20T11:00:00.000Z',
};

async function openPatterns(batches = [NORTH_DEER_TRIPS, SOUTH_TURKEY_TRIPS], plan = 'annual') {
  const { context } = await renderApp({ plan, records: createOutcomeRecords(...batches) });
  await pressButton('Patterns');
  return context;
}

async function selectFilter(chipName, optionName) {
  await pressButton(chipName);
  await pressRadio(optionName);
}

/** Jest performs no layout, so the list renders its later cards only after these events. */
async function layOutCardList() {
  const list = await screen.findByTestId('pattern-cards');
  await fireEventAsync(list, 'layout', { nativeEvent: { layout: { width: 390, height: 3000 } } });
  await fireEventAsync(list, 'contentSizeChange', 390, 3000);
}

describe('charts', () => {
  it('states the best wind with its sample', async () => {
    await openPatterns();

    expect(await screen.findByText('North leads')).toBeVisible();
    expect(screen.getByText('3 of 4 trips paid off, against 43% overall.')).toBeVisible();
  });

  it('counts trips without a wind in a footnote', async () => {
    await openPatterns([NORTH_DEER_TRIPS, { successCount: 0, tripCount: 2 }]);

    expect(await screen.findByText('Leaves out 2 trips with no wind.')).toBeVisible();
  });

  it('shows calm trips, which have no sector in the rose', async () => {
    await openPatterns([{ successCount: 1, tripCount: 2, windDir: 'calm' }]);

    expect(
      await screen.findByRole('button', { name: 'Calm, 50%, 1 of 2 trips paid off, too few to judge' }),
    ).toBeVisible();
  });

  it("lists a group's trips", async () => {
    await openPatterns();

    await pressButton(/^South, 0%/);

    expect(await screen.findAllByTestId('trip-card')).toHaveLength(3);
  });

  it('shows only the wind chart on the free plan', async () => {
    await openPatterns(undefined, 'free');
    await layOutCardList();
    await screen.findByText('Success by tactic');

    expect(screen.getByText('North leads')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /unlock with Pro$/ })).toHaveLength(8);
  });
});

describe('filters', () => {
  it.each([
    ['Species: All species', 'Turkey'],
    ['Season: All seasons', '2025–26'],
  ])('excludes the other trips when "%s" is set to %s', async (chipName, optionName) => {
    await openPatterns();

    await selectFilter(chipName, optionName);

    expect(await screen.findByRole('button', { name: 'North, no trips yet' })).toBeVisible();
  });

  it('offers to clear filters that match no trip', async () => {
    await openPatterns();
    await selectFilter('Species: All species', 'Turkey');
    await selectFilter('Season: All seasons', '2026–27');

    await pressButton('Show all trips');

    expect(await screen.findByText('North leads')).toBeVisible();
  });
});

describe('states', () => {
  it.each([
    ['no trips', [], 'No patterns yet'],
    [
      'only a trip in progress',
      [{ successCount: 0, tripCount: 1, startAt: TEST_NOW }],
      "You're still out there",
    ],
    ['few trips', [NORTH_DEER_TRIPS], /^Only 4 trips so far/],
    ['no successes', [SOUTH_TURKEY_TRIPS], /^Nothing has paid off yet/],
  ])('explains a journal with %s', async (_, batches, expectedText) => {
    await openPatterns(batches);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('explains the pressure cards of a journal with no weather', async () => {
    await openPatterns();
    await layOutCardList();

    expect(await screen.findByText(/^No pressure trend on these trips yet/)).toBeVisible();
    expect(await screen.findByText(/^The line starts once two trips have a pressure reading/)).toBeVisible();
  });

  it('retries after a failed read', async () => {
    const { context } = await renderApp({ records: createOutcomeRecords(NORTH_DEER_TRIPS) });
    await screen.findAllByTestId('trip-card');
    context.scenario.storage = 'unreadable';
    await pressButton('Patterns');
    await screen.findByText("Couldn't load this");
    context.scenario.storage = 'memory';

    await pressButton('Try again');

    expect(await screen.findByText('75%')).toBeVisible();
  });
});

describe('updates', () => {
  it('recounts after a trip is deleted', async () => {
    await openPatterns();
    await pressButton(/^South, 0%/);
    await openFirstTrip();

    await pressButton('Delete trip');
    await pressButton('Delete');
    await screen.findByText('South wind');
    await pressButton('Back');

    expect(
      await screen.findByText('3 of 4 trips paid off. Nothing else has 3 trips to compare.'),
    ).toBeVisible();
  });

  it('recounts after successRule changes', async () => {
    await openPatterns();

    await pressButton('Settings');
    await userEvent.press(await screen.findByRole('switch', { name: /^Count harvests only/ }));
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'North, 0%, 0 of 4 trips paid off' })).toBeVisible();
  });

  it('runs no aggregate while another screen is focused', async () => {
    const context = await openPatterns();
    await screen.findByText('North leads');
    await pressButton('Trips');
    const executeSpy = jest.spyOn(context.sqlDriver, 'execute');

    await pressButton('New trip');
    await saveTripEditor();

    const statements = executeSpy.mock.calls.map(([statement]) => statement);
    expect(statements).toContainEqual(expect.stringContaining('insert into "trip"'));
    expect(statements).not.toContainEqual(expect.stringContaining('successCount'));
  });
});
