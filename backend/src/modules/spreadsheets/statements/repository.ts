import { and, eq, gte, or } from 'drizzle-orm';
import { insertRows, isAnyOf, upsertRows } from '../../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { creditLinks, customers, ignoredPayers, payments } from '../../../db/schema/index.ts';
import { addDays, getEarlierDate } from '../../../domain/dates.ts';
import { getReferenceKey, type StoredRows, type CreditLink } from './matching/storedRows.ts';
import { MAX_DAY_OFFSET } from './matching/paymentPool.ts';
import type { Statement } from './reading/readStatement.ts';

/** The payments that are dated near or after `credits`, and any older one that a row refers to. */
function listPayments(
  { transaction, businessId, today }: ReadContext,
  { credits, debits }: Statement,
): Promise<StoredRows['payments']> {
  const { id, customerId, amountPaise, date, mode, referenceKey, reversalReason } = payments;
  const firstDate = credits.map((credit) => credit.date).reduce(getEarlierDate, today);
  const referenceKeys = [...credits, ...debits].flatMap((row) => getReferenceKey(row) ?? []);
  return transaction
    .select({ id, customerId, amountPaise, date, mode, referenceKey, reversalReason })
    .from(payments)
    .where(
      and(
        eq(payments.businessId, businessId),
        or(gte(date, addDays(firstDate, -MAX_DAY_OFFSET)), isAnyOf(referenceKey, referenceKeys)),
      ),
    )
    .orderBy(payments.entryNo);
}

function listLinks({ transaction, businessId }: ReadContext): Promise<StoredRows['links']> {
  const { paymentId, creditHash, keyKind, payerHash, isConfirmed } = creditLinks;
  const { customerId, reversalReason } = payments;
  return transaction
    .select({ paymentId, creditHash, keyKind, payerHash, isConfirmed, customerId, reversalReason })
    .from(creditLinks)
    .innerJoin(payments, eq(payments.id, paymentId))
    .where(eq(creditLinks.businessId, businessId))
    .orderBy(creditLinks.entryNo);
}

export async function loadStoredRows(
  context: ReadContext,
  statement: Statement,
): Promise<StoredRows> {
  const { transaction, businessId } = context;
  const { id, name, phone, balancePaise } = customers;
  const ignoredRows = await transaction
    .select()
    .from(ignoredPayers)
    .where(eq(ignoredPayers.businessId, businessId));
  return {
    customers: await transaction
      .select({ id, name, phone, balancePaise })
      .from(customers)
      .where(eq(customers.businessId, businessId))
      .orderBy(id),
    payments: await listPayments(context, statement),
    pendingClaims: await listSyncedRows(context, 'paymentClaims', { status: 'pending' }),
    links: await listLinks(context),
    ignoredHashes: new Set(ignoredRows.map(({ hash }) => hash)),
  };
}

export function insertLinks(
  { transaction, businessId, now }: WriteContext,
  links: readonly CreditLink[],
): Promise<void> {
  return insertRows(
    transaction,
    creditLinks,
    ['businessId', 'createdAt', 'paymentId', 'creditHash', 'keyKind', 'payerHash', 'isConfirmed'],
    links.map((link) => ({ ...link, businessId, createdAt: now })),
  );
}

export function insertIgnoredHashes(
  { transaction, businessId }: WriteContext,
  hashes: ReadonlySet<string>,
): Promise<void> {
  const keys = ['businessId', 'hash'] as const;
  const rows = [...hashes].map((hash) => ({ businessId, hash }));
  return upsertRows(transaction, ignoredPayers, keys, rows, keys);
}

export async function deleteIgnoredHashes(
  { transaction, businessId }: WriteContext,
  hashes: readonly string[],
): Promise<void> {
  await transaction
    .delete(ignoredPayers)
    .where(and(eq(ignoredPayers.businessId, businessId), isAnyOf(ignoredPayers.hash, hashes)));
}

/** The links stay, so that their credits are still known as recorded. */
export async function clearPayerHashes(
  { transaction, businessId }: WriteContext,
  hashes: readonly string[],
): Promise<void> {
  await transaction
    .update(creditLinks)
    .set({ payerHash: null })
    .where(and(eq(creditLinks.businessId, businessId), isAnyOf(creditLinks.payerHash, hashes)));
}
