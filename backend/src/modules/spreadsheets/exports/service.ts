import type { ReadContext } from '../../../db/contexts.ts';
import { isAccountExport, REPORT_PERMISSIONS } from '../../../domain/dataAccess.ts';
import { XLSX_CONTENT_TYPE } from '../../../domain/importFields.ts';
import { requirePermission } from '../../../domain/permissions.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { runWorkerRead } from '../../../http/workerTransactions.ts';
import { createTemporaryFile, fillTemporaryFile } from '../../../runtime/temporaryFile.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { defineCustomersSheet } from './customerSheet.ts';
import { defineDeliveriesSheet } from './deliverySheet.ts';
import { defineExpensesSheet } from './expenseSheet.ts';
import { defineInvoicesSheet } from './invoiceSheet.ts';
import { defineLedgerSheet } from './ledgerSheet.ts';
import { definePaymentsSheet } from './paymentSheet.ts';
import { defineProfitSheet } from './profitSheet.ts';
import type { ExportKind, ExportOptions, ExportQuery } from './schemas.ts';
import { defineRoundCashSheet, defineRoundGoodsSheet } from './settlementSheet.ts';
import { defineCostsSheet, defineSuppliersSheet } from './supplierSheets.ts';
import { streamWorkbook } from './workbookWriter.ts';

/** Excel's 1,048,576 rows, less the header. */
export const MAX_EXPORT_ROW_COUNT = 2 ** 20 - 1;

function streamExport(
  context: ReadContext,
  kind: ExportKind,
  options: ExportOptions,
): ReadableStream<Uint8Array> {
  const { language } = options;
  switch (kind) {
    case 'customers':
      return streamWorkbook(defineCustomersSheet(context, options), language);
    case 'deliveries':
      return streamWorkbook(defineDeliveriesSheet(context, options), language);
    case 'invoices':
      return streamWorkbook(defineInvoicesSheet(context, options), language);
    case 'payments':
      return streamWorkbook(definePaymentsSheet(context, options), language);
    case 'ledger':
      return streamWorkbook(defineLedgerSheet(context, options), language);
    case 'profit':
      return streamWorkbook(defineProfitSheet(context, options), language);
    case 'suppliers':
      return streamWorkbook(defineSuppliersSheet(context, options), language);
    case 'costs':
      return streamWorkbook(defineCostsSheet(context, options), language);
    case 'expenses':
      return streamWorkbook(defineExpensesSheet(context, options), language);
    case 'round-goods':
      return streamWorkbook(defineRoundGoodsSheet(context, options), language);
    case 'round-cash':
      return streamWorkbook(defineRoundCashSheet(context, options), language);
  }
}

/** Runs in a worker thread. */
export function writeExport(
  context: ReadContext,
  kind: ExportKind,
  options: ExportOptions,
  path: string,
): Promise<void> {
  return fillTemporaryFile(path, streamExport(context, kind, options));
}

export async function createExport(
  request: MemberRequestContext,
  kind: ExportKind,
  query: ExportQuery,
): Promise<FileResult> {
  for (const flag of REPORT_PERMISSIONS) requirePermission(request.member, flag);
  if (isAccountExport(kind)) requirePermission(request.member, 'manage_accounts');
  await ensureDeliveriesGenerated(request);
  const options = { ...query, maxRowCount: MAX_EXPORT_ROW_COUNT };
  const task = { moduleUrl: import.meta.url, run: writeExport };
  const content = await createTemporaryFile((path) =>
    runWorkerRead(request, task, kind, options, path),
  );
  return { contentType: XLSX_CONTENT_TYPE, fileName: `${kind}.xlsx`, content };
}
