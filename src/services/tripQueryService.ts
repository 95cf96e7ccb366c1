import { listTripHarvests } from '../db/harvestRepository';
import { listOwnedPhotos } from '../db/photoRepository';
import { listTripSightings } from '../db/sightingRepository';
import { listTripSigns } from '../db/signRepository';
import { listSpots } from '../db/spotRepository';
import { findTrip, listLatestTrips, listSpotLatestTrips, listTargetSpecies } from '../db/tripRepository';
import { findTripWeather, listWeatherPoints } from '../db/weatherRepository';
import { toZonedDate } from '../domain/time/zonedTime';
import type { TripDetail, TripEditorData, TripRecords } from '../types/readModels';
import { getAstro } from './astroService';
import type { ServiceContext } from './serviceContext';

export interface TripEditorRequest {
  tripId?: string;
  templateTripId?: string;
  spotId?: string;
}

// The hunter's own scents, calls and decoys are suggested from this many trips.
const LATEST_TRIP_COUNT = 30;

export async function findTripRecords(
  { database }: ServiceContext,
  tripId: string,
): Promise<TripRecords | null> {
  const trip = await findTrip(database, tripId);
  if (!trip) return null;
  const [weather, sightings, harvests, signs] = await Promise.all([
    findTripWeather(database, tripId),
    listTripSightings(database, tripId),
    listTripHarvests(database, tripId),
    listTripSigns(database, tripId),
  ]);
  const ownerIds = [trip, ...sightings, ...harvests, ...signs].map(record => record.id);
  return { trip, weather, sightings, harvests, signs, photos: await listOwnedPhotos(database, ownerIds) };
}

export async function findTripDetail(context: ServiceContext, tripId: string): Promise<TripDetail | null> {
  const records = await findTripRecords(context, tripId);
  if (!records) return null;
  const { trip, weather } = records;
  return {
    ...records,
    weatherPoints: weather ? await listWeatherPoints(context.database, weather.id) : [],
    astro: await getAstro(context, { ...trip, date: toZonedDate(trip.startAt, trip.timeZone) }),
  };
}

export async function loadTripEditorData(
  context: ServiceContext,
  { tripId, templateTripId, spotId }: TripEditorRequest,
): Promise<TripEditorData> {
  const { database } = context;
  const spots = await listSpots(database);
  return {
    storedRecords: tripId ? await findTripRecords(context, tripId) : null,
    templateTrip: templateTripId ? await findTrip(database, templateTripId) : null,
    requestedSpot: spots.find(spot => spot.id === spotId) ?? null,
    spots,
    spotLatestTrips: await listSpotLatestTrips(database),
    latestTrips: await listLatestTrips(database, LATEST_TRIP_COUNT),
    huntedSpecies: await listTargetSpecies(database),
    deviceTimeZone: context.clock.getTimeZone(),
  };
}
