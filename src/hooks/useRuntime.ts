import { createContext, useContext, useState } from 'react';

import type { HttpClient } from '../api/client';
import type { Runtime, Workspace } from '../services/session/runtime';
import { getWorkspace } from '../services/session/workspace';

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
