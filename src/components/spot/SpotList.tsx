import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLatLon } from '../../domain/geography';
import { formatCountedNoun } from '../../domain/text';
import { useListSpotsQuery } from '../../store/spotEndpoints';
import type { SpotWithTripCount } from '../../types/readModels';
import { FloatingAddButton } from '../common/FloatingAddButton';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { MessageState } from '../common/MessageState';
import { listStyles } from '../common/PagedList';
import { QueryContent } from '../common/QueryContent';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';

export function SpotList(): ReactElement {
  const navigation = useNavigation();
  const addSpot = (): void => navigation.navigate('SpotEditor', {});

  function renderSpot({ item: spot }: { item: SpotWithTripCount }): ReactElement {
    const tripCountLabel = formatCountedNoun(spot.tripCount, 'trip');
    return (
      <View style={listStyles.row}>
        <SurfaceCard isFlush>
          <ListRow
            aria-label={`${spot.name}, ${tripCountLabel}`}
            title={spot.name}
            subtitle={formatLatLon(spot)}
            leading={<IconDisc icon={{ game: 'watchtower' }} size={52} />}
            trailing={
              <TintedBadge label={tripCountLabel} color={spot.tripCount > 0 ? 'secondary' : 'sign'} />
            }
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
          />
        </SurfaceCard>
      </View>
    );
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
    <QueryContent query={useListSpotsQuery()}>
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
