import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from './screenActions';

/** Returns the topmost FakeMapHost: the picker's while one is open. */
async function findMapHost() {
  return (await screen.findAllByTestId('map-host')).at(-1);
}

export async function openMapTab() {
  await userEvent.press(await screen.findByLabelText('Map'));
  await findMapHost();
}

export async function sendPageText(messageText) {
  await fireEventAsync(await findMapHost(), 'message', messageText);
}

export const sendPageMessage = message => sendPageText(JSON.stringify(message));

export async function crashMapPage() {
  await fireEventAsync(await findMapHost(), 'crash');
}

export function pressMapPins(...records) {
  return sendPageMessage({
    type: 'pinsPressed',
    pinIds: records.map(record => record.id),
    point: { lat: 44.38, lon: -91.75 },
  });
}

/** Returns `fieldName` (`pins`, `options` or `target`) of the latest message to the page that has it. */
export async function getLatestMapValue(fieldName) {
  return (await findMapHost()).props.receivedMessages.findLast(message => fieldName in message)[fieldName];
}

export function expectMapValue(fieldName, expectedValue) {
  return waitFor(async () => expect(await getLatestMapValue(fieldName)).toMatchObject(expectedValue));
}

export function panMapTo(center) {
  return sendPageMessage({ type: 'cameraMoved', center, zoom: 15, isGesture: true });
}

/** Pans an open location picker to `coordinates` and confirms them. */
export async function pickMapLocation(coordinates) {
  await screen.findByRole('button', { name: 'Use this location' });
  await panMapTo(coordinates);
  await pressButton('Use this location');
}
