import { createTestContext } from '../../../test/createTestContext';
import {
  createHarvestFixture,
  createSightingFixture,
  createSignFixture,
  createSpotFixture,
  createTripFixture,
  createWeatherFixture,
} from '../../../test/fixtures';
import { loadMapContent } from '../mapService';

const trip = createTripFixture({ lat: 45, lon: -92 });

async function loadContent(records) {
  return loadMapContent(await createTestContext({ records: { trip: [trip], ...records } }));
}

describe('loadMapContent', () => {
  it('creates a labelled pin for each kind of record', async () => {
    const { pins } = await loadContent({
      spot: [createSpotFixture()],
      sign: [createSignFixture({ types: ['rub', 'scrape', 'bed'] })],
      sighting: [createSightingFixture(trip, { count: 4 })],
      harvest: [createHarvestFixture(trip, { points: 8 })],
    });

    expect(pins.map(({ kind, label }) => [kind, label])).toEqual([
      ['spot', 'Creek Crossing'],
      ['harvest', '8-point buck'],
      ['sighting', '4 does'],
      ['sign', 'Rub, scrape, bed'],
    ]);
  });

  describe.each([
    ['sighting', createSightingFixture],
    ['harvest', createHarvestFixture],
  ])('a %s', (table, createFixture) => {
    it("has its trip's coordinates when its own are null", async () => {
      const { pins } = await loadContent({ [table]: [createFixture(trip)] });

      expect(pins).toMatchObject([{ lat: 45, lon: -92 }]);
    });

    it('keeps its own coordinates', async () => {
      const { pins } = await loadContent({ [table]: [createFixture(trip, { lat: 0, lon: 0 })] });

      expect(pins).toMatchObject([{ lat: 0, lon: 0 }]);
    });
  });

  it('converts travelDir to travelBearingDeg', async () => {
    const { pins } = await loadContent({ sighting: [createSightingFixture(trip, { travelDir: 'SW' })] });

    expect(pins[0].travelBearingDeg).toBe(225);
  });

  it('lowers the opacity of sign with its age', async () => {
    const dates = ['2026-11-03', '2026-10-20', '2026-08-01', '2025-11-03'];
    const { pins } = await loadContent({
      sign: dates.map(date => createSignFixture({ foundAt: `${date}T12:00:00.000Z` })),
    });

    expect(pins.map(pin => pin.opacity)).toEqual([1, 0.8, 0.62, 0.46]);
  });

  it("takes latestTrip's wind from its weather when the hunter set none", async () => {
    const { latestTrip } = await loadContent({ weather: [createWeatherFixture(trip, { windDirDeg: 350 })] });

    expect(latestTrip).toMatchObject({ windDir: 'N', windSpeedKph: 13 });
  });

  it('ignores the wind of outdated weather', async () => {
    const { latestTrip } = await loadContent({
      weather: [createWeatherFixture(trip, { windDirDeg: 350, isOutdated: true })],
    });

    expect(latestTrip).toMatchObject({ windDir: null, windSpeedKph: null });
  });
});
