import { requireRow } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { suppliers } from '../../db/schema/index.ts';
import { getMonthEndDate, getMonthStartDate } from '../../domain/dates.ts';
import { selectSupplierStatement, sumSupplierBalances } from './supplierRepository.ts';
import type { SupplierBalance, SupplierStatementEntry } from './supplierSchemas.ts';

export async function listSupplierBalances(
  context: ReadContext,
): Promise<{ items: SupplierBalance[] }> {
  return { items: await sumSupplierBalances(context) };
}

export async function getSupplierStatement(
  context: ReadContext,
  supplierId: string,
  month: string,
): Promise<{ items: SupplierStatementEntry[] }> {
  await requireRow(context, suppliers, supplierId);
  const range = { fromDate: getMonthStartDate(month), toDate: getMonthEndDate(month) };
  return { items: await selectSupplierStatement(context, supplierId, range) };
}
