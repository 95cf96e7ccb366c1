import type { HourlyWeatherPoint, IsoInstant, WeatherObservation } from '../entities';

export interface WeatherReport extends Omit<WeatherObservation, 'pressureTrend'> {
  /** The pressure three hours before `observedAt`. */
  earlierPressureHpa: number | null;
  points: HourlyWeatherPoint[];
}

/** Both calls reject on a timeout, a refusal or an invalid reply. */
export interface WeatherSource {
  getCurrentWeather(lat: number, lon: number): Promise<WeatherReport>;
  /** Resolves with the hour nearest `time`, or null when the source has no data for that hour. */
  getHourlyWeather(lat: number, lon: number, time: IsoInstant): Promise<WeatherReport | null>;
}
