import { useEffect, useReducer } from 'react';
import { useServiceContext } from '../context/ServicesContext';
import { truncateToMinute } from '../domain/time/zonedTime';
import type { IsoInstant } from '../types/entities';
import { useAppStateChange } from './useAppStateChange';

const POLL_INTERVAL_MS = 15_000;

/** Returns the current minute, and renders again as time passes and on return to the foreground. */
export function useCurrentInstant(): IsoInstant {
  const { clock } = useServiceContext();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useAppStateChange(() => requestRender());
  useEffect(() => {
    const intervalId = setInterval(requestRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return truncateToMinute(clock.getNow());
}
