import type { AxiosAdapter } from 'axios';

import { addAuthentication } from '../../api/authentication';
import { createHttpClient } from '../../api/client';
import { createTransport } from '../../api/transport';
import { createMutex } from '../../db/database';
import type { Device } from '../../lib/device';
import { createAppStore } from '../../store/store';
import { reportFailure } from '../reportFailure';
import { createClock } from '../sync/clock';
import type { Runtime, RuntimeDevice } from './runtime';
import { createSessionStorage } from './sessionStorage';
import { restoreSession } from './signIn';
import { eraseDataIfAccountDeleted, expireSession } from './signOut';

/** Without `httpAdapter`, axios uses the platform's networking. */
export function createRuntime(device: RuntimeDevice, httpAdapter?: AxiosAdapter): Runtime {
  const sessionStorage = createSessionStorage(device.secureStore);
  const send = addAuthentication(createTransport(device.apiUrl, httpAdapter), {
    tokenStore: sessionStorage,
    onSessionExpired: () => expireSession(runtime),
  });
  const runtime: Runtime = {
    device,
    clock: createClock(device),
    store: createAppStore(),
    sessionStorage,
    send,
    api: createHttpClient(send),
    workspace: null,
    runExclusively: createMutex(),
  };
  return runtime;
}

/** Keeps the task registered while a member is signed in. */
function watchBackgroundTask({ store }: Runtime, device: Device): void {
  let wasNeeded: boolean | undefined;
  store.subscribe(() => {
    const { status, memberId } = store.getState().session;
    const isNeeded = memberId !== null;
    if (status === 'suspended' || status === 'connecting' || isNeeded === wasNeeded) return;
    wasNeeded = isNeeded;
    const change = isNeeded ? device.backgroundTask.register() : device.backgroundTask.unregister();
    change.catch((error) => reportFailure(device, error, { operation: 'backgroundTask' }));
  });
}

/**
 * Call once, while the entry point loads. React can mount the app again in the same process, and on
 * Android a second connection to a database stops working when the first is garbage collected.
 */
export function startRuntime(device: Device, httpAdapter?: AxiosAdapter): Runtime {
  const runtime = createRuntime(device, httpAdapter);
  watchBackgroundTask(runtime, device);
  const restoration = restoreSession(runtime)
    .then(() => eraseDataIfAccountDeleted(runtime))
    .catch((error) => reportFailure(device, error, { operation: 'restore' }));
  device.backgroundTask.setHandler(async () => {
    await restoration;
    await runtime.workspace?.syncEngine.sync();
  });
  return runtime;
}
