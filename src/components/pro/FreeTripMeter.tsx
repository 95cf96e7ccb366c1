import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRemainingTrips, FREE_TRIP_LIMIT } from '../../domain/tierLimits';
import { useRemainingTripCount } from '../../hooks/useStartTrip';
import { useUpgradePrompt } from '../../hooks/useUpgradePrompt';
import { MIN_TARGET_SIZE, palette } from '../../theme';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';

export function FreeTripMeter(): ReactNode {
  const remainingCount = useRemainingTripCount();
  const promptUpgrade = useUpgradePrompt();
  if (remainingCount === Infinity) return null;
  const label = describeRemainingTrips(remainingCount);
  return (
    <PressTarget aria-label={`${label}, see Pro`} onPress={() => promptUpgrade('trips')} style={styles.meter}>
      <HorizontalStack gap={3}>
        {Array.from({ length: FREE_TRIP_LIMIT }, (_, index) => (
          <View key={index} style={[styles.tick, index < remainingCount && styles.remainingTick]} />
        ))}
      </HorizontalStack>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="primary">
        See Pro
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  meter: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  tick: { width: 4, height: 14, borderRadius: 2, backgroundColor: palette.outlineVariant },
  remainingTick: { backgroundColor: palette.secondary },
  label: { flex: 1 },
});
