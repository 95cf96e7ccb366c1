import type { ReactNode } from 'react';
import { LoadingState } from './LoadingState';
import { NoticeBanner } from './NoticeBanner';
import type { QueryState } from './QueryContent';
import { SurfaceCard } from './SurfaceCard';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  /** The approximate height of the loaded card, which limits the layout shift. */
  placeholderHeight: number;
  children(data: Data): ReactNode;
}

/** As QueryContent, for one card of a screen: the loading and error states are cards too. */
export function QueryCardContent<Data>({
  title,
  query,
  placeholderHeight,
  children,
}: Props<Data>): ReactNode {
  if (query.isError) {
    return (
      <SurfaceCard title={title}>
        <NoticeBanner
          tone="error"
          message="Your trips couldn't be read this time."
          actions={[{ label: 'Try again', onPress: query.refetch }]}
        />
      </SurfaceCard>
    );
  }
  if (query.data !== undefined) return children(query.data);
  return (
    <SurfaceCard style={{ height: placeholderHeight }}>
      <LoadingState />
    </SurfaceCard>
  );
}
