import { createGroupFixture } from '../../../../test/patternFixtures';
import {
  describeBreakdown,
  describeHourlySightings,
  describeTripPressures,
  formatHourRange,
} from '../findings';
import { describeTactic } from '../groupLabels';
import { rankGroups } from '../successRates';

const TOTALS = { successCount: 13, tripCount: 25 };
const RIDGE = createGroupFixture('Ridge', 6, 8);
const CREEK = createGroupFixture('Creek', 1, 3);
const SMALL_SAMPLE = createGroupFixture('Swamp', 2, 2);

describe('rankGroups', () => {
  it('orders by rate, with small samples last and without empty groups', () => {
    const groups = [SMALL_SAMPLE, createGroupFixture('Unused', 0, 0), CREEK, RIDGE];
    expect(rankGroups(groups)).toEqual([RIDGE, CREEK, SMALL_SAMPLE]);
  });
});

describe('describeBreakdown', () => {
  it('states the best group with its sample and the overall rate', () => {
    expect(describeBreakdown([CREEK, RIDGE], TOTALS)).toEqual({
      headline: 'Ridge leads',
      evidence: '6 of 8 trips paid off, against 52% overall.',
    });
  });

  it.each([
    ['a higher rate has under 3 trips', [SMALL_SAMPLE, CREEK, RIDGE], 'Ridge leads'],
    [
      'two groups have the highest rate',
      [createGroupFixture('Field', 3, 4), RIDGE],
      'Ridge ties for the lead',
    ],
    ['only one group has 3 trips', [SMALL_SAMPLE, CREEK], 'Creek'],
    ['no group has 3 trips', [SMALL_SAMPLE], 'Too early to call'],
    [
      'no group with 3 trips has a success',
      [SMALL_SAMPLE, createGroupFixture('Field', 0, 4)],
      'No leader yet',
    ],
  ])('has the expected headline when %s', (_, groups, expectedHeadline) => {
    expect(describeBreakdown(groups, TOTALS).headline).toBe(expectedHeadline);
  });
});

describe('describeHourlySightings', () => {
  const singleTripHour = { hour: 16, animalCount: 40, tripCount: 1 };

  it('names the hour with the most animals among those with 3 trips', () => {
    const hours = [
      { hour: 6, animalCount: 4, tripCount: 4 },
      { hour: 7, animalCount: 9, tripCount: 3 },
      singleTripHour,
    ];
    expect(describeHourlySightings(hours)).toEqual({
      headline: '7–8 AM is your best hour',
      evidence: '9 of 53 animals seen, on 3 trips.',
    });
  });

  it('names no hour from a single trip', () => {
    expect(describeHourlySightings([singleTripHour]).headline).toBe('Too early to call');
  });
});

describe('describeTripPressures', () => {
  const createPoints = (isSuccess, pressuresHpa) =>
    pressuresHpa.map(pressureHpa => ({ pressureHpa, isSuccess }));
  const successes = createPoints(true, [1020, 1022, 1024]);

  it('compares the mean pressure of successes with that of the other trips', () => {
    const points = [...successes, ...createPoints(false, [1008, 1010, 1012])];
    expect(describeTripPressures(points, 'metric').evidence).toBe(
      'pressure averaged 1022 hPa on the 3 trips that paid off, and 1010 hPa on the other 3.',
    );
  });

  it('makes no comparison with under 3 trips on one side', () => {
    expect(describeTripPressures([...successes, ...createPoints(false, [1010])], 'imperial').evidence).toBe(
      'pressure averaged 30.09 inHg, and 3 of 4 trips paid off.',
    );
  });
});

it.each([
  [0, '12–1 AM'],
  [11, '11 AM–12 PM'],
  [12, '12–1 PM'],
  [23, '11 PM–12 AM'],
])('formatHourRange formats hour %i as %s', (hour, expectedText) => {
  expect(formatHourRange(hour)).toBe(expectedText);
});

it.each([
  ['calls:Grunt', 'Grunt call'],
  ['scents:Cover scent', 'Cover scent'],
  ['scents:mix 2:1', 'Mix 2:1 scent'],
  ['rattling:1', 'Rattling'],
  ['rattling:0', 'No rattling'],
])('describeTactic labels %s as %s', (key, expectedLabel) => {
  expect(describeTactic(key).label).toBe(expectedLabel);
});
