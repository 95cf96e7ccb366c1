import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VerticalStack } from '../common/Stacks';
import { FreeTripMeter } from '../pro/FreeTripMeter';
import { BackupReminderCard } from '../settings/BackupReminderCard';
import { PinnedTrip } from './PinnedTrip';
import { SeasonSummaryCard } from './SeasonSummaryCard';

export const TripListHeader = memo(function TripListHeader(): ReactElement {
  return (
    <VerticalStack gap={12} style={styles.header}>
      <PinnedTrip />
      <SeasonSummaryCard />
      <FreeTripMeter />
      <BackupReminderCard />
    </VerticalStack>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
});
