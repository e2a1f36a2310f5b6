import type { SQL } from 'drizzle-orm';
import type { WriteContext } from '../../../db/contexts.ts';
import { getMonthStartDate } from '../../../domain/dates.ts';
import { requireDateNotInFuture } from '../../../domain/writes.ts';
import { reserveEntryNo } from '../../ledger/index.ts';
import { catchUpDeliveries, convertAdjustmentsToMarks } from '../../rounds/index.ts';
import type { BillingSelection, FinalizeResult, GenerateResult } from './schemas.ts';
import { deleteDrafts, markDraftsFinal, upsertDrafts } from './writeRepository.ts';

async function prepareMonth(context: WriteContext, month: string): Promise<void> {
  requireDateNotInFuture(context, getMonthStartDate(month));
  await catchUpDeliveries(context);
  // An invoice that release 1.0 voided left its adjustments in force.
  await convertAdjustmentsToMarks(context, month);
}

/**
 * Replaces the selected drafts. A customer with nothing left to bill loses theirs. Without
 * `periodEndDate`, a draft covers every unbilled day, whatever the customer's cycle.
 */
export async function generateInvoices(
  context: WriteContext,
  selection: BillingSelection,
  periodEndDate?: SQL,
): Promise<GenerateResult> {
  await prepareMonth(context, selection.month);
  const ledgerCutoffNo = await reserveEntryNo(context);
  const draftCount = await upsertDrafts(context, selection, ledgerCutoffNo, periodEndDate);
  await deleteDrafts(context, selection, ledgerCutoffNo);
  return { draftCount };
}

/** Only drafts are finalized, so a repeated call finds none and changes nothing. */
export async function finalizeInvoices(
  context: WriteContext,
  selection: BillingSelection,
): Promise<FinalizeResult> {
  await prepareMonth(context, selection.month);
  const ledgerCutoffNo = await reserveEntryNo(context);
  const result = await markDraftsFinal(context, selection, ledgerCutoffNo);
  const emptyDrafts = await deleteDrafts(context, selection);
  return { ...result, changedTotals: [...result.changedTotals, ...emptyDrafts] };
}
