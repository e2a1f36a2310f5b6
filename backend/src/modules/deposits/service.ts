import type { MemberReadContext, WriteContext } from '../../db/contexts.ts';
import { indexById } from '../../domain/collections.ts';
import { getDepositChangePaise } from '../../domain/deposits.ts';
import { HttpError } from '../../http/httpError.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { loadEntryNoPage } from '../../http/numberedPages.ts';
import { isRepeatedWrite } from '../ledger/idempotency.ts';
import { addToStoredAmounts } from '../ledger/repository.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import {
  findDepositEntries,
  findDepositsByCustomerId,
  insertDepositEntries,
  selectDepositEntries,
} from './repository.ts';
import type { DepositEntry } from './schemas.ts';

async function filterNewEntries(
  context: WriteContext,
  entries: readonly DepositEntry[],
): Promise<DepositEntry[]> {
  const { businessId } = context;
  const storedById = indexById(
    await findDepositEntries(
      context,
      entries.map((entry) => entry.id),
    ),
  );
  return entries.filter(
    (entry) => !isRepeatedWrite(storedById.get(entry.id), { ...entry, businessId }),
  );
}

async function requireSufficientDeposits(
  context: WriteContext,
  entries: readonly DepositEntry[],
): Promise<void> {
  const deposits = await findDepositsByCustomerId(
    context,
    entries.map((entry) => entry.customerId),
  );
  for (const entry of entries) {
    const depositPaise = deposits.get(entry.customerId) ?? 0;
    const remainingPaise = depositPaise + getDepositChangePaise(entry);
    if (remainingPaise < 0) {
      const message = `amountPaise (${entry.amountPaise}) exceeds depositPaise (${depositPaise})`;
      throw new HttpError(422, 'AMOUNT_EXCEEDS_DEPOSIT', message, { depositPaise });
    }
    deposits.set(entry.customerId, remainingPaise);
  }
}

/** Skips an entry that is already stored or has no amount. Only `applied` touches the ledger. */
export async function recordDepositEntries(
  context: WriteContext,
  entries: readonly DepositEntry[],
): Promise<void> {
  const nonZeroEntries = entries.filter((entry) => entry.amountPaise > 0);
  if (nonZeroEntries.length === 0) return;
  const newEntries = await filterNewEntries(context, nonZeroEntries);
  await requireSufficientDeposits(context, newEntries);

  await insertDepositEntries(context, newEntries);
  await addToStoredAmounts(
    context,
    'depositPaise',
    newEntries.map((entry) => ({ ...entry, amountPaise: getDepositChangePaise(entry) })),
  );
  await postLedgerEntries(
    context,
    newEntries
      .filter((entry) => entry.kind === 'applied')
      .map(({ id, customerId, date, amountPaise }) => ({
        customerId,
        date,
        reason: 'deposit_applied',
        amountPaise: -amountPaise,
        refId: id,
      })),
  );
}

export async function listDepositEntries(
  context: MemberReadContext,
  customerId: string,
  query: PageQuery,
): Promise<Page<DepositEntry>> {
  await requireCustomerInScope(context, customerId);
  const { items, nextCursor } = await loadEntryNoPage(query, (beforeEntryNo, limit) =>
    selectDepositEntries(context, customerId, beforeEntryNo, limit),
  );
  return { items: items.map(({ businessId, entryNo, createdAt, ...entry }) => entry), nextCursor };
}
