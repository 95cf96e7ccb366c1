import type { IsoInstant, Trip } from '../../types/entities';
import type { TripEditorData, TripRecords } from '../../types/readModels';
import { HOUR_MS } from '../time/durations';
import { findTimeZone } from '../time/timeZones';
import { getElapsedMs, moveWallClock } from '../time/zonedTime';
import type { TripFormValues } from '../validation/tripFormSchema';
import { toWeatherFields } from '../weather/manualWeather';
import { computeTimePreset } from './timePresets';
import {
  copyTripLocation,
  createSpotLocation,
  isPinCorrection,
  selectDefaultLocation,
  type TripLocation,
} from './tripLocation';
import type { TripSpan } from './tripTimes';

function isWithinHour(first: IsoInstant, second: IsoInstant): boolean {
  return Math.abs(getElapsedMs(first, second)) <= HOUR_MS;
}

function createStoredTripValues({ trip, weather, photos }: TripRecords, now: IsoInstant): TripFormValues {
  // An outdated reading describes another time or location, so it does not prefill manual weather.
  const weatherFields = toWeatherFields(weather?.isOutdated ? null : weather);
  const { spotId, lat, lon, createdAt, updatedAt, ...fields } = trip;
  return {
    ...fields,
    openedAt: now,
    // A trip logged at another time than its start has times that the hunter chose.
    timeMode: isWithinHour(trip.startAt, createdAt) ? 'instant' : 'wallClock',
    location: copyTripLocation(trip),
    locationName: trip.locationName ?? '',
    savesAsSpot: false,
    inheritsSetup: false,
    weather: weatherFields,
    initialWeather: weatherFields,
    notes: trip.notes ?? '',
    photos: photos.filter(photo => photo.ownerId === trip.id),
  };
}

function selectInitialLocation({
  templateTrip,
  requestedSpot,
  spots,
  latestTrips,
}: TripEditorData): TripLocation | null {
  if (templateTrip) return copyTripLocation(templateTrip);
  return requestedSpot
    ? createSpotLocation(requestedSpot)
    : selectDefaultLocation(null, spots, latestTrips[0]);
}

/** Observations (wind, visibility, weather and tactics) are never carried over from another trip. */
export function createTripFormValues(
  data: TripEditorData,
  newTripId: string,
  now: IsoInstant,
): TripFormValues {
  if (data.storedRecords) return createStoredTripValues(data.storedRecords, now);
  const { templateTrip } = data;
  const sourceTrip: Trip | undefined = templateTrip ?? data.latestTrips[0];
  const values: TripFormValues = {
    id: newTripId,
    openedAt: now,
    timeMode: 'now',
    startAt: now,
    endAt: null,
    timeZone: data.deviceTimeZone,
    location: null,
    locationName: '',
    savesAsSpot: false,
    targetSpecies: sourceTrip?.targetSpecies ?? '',
    method: sourceTrip?.method ?? null,
    terrain: templateTrip?.terrain ?? null,
    standType: templateTrip?.standType ?? null,
    inheritsSetup: templateTrip === null,
    visibility: null,
    windDir: null,
    weather: toWeatherFields(null),
    initialWeather: toWeatherFields(null),
    scents: [],
    calls: [],
    rattling: null,
    decoys: [],
    notes: '',
    photos: [],
  };
  return { ...values, ...computeLocationChanges(values, selectInitialLocation(data), data, now) };
}

/** Compares with openedAt, so that the result does not change while the editor stays open. */
export function isStartingNow({
  timeMode,
  startAt,
  openedAt,
}: Pick<TripFormValues, 'timeMode' | 'startAt' | 'openedAt'>): boolean {
  return timeMode === 'now' || (timeMode === 'wallClock' && isWithinHour(startAt, openedAt));
}

function computeSpanAtLocation(
  values: TripFormValues,
  location: TripLocation | null,
  timeZone: string,
  now: IsoInstant,
): TripSpan {
  const { timeMode, startAt, endAt } = values;
  if (timeMode === 'morning' || timeMode === 'evening') {
    const preset = computeTimePreset(timeMode, now, location, timeZone);
    return { startAt: preset.startAt, endAt: preset.endAt, timeZone };
  }
  if (timeMode !== 'wallClock' || timeZone === values.timeZone) return { startAt, endAt, timeZone };
  const keepWallClock = (instant: IsoInstant): IsoInstant =>
    moveWallClock(instant, values.timeZone, timeZone);
  return { startAt: keepWallClock(startAt), endAt: endAt && keepWallClock(endAt), timeZone };
}

/** Returns `location` with the values that depend on it: its name, the trip's times and zone, and the inherited setup. */
export function computeLocationChanges(
  values: TripFormValues,
  location: TripLocation | null,
  { spotLatestTrips, deviceTimeZone }: TripEditorData,
  now: IsoInstant,
): Partial<TripFormValues> {
  const timeZone = location ? findTimeZone(location, deviceTimeZone) : deviceTimeZone;
  const setup = spotLatestTrips.find(({ spotId }) => spotId === location?.spotId);
  const hasTypedName = values.savesAsSpot || values.locationName !== (values.location?.locationName ?? '');
  const isCorrection = isPinCorrection(values.location, location);
  const keepsName = isCorrection || (hasTypedName && !location?.spotId);
  return {
    location:
      location && isCorrection
        ? { ...location, locationName: values.location?.locationName ?? null }
        : location,
    ...computeSpanAtLocation(values, location, timeZone, now),
    ...(!keepsName && { locationName: location?.locationName ?? '', savesAsSpot: false }),
    ...(values.inheritsSetup && { terrain: setup?.terrain ?? null, standType: setup?.standType ?? null }),
  };
}
