import { createTripFixture, TEST_NOW } from '../../../../test/fixtures';
import { chooseMapWind } from '../mapWind';

const RING_CENTER = { lat: 44.38, lon: -91.75 };
const PAST_TRIP = createTripFixture({ windDir: 'E', windSpeedKph: 5 });
const OPEN_TRIP = createTripFixture({
  windDir: 'S',
  windSpeedKph: null,
  startAt: '2026-11-05T19:00:00.000Z',
});
const CURRENT_WEATHER = { windDirDeg: 315, windSpeedKph: 13 };

function chooseWind(sources) {
  const noSources = { manualWindDir: null, focusedTrip: null, latestTrip: null, currentWeather: null };
  return chooseMapWind(RING_CENTER, { ...noSources, ...sources }, TEST_NOW);
}

describe('chooseMapWind', () => {
  it('points downwindBearingDeg away from the current wind', () => {
    expect(chooseWind({ currentWeather: CURRENT_WEATHER })).toEqual({
      windDir: 'NW',
      windSpeedKph: 13,
      downwindBearingDeg: 135,
      sourceLabel: 'Now',
    });
  });

  it('has no downwindBearingDeg when calm', () => {
    expect(
      chooseWind({ currentWeather: { windDirDeg: 315, windSpeedKph: 1 } }).downwindBearingDeg,
    ).toBeNull();
  });

  it('prefers the trip in progress to the current weather', () => {
    expect(chooseWind({ latestTrip: OPEN_TRIP, currentWeather: CURRENT_WEATHER }).windDir).toBe('S');
  });

  it('prefers focusedTrip to the trip in progress, and labels it with its day', () => {
    expect(chooseWind({ focusedTrip: PAST_TRIP, latestTrip: OPEN_TRIP })).toMatchObject({
      windDir: 'E',
      sourceLabel: 'Tue, Nov 3',
    });
  });

  it('prefers manualWindDir to focusedTrip', () => {
    expect(chooseWind({ manualWindDir: 'W', focusedTrip: PAST_TRIP }).windDir).toBe('W');
  });

  it('ignores the wind of a latestTrip that is over', () => {
    expect(chooseWind({ latestTrip: PAST_TRIP })).toBeNull();
  });

  it('ignores the wind of a trip at another location', () => {
    expect(chooseWind({ focusedTrip: { ...PAST_TRIP, lat: 44.39 } })).toBeNull();
  });
});
