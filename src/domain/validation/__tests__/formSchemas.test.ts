import { createTestContext } from '../../../../test/createTestContext';
import { createTripFixture, TEST_NOW } from '../../../../test/fixtures';
import { loadTripFormValues } from '../../../../test/formValues';
import {
  createHarvestFormValues,
  createSightingFormValues,
  createSignFormValues,
} from '../../fieldRecordFormValues';
import { harvestFormSchema, sightingFormSchema, signFormSchema } from '../fieldRecordSchemas';
import { spotFormSchema } from '../spotFormSchema';
import { tripFormSchema } from '../tripFormSchema';

const RECORDS = { trip: createTripFixture(), sightings: [], harvests: [], photos: [] };

const createTypedInput = (text, units = 'imperial') => ({ text, units });

function getErrorsByPath(schema, values) {
  return Object.fromEntries(
    schema.safeParse(values).error?.issues.map(issue => [issue.path.join('.'), issue.message]) ?? [],
  );
}

describe('tripFormSchema', () => {
  let validValues;
  beforeAll(async () => {
    validValues = await loadTripFormValues(await createTestContext());
  });

  it.each([
    ['startAt', '', 'Choose when the trip started.'],
    ['endAt', '2026-11-05T20:14:00.000Z', 'The end time is before the start time.'],
    ['location', null, 'Choose where you hunted: Here, the map or a spot.'],
    ['location', { lat: 91, lon: 0 }, 'Latitude must be between −90 and 90.'],
    ['location', { lat: 0, lon: -181 }, 'Longitude must be between −180 and 180.'],
    ['targetSpecies', '  ', 'Choose a species.'],
  ])('rejects %s of %j', (name, value, expectedMessage) => {
    expect(getErrorsByPath(tripFormSchema, { ...validValues, [name]: value })).toEqual({
      [name]: expectedMessage,
    });
  });

  it('accepts endAt equal to startAt', () => {
    expect(getErrorsByPath(tripFormSchema, { ...validValues, endAt: validValues.startAt })).toEqual({});
  });

  it('rejects notes over 10,000 characters', () => {
    expect(getErrorsByPath(tripFormSchema, { ...validValues, notes: 'x'.repeat(10_001) })).toEqual({
      notes: 'Keep notes to 10,000 characters or fewer.',
    });
  });

  it('reports every invalid field in one pass', () => {
    const weather = { ...validValues.weather, tempC: createTypedInput('cold') };
    const errors = getErrorsByPath(tripFormSchema, {
      ...validValues,
      weather,
      location: null,
      endAt: '2020-01-01T00:00:00.000Z',
    });

    expect(Object.keys(errors).sort()).toEqual(['endAt', 'location', 'weather.tempC']);
  });
});

describe('harvestFormSchema', () => {
  const buckValues = { ...createHarvestFormValues(RECORDS, 'id', TEST_NOW), animalClass: 'buck' };

  it.each([
    ['weightLb', createTypedInput('-1'), "Weight can't be negative."],
    ['weightLb', createTypedInput('80 kg'), 'Enter a number in lb.'],
    ['points', createTypedInput('8.5'), 'Enter a whole number.'],
    ['shotDistanceYd', createTypedInput('1,001'), "Shot distance can't be over 1000 yd."],
    ['shotDistanceYd', createTypedInput('915', 'metric'), "Shot distance can't be over 914.4 m."],
  ])('rejects %s of %j', (name, input, expectedMessage) => {
    expect(getErrorsByPath(harvestFormSchema, { ...buckValues, [name]: input })).toEqual({
      [name]: expectedMessage,
    });
  });

  it.each([
    ['weightLb', createTypedInput(' '), null],
    ['weightLb', createTypedInput('0'), 0],
    ['weightLb', createTypedInput('180 lbs'), 180],
    ['insideSpreadIn', createTypedInput('17 1/2"'), 17.5],
    ['shotDistanceYd', createTypedInput('914,4', 'metric'), 1000],
  ])('stores %s of %j as %s', (name, input, expectedValue) => {
    expect(harvestFormSchema.parse({ ...buckValues, [name]: input })[name]).toBe(expectedValue);
  });

  it('rejects totalInches below insideSpreadIn', () => {
    const values = { ...buckValues, insideSpreadIn: 18, totalInches: createTypedInput('45', 'metric') };

    expect(getErrorsByPath(harvestFormSchema, values)).toEqual({
      totalInches: "The total can't be less than the inside spread.",
    });
  });

  it('neither validates nor saves a hidden field', () => {
    expect(
      harvestFormSchema.parse({ ...buckValues, animalClass: 'doe', points: createTypedInput('many') }).points,
    ).toBeNull();
  });
});

it.each(['0', ''])('sightingFormSchema rejects a count of %j', text => {
  const values = { ...createSightingFormValues(RECORDS, 'id', TEST_NOW), count: createTypedInput(text) };

  expect(getErrorsByPath(sightingFormSchema, values)).toEqual({ count: 'Count must be at least 1.' });
});

it('signFormSchema requires a type', () => {
  expect(getErrorsByPath(signFormSchema, createSignFormValues(RECORDS, undefined, 'id', TEST_NOW))).toEqual({
    types: 'Choose at least one kind of sign.',
  });
});

it.each([
  [0, { name: 'Give the spot a name.' }],
  [60, {}],
  [61, { name: 'Keep the name to 60 characters or fewer.' }],
])('spotFormSchema checks a name of %d characters', (length, expectedErrors) => {
  const values = { id: 'id', name: ` ${'🦌'.repeat(length)} `, pin: { lat: 0, lon: 0 }, notes: '' };

  expect(getErrorsByPath(spotFormSchema, values)).toEqual(expectedErrors);
});
