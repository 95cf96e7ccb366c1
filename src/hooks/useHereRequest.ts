import { useEffect, useRef, useState } from 'react';
import type { PositionFix } from '../types/capabilities/device';
import { usePositionRequest, type PositionStatus } from './usePositionRequest';

export interface HereRequest {
  status: PositionStatus;
  fix: PositionFix | null;
  hasQueuedAction: boolean;
  locateHere(onFix: (fix: PositionFix) => void): Promise<void>;
  /** Call when the hunter chooses another location, so that a late fix does not override it. */
  cancelRequest(): void;
  /** Runs `action` now or, while locating, after the fix is applied. A failure or cancellation drops it. */
  runAfterFix(action: () => void): void;
}

/** The position request behind an editor's Here button. */
export function useHereRequest(): HereRequest {
  const { status, fix, requestPosition, cancelRequest } = usePositionRequest();
  const queuedAction = useRef<(() => void) | null>(null);
  const [hasQueuedAction, setHasQueuedAction] = useState(false);
  useEffect(() => cancelRequest, [cancelRequest]);

  function setQueuedAction(action: (() => void) | null): void {
    queuedAction.current = action;
    setHasQueuedAction(action !== null);
  }

  async function locateHere(onFix: (fix: PositionFix) => void): Promise<void> {
    if (status === 'locating') return;
    setQueuedAction(null);
    const nextFix = await requestPosition({ canPrompt: true });
    if (!nextFix) return;
    onFix(nextFix);
    queuedAction.current?.();
  }

  return {
    status,
    fix,
    locateHere,
    cancelRequest,
    hasQueuedAction: hasQueuedAction && status === 'locating',
    runAfterFix: action => (status === 'locating' ? setQueuedAction(action) : action()),
  };
}
