import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useListSpotLatestTripsQuery, useListSpotsQuery } from '../../store/spotEndpoints';
import type { SpotWithTripCount } from '../../types/readModels';
import { FloatingAddButton } from '../common/FloatingAddButton';
import { MessageState } from '../common/MessageState';
import { listStyles } from '../common/PagedList';
import { QueryContent } from '../common/QueryContent';
import { SpotListCard } from './SpotListCard';

export function SpotList(): ReactElement {
  const navigation = useNavigation();
  const addSpot = (): void => navigation.navigate('SpotEditor', {});
  const { data: latestTrips = [] } = useFocusedQuery(useListSpotLatestTripsQuery, undefined);

  function renderSpot({ item: spot }: { item: SpotWithTripCount }): ReactElement {
    return <SpotListCard spot={spot} latestTrip={latestTrips.find(({ spotId }) => spotId === spot.id)} />;
  }

  const emptyState = (
    <MessageState
      icon={{ game: 'watchtower' }}
      title="No spots yet"
      message="Save your stands and blinds. Tinemark knows when you're at one, and logs the trip in two taps."
      action={{ label: 'Add your first spot', icon: 'plus', onPress: addSpot }}
    />
  );
  return (
    <QueryContent query={useFocusedQuery(useListSpotsQuery, undefined)}>
      {spots => (
        <>
          <FlashList
            data={spots}
            keyExtractor={spot => spot.id}
            renderItem={renderSpot}
            ListEmptyComponent={emptyState}
            contentContainerStyle={listStyles.content}
          />
          {spots.length > 0 && <FloatingAddButton label="New spot" onPress={addSpot} />}
        </>
      )}
    </QueryContent>
  );
}
