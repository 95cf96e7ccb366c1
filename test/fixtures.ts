import { randomUUID } from 'node:crypto';

/** Thursday 5 November 2026, 2:15 PM at the default position. */
export const TEST_NOW = '2026-11-05T20:15:00.000Z';

const START_AT = '2026-11-03T12:00:00.000Z';
const RECORD_TIME = '2026-11-03T13:05:00.000Z';
const POSITION = { lat: 44.38, lon: -91.75 };

export function createSpotFixture(overrides = {}) {
  return { id: randomUUID(), name: 'Creek Crossing', ...POSITION, notes: null, ...overrides };
}

export function createTripFixture(overrides = {}) {
  return {
    id: randomUUID(),
    startAt: START_AT,
    endAt: null,
    timeZone: 'America/Chicago',
    spotId: null,
    ...POSITION,
    locationName: 'Creek Crossing',
    method: 'bow',
    targetSpecies: 'Whitetail',
    terrain: null,
    standType: null,
    visibility: null,
    windDir: null,
    scents: [],
    calls: [],
    rattling: null,
    decoys: [],
    notes: null,
    createdAt: START_AT,
    updatedAt: START_AT,
    ...overrides,
  };
}

export function createWeatherFixture(trip, overrides = {}) {
  return {
    id: randomUUID(),
    tripId: trip.id,
    source: 'manual',
    observedAt: trip.startAt,
    tempC: 2,
    pressureHpa: 1020,
    pressureTrend: null,
    windSpeedKph: 13,
    windDirDeg: null,
    sky: 'clear',
    humidityPct: null,
    isOutdated: false,
    ...overrides,
  };
}

function createAnimalFields(trip) {
  return {
    id: randomUUID(),
    tripId: trip.id,
    species: trip.targetSpecies,
    count: 1,
    lat: null,
    lon: null,
    notes: null,
  };
}

export function createSightingFixture(trip, overrides = {}) {
  return {
    ...createAnimalFields(trip),
    animalClass: 'doe',
    seenAt: RECORD_TIME,
    distanceYd: null,
    travelDir: null,
    ...overrides,
  };
}

export function createHarvestFixture(trip, overrides = {}) {
  return {
    ...createAnimalFields(trip),
    animalClass: 'buck',
    harvestedAt: RECORD_TIME,
    weapon: 'Bow',
    shotDistanceYd: null,
    weightLb: null,
    points: null,
    antlerScore: null,
    insideSpreadIn: null,
    outsideSpreadIn: null,
    beamHeightIn: null,
    totalInches: null,
    beardLengthIn: null,
    ...overrides,
  };
}

export function createSignFixture(overrides = {}) {
  return {
    id: randomUUID(),
    tripId: null,
    spotId: null,
    ...POSITION,
    types: ['rub'],
    foundAt: RECORD_TIME,
    timeZone: 'America/Chicago',
    freshness: null,
    notes: null,
    ...overrides,
  };
}

export function createPhotoFixture(ownerType, owner) {
  const id = randomUUID();
  return {
    id,
    ownerType,
    ownerId: owner.id,
    fileUri: `journal/photos/${id}.jpg`,
    takenAt: RECORD_TIME,
    width: 2048,
    height: 1536,
  };
}
