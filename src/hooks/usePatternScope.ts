import { useDeferredValue, useMemo } from 'react';
import type { PatternFilter, PatternScope } from '../types/patterns';
import { useAppSelector } from './storeHooks';
import { useCurrentInstant } from './useCurrentInstant';

export function usePatternScope(filter: PatternFilter): PatternScope {
  const successRule = useAppSelector(state => state.settings.successRule);
  // A new minute renders every chart again, which must not delay a change of tab.
  const now = useDeferredValue(useCurrentInstant());
  return useMemo(() => ({ ...filter, successRule, now }), [filter, successRule, now]);
}
