import type { Weather, WeatherPoint } from '../types/entities';
import { fromWeatherRow, toWeatherRow } from './rowMapping';
import type { JournalDatabase } from './tables';

export async function findTripWeather(database: JournalDatabase, tripId: string): Promise<Weather | null> {
  const row = await database
    .selectFrom('weather')
    .selectAll()
    .where('tripId', '=', tripId)
    .executeTakeFirst();
  return row ? fromWeatherRow(row) : null;
}

export function listWeatherPoints(database: JournalDatabase, weatherId: string): Promise<WeatherPoint[]> {
  return database
    .selectFrom('weatherPoint')
    .selectAll()
    .where('weatherId', '=', weatherId)
    .orderBy('time')
    .execute();
}

export async function deleteTripWeather(database: JournalDatabase, tripId: string): Promise<void> {
  await database.deleteFrom('weather').where('tripId', '=', tripId).execute();
}

export async function replaceTripWeather(
  database: JournalDatabase,
  weather: Weather,
  points: WeatherPoint[] = [],
): Promise<void> {
  await deleteTripWeather(database, weather.tripId);
  await database.insertInto('weather').values(toWeatherRow(weather)).execute();
  if (points.length > 0) await database.insertInto('weatherPoint').values(points).execute();
}

export async function markWeatherOutdated(database: JournalDatabase, tripId: string): Promise<void> {
  await database.updateTable('weather').set({ isOutdated: 1 }).where('tripId', '=', tripId).execute();
}
