import { timingSafeEqual } from 'node:crypto';
import { sql, type SQL } from 'drizzle-orm';
import { parse as parseUuid } from 'uuid';
import { hasPermission, type MemberAccess } from '../../../domain/permissions.ts';
import type { ServerConfig } from '../../../platform/config.ts';
import { computeHmac } from '../../identity/index.ts';

// The token of a customer's page is signed, not stored: base64url(customerId) and then the HMAC of
// that id and the link's version.

/** The length of the encoded id, and of the 132-bit signature. */
const PART_LENGTH = 22;
const TOKEN_PATTERN = /^[\w-]{44}$/;

/**
 * For a row of the unaliased `customers` table. A backup lacks the later revocations, so a restore
 * changes the version of every link.
 */
export const LINK_VERSION = sql<string>`concat_ws('.',
  (select restore_version from businesses as issuer where issuer.id = customers.business_id),
  coalesce((select revocation_count from customer_links where customer_id = customers.id), 0))`;

export const PAGE_OPENED_DATE = sql<string | null>`(
  select opened_date from customer_links where customer_id = customers.id)`;

export type VersionedCustomer = { id: string; linkVersion: string };

function signCustomerToken(config: ServerConfig, { id, linkVersion }: VersionedCustomer): string {
  const signature = computeHmac(config, 'customer-link', `${id}:${linkVersion}`);
  return Buffer.from(parseUuid(id)).toString('base64url') + signature.slice(0, PART_LENGTH);
}

/** Returns the unverified customer id as 32 hexadecimal digits, or null if `token` is malformed. */
export function decodeCustomerId(token: string): string | null {
  if (!TOKEN_PATTERN.test(token)) return null;
  return Buffer.from(token.slice(0, PART_LENGTH), 'base64url').toString('hex');
}

/** `token` must have passed `decodeCustomerId`. */
export function isCurrentToken(
  config: ServerConfig,
  token: string,
  customer: VersionedCustomer,
): boolean {
  return timingSafeEqual(Buffer.from(token), Buffer.from(signCustomerToken(config, customer)));
}

export function getPagePath(token: string): string {
  return `/c/${token}`;
}

export function buildPageUrl(config: ServerConfig, customer: VersionedCustomer): string {
  return config.PUBLIC_URL + getPagePath(signCustomerToken(config, customer));
}

/** The columns that `addPageUrl` reads. A member without `view_billing` gets none. */
export function selectLinkColumns(member: MemberAccess): Record<string, SQL> {
  if (!hasPermission(member, 'view_billing')) return {};
  return { linkVersion: LINK_VERSION, pageOpenedDate: PAGE_OPENED_DATE };
}

export function addPageUrl(
  config: ServerConfig,
  { linkVersion, ...customer }: { id: string; linkVersion?: string },
): object {
  const { id } = customer;
  return { ...customer, pageUrl: linkVersion ? buildPageUrl(config, { id, linkVersion }) : null };
}
