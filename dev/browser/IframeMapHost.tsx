import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { MapHostProps } from '../../src/types/capabilities/mapHost';

/** Hosts the map page in an iframe, and gives it the `ReactNativeWebView` object that a WebView injects. */
export function IframeMapHost({ ref, onMessage }: MapHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const forwardMessage = useEffectEvent(onMessage);
  useImperativeHandle(
    ref,
    () => ({ postMessage: message => iframeRef.current?.contentWindow?.postMessage(message) }),
    [],
  );
  useLayoutEffect(() => {
    // An iframe keeps its initial Window for its first same-origin document, so the page's script finds this.
    Object.assign(iframeRef.current?.contentWindow ?? {}, {
      ReactNativeWebView: { postMessage: (message: string) => setTimeout(() => forwardMessage(message)) },
    });
  }, []);
  return (
    <iframe ref={iframeRef} title="Map" src="/map/index.html" style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}
