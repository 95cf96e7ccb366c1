import uuid from 'react-native-uuid';
import { findTrip } from '../db/tripRepository';
import {
  deleteTripWeather,
  findTripWeather,
  markWeatherOutdated,
  replaceTripWeather,
} from '../db/weatherRepository';
import type { TripFormOutput } from '../domain/validation/tripFormSchema';
import {
  hasWeatherFields,
  hasSameStartAndLocation,
  isWeatherEdited,
  type WeatherTarget,
} from '../domain/weather/manualWeather';
import { isCurrentTime, toWeatherObservation } from '../domain/weather/weatherReports';
import type { WeatherReport, WeatherSource } from '../types/capabilities/weather';
import type { Trip } from '../types/entities';
import { loadProAccess } from './entitlementService';
import { runInTransaction, type ServiceContext } from './serviceContext';
import { ServiceError } from './ServiceError';

export interface WeatherPull {
  tripId: string;
  target: WeatherTarget;
  /** True only after the hunter has confirmed it. */
  replacesManual: boolean;
}

export async function requireWeatherSource({
  weatherSource,
  networkMonitor,
}: ServiceContext): Promise<WeatherSource> {
  if (!weatherSource) throw new ServiceError('notConfigured', 'weatherBaseUrl is not set');
  if (!(await networkMonitor.checkOnline()))
    throw new ServiceError('offline', 'the network is not connected');
  return weatherSource;
}

export async function fetchTripWeather(
  context: ServiceContext,
  { lat, lon, startAt }: WeatherTarget,
): Promise<WeatherReport> {
  if (!(await loadProAccess(context)).isPro)
    throw new ServiceError('proRequired', 'automatic weather requires Pro');
  const source = await requireWeatherSource(context);
  const isCurrent = isCurrentTime(startAt, context.clock.getNow().toISOString());
  const report = await (isCurrent
    ? source.getCurrentWeather(lat, lon)
    : source.getHourlyWeather(lat, lon, startAt));
  if (!report) throw new ServiceError('noData', `the weather source has no hour near startAt ${startAt}`);
  return report;
}

/** Discards `report` when, during the request, the trip was deleted, changed its target or gained manual weather. */
export function attachWeatherReport(
  context: ServiceContext,
  { tripId, target, replacesManual }: WeatherPull,
  report: WeatherReport,
): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const trip = await findTrip(database, tripId);
    if (!trip || !hasSameStartAndLocation(trip, target)) return;
    if (!replacesManual && (await findTripWeather(database, tripId))?.source === 'manual') return;
    const weatherId = uuid.v4();
    await replaceTripWeather(
      database,
      { ...toWeatherObservation(report), id: weatherId, tripId, source: 'auto', isOutdated: false },
      report.points.map(point => ({ ...point, id: uuid.v4(), weatherId })),
    );
  });
}

/** The weather step of saving a trip. `storedTrip` is the trip before the save, or null for a new one. */
export async function writeFormWeather(
  { database }: ServiceContext,
  form: TripFormOutput,
  trip: Trip,
  storedTrip: Trip | null,
): Promise<void> {
  if (isWeatherEdited(form)) {
    if (!hasWeatherFields(form.weather)) return deleteTripWeather(database, trip.id);
    return replaceTripWeather(database, {
      ...form.weather,
      id: uuid.v4(),
      tripId: trip.id,
      source: 'manual',
      observedAt: trip.startAt,
      isOutdated: false,
    });
  }
  if (!storedTrip || hasSameStartAndLocation(storedTrip, trip)) return;
  const weather = await findTripWeather(database, trip.id);
  if (weather?.source === 'auto') await markWeatherOutdated(database, trip.id);
  if (weather?.source === 'manual')
    await replaceTripWeather(database, { ...weather, observedAt: trip.startAt });
}
