import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { WriteContext } from '../../../db/contexts.ts';
import { splitIntoBatches, sumBy } from '../../../domain/collections.ts';
import { getMonthStartDate } from '../../../domain/dates.ts';
import { toInvoiceSeller } from '../../../domain/invoiceSnapshot.ts';
import { requireDateNotInFuture } from '../../../domain/writes.ts';
import { getBusiness, updateBusiness } from '../../identity/index.ts';
import { reserveEntryNo } from '../../ledger/index.ts';
import { catchUpDeliveries, convertAdjustmentsToMarks } from '../../rounds/index.ts';
import { calculateInvoiceBatches, INVOICE_BATCH_SIZE } from './calculateInvoices.ts';
import { findCurrentDrafts } from './draftRepository.ts';
import { buildDraftEndDate, buildPeriodEndDate, hasDraft } from './expressions.ts';
import type { BillingSelection, ChangedTotal, FinalizeResult, GenerateResult } from './schemas.ts';
import {
  deleteDrafts,
  finalizeCurrentDrafts,
  finalizeRecalculatedDrafts,
  upsertDrafts,
  type InvoiceNumber,
  type SharedColumns,
} from './writeRepository.ts';

async function prepareMonth(context: WriteContext, month: string): Promise<SharedColumns> {
  requireDateNotInFuture(context, getMonthStartDate(month));
  await catchUpDeliveries(context);
  // An invoice that release 1.0 voided left its adjustments in force.
  await convertAdjustmentsToMarks(context, month);
  const [business, ledgerCutoffNo] = await Promise.all([
    getBusiness(context),
    reserveEntryNo(context),
  ]);
  return { month, seller: toInvoiceSeller(business), ledgerCutoffNo };
}

/**
 * Replaces the selected drafts. A customer with nothing left to bill loses theirs. By default a
 * draft covers every unbilled day, whatever the customer's cycle.
 */
export async function generateInvoices(
  context: WriteContext,
  selection: BillingSelection,
  periodEndDate: SQL = buildPeriodEndDate(selection.month, context.today),
): Promise<GenerateResult> {
  const columns = await prepareMonth(context, selection.month);
  const writes: Promise<unknown>[] = [];
  let draftCount = 0;
  for await (const drafts of calculateInvoiceBatches(context, selection, { periodEndDate })) {
    writes.push(upsertDrafts(context, columns, drafts));
    draftCount += drafts.length;
  }
  await Promise.all(writes);
  await deleteDrafts(context, selection, columns.ledgerCutoffNo);
  return { draftCount };
}

/** Numbers the drafts in their order, and passes each batch to `finalizeBatch`. */
async function numberAndFinalize<Draft extends { subtotalPaise: number }>(
  context: WriteContext,
  month: string,
  batches: Iterable<Draft[]> | AsyncIterable<Draft[]>,
  finalizeBatch: (invoices: (Draft & InvoiceNumber)[]) => Promise<ChangedTotal[]>,
): Promise<FinalizeResult> {
  const { invoicePrefix, nextInvoiceNo } = await getBusiness(context);
  const numberPrefix = `${invoicePrefix}-${month.slice(2).replace('-', '')}-`;
  let finalizedCount = 0;
  let billedPaise = 0;
  const writes: Promise<ChangedTotal[]>[] = [];
  for await (const drafts of batches) {
    const invoices = drafts.map((draft, index) => {
      const sequenceNo = nextInvoiceNo + finalizedCount + index;
      return { sequenceNo, number: numberPrefix + String(sequenceNo).padStart(4, '0'), ...draft };
    });
    writes.push(finalizeBatch(invoices));
    finalizedCount += invoices.length;
    billedPaise += sumBy(invoices, (invoice) => invoice.subtotalPaise);
  }
  const changedTotals = (await Promise.all(writes)).flat();
  await updateBusiness(context, { nextInvoiceNo: nextInvoiceNo + finalizedCount });
  return { finalizedCount, billedPaise, changedTotals };
}

/** Only drafts are finalized, so a repeated call finds none and changes nothing. */
export async function finalizeInvoices(
  context: WriteContext,
  selection: BillingSelection,
): Promise<FinalizeResult> {
  const { month } = selection;
  const columns = await prepareMonth(context, month);
  const batches = calculateInvoiceBatches(context, selection, {
    periodEndDate: buildDraftEndDate(month, context.today),
    condition: hasDraft(context.businessId, month),
  });
  const result = await numberAndFinalize(context, month, batches, (invoices) =>
    finalizeRecalculatedDrafts(context, columns, invoices),
  );
  const emptyDrafts = await deleteDrafts(context, selection);
  return { ...result, changedTotals: [...result.changedTotals, ...emptyDrafts] };
}

/**
 * `finalizeInvoices`, without the recalculation if nothing was written since Generate. It must be
 * its transaction's first write.
 */
export async function finalizeGeneratedInvoices(
  context: WriteContext,
  selection: BillingSelection,
): Promise<FinalizeResult> {
  const { month, customerIds } = selection;
  const drafts = await findCurrentDrafts(context, {
    month,
    condition: customerIds && isAnyOf(sql`customers.id`, customerIds),
    version: sql`${context.syncVersion - 1}::bigint`,
  });
  if (!drafts?.length) return finalizeInvoices(context, selection);
  return numberAndFinalize(
    context,
    month,
    splitIntoBatches(drafts, INVOICE_BATCH_SIZE),
    (invoices) => finalizeCurrentDrafts(context, invoices),
  );
}
