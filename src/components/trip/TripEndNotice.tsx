import type { ReactNode } from 'react';
import { formatZonedTime } from '../../domain/time/timeLabels';
import type { TripEndState } from '../../hooks/useTripEnd';
import { NoticeBanner } from '../common/NoticeBanner';

export function TripEndNotice({
  tripEnd: { endedTrip, hasFailed, setEnd },
}: {
  tripEnd: TripEndState;
}): ReactNode {
  if (hasFailed) return <NoticeBanner tone="error" message="The end time wasn't saved. Try again." />;
  if (!endedTrip) return null;
  return (
    <NoticeBanner
      tone="success"
      message={`Trip ended at ${formatZonedTime(endedTrip.endAt, endedTrip.timeZone)}.`}
      actions={[{ label: 'Undo', onPress: () => setEnd(endedTrip, null) }]}
    />
  );
}
