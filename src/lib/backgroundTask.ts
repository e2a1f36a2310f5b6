import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './device';

/** The system stores this name with the registration, so it must not change between releases. */
const TASK_NAME = 'background-sync';
/** Android's minimum for periodic work. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the entry point loads: a task that is due but not defined gets unregistered. */
export function defineBackgroundTask(): BackgroundTask {
  let currentHandler: (() => Promise<void>) | undefined;

  defineTask(TASK_NAME, async () => {
    try {
      await currentHandler?.();
      return BackgroundTaskResult.Success;
    } catch {
      // The handler reports its own errors.
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    setHandler(handler) {
      currentHandler = handler;
    },
    register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
    unregister: () => unregisterTaskAsync(TASK_NAME),
  };
}
