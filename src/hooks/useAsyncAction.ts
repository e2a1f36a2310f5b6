import { useCallback, useRef, useState } from 'react';

import { getErrorCode } from '../api/appError';
import { useDevice } from '../lib/DeviceContext';

export interface AsyncAction {
  /** Runs `action` unless one is in progress. A rejection is stored in `error`, not rethrown. */
  run: (action: () => unknown) => Promise<void>;
  isRunning: boolean;
  /** Unlike `isRunning`, this is current before the next render. */
  getIsRunning: () => boolean;
  error: unknown;
}

export function useAsyncAction(): AsyncAction {
  const device = useDevice();
  // Two taps can arrive before React re-renders, so the lock cannot be state.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  const run = useCallback(
    async (action: () => unknown): Promise<void> => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      setError(null);
      try {
        await action();
      } catch (actionError) {
        setError(actionError);
        if (getErrorCode(actionError) === 'UNEXPECTED') device.reportError(actionError);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [device],
  );

  return { run, isRunning, getIsRunning: () => isRunningRef.current, error };
}
