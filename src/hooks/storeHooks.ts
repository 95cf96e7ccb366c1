import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../store/createAppStore';
import type { UnitSystem } from '../types/enums';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useUnitSystem(): UnitSystem {
  return useAppSelector(state => state.settings.units);
}

export function useIsPro(): boolean {
  return useAppSelector(state => state.proAccess.isPro);
}
