import type { MemberReadContext } from '../../db/contexts.ts';
import type { DepositEntry } from '../../domain/depositEntry.ts';
import type { ReturnableTxn } from '../../domain/returnableTxn.ts';
import {
  loadEntryNoPage,
  loadEntryPage,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import {
  selectContainerActivity,
  selectDepositEntries,
  selectReturnableTxns,
} from './holdingsRepository.ts';
import { selectLedgerEntries } from './statementRepository.ts';
import type { LedgerPage } from './statementSchemas.ts';

export async function listLedgerEntries(
  context: MemberReadContext,
  customerId: string,
  query: PageQuery,
): Promise<LedgerPage> {
  const { balancePaise } = await requireCustomerInScope(context, customerId);
  const page = await loadEntryPage(query, (bounds) =>
    selectLedgerEntries(context, customerId, bounds),
  );
  return { ...page, balancePaise };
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
  return {
    items: items.map(
      ({ businessId, entryNo, createdAt, mode, recordedBy, syncVersion, ...entry }) => entry,
    ),
    nextCursor,
  };
}

export async function listReturnableTxns(
  context: MemberReadContext,
  customerId: string,
  query: PageQuery,
): Promise<Page<ReturnableTxn>> {
  await requireCustomerInScope(context, customerId);
  return loadEntryPage(query, (bounds) => selectReturnableTxns(context, customerId, bounds));
}

export async function listContainerHolders(
  context: MemberReadContext,
): Promise<{ items: { customerId: string; lastDate: string | null }[] }> {
  return { items: await selectContainerActivity(context) };
}
