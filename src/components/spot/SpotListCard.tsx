import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import { STAND_TYPE_ICONS } from '../../data/standIcons';
import { formatLatLon } from '../../domain/geography';
import { capitalizeFirst, formatCountedNoun, formatInteger, joinDetails } from '../../domain/text';
import { formatZonedDay } from '../../domain/time/timeLabels';
import type { SpotLatestTrip, SpotWithTripCount } from '../../types/readModels';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { PressTarget } from '../common/PressTarget';
import { VerticalStack } from '../common/Stacks';
import { CARD_ROW_STYLE } from '../common/SurfaceCard';

export function SpotListCard({
  spot,
  latestTrip,
}: {
  spot: SpotWithTripCount;
  latestTrip?: SpotLatestTrip;
}): ReactElement {
  const navigation = useNavigation();
  const now = useServiceContext().clock.getNow().toISOString();
  const setupLabel = joinDetails(
    [latestTrip?.targetSpecies, latestTrip?.terrain, latestTrip?.standType].map(
      value => value && capitalizeFirst(value),
    ),
  );
  return (
    <PressTarget
      aria-label={`${spot.name}, ${formatCountedNoun(spot.tripCount, 'trip')}`}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
      style={styles.card}
    >
      <IconDisc icon={{ game: STAND_TYPE_ICONS[latestTrip?.standType ?? 'other'] }} size={52} />
      <VerticalStack fills>
        <AppText variant="heading">{spot.name}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {setupLabel || formatLatLon(spot)}
        </AppText>
        <AppText variant="caption" color="caption">
          {latestTrip
            ? `Last hunted ${formatZonedDay(latestTrip.startAt, latestTrip.timeZone, now)}`
            : 'Not hunted yet'}
        </AppText>
      </VerticalStack>
      <VerticalStack style={styles.tripCount}>
        <AppText variant="figure">{formatInteger(spot.tripCount)}</AppText>
        <AppText variant="caption" color="caption">
          {spot.tripCount === 1 ? 'trip' : 'trips'}
        </AppText>
      </VerticalStack>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_ROW_STYLE, marginBottom: 12 },
  tripCount: { alignItems: 'center' },
});
