import { useImperativeHandle, useRef } from 'react';
import type { WebView } from 'react-native-webview';
import type { MapHostView } from '../types/capabilities/mapHost';

/** `mapDirectoryUri` is the file:// URI of the bundled directory that holds index.html. */
export function createWebViewMapHost(WebViewComponent: typeof WebView, mapDirectoryUri: string): MapHostView {
  const pageUri = `${mapDirectoryUri}/index.html`;
  return function WebViewMapHost({ ref, onMessage, onCrash }) {
    const webViewRef = useRef<WebView>(null);
    useImperativeHandle(
      ref,
      () => ({ postMessage: message => webViewRef.current?.postMessage(message) }),
      [],
    );
    return (
      <WebViewComponent
        ref={webViewRef}
        source={{ uri: pageUri }}
        originWhitelist={['*']}
        allowingReadAccessToURL={mapDirectoryUri}
        onShouldStartLoadWithRequest={({ url }) => url === pageUri}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onRenderProcessGone={onCrash}
        onContentProcessDidTerminate={onCrash}
      />
    );
  };
}
