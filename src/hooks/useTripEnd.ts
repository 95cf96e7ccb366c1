import { useEffect, useState } from 'react';
import { useSetTripEndMutation } from '../store/tripEndpoints';
import type { IsoInstant, Trip } from '../types/entities';

export interface TripEndState {
  /** The trip that was just ended, while that can be undone. */
  endedTrip: (Trip & { endAt: IsoInstant }) | null;
  hasFailed: boolean;
  /** A null `endAt` resumes the trip. */
  setEnd(trip: Trip, endAt: IsoInstant | null): Promise<void>;
}

const UNDO_TIMEOUT_MS = 30_000;

export function useTripEnd(): TripEndState {
  const [setTripEnd, { isError }] = useSetTripEndMutation();
  const [endedTrip, setEndedTrip] = useState<TripEndState['endedTrip']>(null);
  useEffect(() => {
    if (!endedTrip) return;
    const timeoutId = setTimeout(() => setEndedTrip(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [endedTrip]);

  async function setEnd(trip: Trip, endAt: IsoInstant | null): Promise<void> {
    const { error } = await setTripEnd({ tripId: trip.id, endAt });
    if (!error) setEndedTrip(endAt === null ? null : { ...trip, endAt });
  }

  return { endedTrip, hasFailed: isError, setEnd };
}
