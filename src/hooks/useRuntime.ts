import { createContext, useCallback, useContext, useState } from 'react';
import { useSelector } from 'react-redux';

import type { HttpClient } from '../api/client';
import type { Service } from '../services/serviceContext';
import type { Runtime, Workspace } from '../services/session/runtime';
import { getWorkspace } from '../services/session/workspace';
import type { RootState } from '../store/store';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

/** Constant for a component's lifetime: a change of membership remounts every screen. */
export function useWorkspace(): Workspace {
  const runtime = useRuntime();
  const [workspace] = useState(() => getWorkspace(runtime));
  return workspace;
}

export function useApi(): HttpClient {
  return useWorkspace().api;
}

export const useAppSelector = useSelector.withTypes<RootState>();

/** Returns a stable function that runs `service` in one transaction. The caller shows its error. */
export function useService<Input, Result>(
  service: Service<Input, Result>,
): (input: Input) => Promise<Result> {
  const workspace = useWorkspace();
  return useCallback((input) => workspace.runService(service, input), [workspace, service]);
}
