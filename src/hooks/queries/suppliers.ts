import { getMonth } from '@domain/dates';
import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import { getSupplyRows, SUPPLY_TABLES, type SupplyRows } from '../../db/queries/suppliers';
import { compareDatesDescending, mergeHistory } from '../../services/history';
import { useLocalQuery } from '../useLocalQuery';
import { useServerQuery } from '../useServerQuery';
import { usePermission } from '../useSession';

export type { SupplyRows };
export type SupplierBalance = ResponseBody<'/suppliers/balances'>['items'][number];
export type SupplierStatementEntry = ResponseBody<'/suppliers/{id}/statement'>['items'][number];

export function useSupplyRows(): UseQueryResult<SupplyRows> {
  return useLocalQuery(['supplyRows'], getSupplyRows, { tables: SUPPLY_TABLES });
}

/** Never loads without `manage_accounts`. */
export function useSupplierBalances(): UseQueryResult<SupplierBalance[]> {
  return useServerQuery(
    ['supplierBalances'],
    async (api) => (await api.get('/suppliers/balances')).items,
    { enabled: usePermission('manage_accounts') },
  );
}

function listLocalEntries(rows: SupplyRows, supplierId: string): SupplierStatementEntry[] {
  return [
    ...rows.purchases.map((purchase) => ({ ...purchase, amountPaise: null, note: null })),
    ...rows.entries.map((entry) => ({ ...entry, lines: [] })),
  ]
    .filter((entry) => entry.supplierId === supplierId)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

/** Without `manage_accounts`, lists the phone's purchases of any month, without amounts. */
export function useSupplierStatement(
  rows: SupplyRows,
  supplierId: string,
  month: string,
): { query: UseQueryResult; entries: SupplierStatementEntry[] } {
  const canViewAmounts = usePermission('manage_accounts');
  const query = useServerQuery(
    ['supplierStatement', supplierId, month],
    (api) => api.get('/suppliers/{id}/statement', { path: { id: supplierId }, query: { month } }),
    { enabled: canViewAmounts },
  );
  const localEntries = listLocalEntries(rows, supplierId);
  if (!canViewAmounts) return { query, entries: localEntries.sort(compareDatesDescending) };

  const monthEntries = localEntries.filter((entry) => getMonth(entry.date) === month);
  const reversedIds = monthEntries.flatMap(({ id, isReversed }) => (isReversed ? id : []));
  const entries = mergeHistory(monthEntries, query.data?.items ?? [], { prefersServer: true }).map(
    (entry) => (reversedIds.includes(entry.id) ? { ...entry, isReversed: true } : entry),
  );
  return { query, entries: entries.sort(compareDatesDescending) };
}
