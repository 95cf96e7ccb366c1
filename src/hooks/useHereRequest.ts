import { useCallback, useEffect, useRef } from 'react';
import { useEditorControls } from '../context/EditorContext';
import type { PositionFix } from '../types/capabilities/device';
import { usePositionRequest, type PositionStatus } from './usePositionRequest';

interface HereRequest {
  status: PositionStatus;
  fix: PositionFix | null;
  requestFix(onFix: (fix: PositionFix) => void): void;
  /** Call when the hunter chooses another location, so that a late fix does not override it. */
  cancelRequest(): void;
}

/** The position request behind an editor's Here button. */
export function useHereRequest(): HereRequest {
  const { trackTask } = useEditorControls();
  const { status, fix, requestPosition, cancelRequest: cancelPositionRequest } = usePositionRequest();
  const resolveTask = useRef<(isComplete: boolean) => void>(undefined);

  const cancelRequest = useCallback(() => {
    cancelPositionRequest();
    resolveTask.current?.(false);
  }, [cancelPositionRequest]);
  useEffect(() => cancelRequest, [cancelRequest]);

  function requestFix(onFix: (fix: PositionFix) => void): void {
    if (status === 'locating') return;
    const cancellation = new Promise<boolean>(resolve => (resolveTask.current = resolve));
    const request = requestPosition({ canPrompt: true }).then(nextFix => {
      if (nextFix) onFix(nextFix);
      return nextFix !== null;
    });
    trackTask(Promise.race([request, cancellation]));
  }

  return { status, fix, requestFix, cancelRequest };
}
