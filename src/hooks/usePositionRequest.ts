import { useCallback, useRef, useState } from 'react';
import { useServiceContext } from '../context/ServicesContext';
import { getFreshPosition } from '../services/positionService';
import type { PositionFailure, PositionFix } from '../types/capabilities/device';

export type PositionStatus = 'idle' | 'locating' | 'fixed' | PositionFailure;

export interface PositionRequestState {
  status: PositionStatus;
  /** The result of the last completed request; null after a failure. */
  fix: PositionFix | null;
  /** Resolves with null on failure, and when a later request or `cancelRequest` superseded this one. */
  requestPosition(options: { canPrompt: boolean }): Promise<PositionFix | null>;
  cancelRequest(): void;
}

export function usePositionRequest(): PositionRequestState {
  const context = useServiceContext();
  const [status, setStatus] = useState<PositionStatus>('idle');
  const [fix, setFix] = useState<PositionFix | null>(null);
  const latestRequestId = useRef(0);

  const requestPosition = useCallback(
    async ({ canPrompt }: { canPrompt: boolean }) => {
      const requestId = ++latestRequestId.current;
      setStatus('locating');
      const result = await getFreshPosition(context, canPrompt);
      if (requestId !== latestRequestId.current) return null;
      const nextFix = result.status === 'fixed' ? result.fix : null;
      setStatus(result.status);
      setFix(nextFix);
      return nextFix;
    },
    [context],
  );

  const cancelRequest = useCallback(() => {
    latestRequestId.current += 1;
    setStatus('idle');
  }, []);

  return { status, fix, requestPosition, cancelRequest };
}
