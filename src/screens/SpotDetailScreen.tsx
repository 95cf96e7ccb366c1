import { useState, type ReactElement } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { DeleteRecordButton } from '../components/common/DeleteRecordButton';
import { FooterBar } from '../components/common/FooterBar';
import { IconAction } from '../components/common/IconAction';
import { MessageState } from '../components/common/MessageState';
import { listStyles } from '../components/common/PagedList';
import { RecordLoader } from '../components/common/RecordLoader';
import { SegmentedTabs } from '../components/common/SegmentedTabs';
import { VerticalStack } from '../components/common/Stacks';
import { StackScreenLayout } from '../components/common/StackScreenLayout';
import { PagedSignList } from '../components/fieldRecord/PagedSignList';
import { SpotOverview } from '../components/spot/SpotOverview';
import { PagedTripList } from '../components/trip/PagedTripList';
import { useStartTrip } from '../hooks/useStartTrip';
import type { RootScreenProps } from '../navigation/routeParams';
import { useListSignsInfiniteQuery } from '../store/fieldRecordEndpoints';
import { useDeleteSpotMutation, useFindSpotQuery } from '../store/spotEndpoints';
import { useListTripsInfiniteQuery } from '../store/tripListEndpoints';
import type { SpotWithTripCount } from '../types/readModels';

const SEGMENTS = ['Trips here', 'Sign here'] as const;

function SpotRecords({ spot }: { spot: SpotWithTripCount }): ReactElement {
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Trips here');
  const tripsQuery = useListTripsInfiniteQuery({ spotId: spot.id });
  const signsQuery = useListSignsInfiniteQuery({ spotId: spot.id });
  const header = (
    <VerticalStack gap={12} style={listStyles.row}>
      <SpotOverview spot={spot} />
      <SegmentedTabs labels={SEGMENTS} selectedLabel={segment} onSelect={setSegment} />
    </VerticalStack>
  );
  return segment === 'Trips here' ? (
    <PagedTripList
      query={tripsQuery}
      header={header}
      emptyState={
        <MessageState
          icon="notebook-outline"
          iconColor="sign"
          title="No trips here yet"
          message="Tap Hunt here to log your first sit."
        />
      }
    />
  ) : (
    <PagedSignList
      query={signsQuery}
      header={header}
      emptyState={
        <MessageState
          icon={{ game: 'deer-track' }}
          iconColor="sign"
          title="No sign here yet"
          message="Tap Add sign to pin what you find around this spot."
        />
      }
    />
  );
}

export function SpotDetailScreen({ navigation, route }: RootScreenProps<'SpotDetail'>): ReactElement {
  const { spotId } = route.params;
  const startTrip = useStartTrip();
  const [deleteSpot] = useDeleteSpotMutation();
  const actions = (
    <>
      <IconAction
        icon="pencil-outline"
        label="Edit spot"
        onPress={() => navigation.navigate('SpotEditor', { spotId })}
      />
      <DeleteRecordButton
        isIconOnly
        noun="spot"
        message="Its trips and sign stay in your journal, with their names and locations."
        deleteRecord={() => deleteSpot(spotId).unwrap()}
      />
    </>
  );
  return (
    <RecordLoader query={useFindSpotQuery(spotId)}>
      {spot => (
        <StackScreenLayout actions={actions}>
          <SpotRecords spot={spot} />
          <FooterBar>
            <ActionButton label="Hunt here" onPress={() => startTrip({ spotId })} />
          </FooterBar>
        </StackScreenLayout>
      )}
    </RecordLoader>
  );
}
