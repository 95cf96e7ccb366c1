import fc from 'fast-check';
import { createTripFixture } from '../../../../test/fixtures';
import { MEASUREMENT_RULES } from '../../validation/measurementRules';
import { BackupError } from '../BackupError';
import { parseManifest, parseRecordFile } from '../parseBackupFiles';

const TRIP_FILE = { table: 'trip', fileName: 'trip-1.json', recordCount: 1 };
const textArbitrary = fc.oneof(fc.string(), fc.json());

it('throws BackupError for arbitrary text as a manifest', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(() => parseManifest(text)).toThrow(BackupError);
    }),
  );
});

it('throws BackupError for arbitrary text as a record', () => {
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(() => parseRecordFile(TRIP_FILE, `[${text}]`)).toThrow(BackupError);
    }),
  );
});

it('drops unknown fields, so that a backup cannot set a derived column', () => {
  const trip = createTripFixture();

  expect(parseRecordFile(TRIP_FILE, JSON.stringify([{ ...trip, harvestCount: 9 }])).records).toEqual([trip]);
});

it('accepts a measurement that unit conversion left just below its minimum', () => {
  const pressureHpa = MEASUREMENT_RULES.pressureHpa.minimum - 1e-12;
  const point = {
    id: 'point',
    weatherId: 'weather',
    time: '2026-11-03T12:00:00.000Z',
    tempC: null,
    pressureHpa,
    windSpeedKph: null,
    windDirDeg: null,
  };
  const recordFile = { table: 'weatherPoint', fileName: 'weatherPoint-1.json', recordCount: 1 };

  expect(parseRecordFile(recordFile, JSON.stringify([point])).records).toEqual([point]);
});
