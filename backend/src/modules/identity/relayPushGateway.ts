import type { ProductionConfig } from '../../platform/config.ts';
import type { Database } from '../../db/database.ts';
import { listActiveDevices, saveDevice } from './deviceRepository.ts';
import type { PushGateway } from '../../gateways/gateways.ts';

const RELAY_TIMEOUT_MS = 10_000;

/**
 * Posts `{ devices: [{ token, platform }], title, body }` to the operator's relay. Without
 * `PUSH_RELAY_URL` it sends nothing but still stores tokens, so pushes work once that is set.
 */
export function createRelayPushGateway(
  database: Database,
  {
    PUSH_RELAY_URL,
    PUSH_RELAY_TOKEN,
  }: Pick<ProductionConfig, 'PUSH_RELAY_URL' | 'PUSH_RELAY_TOKEN'>,
): PushGateway {
  return {
    registerDevice: (token, device) => saveDevice(database, { ...device, token }),

    async send(memberIds, title, body) {
      if (!PUSH_RELAY_URL) return;
      const devices = await listActiveDevices(database, memberIds);
      if (devices.length === 0) return;
      const response = await fetch(PUSH_RELAY_URL, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(PUSH_RELAY_TOKEN && { Authorization: `Bearer ${PUSH_RELAY_TOKEN}` }),
        },
        body: JSON.stringify({ devices, title, body }),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const responseCode = response.status;
        throw Object.assign(new Error(`push relay responded with ${responseCode}`), {
          responseCode,
        });
      }
    },
  };
}
