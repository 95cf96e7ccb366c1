import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { WebView } from 'react-native-webview';
import { mapPalette } from '../theme';
import type { MapHostView } from '../types/capabilities/mapHost';

/** On iOS, /var is a symbolic link to /private/var, and system APIs report either form. */
function normalizeFileUri(uri: string): string {
  return uri.replace('file:///private/var/', 'file:///var/');
}

/** `mapDirectoryUri` is the file:// URI, not percent-encoded, of the bundled directory that holds index.html. */
export function createWebViewMapHost(WebViewComponent: typeof WebView, mapDirectoryUri: string): MapHostView {
  const encodedDirectoryUri = encodeURI(mapDirectoryUri);
  const source = { uri: `${encodedDirectoryUri}/index.html` };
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
        source={source}
        // The library opens a URL that fails originWhitelist in the browser, so every URL must reach the next check.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => normalizeFileUri(url) === normalizeFileUri(source.uri)}
        allowingReadAccessToURL={encodedDirectoryUri}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onError={() => onCrash()}
        onRenderProcessGone={() => onCrash()}
        onContentProcessDidTerminate={() => onCrash()}
        // The page handles every gesture itself.
        scrollEnabled={false}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        allowsLinkPreview={false}
        textInteractionEnabled={false}
        automaticallyAdjustContentInsets={false}
        textZoom={100}
        style={styles.webView}
      />
    );
  };
}

const styles = StyleSheet.create({
  webView: { backgroundColor: mapPalette.standGround },
});
