import { sql, type SQL } from 'drizzle-orm';
import { isEffect, type Change } from '../domain/changes.ts';
import { affectsMonthlyAmounts, setsMonthlyRate } from '../domain/unbilled.ts';
import type { ReadContext, WriteContext } from './contexts.ts';
import { resyncCustomers } from './customerResync.ts';

/** One lookup in a partial index. It spares a business without monthly rates all their work. */
export function hasMonthlyRates(businessId: string | SQL): SQL {
  return sql`exists (
    select from price_versions as rated
    where rated.business_id = ${businessId} and rated.monthly_price_paise is not null)`;
}

/** Runs `hasMonthlyRates`, so that a large statement can leave their SQL out. */
export async function checkMonthlyRates({
  transaction,
  businessId,
}: ReadContext): Promise<boolean> {
  const { rows } = await transaction.execute(sql`select where ${hasMonthlyRates(businessId)}`);
  return rows.length > 0;
}

/** Returns undefined for every customer. */
function listAffectedCustomerIds(change: Change): readonly string[] | undefined {
  if (change.kind === 'reconcile')
    return 'routeId' in change.filter ? [] : change.filter.customerIds;
  if (!isEffect(change) || change.table !== 'priceVersions') return [];
  const customerId = change.kind === 'put' && change.row.customerId;
  return typeof customerId === 'string' ? [customerId] : undefined;
}

/** A monthly rate adds to the unbilled amounts on each new day, with or without a delivery. */
export function resyncMonthlyAmounts(
  context: WriteContext,
  customerIds?: readonly string[],
): Promise<void> {
  return resyncCustomers(context, customerIds, hasMonthlyRates(context.businessId));
}

/** Call before saving `changes`, which may remove the business's last monthly rate. */
export async function resyncChangedMonthlyAmounts(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  const effects = changes.filter(isEffect).filter(affectsMonthlyAmounts);
  if (effects.length === 0) return;
  const idLists = changes.map(listAffectedCustomerIds).filter((ids) => ids?.length !== 0);
  const customerIds =
    idLists.length > 0 && idLists.every((ids) => ids !== undefined) ? idLists.flat() : undefined;
  if (effects.some(setsMonthlyRate)) await resyncCustomers(context, customerIds);
  else await resyncMonthlyAmounts(context, customerIds);
}
