import type { ReactElement } from 'react';
import { toZonedDate } from '../../domain/time/zonedTime';
import type { TripListItem } from '../../types/readModels';
import { PagedList, type PagedQueryState } from '../common/PagedList';
import { TripListCard } from './TripListCard';

interface Props {
  query: PagedQueryState<TripListItem>;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function PagedTripList(props: Props): ReactElement {
  return (
    <PagedList
      {...props}
      getKey={item => item.trip.id}
      getDate={({ trip }) => toZonedDate(trip.startAt, trip.timeZone)}
      renderItem={item => <TripListCard item={item} />}
    />
  );
}
