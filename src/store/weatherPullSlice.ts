import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import type { ServiceContext } from '../services/serviceContext';
import { attachWeatherReport, type WeatherPull } from '../services/tripWeatherService';
import { journalApi } from './journalApi';
import { weatherApi } from './weatherApi';

interface PullState {
  requestId: string;
  isPending: boolean;
  failureCode?: string;
}

/** Fetches weather and attaches it to a saved trip. It shares the editor's request when that has the same target. */
export const pullTripWeather = createAsyncThunk<void, WeatherPull, { extra: ServiceContext }>(
  'weatherPulls/pull',
  async (pull, { dispatch, extra }) => {
    const request = dispatch(weatherApi.endpoints.fetchTripWeather.initiate(pull.target));
    try {
      await attachWeatherReport(extra, pull, await request.unwrap());
    } finally {
      request.unsubscribe();
    }
    dispatch(journalApi.util.invalidateTags(['Trip']));
    // Stay pending until the screens have the new row, so that they never show a failure in between.
    await Promise.all(dispatch(journalApi.util.getRunningQueriesThunk()));
  },
);

/** The latest pull of each trip, by tripId. */
export const weatherPullSlice = createSlice({
  name: 'weatherPulls',
  initialState: {} as Record<string, PullState>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(pullTripWeather.pending, (pulls, { meta }) => {
        pulls[meta.arg.tripId] = { requestId: meta.requestId, isPending: true };
      })
      .addMatcher(pullTripWeather.settled, (pulls, action) => {
        const { arg, requestId } = action.meta;
        if (pulls[arg.tripId]?.requestId !== requestId) return;
        const failureCode = pullTripWeather.rejected.match(action)
          ? (action.error.code ?? 'unknown')
          : undefined;
        pulls[arg.tripId] = { requestId, isPending: false, failureCode };
      }),
});
