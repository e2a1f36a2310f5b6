import { sumBy } from '../../../../domain/collections.ts';
import { getCustomerCode } from '../../../../domain/customerCode.ts';
import { CONTAINER_TYPES, type Language } from '../../../../domain/enums.ts';
import {
  getAmountToPayPaise,
  getIssuedTotal,
  getPreviousDueKind,
  listTotalChanges,
} from '../../../../domain/invoiceAmounts.ts';
import { formatRupeesWithPaise } from '../../../../domain/money.ts';
import { getHeldCount } from '../../../../domain/returnableTxn.ts';
import { buildUpiUri } from '../../../../domain/upi.ts';
import type { InvoiceDetail, PreviousDueEntry } from '../../invoices/schemas.ts';
import { formatLocalDate } from './dateFormats.ts';
import { createDivider, createPanel, createRow, createStack, type Element } from './elements.ts';

import { LABELS } from './labels.ts';
import type { Section } from './pagination.ts';
import { createQrCode } from './qrCode.ts';
import { createFigure, createText } from './text.ts';
import { COLORS, TEXT_STYLES, type TextStyle } from './theme.ts';
import { UPI_LABELS } from './upiLabels.ts';

const TOTALS_WIDTH = 262;
const QR_CODE_WIDTH = 96;
const MAX_UPI_ID_LINE_LENGTH = 24;
// The section cannot break across pages, so these bound its height.
const MAX_NOTE_LENGTH = 60;
const MAX_ENTRY_ROW_COUNT = 8;

/** In print, a hyphen merges with the crossbar of the rupee sign. */
export function formatSignedAmount(amountPaise: number): string {
  return formatRupeesWithPaise(amountPaise).replace('-', '− ');
}

function createAmountRow(label: string, amountPaise: number, style: TextStyle): Element {
  return createRow(
    [
      { element: createText(label, style) },
      { element: createFigure(formatSignedAmount(amountPaise), style), width: 6 * style.size },
    ],
    { gap: 4 },
  );
}

function shortenNote(note: string): string {
  const characters = [...note];
  return characters.length > MAX_NOTE_LENGTH
    ? `${characters.slice(0, MAX_NOTE_LENGTH).join('')}…`
    : note;
}

function describeEntry(
  { reason, date, deliveryDate, note, invoiceNumber }: PreviousDueEntry,
  { language, laterInvoicePaise }: InvoiceDetail,
): string {
  const { ledgerReasons, documentTypes } = LABELS[language];
  const reasonLabel = ledgerReasons[reason];
  if (invoiceNumber)
    return `${laterInvoicePaise > 0 ? documentTypes.bill : reasonLabel} ${invoiceNumber}`;
  const title = reason === 'manual_adjustment' && note ? shortenNote(note) : reasonLabel;
  return `${title}, ${formatLocalDate(deliveryDate ?? date, language, 'dayAndMonth')}`;
}

/** Past the row limit, as for a customer who pays daily, the last row sums the remaining entries. */
function listEntryRows(invoice: InvoiceDetail): Element[] {
  const { previousDueEntries, language } = invoice;
  const rows = previousDueEntries.map((entry) =>
    createAmountRow(describeEntry(entry, invoice), entry.amountPaise, TEXT_STYLES.caption),
  );
  if (rows.length <= MAX_ENTRY_ROW_COUNT) return rows;
  const remainingEntries = previousDueEntries.slice(MAX_ENTRY_ROW_COUNT - 1);
  const remainderRow = createAmountRow(
    `${LABELS[language].otherEntries} (${remainingEntries.length})`,
    sumBy(remainingEntries, (entry) => entry.amountPaise),
    TEXT_STYLES.caption,
  );
  return [...rows.slice(0, MAX_ENTRY_ROW_COUNT - 1), remainderRow];
}

function createPreviousDue(invoice: InvoiceDetail): Element {
  const { previousDuePaise } = invoice;
  const labels = LABELS[invoice.language];
  const entryRows = listEntryRows(invoice);
  const entryPanel = createPanel(createStack(entryRows), {
    paddingX: 8,
    paddingY: 4,
    radius: 4,
    fillColor: COLORS.fill,
  });
  const label = labels[getPreviousDueKind(invoice)];
  return createStack(
    [
      createAmountRow(label, previousDuePaise, TEXT_STYLES.body),
      entryRows.length > 0 ? entryPanel : null,
    ],
    2,
  );
}

