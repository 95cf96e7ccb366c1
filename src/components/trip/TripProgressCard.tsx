import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import { HOUR_MS } from '../../domain/time/durations';
import { formatDurationMs } from '../../domain/time/timeLabels';
import { getElapsedMs, truncateToMinute } from '../../domain/time/zonedTime';
import { palette } from '../../theme';
import type { IsoInstant, Trip } from '../../types/entities';
import { ActionButton, type ButtonAction } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ModalSheet } from '../common/ModalSheet';
import { HorizontalStack } from '../common/Stacks';
import { SurfaceCard } from '../common/SurfaceCard';
import { TintedBadge } from '../common/TintedBadge';
import { EndTimePicker } from './EndTimePicker';

interface Props {
  trip: Trip;
  now: IsoInstant;
  onEnd(endAt: IsoInstant): void;
  extraAction?: ButtonAction;
  children?: ReactNode;
}

// Past this duration the hunter may have forgotten to end the trip, so the end time is confirmed.
const UNCONFIRMED_DURATION_LIMIT_MS = 8 * HOUR_MS;

export function TripProgressCard({ trip, now, onEnd, extraAction, children }: Props): ReactElement {
  const { clock } = useServiceContext();
  const [openPrompt, setOpenPrompt] = useState<'question' | 'picker' | null>(null);
  const elapsedMs = getElapsedMs(trip.startAt, now);
  const closePrompt = (): void => setOpenPrompt(null);

  function endTripNow(): void {
    closePrompt();
    onEnd(truncateToMinute(clock.getNow()));
  }

  return (
    <SurfaceCard
      title="In progress"
      accessory={<TintedBadge icon="timer-outline" color="secondary" label={formatDurationMs(elapsedMs)} />}
      style={styles.card}
    >
      {children}
      <HorizontalStack wraps>
        {extraAction && (
          <ActionButton variant="secondary" {...extraAction} style={[styles.button, styles.extraButton]} />
        )}
        <ActionButton
          variant="secondary"
          label="End trip"
          icon="flag-checkered"
          onPress={elapsedMs > UNCONFIRMED_DURATION_LIMIT_MS ? () => setOpenPrompt('question') : endTripNow}
          style={styles.button}
        />
      </HorizontalStack>
      {openPrompt === 'question' && (
        <ModalSheet title="When did you finish?" onDismiss={closePrompt}>
          <AppText color="onSurfaceVariant">{`This trip has been running for ${formatDurationMs(elapsedMs)}.`}</AppText>
          <ActionButton label="Just now" onPress={endTripNow} />
          <ActionButton
            variant="secondary"
            label="Pick a time"
            icon="clock-outline"
            onPress={() => setOpenPrompt('picker')}
          />
        </ModalSheet>
      )}
      {openPrompt === 'picker' && (
        <EndTimePicker trip={trip} now={now} onConfirm={onEnd} onDismiss={closePrompt} />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: palette.secondaryContainer, gap: 8 },
  button: { flexGrow: 1, minWidth: '48%' },
  extraButton: { backgroundColor: palette.secondaryContainer },
});
