import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VerticalStack } from '../common/Stacks';
import { SeasonSummaryCard } from './SeasonSummaryCard';

export function TripListHeader(): ReactElement {
  return (
    <VerticalStack gap={12} style={styles.header}>
      <SeasonSummaryCard />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
});
