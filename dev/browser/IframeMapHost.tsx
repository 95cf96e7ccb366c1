import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { MapHostProps } from '../../src/types/capabilities/mapHost';

export function IframeMapHost({ ref, onMessage }: MapHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: message => iframeRef.current?.contentWindow?.postMessage(message) }),
    [],
  );
  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);
  return <iframe ref={iframeRef} title="Map" src="/map/index.html" style={{ flex: 1, border: 0 }} />;
}
