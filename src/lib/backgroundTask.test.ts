import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function runDefinedTask() {
  return jest.mocked(defineTask).mock.lastCall?.[1]({} as TaskManagerTaskBody);
}

beforeEach(() => jest.clearAllMocks());

it('defines the task synchronously, before any registration', () => {
  defineBackgroundTask();

  expect(defineTask).toHaveBeenCalledWith('background-sync', expect.any(Function));
});

it('registers the task with an interval of 15 minutes', async () => {
  await defineBackgroundTask().register();

  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

it('unregisters the task', async () => {
  await defineBackgroundTask().unregister();

  expect(unregisterTaskAsync).toHaveBeenCalledWith('background-sync');
});

it('reports success after running the handler', async () => {
  const handler = jest.fn().mockResolvedValue(undefined);
  defineBackgroundTask().setHandler(handler);

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('reports failure when the handler rejects', async () => {
  defineBackgroundTask().setHandler(() => Promise.reject(new Error('Network Error')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
