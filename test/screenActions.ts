import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { listRows } from './storedState';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = name => pressControl('button', name);
export const pressRadio = name => pressControl('radio', name);
export const pressCheckbox = name => pressControl('checkbox', name);
export const pressTab = name => pressControl('tab', name);

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker behind the button `name`, and confirms `value` (YYYY-MM-DD or HH:mm). */
export async function pickDateTime(name, value) {
  await pressButton(name);
  await fireEventAsync.changeText(screen.getByTestId('date-time-picker'), value);
}

export async function openFirstTrip() {
  await userEvent.press((await screen.findAllByTestId('trip-card'))[0]);
}

/** Presses Save trip and waits for Trip detail. */
export async function saveTripEditor() {
  await pressButton('Save trip');
  await screen.findByRole('button', { name: 'Edit trip' });
}

/** Asserts that `table` comes to hold exactly as many rows as `expectedRows`, with their fields. */
export function waitForRows(context, table, expectedRows) {
  return waitFor(async () => expect(await listRows(context, table)).toMatchObject(expectedRows));
}
