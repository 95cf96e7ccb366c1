import type SystemPicker from '@react-native-community/datetimepicker';
import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { ModalSheet } from '../components/common/ModalSheet';
import { palette } from '../theme';
import type { DateTimePickerProps, DateTimePickerView } from '../types/capabilities/device';

// The pickers run in UTC, where a Date's fields equal the wall-clock value and no hour is skipped or repeated.
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toWallClockValue({ mode }: DateTimePickerProps, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function createIosDateTimePicker(Picker: typeof SystemPicker): DateTimePickerView {
  function PickerWheels(props: DateTimePickerProps): ReactElement {
    const [date, setDate] = useState(() => toPickerDate(props));
    return (
      <>
        <Picker
          mode={props.mode}
          value={date}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          timeZoneName={PICKER_TIME_ZONE}
          themeVariant="dark"
          accentColor={palette.primary}
          style={{ alignSelf: 'center' }}
          onValueChange={(_, nextDate) => setDate(nextDate)}
        />
        <ActionButton label="Done" onPress={() => props.onConfirm(toWallClockValue(props, date))} />
      </>
    );
  }
  return function IosDateTimePicker(props) {
    return (
      <ModalSheet title={props.title} onDismiss={props.onCancel}>
        <PickerWheels {...props} />
      </ModalSheet>
    );
  };
}

export function createAndroidDateTimePicker(
  dialog: Pick<typeof DateTimePickerAndroid, 'open'>,
): DateTimePickerView {
  return function AndroidDateTimePicker(props) {
    const openDialog = useEffectEvent(() =>
      dialog.open({
        mode: props.mode,
        value: toPickerDate(props),
        timeZoneName: PICKER_TIME_ZONE,
        onValueChange: (_, date) => props.onConfirm(toWallClockValue(props, date)),
        onDismiss: props.onCancel,
        // Without onError the library discards the failure, and this view would stay mounted.
        onError: props.onCancel,
      }),
    );
    useEffect(() => {
      openDialog();
    }, []);
    return null;
  };
}
