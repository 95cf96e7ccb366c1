import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ProFeature } from '../types/enums';
import { useIsPro } from './storeHooks';

/** Returns a function that opens the paywall, and calls `onUpgraded` if the hunter comes back with Pro. */
export function useUpgradePrompt(): (feature: ProFeature, onUpgraded?: () => void) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const pendingAction = useRef<(() => void) | undefined>(undefined);

  const resumePendingAction = useEffectEvent(() => {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    if (isPro) action?.();
  });
  useEffect(() => {
    if (isFocused) resumePendingAction();
  }, [isFocused]);

  return (feature, onUpgraded) => {
    pendingAction.current = onUpgraded;
    navigation.navigate('Paywall', { feature });
  };
}