/** The issued total, and the changes that lead from it to what is still to pay. */
function listTotalRows(invoice: InvoiceDetail): Element[] {
  const labels = LABELS[invoice.language];
  const total = getIssuedTotal(invoice);
  const changes = listTotalChanges(invoice);
  if (changes.length === 0)
    return [createAmountRow(labels[total.kind], total.amountPaise, TEXT_STYLES.subtitle)];
  return [
    createAmountRow(labels[total.kind], invoice.totalPaise, TEXT_STYLES.strong),
    ...changes.map(({ kind, amountPaise }) =>
      createAmountRow(labels.totalChanges[kind], amountPaise, TEXT_STYLES.body),
    ),
    createDivider(COLORS.primary, 1),
    createAmountRow(labels.stillToPay, getAmountToPayPaise(invoice), TEXT_STYLES.subtitle),
  ];
}

function createTotals(invoice: InvoiceDetail): Element {
  const labels = LABELS[invoice.language];
  const rows = [
    createAmountRow(labels.subtotal, invoice.subtotalPaise, TEXT_STYLES.body),
    createPreviousDue(invoice),
    createDivider(COLORS.primary, 1),
    ...listTotalRows(invoice),
    invoice.laterDuePaise > 0
      ? createAmountRow(labels.laterDue, invoice.laterDuePaise, TEXT_STYLES.caption)
      : null,
  ];
  return createPanel(createStack(rows, 5), { paddingX: 8, paddingY: 0 });
}

function createUpiId(upiId: string, language: Language): Element {
  const lines = upiId.length > MAX_UPI_ID_LINE_LENGTH ? upiId.split(/(?=@)/) : [upiId];
  return createStack([
    createText(UPI_LABELS[language].payToId, TEXT_STYLES.caption),
    ...lines.map((line) => createFigure(line, TEXT_STYLES.strong, 'left')),
  ]);
}

/** Follows later payments, so that a customer who reopens their link is not asked to pay twice. */
function createPaymentRequest(invoice: InvoiceDetail): Element | null {
  const { seller, customerId, laterDuePaise, language } = invoice;
  const labels = LABELS[language];
  const amountPaise = getAmountToPayPaise(invoice);
  if (invoice.status === 'void') return null;
  if (amountPaise === 0)
    return laterDuePaise > 0 ? null : createText(labels.nothingDue, TEXT_STYLES.strong);
  if (!seller.upiId) return null;

  const note = `Bill ${invoice.number ?? invoice.month}`;
  const upiUri = buildUpiUri({
    upiId: seller.upiId,
    payeeName: seller.name,
    amountPaise,
    customerId,
    note,
  });
  const upiLabels = UPI_LABELS[language];
  const createDetail = (label: string, value: string): Element =>
    createStack([
      createText(label, TEXT_STYLES.caption),
      createFigure(value, TEXT_STYLES.strong, 'left'),
    ]);
  // The UPI ID comes first, because a phone cannot scan the QR code on its own screen.
  const details = createStack(
    [
      createUpiId(seller.upiId, language),
      createDetail(upiLabels.amount, formatRupeesWithPaise(amountPaise)),
      createDetail(upiLabels.note, getCustomerCode(customerId)),
    ],
    2,
  );
  const cells = [{ element: details }, { element: createQrCode(upiUri), width: QR_CODE_WIDTH }];
  const captions = [labels.scanToPay, upiLabels.galleryLimit].map((text) =>
    createText(text, TEXT_STYLES.caption),
  );
  const content = createStack(
    [createRow(cells, { gap: 12, isCentered: true }), createStack(captions)],
    8,
  );
  return createPanel(content, { paddingX: 11, paddingY: 11, borderColor: COLORS.border });
}

function createHoldings(invoice: InvoiceDetail): Element {
  const labels = LABELS[invoice.language];
  const heldCounts = CONTAINER_TYPES.filter((type) => getHeldCount(invoice, type) > 0).map(
    (type) => `${labels.containersHeld[type]}: ${getHeldCount(invoice, type)}`,
  );
  const deposits =
    invoice.depositPaise > 0
      ? [`${labels.deposit}: ${formatRupeesWithPaise(invoice.depositPaise)}`]
      : [];
  return createStack(
    [...heldCounts, ...deposits].map((text) => createText(text, TEXT_STYLES.caption)),
  );
}

export function buildPaymentSection(invoice: InvoiceDetail): Section {
  const cells = [
    { element: createStack([createPaymentRequest(invoice), createHoldings(invoice)], 6) },
    { element: createTotals(invoice), width: TOTALS_WIDTH },
  ];
  return { rows: [createRow(cells, { gap: 10 })] };
}
