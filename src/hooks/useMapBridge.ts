import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useServiceContext } from '../context/ServicesContext';
import { createSetPinsMessage, type JournalPin } from '../domain/map/journalPins';
import {
  pageMessageSchema,
  type AppMessage,
  type CameraTarget,
  type MapDisplayOptions,
  type MapPageMode,
  type PageMessage,
} from '../domain/map/mapMessages';
import { parseJsonText } from '../domain/validation/parseJsonText';
import type { MapHostHandle, MapHostProps } from '../types/capabilities/mapHost';
import type { Coordinates } from '../types/entities';

export type MapFailure = 'webGlUnavailable' | 'crashed';
type PageStatus = 'loading' | 'ready' | 'rendered' | MapFailure;

interface MapBridgeInput {
  mode: MapPageMode;
  /** The camera follows this target until the first gesture, `moveCamera` or `changeZoom`. */
  openingTarget: CameraTarget;
  /** Sent whenever its identity changes. */
  pins: JournalPin[];
  options: MapDisplayOptions;
  onPageMessage(message: PageMessage): void;
}

export interface MapBridge {
  isRendered: boolean;
  failure: MapFailure | null;
  /** Changes when the host must be mounted anew: a WebView whose process ended cannot be reused on Android. */
  hostKey: number;
  hostProps: MapHostProps;
  moveCamera(target: CameraTarget): void;
  /** Zooms around `center`, or around the centre of the view when it is null. */
  changeZoom(zoomDelta: number, center: Coordinates | null): void;
  reloadPage(): void;
}

const READY_TIMEOUT_MS = 30_000;
/** A second crash within this interval is reported instead of reloaded, which prevents a reload loop. */
const REPEATED_CRASH_INTERVAL_MS = 30_000;

function serializeMessage(message: AppMessage): string {
  return JSON.stringify(message);
}

/** Keeps the map page synchronized with its input, and restores the page after a reload or a crash. */
export function useMapBridge({
  mode,
  openingTarget,
  pins,
  options,
  onPageMessage,
}: MapBridgeInput): MapBridge {
  const { clock } = useServiceContext();
  const [status, setStatus] = useState<PageStatus>('loading');
  const [hostKey, setHostKey] = useState(0);
  const hostRef = useRef<MapHostHandle>(null);
  const isPageListening = useRef(false);
  const chosenTarget = useRef<CameraTarget | null>(null);
  const lastCrashMs = useRef(-Infinity);

  const postMessage = useCallback((messageText: string) => {
    if (isPageListening.current) hostRef.current?.postMessage(messageText);
  }, []);

  const optionsText = serializeMessage({ type: 'setOptions', options });
  const pinsText = useMemo(() => serializeMessage(createSetPinsMessage(pins)), [pins]);
  const openingText = serializeMessage({ type: 'moveCamera', target: openingTarget });
  useEffect(() => postMessage(optionsText), [postMessage, optionsText]);
  useEffect(() => postMessage(pinsText), [postMessage, pinsText]);
  useEffect(() => {
    if (!chosenTarget.current) postMessage(openingText);
  }, [postMessage, openingText]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => setStatus('crashed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  const moveCamera = useCallback(
    (target: CameraTarget) => {
      chosenTarget.current = target;
      postMessage(serializeMessage({ type: 'moveCamera', target }));
    },
    [postMessage],
  );

  function changeZoom(zoomDelta: number, center: Coordinates | null): void {
    chosenTarget.current ??= openingTarget;
    postMessage(serializeMessage({ type: 'changeZoom', zoomDelta, center }));
  }

  function initializePage(): void {
    isPageListening.current = true;
    setStatus('ready');
    postMessage(
      serializeMessage({ type: 'createMap', mode, options, target: chosenTarget.current ?? openingTarget }),
    );
    postMessage(pinsText);
  }

  function reloadPage(): void {
    isPageListening.current = false;
    setStatus('loading');
    setHostKey(key => key + 1);
  }

  function handleCrash(): void {
    const nowMs = clock.getNow().getTime();
    if (nowMs - lastCrashMs.current < REPEATED_CRASH_INTERVAL_MS) setStatus('crashed');
    else reloadPage();
    lastCrashMs.current = nowMs;
  }

  function handleMessage(messageText: string): void {
    const message = parseJsonText(messageText, pageMessageSchema);
    if (!message) return;
    switch (message.type) {
      case 'ready':
        initializePage();
        break;
      case 'rendered':
      case 'webGlUnavailable':
        setStatus(message.type);
        break;
      case 'webGlContextLost':
        handleCrash();
        break;
      case 'cameraMoved':
        if (message.isGesture || chosenTarget.current)
          chosenTarget.current = { center: message.center, zoom: message.zoom };
    }
    onPageMessage(message);
  }

  return {
    isRendered: status === 'rendered',
    failure: status === 'webGlUnavailable' || status === 'crashed' ? status : null,
    hostKey,
    hostProps: { ref: hostRef, onMessage: handleMessage, onCrash: handleCrash },
    moveCamera,
    changeZoom,
    reloadPage,
  };
}
