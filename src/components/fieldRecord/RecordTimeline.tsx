import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCalendarDate, formatZonedTime } from '../../domain/time/timeLabels';
import { toZonedDate } from '../../domain/time/zonedTime';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme';
import type { Trip } from '../../types/entities';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import type { RecordPresentation } from './recordPresentation';

const COLLAPSED_ROW_COUNT = 8;

function TimelineRow({ trip, record }: { trip: Trip; record: RecordPresentation }): ReactElement {
  const navigation = useNavigation();
  const { type, id, time, icon, title, details } = record;
  const date = toZonedDate(time, trip.timeZone);
  const clockTime = formatZonedTime(time, trip.timeZone);
  const timeLabel =
    date === toZonedDate(trip.startAt, trip.timeZone)
      ? clockTime
      : `${formatCalendarDate(date, 'MMM d')}\n${clockTime}`;

  function openRecord(): void {
    if (type === 'sighting') navigation.navigate('SightingDetail', { sightingId: id });
    if (type === 'harvest') navigation.navigate('HarvestDetail', { harvestId: id });
    if (type === 'sign') navigation.navigate('SignDetail', { signId: id });
  }

  const leading = (
    <>
      <AppText
        variant="caption"
        color="caption"
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={styles.time}
      >
        {timeLabel}
      </AppText>
      <IconDisc icon={icon} color={type} size={36} />
    </>
  );
  return (
    <ListRow
      aria-label={[title, type, timeLabel, details].filter(Boolean).join(', ')}
      title={title}
      subtitle={details}
      leading={leading}
      onPress={openRecord}
    />
  );
}

export function RecordTimeline({
  trip,
  records,
}: {
  trip: Trip;
  records: RecordPresentation[];
}): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  // The latest records stay visible, so that one just added shows at once.
  const shownRecords = showsAll ? records : records.slice(-COLLAPSED_ROW_COUNT);
  const hiddenCount = records.length - shownRecords.length;
  return (
    <SurfaceCard isFlush>
      {records.length === 0 && (
        <ListRow
          title="Nothing logged yet"
          subtitle="Add what you see, take or find below."
          leading={<IconDisc icon="binoculars" color="sighting" size={36} />}
        />
      )}
      {hiddenCount > 0 && (
        <ActionButton
          variant="text"
          label={`Show ${hiddenCount} earlier`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shownRecords.map(record => (
        <TimelineRow key={record.id} trip={trip} record={record} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 54 },
});
