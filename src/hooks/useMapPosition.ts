import { useEffect } from 'react';
import type { PositionFix } from '../types/capabilities/device';
import { MINUTE_MS } from '../domain/time/durations';
import { useCurrentInstant } from './useCurrentInstant';
import { usePositionRequest, type PositionStatus } from './usePositionRequest';

export interface MapPosition {
  latestFix: PositionFix | null;
  /** `latestFix` while it is recent enough to draw as the hunter's position. */
  currentFix: PositionFix | null;
  /** The status of the hunter's own request. The automatic request never reports a failure. */
  status: PositionStatus;
  hasFailed: boolean;
  requestCurrentPosition(): Promise<void>;
  /** Clears a failure, and ignores the fix of a request that is still pending. */
  dismissRequest(): void;
}

/** The map does not track the hunter, so it stops showing a fix after this interval. */
const FIX_LIFETIME_MS = 5 * MINUTE_MS;

/** Requests a fix without a permission prompt whenever `isVisible` becomes true. Only `requestCurrentPosition` prompts. */
export function useMapPosition(onLocated: (fix: PositionFix) => void, isVisible = true): MapPosition {
  const nowMs = Date.parse(useCurrentInstant());
  const { fix: automaticFix, requestPosition: requestAutomaticPosition } = usePositionRequest();
  const manualRequest = usePositionRequest();

  useEffect(() => {
    if (isVisible) requestAutomaticPosition({ canPrompt: false });
  }, [isVisible, requestAutomaticPosition]);

  async function requestCurrentPosition(): Promise<void> {
    const fix = await manualRequest.requestPosition({ canPrompt: true });
    if (fix) onLocated(fix);
  }

  const [latestFix = null] = [manualRequest.fix, automaticFix]
    .filter(fix => fix !== null)
    .sort((first, second) => second.timestampMs - first.timestampMs);
  return {
    latestFix,
    currentFix: latestFix && nowMs - latestFix.timestampMs < FIX_LIFETIME_MS ? latestFix : null,
    status: manualRequest.status,
    hasFailed: ['denied', 'disabled', 'unavailable'].includes(manualRequest.status),
    requestCurrentPosition,
    dismissRequest: manualRequest.cancelRequest,
  };
}
