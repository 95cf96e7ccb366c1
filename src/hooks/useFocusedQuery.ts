import { useIsFocused } from '@react-navigation/native';
import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useDeferredValue, useState } from 'react';
import type { runServiceCall } from '../store/runServiceCall';

interface FocusedQueryResult<Data> {
  data?: Data;
  isError: boolean;
  refetch(): unknown;
}

/**
 * Subscribes to a query only while the screen is focused, so that a write on another screen does not run it again.
 * The last data is returned until the next arrives, which preserves the screen's layout and scroll offset.
 */
export function useFocusedQuery<Data, Argument>(
  useQuery: TypedUseQuery<Data, Argument, typeof runServiceCall>,
  argument: NoInfer<Argument>,
): FocusedQueryResult<Data> {
  const isFocused = useIsFocused();
  // On return to the screen, the last data is painted before the query runs again.
  const isFocusedDeferred = useDeferredValue(isFocused);
  const { data, isError, refetch } = useQuery(argument, { skip: !isFocused || !isFocusedDeferred });
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) setLastData(data);
  return { data: lastData, isError, refetch };
}
