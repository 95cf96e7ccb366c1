import { EMPTY_PATTERN_FILTER } from '../src/types/patterns';
import { createSightingFixture, createTripFixture, TEST_NOW } from './fixtures';

export function createScopeFixture(overrides = {}) {
  return { ...EMPTY_PATTERN_FILTER, successRule: 'harvestOrSighting', now: TEST_NOW, ...overrides };
}

export function createGroupFixture(label, successCount, tripCount) {
  return { key: label, label, successCount, tripCount };
}

/**
 * Returns the `trip` and `sighting` records of several batches. A batch is `tripCount` trips with its other
 * fields, of which `successCount` have a sighting of the target species.
 */
export function createOutcomeRecords(...batches) {
  const records = { trip: [], sighting: [] };
  for (const { successCount, tripCount, ...tripFields } of batches) {
    const trips = Array.from({ length: tripCount }, () => createTripFixture(tripFields));
    records.trip.push(...trips);
    records.sighting.push(...trips.slice(0, successCount).map(trip => createSightingFixture(trip)));
  }
  return records;
}
