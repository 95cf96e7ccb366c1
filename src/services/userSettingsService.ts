import { INITIAL_USER_SETTINGS, userSettingsSchema, type UserSettings } from '../domain/userSettings';
import { parseJsonText } from '../domain/validation/parseJsonText';
import type { ServiceContext } from './serviceContext';

const STORAGE_KEY = 'settings';

export async function loadUserSettings({ keyValueStore }: ServiceContext): Promise<UserSettings> {
  return parseJsonText(await keyValueStore.getItem(STORAGE_KEY), userSettingsSchema) ?? INITIAL_USER_SETTINGS;
}

export function storeUserSettings({ keyValueStore }: ServiceContext, settings: UserSettings): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
}
