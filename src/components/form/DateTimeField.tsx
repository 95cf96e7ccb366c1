import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServiceContext } from '../../context/ServicesContext';
import { formatZonedDay, formatZonedTime } from '../../domain/time/timeLabels';
import { toInstant, toZonedClockTime, toZonedDate } from '../../domain/time/zonedTime';
import { MIN_TARGET_SIZE, palette, radii } from '../../theme';
import type { IsoInstant } from '../../types/entities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { HorizontalStack } from '../common/Stacks';

interface Props {
  /** Names the two buttons: "Start" gives "Start date" and "Start time". */
  label: string;
  value: IsoInstant;
  timeZone: string;
  /** Chooses the date of a new clock time (HH:mm). By default the date is kept. */
  resolveClockTime?(clockTime: string): IsoInstant;
  onChange(value: IsoInstant): void;
}

const PICKER_MODES = ['date', 'time'] as const;

export function DateTimeField({ label, value, timeZone, resolveClockTime, onChange }: Props): ReactElement {
  const { DateTimePicker, clock } = useServiceContext();
  const [openMode, setOpenMode] = useState<(typeof PICKER_MODES)[number] | null>(null);
  const wallClock = { date: toZonedDate(value, timeZone), time: toZonedClockTime(value, timeZone) };
  const texts = {
    date: formatZonedDay(value, timeZone, clock.getNow().toISOString()),
    time: formatZonedTime(value, timeZone),
  };

  function confirmValue(pickedValue: string): void {
    setOpenMode(null);
    if (openMode === 'date') onChange(toInstant(pickedValue, wallClock.time, timeZone));
    else onChange(resolveClockTime?.(pickedValue) ?? toInstant(wallClock.date, pickedValue, timeZone));
  }

  return (
    <HorizontalStack wraps>
      {PICKER_MODES.map(mode => (
        <PressTarget
          key={mode}
          aria-label={`${label} ${mode}, ${texts[mode]}`}
          onPress={() => setOpenMode(mode)}
          style={styles.button}
        >
          <AppIcon
            icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
            size={18}
            color="caption"
          />
          <AppText variant="bodyStrong">{texts[mode]}</AppText>
        </PressTarget>
      ))}
      {openMode && (
        <DateTimePicker
          mode={openMode}
          title={`${label} ${openMode}`}
          value={wallClock[openMode]}
          onConfirm={confirmValue}
          onCancel={() => setOpenMode(null)}
        />
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
});
