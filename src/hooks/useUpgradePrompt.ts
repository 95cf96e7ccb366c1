import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import type { RootState } from '../store/createAppStore';
import type { ProFeature } from '../types/enums';

/** Returns a function that opens the paywall, and calls `onUpgraded` if the hunter comes back with Pro. */
export function useUpgradePrompt(): (feature: ProFeature, onUpgraded?: () => void) => void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  return (feature, onUpgraded) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (store.getState().proAccess.isPro) onUpgraded?.();
    });
    navigation.navigate('Paywall', { feature });
  };
}
