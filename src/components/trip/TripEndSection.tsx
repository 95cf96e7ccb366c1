import { useState, type ReactElement } from 'react';
import { isTripInProgress } from '../../domain/trip/tripTimes';
import { useTripEnd } from '../../hooks/useTripEnd';
import type { IsoInstant, Trip } from '../../types/entities';
import { IconDisc } from '../common/IconDisc';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { EndTimePicker } from './EndTimePicker';
import { TripEndNotice } from './TripEndNotice';
import { TripProgressCard } from './TripProgressCard';

/** Offers to end a trip that has started and has no end. */
export function TripEndSection({ trip, now }: { trip: Trip; now: IsoInstant }): ReactElement {
  const tripEnd = useTripEnd();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInProgress = isTripInProgress(trip, now);
  const endTrip = (endAt: IsoInstant): Promise<void> => tripEnd.setEnd(trip, endAt);
  return (
    <>
      <TripEndNotice tripEnd={tripEnd} />
      {isInProgress && <TripProgressCard trip={trip} now={now} onEnd={endTrip} />}
      {!isInProgress && trip.endAt === null && trip.startAt < now && (
        <SurfaceCard isFlush>
          <ListRow
            title="Add an end time"
            subtitle="So this trip counts toward your hours"
            leading={<IconDisc icon="flag-checkered" size={36} />}
            onPress={() => setIsPickerOpen(true)}
          />
        </SurfaceCard>
      )}
      {isPickerOpen && (
        <EndTimePicker trip={trip} now={now} onConfirm={endTrip} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
