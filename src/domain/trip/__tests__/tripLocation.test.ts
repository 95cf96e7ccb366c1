import { createSpotFixture, createTripFixture } from '../../../../test/fixtures';
import { selectDefaultLocation } from '../tripLocation';

const FIX = { lat: 44.38, lon: -91.75, accuracyMeters: 10, timestampMs: 0 };
const LAST_TRIP = createTripFixture({ lat: 45, locationName: 'North Forty' });

it('selects the nearest spot within 100 m of the fix', () => {
  const spots = [createSpotFixture({ lat: 44.3808 }), createSpotFixture({ lat: 44.3802 })];

  expect(selectDefaultLocation(FIX, spots, LAST_TRIP).spotId).toBe(spots[1].id);
});

it('selects the fix when the nearest spot is 111 m away', () => {
  expect(selectDefaultLocation(FIX, [createSpotFixture({ lat: 44.381 })], LAST_TRIP)).toMatchObject({
    lat: 44.38,
    spotId: null,
  });
});

it('selects the last trip when the fix is less accurate than 100 m', () => {
  expect(selectDefaultLocation({ ...FIX, accuracyMeters: 101 }, [], LAST_TRIP)).toMatchObject({
    lat: 45,
    origin: 'lastTrip',
  });
});

it('selects nothing without a fix or a last trip', () => {
  expect(selectDefaultLocation(null, [createSpotFixture()], undefined)).toBeNull();
});
