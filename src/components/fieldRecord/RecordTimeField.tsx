import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { getGapToTripMs, resolveRecordTime } from '../../domain/trip/tripTimes';
import type { Trip } from '../../types/entities';
import { LabelledSection } from '../common/LabelledSection';
import { NoticeBanner } from '../common/NoticeBanner';
import { DateTimeField } from '../form/DateTimeField';

const FIELD_LABELS = { seenAt: 'Sighting', harvestedAt: 'Harvest', foundAt: 'Found' };

interface Props {
  name: keyof typeof FIELD_LABELS;
  timeZone: string;
  trip: Trip | null;
}

export function RecordTimeField({ name, timeZone, trip }: Props): ReactElement {
  const { field } = useController({ name });
  return (
    <LabelledSection label="When">
      <DateTimeField
        label={FIELD_LABELS[name]}
        value={field.value}
        timeZone={timeZone}
        resolveClockTime={
          trip ? clockTime => resolveRecordTime({ ...trip, timeZone }, field.value, clockTime) : undefined
        }
        onChange={field.onChange}
      />
      {trip && getGapToTripMs(trip, field.value) > 0 && (
        <NoticeBanner message="That's outside this trip's hours." />
      )}
    </LabelledSection>
  );
}
