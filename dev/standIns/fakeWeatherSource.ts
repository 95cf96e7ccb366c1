import { getModulo } from '../../src/domain/arithmetic';
import { HOUR_MS } from '../../src/domain/time/durations';
import {
  createWeatherReport,
  TIMELINE_HOURS_AFTER,
  TIMELINE_HOURS_BEFORE,
  type WeatherSample,
} from '../../src/domain/weather/weatherReports';
import type { Clock } from '../../src/types/capabilities/device';
import type { WeatherReport, WeatherSource } from '../../src/types/capabilities/weather';
import type { SkyCondition } from '../../src/types/enums';
import type { Scenario } from '../scenario';
import { waitForDelay } from './waitForDelay';

const SLOW_RESPONSE_MS = 8000;
const HOURS_PER_YEAR = 8766;

function selectSky(pressureHpa: number, tempC: number): SkyCondition {
  if (pressureHpa > 1022) return 'clear';
  if (pressureHpa > 1015) return 'partly';
  if (pressureHpa > 1009) return 'overcast';
  return tempC < 0 ? 'snow' : 'rain';
}

function createSample(epochHour: number): WeatherSample {
  const sampleWave = (periodHours: number, peakHour = 0): number =>
    Math.cos((2 * Math.PI * (epochHour - peakHour)) / periodHours);
  const tempC = Number((9 + 15 * sampleWave(HOURS_PER_YEAR, 4800) + 5 * sampleWave(24, 21)).toFixed(1));
  const pressureHpa = Number((1017 + 8 * sampleWave(113) + 2.5 * sampleWave(31)).toFixed(1));
  return {
    time: new Date(epochHour * HOUR_MS).toISOString(),
    tempC,
    pressureHpa,
    windSpeedKph: Math.round(13 + 6 * sampleWave(53) + 4 * sampleWave(24, 20)),
    windDirDeg: Math.round(getModulo(300 + 95 * sampleWave(139) + 85 * sampleWave(331, 40), 360)),
    humidityPct: Math.round(68 - 18 * sampleWave(24, 21)),
    sky: selectSky(pressureHpa, tempC),
  };
}

/** Returns plausible weather for the upper Midwest, as a fixed function of the hour nearest `timeMs`. */
export function createSyntheticReport(timeMs: number): WeatherReport {
  const epochHour = Math.round(timeMs / HOUR_MS);
  const samples = Array.from({ length: TIMELINE_HOURS_BEFORE + TIMELINE_HOURS_AFTER + 1 }, (_, index) =>
    createSample(epochHour - TIMELINE_HOURS_BEFORE + index),
  );
  return createWeatherReport(createSample(epochHour), samples);
}

export function createFakeWeatherSource(scenario: Scenario, clock: Clock): WeatherSource {
  async function getReport(timeMs: number): Promise<WeatherReport> {
    if (scenario.weather === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
    if (scenario.weather === 'failure') throw new Error('fake weather source failed: weather=failure');
    return createSyntheticReport(timeMs);
  }
  return {
    getCurrentWeather: async () => ({
      ...(await getReport(clock.getNow().getTime())),
      observedAt: clock.getNow().toISOString(),
    }),
    getHourlyWeather: (_lat, _lon, time) => getReport(Date.parse(time)),
  };
}
