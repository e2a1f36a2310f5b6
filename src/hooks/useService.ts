import { useCallback } from 'react';

import { runService, type Service } from '../services/serviceContext';
import { useWorkspace } from './useRuntime';

/** Returns a stable function that runs `service` in one transaction. The caller shows its error. */
export function useService<Input, Result>(
  service: Service<Input, Result>,
): (input: Input) => Promise<Result> {
  const workspace = useWorkspace();
  return useCallback((input) => runService(workspace, service, input), [workspace, service]);
}
