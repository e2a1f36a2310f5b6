import type { WriteContext } from '../../db/contexts.ts';
import { indexById, sumBy } from '../../domain/collections.ts';
import { getMonthStartDate } from '../../domain/dates.ts';
import { catchUpDeliveries } from '../deliveries/generationService.ts';
import { reserveEntryNo } from '../ledger/repository.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import { lockPeriods } from './lockRepository.ts';
import type { BillingSelection, FinalizeResult, GenerateResult } from './schemas.ts';
import {
  deleteDrafts,
  type FinalizedInvoice,
  findDraftTotals,
  markDraftsFinal,
  upsertDrafts,
} from './writeRepository.ts';

async function prepareMonth(context: WriteContext, month: string): Promise<void> {
  requireDateNotInFuture(context, getMonthStartDate(month));
  await catchUpDeliveries(context);
}

/** Replaces the selected drafts. A customer with nothing left to bill loses theirs. */
export async function generateInvoices(
  context: WriteContext,
  selection: BillingSelection,
): Promise<GenerateResult> {
  await prepareMonth(context, selection.month);
  const ledgerCutoffNo = await reserveEntryNo(context);
  const draftCount = await upsertDrafts(context, selection, ledgerCutoffNo);
  await deleteDrafts(context, selection, ledgerCutoffNo);
  return { draftCount };
}

/** Makes the draft of each of `customerIds` final, debits its subtotal and locks its period. */
export async function issueInvoices(
  context: WriteContext,
  selection: Required<BillingSelection>,
): Promise<FinalizedInvoice[]> {
  const ledgerCutoffNo = await reserveEntryNo(context);
  const invoices = await markDraftsFinal(context, selection, ledgerCutoffNo);
  await deleteDrafts(context, selection);
  await lockPeriods(context, invoices);
  await postLedgerEntries(
    context,
    invoices.map(({ id, customerId, subtotalPaise }) => ({
      customerId,
      date: context.today,
      reason: 'invoice',
      amountPaise: subtotalPaise,
      refId: id,
    })),
  );
  return invoices;
}

/** Only drafts are finalized, so a repeated call finds none and changes nothing. */
export async function finalizeInvoices(
  context: WriteContext,
  selection: BillingSelection,
): Promise<FinalizeResult> {
  await prepareMonth(context, selection.month);
  const drafts = await findDraftTotals(context, selection);
  const customerIds = drafts.map((draft) => draft.customerId);
  const invoices = await issueInvoices(context, { month: selection.month, customerIds });

  const invoicesById = indexById(invoices);
  return {
    finalizedCount: invoices.length,
    billedPaise: sumBy(invoices, (invoice) => invoice.subtotalPaise),
    changedTotals: drafts
      .map((draft) => ({
        ...draft,
        totalPaise: invoicesById.get(draft.invoiceId)?.totalPaise ?? null,
      }))
      .filter((change) => change.totalPaise !== change.draftTotalPaise),
  };
}
