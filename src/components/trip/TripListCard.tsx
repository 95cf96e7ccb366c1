import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { computeMoonPhase, getMoonBand, getMoonBandName } from '../../domain/astronomy/moonPhase';
import { formatLocationName } from '../../domain/geography';
import { formatHarvestTitle, formatWindReading } from '../../domain/recordLabels';
import { getSpeciesProfile } from '../../domain/species';
import { capitalizeFirst, formatInteger, joinDetails } from '../../domain/text';
import { formatCalendarDate, formatTimeSpan } from '../../domain/time/timeLabels';
import { toZonedDate } from '../../domain/time/zonedTime';
import { useUnitSystem } from '../../hooks/storeHooks';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import type { TripListItem } from '../../types/readModels';
import { MoonPhaseDisc } from '../artwork/MoonPhaseDisc';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack, VerticalStack } from '../common/Stacks';
import { CARD_ROW_STYLE } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';

const MAX_HARVEST_BADGES = 2;

function TripCardContent({ item }: { item: TripListItem }): ReactElement {
  const navigation = useNavigation();
  const units = useUnitSystem();
  const { trip, harvests, seenCount } = item;
  const date = toZonedDate(trip.startAt, trip.timeZone);
  const moonPhase = computeMoonPhase(date, trip.timeZone);
  const details = joinDetails([
    trip.targetSpecies,
    trip.method && capitalizeFirst(trip.method),
    formatTimeSpan(trip.startAt, trip.endAt, trip.timeZone),
  ]);
  const windLabel = formatWindReading(item.windDir, item.windSpeedKph, units);
  const accessibilityLabel = [
    formatLocationName(trip),
    formatCalendarDate(date, 'EEEE, MMMM d'),
    details,
    ...harvests.map(harvest => `harvested ${formatHarvestTitle(harvest)}`),
    seenCount > 0 && `${seenCount} seen`,
    windLabel && `wind ${windLabel}`,
    getMoonBandName(getMoonBand(moonPhase)),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <PressTarget
      testID="trip-card"
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={styles.card}
    >
      <VerticalStack style={styles.date}>
        <AppText variant="label" color="sign" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {formatCalendarDate(date, 'EEE')}
        </AppText>
        <AppText variant="figure">{formatCalendarDate(date, 'd')}</AppText>
      </VerticalStack>
      <VerticalStack fills>
        <AppText variant="heading" numberOfLines={2}>
          {formatLocationName(trip)}
        </AppText>
        <AppText variant="caption" color="caption">
          {details}
        </AppText>
        {(harvests.length > 0 || seenCount > 0 || windLabel !== '') && (
          <HorizontalStack wraps gap={6} style={styles.badges}>
            {harvests.slice(0, MAX_HARVEST_BADGES).map(harvest => (
              <TintedBadge
                key={harvest.id}
                color="harvest"
                icon={{ game: getSpeciesProfile(harvest.species).icon }}
                label={formatHarvestTitle(harvest, 'pt')}
              />
            ))}
            {harvests.length > MAX_HARVEST_BADGES && (
              <TintedBadge color="harvest" label={`+${harvests.length - MAX_HARVEST_BADGES}`} />
            )}
            {seenCount > 0 && (
              <TintedBadge color="sighting" icon="binoculars" label={formatInteger(seenCount)} />
            )}
            {windLabel !== '' && <TintedBadge color="weather" icon="weather-windy" label={windLabel} />}
          </HorizontalStack>
        )}
      </VerticalStack>
      <MoonPhaseDisc moonPhase={moonPhase} size={24} />
    </PressTarget>
  );
}

// A refetch that inserts or removes a trip gives every later item a new identity, so compare by value.
export const TripListCard = memo(
  TripCardContent,
  (previous, next) => JSON.stringify(previous.item) === JSON.stringify(next.item),
);

const styles = StyleSheet.create({
  card: { ...CARD_ROW_STYLE, paddingLeft: 12 },
  date: { minWidth: 40, alignItems: 'center' },
  badges: { marginTop: 6 },
});
