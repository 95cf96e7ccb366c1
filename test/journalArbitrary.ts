import fc from 'fast-check';
import { nameSchema, speciesSchema } from '../src/domain/validation/fieldSchemas';
import { MEASUREMENT_RULES } from '../src/domain/validation/measurementRules';
import * as enums from '../src/types/enums';

const createOptional = arbitrary => fc.option(arbitrary, { freq: 3 });
const createOptionalEnum = values => createOptional(fc.constantFrom(...values));
const createList = (fields, minLength = 0) => fc.array(fc.record(fields), { minLength, maxLength: 4 });

function createMeasurement({ quantity, minimum: min, maximum: max }) {
  return createOptional(
    quantity === 'count' ? fc.integer({ min, max }) : fc.double({ min, max, noNaN: true }),
  );
}

function createMeasurementFields(...fieldNames) {
  return Object.fromEntries(
    fieldNames.map(fieldName => [fieldName, createMeasurement(MEASUREMENT_RULES[fieldName])]),
  );
}

const character = fc.oneof(
  fc.constantFrom(...`"',|\\%=\r\n\t\u2028`),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);
const text = fc.string({ unit: character, minLength: 1, maxLength: 60 });
const createAcceptedText = schema => text.map(value => schema.safeParse(value).data).filter(Boolean);
const name = createAcceptedText(nameSchema);
const species = createAcceptedText(speciesSchema);
const notes = createOptional(text);
const instant = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
const timeZone = fc.constantFrom('America/Denver', 'America/St_Johns', 'Asia/Kathmandu', 'Etc/GMT+12', 'UTC');
const coordinates = {
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
};
const weatherFields = {
  ...createMeasurementFields('tempC', 'pressureHpa', 'windSpeedKph'),
  windDirDeg: createOptional(fc.integer({ min: 0, max: 360 })),
};
const animalFields = {
  species,
  animalClass: fc.constantFrom(...enums.ANIMAL_CLASSES),
  count: fc.integer({ min: 1, max: MEASUREMENT_RULES.count.maximum }),
  pin: fc.oneof(fc.record(coordinates), fc.constant({ lat: null, lon: null })),
  notes,
};

const unlinkedRecords = fc.record({
  spot: createList({ name, ...coordinates, notes }),
  trip: createList(
    {
      startAt: instant,
      endAt: instant,
      timeZone,
      ...coordinates,
      locationName: createOptional(name),
      method: createOptionalEnum(enums.HUNTING_METHODS),
      targetSpecies: species,
      terrain: createOptionalEnum(enums.TERRAINS),
      standType: createOptionalEnum(enums.STAND_TYPES),
      visibility: createOptionalEnum(enums.VISIBILITIES),
      windDir: createOptionalEnum(enums.WIND_DIRECTIONS),
      scents: fc.array(text),
      calls: fc.array(text),
      rattling: createOptional(fc.boolean()),
      decoys: fc.array(text),
      notes,
      createdAt: instant,
      updatedAt: instant,
    },
    1,
  ),
  weather: createList(
    {
      ...weatherFields,
      ...createMeasurementFields('humidityPct'),
      source: fc.constantFrom('auto', 'manual'),
      observedAt: instant,
      pressureTrend: createOptionalEnum(enums.PRESSURE_TRENDS),
      sky: createOptionalEnum(enums.SKY_CONDITIONS),
      isOutdated: fc.boolean(),
    },
    1,
  ),
  weatherPoint: createList({ ...weatherFields, time: instant }),
  sighting: createList({
    ...animalFields,
    ...createMeasurementFields('distanceYd'),
    seenAt: instant,
    travelDir: createOptionalEnum(enums.COMPASS_POINTS),
  }),
  harvest: createList({
    ...animalFields,
    ...createMeasurementFields('shotDistanceYd', 'weightLb', 'points', 'antlerScore', 'totalInches'),
    ...createMeasurementFields('insideSpreadIn', 'outsideSpreadIn', 'beamHeightIn', 'beardLengthIn'),
    harvestedAt: instant,
    weapon: createOptional(text),
  }),
  sign: createList({
    ...coordinates,
    types: fc.shuffledSubarray([...enums.SIGN_TYPES], { minLength: 1 }),
    foundAt: instant,
    timeZone,
    freshness: createOptionalEnum(enums.FRESHNESS_LEVELS),
    notes,
  }),
  photo: fc.array(
    fc.record({ takenAt: instant, width: fc.integer({ min: 1 }), height: fc.integer({ min: 1 }) }),
  ),
});

const getCyclicItem = (items, index) => items[index % items.length];

function assignIds(records) {
  return Object.fromEntries(
    Object.entries(records).map(([table, list]) => [
      table,
      list.map((record, index) => ({ ...record, id: `${table}-${index}` })),
    ]),
  );
}

function linkRecords(records) {
  const weather = records.weather
    .slice(0, records.trip.length)
    .map((reading, index) => ({ ...reading, tripId: records.trip[index].id }));
  const owners = enums.PHOTO_OWNER_TYPES.flatMap(ownerType =>
    records[ownerType].slice(0, 1).map(({ id }) => ({ ownerType, ownerId: id })),
  );
  const linkAnimal = ({ pin, ...record }, index) => ({
    ...record,
    ...pin,
    tripId: getCyclicItem(records.trip, index).id,
  });
  return {
    spot: records.spot,
    trip: records.trip.map((trip, index) => ({
      ...trip,
      endAt: trip.endAt < trip.startAt ? null : trip.endAt,
      spotId: records.spot[index]?.id ?? null,
      locationName: records.spot[index]?.name ?? trip.locationName,
    })),
    weather,
    weatherPoint: records.weatherPoint.map((point, index) => ({
      ...point,
      weatherId: getCyclicItem(weather, index).id,
    })),
    sighting: records.sighting.map(linkAnimal),
    harvest: records.harvest.map(linkAnimal),
    sign: records.sign.map((sign, index) => ({
      ...sign,
      tripId: records.trip[index]?.id ?? null,
      spotId: records.spot[index]?.id ?? null,
    })),
    photo: records.photo.map((photo, index) => ({
      ...photo,
      ...getCyclicItem(owners, index),
      fileUri: `journal/photos/${photo.id}.jpg`,
    })),
  };
}

/** Small journals whose values span the range that the editors accept. */
export const journalArbitrary = unlinkedRecords.map(assignIds).map(linkRecords);
