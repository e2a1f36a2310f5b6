import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { groupBy, indexById } from '../../../domain/collections.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { LEDGER_KIND_BY_REASON, REVERSAL_REASONS } from '../../../domain/ledgerEntry.ts';
import { canAccessRoute } from '../../../domain/permissions.ts';
import { loadOffsetPage, type Page } from '../../../http/pagination.ts';
import {
  findDailyCorrections,
  findDailyQuantities,
  findPreviousDueRows,
  type PreviousDueRow,
} from './detailRepository.ts';
import { findInvoiceRecords, selectInvoiceIds, type InvoiceRecord } from './readRepository.ts';
import type { Invoice, InvoiceDetail, InvoiceListQuery, PreviousDueEntry } from './schemas.ts';
import { calculateSettledAmounts } from './settlement.ts';

function toInvoice(record: InvoiceRecord): Invoice {
  const {
    businessId,
    sequenceNo,
    calculatedVersion,
    isCurrent,
    finalizedVersion,
    ledgerCutoffNo,
    seller,
    buyer,
    dailyQuantities,
    depositPaise,
    bottleCount,
    canCount,
    crateCount,
    currentUpiId,
    settlement,
    ...invoice
  } = record;
  return {
    ...invoice,
    ...calculateSettledAmounts(invoice, settlement),
    createdAt: record.createdAt.toISOString(),
  };
}

/** Omits an entry together with its reversal: a corrected typing mistake is not the customer's concern. */
function toPreviousDueEntries(rows: readonly PreviousDueRow[]): PreviousDueEntry[] {
  return [...groupBy(rows, (row) => `${LEDGER_KIND_BY_REASON[row.reason]}:${row.refId}`).values()]
    .filter(([, secondRow]) => !REVERSAL_REASONS.some((reason) => reason === secondRow?.reason))
    .flat()
    .map(({ invoiceId, refId, ...entry }) => entry);
}

async function loadRecordsInOrder(
  context: ReadContext,
  ids: readonly string[],
): Promise<InvoiceRecord[]> {
  const recordsById = indexById(await findInvoiceRecords(context, ids));
  return ids.flatMap((id) => recordsById.get(id) ?? []);
}

/** Returns the business's invoices in the order of `ids`. The caller checks the member's scope. */
export async function loadInvoices(
  context: ReadContext,
  ids: readonly string[],
): Promise<Invoice[]> {
  return (await loadRecordsInOrder(context, ids)).map(toInvoice);
}

/** `loadInvoices`, with everything that each invoice prints. */
export async function loadInvoiceDetails(
  context: ReadContext,
  ids: readonly string[],
): Promise<InvoiceDetail[]> {
  const records = await loadRecordsInOrder(context, ids);
  const quantityRows = groupBy(await findDailyQuantities(context, records), (row) => row.invoiceId);
  const correctionRows = groupBy(await findDailyCorrections(context, ids), (row) => row.invoiceId);
  const previousDueRows = groupBy(await findPreviousDueRows(context, ids), (row) => row.invoiceId);
  return records.map((record) => {
    const { id, seller, buyer, depositPaise, bottleCount, canCount, crateCount } = record;
    return {
      ...toInvoice(record),
      // A payment must reach the account that the business uses now.
      seller: { ...seller, upiId: record.currentUpiId },
      buyer,
      dailyQuantities:
        record.dailyQuantities ?? (quantityRows.get(id) ?? []).map(({ invoiceId, ...row }) => row),
      dailyCorrections: (correctionRows.get(id) ?? []).map(({ invoiceId, ...row }) => row),
      previousDueEntries: toPreviousDueEntries(previousDueRows.get(id) ?? []),
      depositPaise,
      bottleCount,
      canCount,
      crateCount,
    };
  });
}

export async function getInvoiceDetail(
  context: MemberReadContext,
  id: string,
): Promise<InvoiceDetail> {
  const [invoice] = await loadInvoiceDetails(context, [id]);
  if (invoice && canAccessRoute(context.member, invoice.routeId)) return invoice;
  throw new HttpError(404, 'NOT_FOUND', `invoice ${id} does not exist`);
}

export async function listInvoices(
  context: MemberReadContext,
  { cursor, limit, status, ...filter }: InvoiceListQuery,
): Promise<Page<Invoice>> {
  const { items: ids, nextCursor } = await loadOffsetPage({ cursor, limit }, (range) =>
    selectInvoiceIds(context, { ...filter, statuses: status && [status] }, range),
  );
  return { items: await loadInvoices(context, ids), nextCursor };
}
