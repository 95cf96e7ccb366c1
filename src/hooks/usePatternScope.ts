import { useMemo } from 'react';
import type { PatternFilter, PatternScope } from '../types/patterns';
import { useAppSelector } from './storeHooks';
import { useCurrentInstant } from './useCurrentInstant';

export function usePatternScope(filter: PatternFilter): PatternScope {
  const successRule = useAppSelector(state => state.settings.successRule);
  const now = useCurrentInstant();
  return useMemo(() => ({ ...filter, successRule, now }), [filter, successRule, now]);
}
