import type { SQL } from 'drizzle-orm';
import type { WriteContext } from '../../../db/contexts.ts';
import { sumBy } from '../../../domain/collections.ts';
import { getMonthStartDate } from '../../../domain/dates.ts';
import { toInvoiceSeller } from '../../../domain/invoiceSnapshot.ts';
import { requireDateNotInFuture } from '../../../domain/writes.ts';
import { getBusiness, updateBusiness } from '../../identity/index.ts';
import { reserveEntryNo } from '../../ledger/index.ts';
import { catchUpDeliveries, convertAdjustmentsToMarks } from '../../rounds/index.ts';
import { calculateInvoiceBatches } from './calculateInvoices.ts';
import { buildDraftEndDate, buildPeriodEndDate, hasDraft } from './expressions.ts';
import type { BillingSelection, ChangedTotal, FinalizeResult, GenerateResult } from './schemas.ts';
import {
  deleteDrafts,
  markDraftsFinal,
  upsertDrafts,
  type SharedColumns,
} from './writeRepository.ts';

async function prepareMonth(context: WriteContext, month: string): Promise<SharedColumns> {
  requireDateNotInFuture(context, getMonthStartDate(month));
  await catchUpDeliveries(context);
  // An invoice that release 1.0 voided left its adjustments in force.
  await convertAdjustmentsToMarks(context, month);
  const seller = toInvoiceSeller(await getBusiness(context));
  return { month, seller, ledgerCutoffNo: await reserveEntryNo(context) };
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
  let draftCount = 0;
  for await (const drafts of calculateInvoiceBatches(context, selection, { periodEndDate })) {
    await upsertDrafts(context, columns, drafts);
    draftCount += drafts.length;
  }
  await deleteDrafts(context, selection, columns.ledgerCutoffNo);
  return { draftCount };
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
  const { invoicePrefix, nextInvoiceNo } = await getBusiness(context);
  const numberPrefix = `${invoicePrefix}-${month.slice(2).replace('-', '')}-`;
  const changedTotals: ChangedTotal[] = [];
  let finalizedCount = 0;
  let billedPaise = 0;
  for await (const drafts of batches) {
    const invoices = drafts.map((draft, index) => {
      const sequenceNo = nextInvoiceNo + finalizedCount + index;
      return { sequenceNo, number: numberPrefix + String(sequenceNo).padStart(4, '0'), ...draft };
    });
    changedTotals.push(...(await markDraftsFinal(context, columns, invoices)));
    finalizedCount += invoices.length;
    billedPaise += sumBy(invoices, (invoice) => invoice.subtotalPaise);
  }
  await updateBusiness(context, { nextInvoiceNo: nextInvoiceNo + finalizedCount });
  const emptyDrafts = await deleteDrafts(context, selection);
  return { finalizedCount, billedPaise, changedTotals: [...changedTotals, ...emptyDrafts] };
}
