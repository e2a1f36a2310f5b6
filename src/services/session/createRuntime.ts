import type { AxiosAdapter } from 'axios';

import { addAuthentication } from '../../api/authentication';
import { createHttpClient } from '../../api/client';
import { createTransport } from '../../api/transport';
import { createAppStore } from '../../store/store';
import type { Runtime, RuntimeDevice } from './runtime';
import { createSessionStorage } from './sessionStorage';
import { expireSession } from './signOut';

/** Without `httpAdapter`, axios uses the platform's networking. */
export function createRuntime(device: RuntimeDevice, httpAdapter?: AxiosAdapter): Runtime {
  const sessionStorage = createSessionStorage(device.secureStore);
  const send = addAuthentication(createTransport(device.apiUrl, httpAdapter), {
    tokenStore: sessionStorage,
    onSessionExpired: () => expireSession(runtime),
  });
  const runtime: Runtime = {
    device,
    store: createAppStore(),
    sessionStorage,
    send,
    api: createHttpClient(send),
    workspace: null,
  };
  return runtime;
}
