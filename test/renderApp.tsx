import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createTestContext } from './createTestContext';
import { FakeMapHost } from './FakeMapHost';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function FakeDateTimePicker({ onConfirm }) {
  return <TextInput testID="date-time-picker" onChangeText={onConfirm} />;
}

/** Starts the app on the storage of `context`. */
export async function launchApp(context) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App dependencies={{ DateTimePicker: FakeDateTimePicker, MapHost: FakeMapHost, ...context }} />
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(screen.queryByText('Opening your journal…')).not.toBeOnTheScreen());
  return { user: userEvent.setup(), context };
}

/** Renders the whole app with the real navigator and real SQLite. `options` are those of createTestContext. */
export async function renderApp(options = {}) {
  return launchApp(await createTestContext(options));
}

/** Ends the process without any navigation, and starts it again. */
export async function restartApp(context) {
  await screen.unmountAsync();
  return launchApp(context);
}
