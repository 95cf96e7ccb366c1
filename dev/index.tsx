// The entry of a debug build on a phone: the real adapters, with a fake store and fake weather.
import { createReleaseDependencies } from '../src/adapters/createReleaseDependencies';
import { registerPhoneApp } from '../src/registerPhoneApp';
import { createFakeBilling } from './standIns/fakeBilling';
import { createFakeWeatherSource } from './standIns/fakeWeatherSource';
import { DEFAULT_SCENARIO } from './scenario';

const dependencies = createReleaseDependencies();

registerPhoneApp({
  ...dependencies,
  billing: createFakeBilling(DEFAULT_SCENARIO, dependencies),
  weatherSource: createFakeWeatherSource(DEFAULT_SCENARIO, dependencies.clock),
});
