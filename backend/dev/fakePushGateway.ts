import type { Logger } from 'pino';
import type { Database } from '../src/db/database.ts';
import type { PushGateway } from '../src/gateways/gateways.ts';
import type { PushMessage } from '../src/modules/identity/pushJob.ts';
import { saveDevice } from '../src/modules/identity/deviceRepository.ts';

export interface FakePushGateway extends PushGateway {
  messages: PushMessage[];
}

/** Stores device tokens as production does, and records messages instead of sending them. */
export function createFakePushGateway(database: Database, logger: Logger): FakePushGateway {
  const messages: PushMessage[] = [];

  return {
    messages,
    registerDevice: (token, device) => saveDevice(database, { ...device, token }),
    async send(memberIds, title, body) {
      messages.push({ memberIds, title, body });
      logger.info(`Push to ${memberIds.length} member(s): ${title}. ${body}`);
    },
  };
}
