import { PHOTO_DIRECTORY } from '../../src/data/storageLayout';
import { getSpeciesProfile } from '../../src/domain/species';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { offsetDate, offsetInstant, toInstant, toZonedDate } from '../../src/domain/time/zonedTime';
import { toWeatherObservation } from '../../src/domain/weather/weatherReports';
import { classifyWind } from '../../src/domain/wind';
import type {
  IsoInstant,
  JournalRecords,
  LocalDate,
  Photo,
  PhotoOwner,
  Trip,
} from '../../src/types/entities';
import { createSyntheticReport } from '../standIns/fakeWeatherSource';
import { createSampleHarvest, createSampleSighting, createSampleSign } from './sampleFieldRecords';
import { SAMPLE_SPOTS, type SampleSpot } from './sampleSpots';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export interface SampleJournalOptions {
  tripCount: number;
  now: IsoInstant;
  seed?: string;
}

export const SAMPLE_PHOTO_SIZE = { width: 1200, height: 900 };

const TIME_ZONE = 'America/Chicago';
const SPRING_MONTHS = ['04', '05'];
const HUNTING_MONTHS = [...SPRING_MONTHS, '01', '09', '10', '11', '12'];
// Only the latest trips have photos and a weather timeline, which bounds the time to seed a large journal.
const DETAILED_TRIP_COUNT = 60;
const TRIP_NOTES = [
  'Walked in along the creek in the dark. Quiet until the sun cleared the ridge.',
  'Wind swirled for the last hour.',
  'Heavy frost. Could hear every step for a hundred yards.',
  null,
  null,
];

/** Lists `tripCount` dates before `now`, latest first. */
function listTripDates({ tripCount, now }: SampleJournalOptions, random: SeededRandom): LocalDate[] {
  const dailyProbability = Math.min(1, 0.25 + tripCount / 10_000);
  const dates: LocalDate[] = [];
  for (
    let date = offsetDate(toZonedDate(now, TIME_ZONE), -1);
    dates.length < tripCount;
    date = offsetDate(date, -1)
  ) {
    if (HUNTING_MONTHS.includes(date.slice(5, 7)) && random.drawBoolean(dailyProbability)) dates.push(date);
  }
  return dates;
}

function createSampleTrip(date: LocalDate, spot: SampleSpot & { id: string }, random: SeededRandom): Trip {
  const isDeerTrip = spot.setup.targetSpecies === 'Whitetail';
  const earliestStartAt = toInstant(
    date,
    isDeerTrip && random.drawBoolean(0.5) ? '14:15' : '05:45',
    TIME_ZONE,
  );
  const startAt = offsetInstant(earliestStartAt, random.drawInteger(0, 12) * 5 * MINUTE_MS);
  const endAt = offsetInstant(startAt, random.drawInteger(32, 48) * 5 * MINUTE_MS);
  const { tactics } = getSpeciesProfile(spot.setup.targetSpecies);
  const drawTactics = (options: readonly string[], probability: number): string[] =>
    options.slice(0, 2).filter(() => random.drawBoolean(probability));
  return {
    ...spot.setup,
    id: random.drawUuid(),
    startAt,
    endAt,
    timeZone: TIME_ZONE,
    spotId: spot.id,
    lat: spot.lat,
    lon: spot.lon,
    locationName: spot.name,
    visibility: random.drawItem(['excellent', 'good', 'fair', null] as const),
    windDir: null,
    scents: drawTactics(tactics.scents, 0.2),
    calls: drawTactics(tactics.calls, 0.35),
    rattling: isDeerTrip ? random.drawItem([true, false, null]) : null,
    decoys: drawTactics(tactics.decoys, isDeerTrip ? 0.05 : 0.6),
    notes: random.drawItem(TRIP_NOTES),
    createdAt: startAt,
    updatedAt: endAt,
  };
}

function createSamplePhoto(owner: PhotoOwner, takenAt: IsoInstant, random: SeededRandom): Photo {
  const id = random.drawUuid();
  return { ...owner, ...SAMPLE_PHOTO_SIZE, id, fileUri: `${PHOTO_DIRECTORY}/${id}.jpg`, takenAt };
}

/** Returns the same records for the same options. Northwest winds and rising pressure produce more sightings. */
export function createSampleJournal(options: SampleJournalOptions): JournalRecords {
  const random = createSeededRandom(options.seed ?? 'tinemark');
  const spots = SAMPLE_SPOTS.map(spot => ({ ...spot, id: random.drawUuid() }));
  const records: JournalRecords = {
    spot: spots.map(({ setup, sightingProbability, ...spot }) => spot),
    trip: [],
    weather: [],
    weatherPoint: [],
    sighting: [],
    harvest: [],
    sign: [],
    photo: [],
  };

  listTripDates(options, random).forEach((date, tripIndex) => {
    const isSpring = SPRING_MONTHS.includes(date.slice(5, 7));
    const seasonalSpots = spots.filter(({ setup }) => (setup.targetSpecies === 'Turkey') === isSpring);
    // The latest trip has a record of every type.
    const isLatest = tripIndex === 0;
    const spot = random.drawItem(isLatest ? seasonalSpots.slice(0, 1) : seasonalSpots);
    const trip = createSampleTrip(date, spot, random);
    const report = createSyntheticReport(Date.parse(trip.startAt));
    const weather = { ...toWeatherObservation(report), id: random.drawUuid(), tripId: trip.id };
    const probabilityBonus =
      (classifyWind(weather) === 'NW' ? 0.25 : -0.05) + (weather.pressureTrend === 'rising' ? 0.15 : 0);
    const sightingCount =
      isLatest || random.drawBoolean(spot.sightingProbability + probabilityBonus)
        ? random.drawInteger(1, 2)
        : 0;
    const harvests =
      isLatest || (sightingCount > 0 && random.drawBoolean(0.16)) ? [createSampleHarvest(trip, random)] : [];

    records.trip.push(trip);
    records.weather.push({ ...weather, source: 'auto', isOutdated: false });
    records.sighting.push(...Array.from({ length: sightingCount }, () => createSampleSighting(trip, random)));
    records.harvest.push(...harvests);
    if (isLatest || random.drawBoolean(0.25)) records.sign.push(createSampleSign(trip, random));
    if (isLatest)
      records.photo.push(createSamplePhoto({ ownerType: 'trip', ownerId: trip.id }, trip.startAt, random));
    if (tripIndex >= DETAILED_TRIP_COUNT) return;
    records.weatherPoint.push(
      ...report.points.map(point => ({ ...point, id: random.drawUuid(), weatherId: weather.id })),
    );
    records.photo.push(
      ...harvests.map(({ id, harvestedAt }) =>
        createSamplePhoto({ ownerType: 'harvest', ownerId: id }, harvestedAt, random),
      ),
    );
  });
  return records;
}
