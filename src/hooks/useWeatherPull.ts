import { useServiceContext } from '../context/ServicesContext';
import { toWeatherTarget, type WeatherTarget } from '../domain/weather/manualWeather';
import { pullTripWeather } from '../store/weatherPullSlice';
import { useAppDispatch, useIsPro } from './storeHooks';

interface WeatherPullControls {
  canPull: boolean;
  startPull(tripId: string, target: WeatherTarget, options?: { replacesManual: boolean }): void;
}

export function useWeatherPull(): WeatherPullControls {
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const isConfigured = useServiceContext().weatherSource !== null;
  return {
    canPull: isPro && isConfigured,
    startPull: (tripId, target, options = { replacesManual: false }) =>
      dispatch(pullTripWeather({ tripId, target: toWeatherTarget(target), ...options })),
  };
}
