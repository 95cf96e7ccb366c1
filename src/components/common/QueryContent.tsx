import type { ReactNode } from 'react';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';

export interface QueryState<Data> {
  data?: Data;
  isError: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of an RTK Query result, so that a failed read never shows as empty. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <MessageState
        icon="alert-outline"
        iconColor="error"
        title="Couldn't load this"
        message="Your journal is safe. It just couldn't be read this time."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
