import type { devices } from '../db/schema/accounts.ts';

export interface CodeSender {
  /** Resolves once the code has been handed over for delivery to the 10-digit `phone`. */
  sendCode: (phone: string, code: string) => Promise<void>;
}

export type DeviceDetails = Omit<typeof devices.$inferSelect, 'token'>;

export interface PushGateway {
  registerDevice: (token: string, device: DeviceDetails) => Promise<void>;
  /** Rejects if the message was not accepted, so that the calling job is retried. */
  send: (memberIds: string[], title: string, body: string) => Promise<void>;
}
