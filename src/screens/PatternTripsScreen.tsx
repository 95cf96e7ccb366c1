import type { ReactElement } from 'react';
import { MessageState } from '../components/common/MessageState';
import { StackScreenLayout } from '../components/common/StackScreenLayout';
import { GroupSummaryCard } from '../components/patterns/GroupSummaryCard';
import { PagedTripList } from '../components/trip/PagedTripList';
import type { RootScreenProps } from '../navigation/routeParams';
import { useListGroupTripsInfiniteQuery } from '../store/patternEndpoints';

export function PatternTripsScreen({ navigation, route }: RootScreenProps<'PatternTrips'>): ReactElement {
  const tripsQuery = useListGroupTripsInfiniteQuery(route.params);
  return (
    <StackScreenLayout title={route.params.title}>
      <PagedTripList
        query={tripsQuery}
        header={<GroupSummaryCard params={route.params} />}
        emptyState={
          <MessageState
            icon="notebook-outline"
            iconColor="sign"
            title="No trips like this"
            message="When you log one, it will show up here."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        }
      />
    </StackScreenLayout>
  );
}
