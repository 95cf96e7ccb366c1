import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_USER_SETTINGS, type UserSettings } from '../domain/userSettings';
import type { ServiceContext } from '../services/serviceContext';
import { storeUserSettings } from '../services/userSettingsService';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_USER_SETTINGS,
  reducers: {
    mergeSettings: (settings, action: PayloadAction<Partial<UserSettings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

/** Applies `changes` at once, and reverts them when they cannot be stored. */
export const updateUserSettings = createAsyncThunk<
  void,
  Partial<UserSettings>,
  { state: { settings: UserSettings }; extra: ServiceContext }
>('settings/update', async (changes, { dispatch, getState, extra }) => {
  const previousSettings = getState().settings;
  dispatch(settingsSlice.actions.mergeSettings(changes));
  try {
    await storeUserSettings(extra, getState().settings);
  } catch (error) {
    dispatch(settingsSlice.actions.mergeSettings(previousSettings));
    throw error;
  }
});
