import type { ReactElement } from 'react';
import { toZonedDate } from '../../domain/time/zonedTime';
import type { TripListItem } from '../../types/readModels';
import { PagedList, type PagedListSource } from '../common/PagedList';
import { TripListCard } from './TripListCard';

export function PagedTripList(props: PagedListSource<TripListItem>): ReactElement {
  return (
    <PagedList
      {...props}
      getKey={item => item.trip.id}
      getDate={({ trip }) => toZonedDate(trip.startAt, trip.timeZone)}
      renderItem={item => <TripListCard item={item} />}
    />
  );
}
