import { useRef, useState } from 'react';
import type { OperationThunk } from '../store/journalDataThunks';
import type { ProgressListener } from '../types/journalTransfer';
import { useAppDispatch } from './storeHooks';

type OperationState<Result> =
  | { status: 'idle' }
  | { status: 'running' }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

export interface JournalOperation<Result> {
  state: OperationState<Result>;
  /** An integer in [0, 100]. */
  progressPct: number;
  /** Ignored while the operation runs. A cancelled operation returns to `idle`. */
  start(createThunk: (onProgress: ProgressListener) => OperationThunk<Result>): void;
  reset(): void;
}

/** Tracks the progress and the outcome of an export, a backup, a restore or a deletion. */
export function useJournalOperation<Result>(): JournalOperation<Result> {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<OperationState<Result>>({ status: 'idle' });
  const [progressPct, setProgressPct] = useState(0);
  // A second tap can arrive before `state` renders.
  const isRunningRef = useRef(false);

  return {
    state,
    progressPct,
    async start(createThunk) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setProgressPct(0);
      setState({ status: 'running' });
      try {
        const result = await dispatch(createThunk(fraction => setProgressPct(Math.floor(fraction * 100))));
        setState(result === null ? { status: 'idle' } : { status: 'succeeded', result });
      } catch (error) {
        setState({ status: 'failed', error });
      } finally {
        isRunningRef.current = false;
      }
    },
    reset: () => setState({ status: 'idle' }),
  };
}
