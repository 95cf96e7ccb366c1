import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = name => pressControl('button', name);
export const pressRadio = name => pressControl('radio', name);
export const pressCheckbox = name => pressControl('checkbox', name);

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
