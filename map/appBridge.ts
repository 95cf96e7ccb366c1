import { appMessageSchema, type AppMessage, type PageMessage } from '../src/domain/map/mapMessages';
import { parseJsonText } from '../src/domain/validation/parseJsonText';

declare global {
  interface Window {
    /** Injected by the host before the page's script runs. */
    ReactNativeWebView: { postMessage(messageText: string): void };
  }
}

export function postPageMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Calls `listener` with each valid message, and drops the others. */
export function subscribeToAppMessages(listener: (message: AppMessage) => void): void {
  function receiveEvent(event: Event): void {
    const message = parseJsonText((event as MessageEvent).data, appMessageSchema);
    if (message) listener(message);
  }
  // react-native-webview dispatches on `window` on iOS, and on `document` on Android.
  window.addEventListener('message', receiveEvent);
  document.addEventListener('message', receiveEvent);
}
