import type { ReactElement } from 'react';
import { useServiceContext } from '../../context/ServicesContext';
import { toZonedClockTime } from '../../domain/time/zonedTime';
import { findFirstOccurrence, getDefaultEndTime } from '../../domain/trip/tripTimes';
import type { IsoInstant, Trip } from '../../types/entities';

interface Props {
  trip: Trip;
  now: IsoInstant;
  onConfirm(endAt: IsoInstant): void;
  /** Also called after a confirmation. */
  onDismiss(): void;
}

export function EndTimePicker({
  trip: { startAt, timeZone },
  now,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const { DateTimePicker } = useServiceContext();
  function confirmClockTime(clockTime: string): void {
    onDismiss();
    onConfirm(findFirstOccurrence(startAt, clockTime, timeZone));
  }
  return (
    <DateTimePicker
      mode="time"
      title="End time"
      value={toZonedClockTime(getDefaultEndTime(startAt, now), timeZone)}
      onConfirm={confirmClockTime}
      onCancel={onDismiss}
    />
  );
}
