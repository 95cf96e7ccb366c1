import type { Astro, EntityByTable, EntityTable, Trip } from '../../types/entities';

export interface CsvTrip extends Trip, Pick<Astro, 'moonPhase' | 'illuminationPct' | 'phaseName'> {
  weatherId: string | null;
}

type CsvRecordByTable = Omit<EntityByTable, 'trip'> & { trip: CsvTrip };

type CsvLayouts = {
  [Table in EntityTable]: { fileName: string; columns: (keyof CsvRecordByTable[Table])[] };
};

/** Spreadsheets refer to columns by position, so a new column goes at the end. */
export const CSV_LAYOUTS: CsvLayouts = {
  trip: {
    fileName: 'trips.csv',
    columns: [
      'id',
      'startAt',
      'endAt',
      'spotId',
      'lat',
      'lon',
      'locationName',
      'method',
      'targetSpecies',
      'terrain',
      'standType',
      'visibility',
      'windDir',
      'scents',
      'calls',
      'rattling',
      'decoys',
      'notes',
      'weatherId',
      'createdAt',
      'updatedAt',
      'timeZone',
      'moonPhase',
      'illuminationPct',
      'phaseName',
    ],
  },
  sighting: {
    fileName: 'sightings.csv',
    columns: [
      'id',
      'tripId',
      'species',
      'animalClass',
      'count',
      'seenAt',
      'distanceYd',
      'travelDir',
      'notes',
      'lat',
      'lon',
    ],
  },
  harvest: {
    fileName: 'harvests.csv',
    columns: [
      'id',
      'tripId',
      'species',
      'animalClass',
      'harvestedAt',
      'weapon',
      'shotDistanceYd',
      'weightLb',
      'points',
      'antlerScore',
      'insideSpreadIn',
      'outsideSpreadIn',
      'beamHeightIn',
      'totalInches',
      'beardLengthIn',
      'notes',
      'count',
      'lat',
      'lon',
    ],
  },
  sign: {
    fileName: 'sign.csv',
    columns: ['id', 'tripId', 'spotId', 'lat', 'lon', 'types', 'foundAt', 'freshness', 'notes', 'timeZone'],
  },
  spot: { fileName: 'spots.csv', columns: ['id', 'name', 'lat', 'lon', 'notes'] },
  weather: {
    fileName: 'weather.csv',
    columns: [
      'id',
      'tripId',
      'source',
      'observedAt',
      'tempC',
      'pressureHpa',
      'pressureTrend',
      'windSpeedKph',
      'windDirDeg',
      'sky',
      'humidityPct',
      'isOutdated',
    ],
  },
  weatherPoint: {
    fileName: 'weather_points.csv',
    columns: ['id', 'weatherId', 'time', 'tempC', 'pressureHpa', 'windSpeedKph', 'windDirDeg'],
  },
  photo: {
    fileName: 'photos.csv',
    columns: ['id', 'ownerType', 'ownerId', 'fileUri', 'takenAt', 'width', 'height'],
  },
};

export const INSTANT_COLUMNS: ReadonlySet<string> = new Set([
  'startAt',
  'endAt',
  'createdAt',
  'updatedAt',
  'observedAt',
  'time',
  'seenAt',
  'harvestedAt',
  'foundAt',
  'takenAt',
]);
