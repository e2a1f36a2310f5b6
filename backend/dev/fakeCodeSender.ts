import type { Logger } from 'pino';
import type { CodeSender } from '../src/gateways/gateways.ts';

export interface FakeCodeSender extends CodeSender {
  getLastCode: (phone: string) => string | undefined;
}

/** Logs each code and remembers the last one per phone. */
export function createFakeCodeSender(logger: Logger): FakeCodeSender {
  const codesByPhone = new Map<string, string>();

  return {
    async sendCode(phone, code) {
      codesByPhone.set(phone, code);
      logger.info(`Sign-in code for ${phone}: ${code}`);
    },
    getLastCode: (phone) => codesByPhone.get(phone),
  };
}
