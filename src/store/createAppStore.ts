import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ServiceContext } from '../services/serviceContext';
import type { StartupSnapshot } from '../services/startupService';
import { journalApi } from './journalApi';
import { proAccessSlice } from './proAccessSlice';
import { settingsSlice } from './settingsSlice';
import { weatherApi } from './weatherApi';
import { weatherPullSlice } from './weatherPullSlice';

const rootReducer = combineSlices(journalApi, weatherApi, weatherPullSlice, settingsSlice, proAccessSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ServiceContext, UnknownAction>;

export function createAppStore({ context, settings, proAccess }: StartupSnapshot): Store<RootState> {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings, proAccess },
    middleware: getDefaultMiddleware =>
      // The development checks traverse the whole state on each action, which includes every map pin.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(journalApi.middleware, weatherApi.middleware),
    // Results that arrive together render once, without the default wait for an animation frame.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
}
