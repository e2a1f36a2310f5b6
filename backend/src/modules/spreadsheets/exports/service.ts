import type { Readable } from 'node:stream';
import createLimit from 'p-limit';
import type { ReadContext } from '../../../db/contexts.ts';
import { runMemberRead } from '../../../db/transactions.ts';
import { isAccountExport, REPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { XLSX_CONTENT_TYPE } from '../../../domain/importFields.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import type { ExportKind, ExportOptions, ExportQuery } from './schemas.ts';
import { defineCustomersSheet } from './customerSheet.ts';
import { defineDeliveriesSheet } from './deliverySheet.ts';
import { defineExpensesSheet } from './expenseSheet.ts';
import { defineInvoicesSheet } from './invoiceSheet.ts';
import { defineLedgerSheet } from './ledgerSheet.ts';
import { definePaymentsSheet } from './paymentSheet.ts';
import { defineProfitSheet } from './profitSheet.ts';
import { defineRoundCashSheet, defineRoundGoodsSheet } from './settlementSheet.ts';
import { defineCostsSheet, defineSuppliersSheet } from './supplierSheets.ts';
import { writeWorkbook } from './workbookWriter.ts';

/** Excel's 1,048,576 rows, less the header. */
export const MAX_EXPORT_ROW_COUNT = 2 ** 20 - 1;

/** Each running export holds a database connection and a share of the process's CPU. */
const limitConcurrentExports = createLimit(2);
const MAX_QUEUED_EXPORT_COUNT = 20;

export function writeExport(
  context: ReadContext,
  kind: ExportKind,
  options: ExportOptions,
): Promise<Readable> {
  const { language } = options;
  switch (kind) {
    case 'customers':
      return writeWorkbook(defineCustomersSheet(context, options), language);
    case 'deliveries':
      return writeWorkbook(defineDeliveriesSheet(context, options), language);
    case 'invoices':
      return writeWorkbook(defineInvoicesSheet(context, options), language);
    case 'payments':
      return writeWorkbook(definePaymentsSheet(context, options), language);
    case 'ledger':
      return writeWorkbook(defineLedgerSheet(context, options), language);
    case 'profit':
      return writeWorkbook(defineProfitSheet(context, options), language);
    case 'suppliers':
      return writeWorkbook(defineSuppliersSheet(context, options), language);
    case 'costs':
      return writeWorkbook(defineCostsSheet(context, options), language);
    case 'expenses':
      return writeWorkbook(defineExpensesSheet(context, options), language);
    case 'round-goods':
      return writeWorkbook(defineRoundGoodsSheet(context, options), language);
    case 'round-cash':
      return writeWorkbook(defineRoundCashSheet(context, options), language);
  }
}

export async function createExport(
  request: MemberRequestContext,
  kind: ExportKind,
  query: ExportQuery,
): Promise<FileResult> {
  for (const flag of REPORT_PERMISSIONS) requirePermission(request.member, flag);
  if (isAccountExport(kind)) requirePermission(request.member, 'manage_accounts');
  await ensureDeliveriesGenerated(request);
  if (limitConcurrentExports.pendingCount >= MAX_QUEUED_EXPORT_COUNT) {
    throw new HttpError(
      503,
      'SERVER_BUSY',
      `${MAX_QUEUED_EXPORT_COUNT} exports are already queued`,
    );
  }
  const options = { ...query, maxRowCount: MAX_EXPORT_ROW_COUNT };
  const content = await limitConcurrentExports(() =>
    runMemberRead(request, (context) => writeExport(context, kind, options)),
  );
  return { contentType: XLSX_CONTENT_TYPE, fileName: `${kind}.xlsx`, content };
}
