import { useCallback } from 'react';

import type { Runtime } from '../services/session/runtime';
import { useRuntime } from './useRuntime';

/** Binds a function of `services/session`, such as `signOut`, to the app's runtime. */
export function useSessionAction<Input = void>(
  action: (runtime: Runtime, input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  const runtime = useRuntime();
  return useCallback((input) => action(runtime, input), [runtime, action]);
}
