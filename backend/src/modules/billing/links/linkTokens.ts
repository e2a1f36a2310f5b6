import { timingSafeEqual } from 'node:crypto';
import dayjs from 'dayjs';
import { parse as parseUuid, stringify as stringifyUuid } from 'uuid';
import type { ServerConfig } from '../../../platform/config.ts';
import { computeHmac } from '../../identity/index.ts';

// A token is signed, not stored: base64url(businessId, invoiceId, expiry) and then its HMAC. It is
// a third of the length of a JWT, which matters in a WhatsApp message.

export const LINK_LIFETIME_DAYS = 60;

const INVOICE_ID_OFFSET = 16;
const EXPIRY_OFFSET = 32;
/** 132 bits. */
const SIGNATURE_LENGTH = 22;
const TOKEN_PATTERN = /^[\w-]{70}$/;

export interface LinkTarget {
  businessId: string;
  invoiceId: string;
}

function computeSignature(config: ServerConfig, payload: string): string {
  return computeHmac(config, 'invoice-link', payload).slice(0, SIGNATURE_LENGTH);
}

export function signLinkToken(
  config: ServerConfig,
  { businessId, invoiceId }: LinkTarget,
  now: Date,
): string {
  const expiry = Buffer.alloc(4);
  expiry.writeUInt32BE(
    dayjs(now)
      .add(LINK_LIFETIME_DAYS * 24, 'hour')
      .unix(),
  );
  const payload = Buffer.concat([parseUuid(businessId), parseUuid(invoiceId), expiry]).toString(
    'base64url',
  );
  return payload + computeSignature(config, payload);
}

/** Returns null if `token` is malformed, forged or expired. */
export function verifyLinkToken(config: ServerConfig, token: string, now: Date): LinkTarget | null {
  if (!TOKEN_PATTERN.test(token)) return null;
  const payload = token.slice(0, -SIGNATURE_LENGTH);
  const expectedToken = payload + computeSignature(config, payload);
  if (!timingSafeEqual(Buffer.from(token), Buffer.from(expectedToken))) return null;

  const bytes = Buffer.from(payload, 'base64url');
  if (dayjs(now).unix() >= bytes.readUInt32BE(EXPIRY_OFFSET)) return null;
  return { businessId: stringifyUuid(bytes), invoiceId: stringifyUuid(bytes, INVOICE_ID_OFFSET) };
}
