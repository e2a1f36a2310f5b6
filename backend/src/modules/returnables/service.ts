import { insertRows } from '../../db/bulk.ts';
import { findRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { returnableTxns } from '../../db/schema/index.ts';
import { groupBy } from '../../domain/collections.ts';
import { exceedsHeldCount, getHeldCount, getHeldCountChange } from '../../domain/containers.ts';
import type { Payload } from '../../domain/payloads.ts';
import type { ReturnableTxn } from '../../domain/rows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { loadEntryPage } from '../../http/entryPages.ts';
import { HttpError } from '../../http/httpError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { isRepeatedWrite } from '../ledger/idempotency.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { addToHeldCounts, selectReturnableTxns } from './repository.ts';

export type NewReturnableTxn = Omit<ReturnableTxn, 'createdAt'> & { deliveryId: string | null };

/** Appends the transactions and updates the stored held counts, without checking them. */
export async function postReturnableTxns(
  context: WriteContext,
  txns: readonly NewReturnableTxn[],
): Promise<void> {
  const rows = txns.map((txn) => ({
    ...txn,
    businessId: context.businessId,
    createdAt: context.now,
    syncVersion: txn.deliveryId ? null : context.syncVersion,
  }));
  await insertRows(context.transaction, returnableTxns, rows);
  for (const [type, typeTxns] of groupBy(txns, (txn) => txn.type)) {
    const changes = typeTxns.map((txn) => ({
      customerId: txn.customerId,
      count: getHeldCountChange(txn),
    }));
    await addToHeldCounts(context, type, changes);
  }
}

export async function recordReturnableTxn(
  context: MemberWriteContext,
  { chargePaise, ...txn }: Payload<'returnableTxn'>,
): Promise<void> {
  const { id, customerId, type, date } = txn;
  const heldCount = getHeldCount(await requireCustomerInScope(context, customerId), type);
  if (isRepeatedWrite(await findRow(context, returnableTxns, id), txn)) return;
  requireDateNotInFuture(context, date);
  if (exceedsHeldCount(txn, heldCount)) {
    const message = `returned (${txn.returned}) plus lost (${txn.lost}) exceeds heldCount (${heldCount})`;
    throw new HttpError(422, 'RETURN_EXCEEDS_HELD', message, { heldCount, type });
  }
  await postReturnableTxns(context, [{ ...txn, deliveryId: null }]);
  if (chargePaise > 0) {
    await postLedgerEntries(context, [
      { customerId, date, reason: 'lost_container', amountPaise: chargePaise, refId: id },
    ]);
  }
}

export async function applyReturnableTxnItem(
  context: MemberWriteContext,
  txn: Payload<'returnableTxn'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, ['mark_deliveries', 'manage_customers']);
  if (txn.chargePaise > 0) requirePermission(context.member, 'manage_payments');
  await recordReturnableTxn(context, txn);
  return 'applied';
}

export async function listReturnableTxns(
  context: MemberReadContext,
  customerId: string,
  query: PageQuery,
): Promise<Page<ReturnableTxn>> {
  await requireCustomerInScope(context, customerId);
  return loadEntryPage(query, (bounds) => selectReturnableTxns(context, customerId, bounds));
}
