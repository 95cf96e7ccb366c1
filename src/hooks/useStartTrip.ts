import { useNavigation } from '@react-navigation/native';
import { FREE_TRIP_LIMIT, getRemainingCount } from '../domain/tierLimits';
import type { NewTripParams } from '../navigation/routeParams';
import { useCountFreeTripsUsedQuery } from '../store/tripEndpoints';
import { useIsPro } from './storeHooks';
import { useUpgradePrompt } from './useUpgradePrompt';

/** Returns Infinity for Pro. */
export function useRemainingTripCount(): number {
  const { usedCount } = useCountFreeTripsUsedQuery(undefined, {
    selectFromResult: ({ data }) => ({ usedCount: data ?? 0 }),
  });
  return getRemainingCount(usedCount, FREE_TRIP_LIMIT, useIsPro());
}

/** Returns the function behind New trip and Hunt here. At the free limit it opens the paywall first. */
export function useStartTrip(): (params?: NewTripParams) => void {
  const navigation = useNavigation();
  const promptUpgrade = useUpgradePrompt();
  const remainingCount = useRemainingTripCount();
  return (params = {}) => {
    const openEditor = (): void => navigation.navigate('TripEditor', params);
    if (remainingCount > 0) openEditor();
    else promptUpgrade('trips', openEditor);
  };
}
