import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { computeTimePreset, TIME_PRESET_NAMES } from '../../domain/trip/timePresets';
import { getDefaultEndTime, moveTripStart, resolveEndTime } from '../../domain/trip/tripTimes';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useFormChanges } from '../../hooks/useFormChanges';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { HorizontalStrip } from '../common/HorizontalStrip';
import { LabelledSection } from '../common/LabelledSection';
import { DateTimeField } from '../form/DateTimeField';
import { FieldError } from '../form/FieldError';
import { TripTimeCaption } from './TripTimeCaption';

export function WhenSection(): ReactElement {
  const { control } = useFormContext<TripFormValues>();
  const [timeMode, startAt, endAt, timeZone, location] = useWatch({
    control,
    name: ['timeMode', 'startAt', 'endAt', 'timeZone', 'location'],
  });
  const { errors } = useFormState({ control, name: 'endAt' });
  const applyChanges = useFormChanges<TripFormValues>();
  const now = useCurrentInstant();
  const [isExpandedByHunter, setIsExpandedByHunter] = useState(false);
  const isCustom = timeMode === 'wallClock' || timeMode === 'instant';
  const isExpanded = isCustom || isExpandedByHunter;
  const span = { startAt, endAt, timeZone };

  function changeEnd(nextEndAt: string | null): void {
    setIsExpandedByHunter(true);
    applyChanges({ endAt: nextEndAt, timeMode: timeMode === 'now' ? 'now' : 'wallClock' });
  }

  const endAction =
    endAt === null
      ? { label: 'Add end time', onPress: () => changeEnd(getDefaultEndTime(startAt, now)) }
      : { label: 'Remove end time', onPress: () => changeEnd(null) };
  return (
    <LabelledSection label="When" action={endAction}>
      <HorizontalStrip gap={6}>
        {TIME_PRESET_NAMES.map(name => {
          const { label, ...times } = computeTimePreset(name, now, location, timeZone);
          return (
            <ChoiceChip
              key={name}
              role="radio"
              label={label}
              isSelected={timeMode === name}
              onPress={() => applyChanges({ ...times, timeMode: name })}
            />
          );
        })}
        <ChoiceChip
          accessibilityLabel="Pick a date and time"
          icon="calendar"
          isSelected={isCustom}
          onPress={() => setIsExpandedByHunter(!isExpanded)}
        />
      </HorizontalStrip>
      {isExpanded && (
        <>
          <AppText variant="captionStrong" color="onSurfaceVariant">
            Start
          </AppText>
          <DateTimeField
            label="Start"
            value={startAt}
            timeZone={timeZone}
            onChange={nextStartAt =>
              applyChanges({ ...moveTripStart(span, nextStartAt), timeMode: 'wallClock' })
            }
          />
        </>
      )}
      {isExpanded && endAt !== null && (
        <>
          <AppText variant="captionStrong" color="onSurfaceVariant">
            End
          </AppText>
          <DateTimeField
            label="End"
            value={endAt}
            timeZone={timeZone}
            resolveClockTime={clockTime => resolveEndTime(startAt, endAt, clockTime, timeZone)}
            onChange={changeEnd}
          />
        </>
      )}
      <FieldError message={errors.endAt?.message} />
      <TripTimeCaption span={span} location={location} now={now} />
    </LabelledSection>
  );
}
