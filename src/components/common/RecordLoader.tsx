import type { ReactNode } from 'react';
import { MessageState } from './MessageState';
import { QueryContent, type QueryState } from './QueryContent';
import { StackScreenLayout } from './StackScreenLayout';

interface Props<Data> {
  query: QueryState<Data>;
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders a whole screen for the loading, error and not-found (null) states of the record behind a route. */
export function RecordLoader<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <StackScreenLayout>
      <QueryContent query={query}>
        {() => (
          <MessageState
            icon={{ game: 'deer-track' }}
            iconColor="sign"
            title="No longer here"
            message="This record has been deleted from your journal."
          />
        )}
      </QueryContent>
    </StackScreenLayout>
  );
}
