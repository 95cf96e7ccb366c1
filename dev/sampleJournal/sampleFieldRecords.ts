import { getSpeciesProfile } from '../../src/domain/species';
import { capitalizeFirst } from '../../src/domain/text';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { offsetInstant } from '../../src/domain/time/zonedTime';
import type { Coordinates, Harvest, IsoInstant, Sighting, Sign, Trip } from '../../src/types/entities';
import { COMPASS_POINTS, FRESHNESS_LEVELS, type SignType } from '../../src/types/enums';
import type { SeededRandom } from './seededRandom';

const DEER_SIGN_TYPES: SignType[][] = [
  ['rub'],
  ['rub', 'scrape'],
  ['scrape', 'tracks'],
  ['bed'],
  ['tracks', 'trail'],
  ['trail camera'],
];

function drawTimeInTrip(trip: Trip, random: SeededRandom): IsoInstant {
  return offsetInstant(trip.startAt, random.drawInteger(25, 150) * MINUTE_MS);
}

function drawNearbyPoint(trip: Trip, random: SeededRandom): Coordinates {
  return {
    lat: trip.lat + random.drawInteger(-110, 110) / 1e5,
    lon: trip.lon + random.drawInteger(-150, 150) / 1e5,
  };
}

export function createSampleSighting(trip: Trip, random: SeededRandom): Sighting {
  const { classes, hasHarvestCount } = getSpeciesProfile(trip.targetSpecies);
  const animalClass = random.drawItem(classes.slice(0, 2));
  return {
    id: random.drawUuid(),
    tripId: trip.id,
    species: trip.targetSpecies,
    animalClass,
    count: animalClass === 'buck' ? 1 : random.drawInteger(1, hasHarvestCount ? 9 : 4),
    seenAt: drawTimeInTrip(trip, random),
    distanceYd: random.drawInteger(4, 24) * 5,
    travelDir: random.drawItem(COMPASS_POINTS),
    notes: null,
    ...(random.drawBoolean(0.5) ? drawNearbyPoint(trip, random) : { lat: null, lon: null }),
  };
}

export function createSampleHarvest(trip: Trip, random: SeededRandom): Harvest {
  const {
    classes: [animalClass = 'unknown'],
    hasBeard,
    hasHarvestCount,
  } = getSpeciesProfile(trip.targetSpecies);
  const isBuck = animalClass === 'buck';
  const drawAntlerInches = (minimum: number, maximum: number): number | null =>
    isBuck ? random.drawInteger(minimum * 8, maximum * 8) / 8 : null;
  const weightLb = isBuck ? random.drawInteger(150, 205) : random.drawInteger(18, 25);
  return {
    id: random.drawUuid(),
    tripId: trip.id,
    species: trip.targetSpecies,
    animalClass,
    count: hasHarvestCount ? random.drawInteger(2, 4) : 1,
    harvestedAt: drawTimeInTrip(trip, random),
    weapon: trip.method && capitalizeFirst(trip.method),
    shotDistanceYd: random.drawInteger(15, trip.method === 'rifle' ? 180 : 38),
    weightLb: hasHarvestCount ? null : weightLb,
    points: isBuck ? random.drawItem([8, 8, 9, 10]) : null,
    antlerScore: drawAntlerInches(118, 142),
    insideSpreadIn: drawAntlerInches(15, 18),
    outsideSpreadIn: drawAntlerInches(18, 21),
    beamHeightIn: drawAntlerInches(13, 17),
    totalInches: drawAntlerInches(142, 150),
    beardLengthIn: hasBeard ? random.drawInteger(34, 46) / 4 : null,
    notes: null,
    lat: null,
    lon: null,
  };
}

export function createSampleSign(trip: Trip, random: SeededRandom): Sign {
  return {
    id: random.drawUuid(),
    tripId: trip.id,
    spotId: random.drawBoolean(0.5) ? trip.spotId : null,
    types: trip.targetSpecies === 'Whitetail' ? random.drawItem(DEER_SIGN_TYPES) : ['tracks', 'droppings'],
    foundAt: drawTimeInTrip(trip, random),
    timeZone: trip.timeZone,
    freshness: random.drawItem(FRESHNESS_LEVELS),
    notes: null,
    ...drawNearbyPoint(trip, random),
  };
}
