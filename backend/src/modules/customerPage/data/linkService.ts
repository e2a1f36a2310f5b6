import type { MemberReadContext, MemberWriteContext, ReadContext } from '../../../db/contexts.ts';
import type { Queryable } from '../../../db/database.ts';
import type { Customer } from '../../../domain/customer.ts';
import { addDays, getBusinessDate } from '../../../domain/dates.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import { createNotFoundError } from '../../../domain/writes.ts';
import type { ServerConfig } from '../../../platform/config.ts';
import { buildPageUrl, decodeCustomerId, isCurrentToken } from '../../billing/index.ts';
import { requireCustomerInScope } from '../../customers/index.ts';
import { getCustomer } from './accountRepository.ts';
import { findClosedAt, findLink, saveRevocation, type LinkRecord } from './linkRepository.ts';

/** A link works for this many days after its account is closed and settled. */
export const CLOSED_LINK_DAY_COUNT = 90;

export interface PageAccount {
  business: LinkRecord['business'];
  customer: Customer;
  /** The last date on which the link works. Null until the account is closed and settled. */
  endDate: string | null;
}

export async function getCustomerLink(
  context: MemberReadContext,
  config: ServerConfig,
  customerId: string,
): Promise<{ url: string }> {
  await requireCustomerInScope(context, customerId);
  const link = await findLink(context.transaction, customerId);
  if (!link) throw createNotFoundError('customers', customerId);
  return { url: buildPageUrl(config, link.customer) };
}

export async function revokeCustomerLink(
  context: MemberWriteContext,
  config: ServerConfig,
  customerId: string,
): Promise<{ url: string }> {
  requirePermission(context.member, 'manage_customers');
  await requireCustomerInScope(context, customerId);
  await saveRevocation(context, customerId);
  return getCustomerLink(context, config, customerId);
}

/** Returns null if `token` is malformed, forged or replaced. */
export async function verifyCustomerToken(
  database: Queryable,
  config: ServerConfig,
  token: string,
): Promise<LinkRecord | null> {
  const customerId = decodeCustomerId(token);
  const link = customerId && (await findLink(database, customerId));
  return link && isCurrentToken(config, token, link.customer) ? link : null;
}

async function findEndDate(context: ReadContext, customer: Customer): Promise<string | null> {
  const { active, balancePaise, unbilledPaise, depositPaise } = customer;
  if (active || balancePaise || unbilledPaise || depositPaise) return null;
  const closedAt = await findClosedAt(context, customer.id);
  return closedAt && addDays(getBusinessDate(closedAt), CLOSED_LINK_DAY_COUNT);
}

/** Returns null once the link has ended. */
export async function loadAccount(
  context: MemberReadContext,
  link: LinkRecord,
): Promise<PageAccount | null> {
  const customer = await getCustomer(context, link.customer.id);
  const endDate = await findEndDate(context, customer);
  if (endDate !== null && endDate < context.today) return null;
  return { business: link.business, customer, endDate };
}
