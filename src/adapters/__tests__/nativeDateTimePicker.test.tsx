import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import type { DateTimePickerProps, DateTimePickerView } from '../../types/capabilities/device';
import { createAndroidDateTimePicker, createIosDateTimePicker } from '../nativeDateTimePicker';

type PickerValue = Pick<DateTimePickerProps, 'mode' | 'value'>;

const DATE_VALUE: PickerValue = { mode: 'date', value: '2026-11-05' };
const TIME_VALUE: PickerValue = { mode: 'time', value: '02:30' };

/** `receiveProps` replaces both the iOS component and Android's `open` function. */
function renderPicker(createView: (receiveProps: jest.Mock) => DateTimePickerView, pickerValue: PickerValue) {
  const receiveProps: jest.Mock = jest.fn(() => null);
  const Picker = createView(receiveProps);
  const props = { ...pickerValue, title: 'Start', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<Picker {...props} />, { wrapper: PaperProvider });

  const getNativeProps = (): AndroidNativeProps & IOSNativeProps => receiveProps.mock.lastCall[0];
  function selectInstant(instant: string) {
    const event = { nativeEvent: { timestamp: Date.parse(instant), utcOffset: 0 } };
    act(() => getNativeProps().onValueChange?.(event, new Date(instant)));
  }
  return { Picker, props, receiveProps, getNativeProps, selectInstant };
}

describe('createAndroidDateTimePicker', () => {
  const createView = (open: jest.Mock) => createAndroidDateTimePicker({ open });

  it('shows the wall-clock value in UTC, where no hour is skipped', () => {
    const { getNativeProps } = renderPicker(createView, TIME_VALUE);

    expect(getNativeProps()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T02:30:00Z') });
  });

  it.each([
    { ...DATE_VALUE, instant: '2026-11-07T12:00:00Z', expectedValue: '2026-11-07' },
    { ...TIME_VALUE, instant: '2000-01-01T23:45:00Z', expectedValue: '23:45' },
  ])('confirms the selected $mode as $expectedValue', ({ instant, expectedValue, ...pickerValue }) => {
    const { props, selectInstant } = renderPicker(createView, pickerValue);

    selectInstant(instant);

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('cancels when the dialog is dismissed', () => {
    const { props, getNativeProps } = renderPicker(createView, DATE_VALUE);

    getNativeProps().onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog fails to open', () => {
    const { props, getNativeProps } = renderPicker(createView, DATE_VALUE);

    getNativeProps().onError?.(new Error('E_NO_ACTIVITY'));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('opens no second dialog when its props change', () => {
    const { Picker, props, receiveProps } = renderPicker(createView, DATE_VALUE);

    screen.rerender(<Picker {...props} onConfirm={jest.fn()} />);

    expect(receiveProps).toHaveBeenCalledTimes(1);
  });
});

describe('createIosDateTimePicker', () => {
  it('shows the wall-clock value in UTC, where no hour is skipped', async () => {
    const { getNativeProps } = renderPicker(createIosDateTimePicker, TIME_VALUE);
    await screen.findByRole('button', { name: 'Done' });

    expect(getNativeProps()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T02:30:00Z') });
  });

  it('confirms the initial value when nothing was selected', async () => {
    const { props } = renderPicker(createIosDateTimePicker, DATE_VALUE);

    await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith('2026-11-05');
  });

  it('confirms only the last selection', async () => {
    const { props, selectInstant } = renderPicker(createIosDateTimePicker, TIME_VALUE);
    const doneButton = await screen.findByRole('button', { name: 'Done' });

    selectInstant('2000-01-01T05:30:00Z');
    selectInstant('2000-01-01T05:45:00Z');
    await userEvent.press(doneButton);

    expect(props.onConfirm.mock.calls).toEqual([['05:45']]);
  });
});
