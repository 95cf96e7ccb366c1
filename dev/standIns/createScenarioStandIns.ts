import type { Clock, PositionProvider } from '../../src/types/capabilities/device';
import type { KeyValueStore } from '../../src/types/capabilities/storage';
import type { AppDependencies } from '../../src/types/dependencies';
import type { Scenario } from '../scenario';
import { createFakeBilling } from './fakeBilling';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeWeatherSource } from './fakeWeatherSource';
import { waitForDelay } from './waitForDelay';

type ScenarioStandIns = Pick<
  AppDependencies,
  'positionProvider' | 'networkMonitor' | 'speechRecognizer' | 'weatherSource' | 'billing'
>;

const LOCATION_PERMISSION_KEY = 'fakePosition.isGranted';

/** As on a phone, a fresh install has no permission until a request prompts for it. A seeded journal has it. */
function createFakePositionProvider(
  scenario: Scenario,
  clock: Clock,
  keyValueStore: KeyValueStore,
): PositionProvider {
  return {
    async getPosition({ canPrompt, timeoutMs }) {
      if (scenario.position === 'denied') return { status: 'denied' };
      if (canPrompt) await keyValueStore.setItem(LOCATION_PERMISSION_KEY, 'true');
      if (scenario.tripCount === 0 && !(await keyValueStore.getItem(LOCATION_PERMISSION_KEY)))
        return { status: 'denied' };
      if (scenario.position === 'timeout')
        return waitForDelay(timeoutMs).then(() => ({ status: 'unavailable' }));
      const [lat, lon] = scenario.position.split(',').map(Number) as [number, number];
      return { status: 'fixed', fix: { lat, lon, accuracyMeters: 6, timestampMs: clock.getNow().getTime() } };
    },
  };
}

/** The stand-ins that the preview and the tests share. */
export function createScenarioStandIns(
  scenario: Scenario,
  clock: Clock,
  keyValueStore: KeyValueStore,
): ScenarioStandIns {
  return {
    positionProvider: createFakePositionProvider(scenario, clock, keyValueStore),
    networkMonitor: { checkOnline: async () => scenario.network === 'online' },
    speechRecognizer: createFakeSpeechRecognizer(scenario),
    weatherSource: scenario.weather === 'notConfigured' ? null : createFakeWeatherSource(scenario, clock),
    billing: createFakeBilling(scenario, { clock, keyValueStore }),
  };
}
