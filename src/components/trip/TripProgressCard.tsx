import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDurationMs } from '../../domain/time/timeLabels';
import { getElapsedMs } from '../../domain/time/zonedTime';
import { useEndTripMutation } from '../../store/tripEndpoints';
import { palette } from '../../theme';
import type { IsoInstant, Trip } from '../../types/entities';
import { ActionButton, type ButtonAction } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';

interface Props {
  trip: Trip;
  now: IsoInstant;
  extraAction?: ButtonAction;
  children?: ReactNode;
}

export function TripProgressCard({ trip, now, extraAction, children }: Props): ReactElement {
  const [endTrip, { isError }] = useEndTripMutation();
  const elapsedBadge = (
    <TintedBadge
      icon="timer-outline"
      color="secondary"
      label={formatDurationMs(getElapsedMs(trip.startAt, now))}
    />
  );
  return (
    <SurfaceCard title="In progress" accessory={elapsedBadge} style={styles.card}>
      {children}
      {isError && <NoticeBanner tone="error" message="The end time wasn't saved. Try again." />}
      <HorizontalStack wraps>
        {extraAction && (
          <ActionButton variant="secondary" {...extraAction} style={[styles.button, styles.extraButton]} />
        )}
        <ActionButton
          variant="secondary"
          label="End trip"
          icon="flag-checkered"
          onPress={() => endTrip(trip.id)}
          style={styles.button}
        />
      </HorizontalStack>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: palette.secondaryContainer, gap: 8 },
  button: { flexGrow: 1, minWidth: '48%' },
  extraButton: { backgroundColor: palette.secondaryContainer },
});
