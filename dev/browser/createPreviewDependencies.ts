import AsyncStorage from '@react-native-async-storage/async-storage';
import appConfig from '../../app.json';
import { createHttpWeatherSource } from '../../src/adapters/httpWeatherSource';
import { createServiceContext } from '../../src/services/startupService';
import type { Clock } from '../../src/types/capabilities/device';
import type { AppDependencies } from '../../src/types/dependencies';
import { seedSampleJournal } from '../sampleJournal/seedSampleJournal';
import type { Scenario } from '../scenario';
import { createScenarioStandIns } from '../standIns/createScenarioStandIns';
import { createScenarioSqlDriver } from '../standIns/sqlJsDriver';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileCapabilities } from './browserFileCapabilities';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserPhotoSource } from './browserPhotoSource';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { drawSamplePhoto } from './drawSamplePhoto';
import { IframeMapHost } from './IframeMapHost';

function createOffsetClock(startInstant: string | undefined): Clock {
  const offsetMs = startInstant ? Date.parse(startInstant) - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

export async function createPreviewDependencies(scenario: Scenario): Promise<AppDependencies> {
  const clock = createOffsetClock(scenario.now);
  const fileStore = await createBrowserFileStore();
  const dependencies: AppDependencies = {
    ...createScenarioStandIns(scenario, clock, AsyncStorage),
    ...createBrowserFileCapabilities(fileStore),
    clock,
    keyValueStore: AsyncStorage,
    sqlDriver: await createBrowserSqlDriver(fileStore, scenario.storage !== 'memory'),
    photoSource: createBrowserPhotoSource(scenario, fileStore),
    systemSettings: { openAppSettings: async () => window.alert('A phone opens its system settings here.') },
    DateTimePicker: BrowserDateTimePicker,
    MapHost: IframeMapHost,
  };
  if (scenario.weather === 'server') {
    const baseUrl = scenario.weatherBaseUrl ?? appConfig.weatherBaseUrl;
    dependencies.weatherSource = baseUrl ? createHttpWeatherSource({ baseUrl }) : null;
  }
  await seedSampleJournal(await createServiceContext(dependencies), {
    tripCount: scenario.tripCount,
    writePhoto: async (path, species) => fileStore.writeBlob(path, await drawSamplePhoto(path, species)),
  });
  return { ...dependencies, sqlDriver: createScenarioSqlDriver(dependencies.sqlDriver, scenario) };
}
