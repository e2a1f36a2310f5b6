import type { MemberReadContext } from '../../db/contexts.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { loadEntryNoPage } from '../../http/numberedPages.ts';
import type { LedgerPage } from './schemas.ts';
import { selectLedgerEntries } from './statementRepository.ts';

export async function listLedgerEntries(
  context: MemberReadContext,
  customerId: string,
  query: PageQuery,
): Promise<LedgerPage> {
  const { balancePaise } = await requireCustomerInScope(context, customerId);
  const { items, nextCursor } = await loadEntryNoPage(query, (beforeEntryNo, limit) =>
    selectLedgerEntries(context, customerId, beforeEntryNo, limit),
  );
  return { items: items.map(({ entryNo, ...entry }) => entry), nextCursor, balancePaise };
}
