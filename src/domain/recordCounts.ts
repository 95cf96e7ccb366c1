import type { RecordCounts } from '../types/journalTransfer';
import { formatCountedNoun, joinWithAnd } from './text';

export function createZeroCounts(): RecordCounts {
  return { spot: 0, trip: 0, weather: 0, weatherPoint: 0, sighting: 0, harvest: 0, sign: 0, photo: 0 };
}

export function sumRecordCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

const NO_BREAK_SPACE = '\u00A0';

/** The tables that the hunter knows by name, in display order. Weather points are part of a weather reading. */
const RECORD_NOUNS = [
  { table: 'trip', singular: 'trip', plural: 'trips' },
  { table: 'sighting', singular: 'sighting', plural: 'sightings' },
  { table: 'harvest', singular: 'harvest', plural: 'harvests' },
  { table: 'sign', singular: 'sign entry', plural: 'sign entries' },
  { table: 'spot', singular: 'spot', plural: 'spots' },
  { table: 'photo', singular: 'photo', plural: 'photos' },
  { table: 'weather', singular: 'weather reading', plural: 'weather readings' },
] as const;

/** Lists the nouns of the tables whose count is positive. */
export function listCountedNouns(counts: RecordCounts): (typeof RECORD_NOUNS)[number][] {
  return RECORD_NOUNS.filter(({ table }) => counts[table] > 0);
}

/** Returns "3 trips, 1 harvest and 2 photos". Weather is implied by trips, and is named only without them. */
export function formatRecordCounts(counts: RecordCounts): string {
  const labels = listCountedNouns(counts.trip > 0 ? { ...counts, weather: 0 } : counts).map(
    ({ table, singular, plural }) =>
      formatCountedNoun(counts[table], singular, plural).replace(' ', NO_BREAK_SPACE),
  );
  return joinWithAnd(labels);
}
