import { memo, useState, type ReactElement } from 'react';
import { FloatingAddButton } from '../components/common/FloatingAddButton';
import { MessageState } from '../components/common/MessageState';
import { QueryContent } from '../components/common/QueryContent';
import { SearchField } from '../components/common/SearchField';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { FirstTripInvitation } from '../components/trip/FirstTripInvitation';
import { PagedTripList } from '../components/trip/PagedTripList';
import { TripListHeader } from '../components/trip/TripListHeader';
import { useStartTrip } from '../hooks/useStartTrip';
import { useFindSeasonTotalsQuery, useListTripsInfiniteQuery } from '../store/tripListEndpoints';

const SearchableTripList = memo(function SearchableTripList(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const tripsQuery = useListTripsInfiniteQuery({ searchText });
  return (
    <>
      <SearchField
        placeholder="Search species or location"
        onChangeText={text => setSearchText(text.trim())}
      />
      <PagedTripList
        query={tripsQuery}
        header={searchText === '' ? <TripListHeader /> : undefined}
        emptyState={
          <MessageState
            icon="magnify"
            iconColor="sign"
            title="No matching trips"
            message={`No species or location matches “${searchText}”. Check the spelling, or try fewer words.`}
          />
        }
      />
    </>
  );
});

export function TripsScreen(): ReactElement {
  const latestSeasonQuery = useFindSeasonTotalsQuery(null);
  const startTrip = useStartTrip();
  return (
    <TabScreenLayout title="Trips">
      <QueryContent query={latestSeasonQuery}>
        {latestSeason =>
          latestSeason === null ? (
            <FirstTripInvitation onStart={startTrip} />
          ) : (
            <>
              <SearchableTripList />
              <FloatingAddButton label="New trip" onPress={startTrip} />
            </>
          )
        }
      </QueryContent>
    </TabScreenLayout>
  );
}
