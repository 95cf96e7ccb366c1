import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { MINUTE_MS } from '../../domain/time/durations';
import { getElapsedMs } from '../../domain/time/zonedTime';
import { computeTimePreset, TIME_PRESET_NAMES } from '../../domain/trip/timePresets';
import {
  getDefaultEndTime,
  moveTripStart,
  resolveEndTime,
  resolveStartTime,
} from '../../domain/trip/tripTimes';
import type { TripFormValues } from '../../domain/validation/tripFormSchema';
import { useCurrentInstant } from '../../hooks/useCurrentInstant';
import { useFormChanges } from '../../hooks/useFormChanges';
import { AppText } from '../common/AppText';
import { ChoiceChip } from '../common/ChoiceChip';
import { LabelledSection } from '../common/LabelledSection';
import { NoticeBanner } from '../common/NoticeBanner';
import { HorizontalStack } from '../common/Stacks';
import { DateTimeField } from '../form/DateTimeField';
import { FieldError } from '../form/FieldError';
import { TripTimeCaption } from './TripTimeCaption';

// After this, as in a restored draft, the start shows as a date and time instead of as Now.
const NOW_PRESET_MAX_AGE_MS = 30 * MINUTE_MS;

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
  const isNowExpired = timeMode === 'now' && getElapsedMs(startAt, now) > NOW_PRESET_MAX_AGE_MS;
  const isCustom = timeMode === 'wallClock' || timeMode === 'instant' || isNowExpired;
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
      <HorizontalStack wraps gap={6}>
        {TIME_PRESET_NAMES.map(name => {
          const { label, ...times } = computeTimePreset(name, now, location, timeZone);
          return (
            <ChoiceChip
              key={name}
              role="radio"
              label={label}
              isSelected={timeMode === name && !isCustom}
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
      </HorizontalStack>
      {isExpanded && (
        <>
          <AppText variant="captionStrong" color="onSurfaceVariant">
            Start
          </AppText>
          <DateTimeField
            label="Start"
            value={startAt}
            timeZone={timeZone}
            resolveClockTime={clockTime => resolveStartTime(span, clockTime, now)}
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
      {startAt > now && <NoticeBanner message="This trip starts in the future." />}
    </LabelledSection>
  );
}
