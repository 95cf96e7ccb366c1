import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatLocationName } from '../../domain/geography';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { formatZonedTime } from '../../domain/time/timeLabels';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useTripEnd } from '../../hooks/useTripEnd';
import { useFindTripInProgressQuery } from '../../store/tripEndpoints';
import { MIN_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { VerticalStack } from '../common/Stacks';
import { TripEndNotice } from './TripEndNotice';
import { TripProgressCard } from './TripProgressCard';

// A trip enters and leaves progress as time passes, without any write.
const POLLING_INTERVAL_MS = 60_000;

export function PinnedTrip(): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentInstant();
  const { data } = useFindTripInProgressQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  // The card updates beneath the screen that follows a save, and must not delay it.
  const trip = useDeferredValue(data);
  const tripEnd = useTripEnd();
  const endNotice = <TripEndNotice tripEnd={tripEnd} />;
  if (!trip) return endNotice;

  const routeParams = { tripId: trip.id };
  return (
    <>
      {endNotice}
      <TripProgressCard
        trip={trip}
        now={now}
        onEnd={endAt => tripEnd.setEnd(trip, endAt)}
        extraAction={{
          label: 'Sighting',
          icon: 'binoculars',
          onPress: () => navigation.navigate('SightingEditor', routeParams),
        }}
      >
        <PressTarget
          aria-label={`Open the trip in progress at ${formatLocationName(trip)}`}
          onPress={() => navigation.navigate('TripDetail', routeParams)}
          style={styles.summary}
        >
          <VerticalStack fills>
            <AppText variant="title">{formatLocationName(trip)}</AppText>
            <AppText variant="caption" color="caption">
              {joinDetails([
                trip.targetSpecies,
                trip.method && capitalizeFirst(trip.method),
                `Since ${formatZonedTime(trip.startAt, trip.timeZone)}`,
              ])}
            </AppText>
          </VerticalStack>
          <AppIcon icon="chevron-right" color="caption" />
        </PressTarget>
      </TripProgressCard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TARGET_SIZE,
    marginTop: -4,
    marginBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
