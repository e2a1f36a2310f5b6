import { createFakeDevice } from '../../../test/support/fakeDevice';
import { startTestApp } from '../../../test/support/testApp';
import { saveCustomer } from '../customers';
import { createSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startScheduler(sync = jest.fn().mockResolvedValue(undefined)) {
  const device = createFakeDevice();
  const { start, requestSync } = createSyncScheduler({ sync });
  const stopScheduler = start(device);
  await jest.advanceTimersByTimeAsync(0);
  return { sync, device, requestSync, stopScheduler };
}

it('syncs at the start and then every 30 seconds', async () => {
  const { sync } = await startScheduler();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sync).toHaveBeenCalledTimes(3);
});

it.each([
  ['a reconnect', ({ device }) => device.emitNetworkChange(true)],
  ['a return to the foreground', ({ device }) => device.emitAppStateChange(true)],
  ['a burst of requests', ({ requestSync }) => [1, 2, 3].forEach(requestSync)],
])('syncs once after %s', async (_, triggerEvent) => {
  const scheduler = await startScheduler();

  triggerEvent(scheduler);
  await jest.advanceTimersByTimeAsync(1000);

  expect(scheduler.sync).toHaveBeenCalledTimes(2);
});

it.each([
  ['in the background', ({ device }) => device.emitAppStateChange(false)],
  ['after it is stopped', ({ stopScheduler }) => stopScheduler()],
])('does not poll %s', async (_, triggerEvent) => {
  const scheduler = await startScheduler();

  triggerEvent(scheduler);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(scheduler.sync).toHaveBeenCalledTimes(1);
});

it.each([
  [1, [0, 2, 6, 14, 30, 60, 90]],
  [0, [0, 1, 3, 7, 15, 30, 45, 60, 75, 90]],
])('backs off after failures, with jitter %i', async (jitter, expectedSeconds) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  jest.setSystemTime(0);
  const attemptSeconds = [];
  await startScheduler(
    jest.fn(() => {
      attemptSeconds.push(Date.now() / 1000);
      return Promise.reject(new Error('Offline'));
    }),
  );

  await jest.advanceTimersByTimeAsync(90_000);

  expect(attemptSeconds).toEqual(expectedSeconds);
});

it('gathers writes that are a second apart into one sync every three seconds', async () => {
  const { sync, requestSync } = await startScheduler();
  sync.mockClear();

  for (let tapIndex = 0; tapIndex < 7; tapIndex += 1) {
    requestSync();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(sync).toHaveBeenCalledTimes(3);
});

it('ignores a reconnect in the background', async () => {
  const { sync, device } = await startScheduler();
  device.emitAppStateChange(false);

  device.emitNetworkChange(true);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('sends a waiting write without its timer on going to the background', async () => {
  const { sync, device, requestSync } = await startScheduler();
  requestSync();

  device.emitAppStateChange(false);

  expect(sync).toHaveBeenCalledTimes(2);
});

it('ignores a request after it is stopped', async () => {
  const { sync, requestSync, stopScheduler } = await startScheduler();
  stopScheduler();

  requestSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('sends a write half a second after the workspace has run its service', async () => {
  const app = await startTestApp();
  app.runtime.workspace.syncScheduler.start(app.device);
  await jest.advanceTimersByTimeAsync(0);

  await app.run(saveCustomer, { name: 'Asha' });
  await jest.advanceTimersByTimeAsync(500);

  expect(app.server.sync.appliedItems).toMatchObject([{ payload: { name: 'Asha' } }]);
});
