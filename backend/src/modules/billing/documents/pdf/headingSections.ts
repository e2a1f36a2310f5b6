import { getDocumentType } from '../../../../domain/gst.ts';
import { formatRupeesWithPaise } from '../../../../domain/money.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { formatLocalDate } from './dateFormats.ts';
import { createDivider, createPanel, createRow, createStack, type Element } from './elements.ts';
import { LABELS, type Labels } from './labels.ts';
import type { Section } from './pagination.ts';
import { createFigure, createOptionalText, createText } from './text.ts';
import { COLORS, TEXT_STYLES } from './theme.ts';

const SIDE_COLUMN_WIDTH = 190;

const STATUS_COLORS = {
  draft: { color: COLORS.warning, fillColor: COLORS.warningTint },
  void: { color: COLORS.danger, fillColor: COLORS.dangerTint },
};

function createContactLine(
  party: { phone: string | null; gstin: string | null },
  labels: Labels,
): Element | null {
  const details = [
    party.phone && `${labels.phone} ${party.phone}`,
    party.gstin && `GSTIN ${party.gstin}`,
  ];
  return createOptionalText(details.filter(Boolean).join(' · '), TEXT_STYLES.caption);
}

export function buildLetterheadSection(invoice: InvoiceDetail): Section {
  const { seller, buyer, language, issueDate } = invoice;
  const labels = LABELS[language];
  const documentType = getDocumentType(invoice.lines, {
    sellerGstin: seller.gstin,
    buyerGstin: buyer.gstin,
  });
  const dateText = issueDate && `${labels.date}: ${formatLocalDate(issueDate, language, 'full')}`;
  const sellerDetails = createStack([
    createText(seller.name, TEXT_STYLES.title),
    createOptionalText(seller.address, TEXT_STYLES.caption),
    createContactLine(seller, labels),
  ]);
  const documentDetails = createStack([
    createText(labels.documentTypes[documentType], TEXT_STYLES.subtitle, 'right'),
    createOptionalText(invoice.number, TEXT_STYLES.strong, 'right'),
    createOptionalText(dateText, TEXT_STYLES.caption, 'right'),
  ]);
  const columns = createRow(
    [{ element: sellerDetails }, { element: documentDetails, width: SIDE_COLUMN_WIDTH }],
    { gap: 16 },
  );
  return { rows: [createStack([columns, createDivider(COLORS.primary, 1.5)], 8)] };
}

export function buildStatusSections({ status, language }: InvoiceDetail): Section[] {
  if (status === 'final') return [];
  const labels = LABELS[language];
  const { color, fillColor } = STATUS_COLORS[status];
  const cells = [
    { element: createText(labels.statuses[status], { ...TEXT_STYLES.subtitle, color }), width: 90 },
    { element: createText(labels.statusNotes[status], { ...TEXT_STYLES.body, color }, 'right') },
  ];
  const notice = createRow(cells, { isCentered: true });
  return [
    { rows: [createPanel(notice, { paddingX: 12, paddingY: 5, fillColor, borderColor: color })] },
  ];
}

/** Returns null while none of the total has been paid. */
function describeLaterPayments({
  outstandingPaise,
  totalPaise,
  language,
}: InvoiceDetail): string | null {
  if (outstandingPaise === null || outstandingPaise >= totalPaise) return null;
  const labels = LABELS[language];
  return outstandingPaise === 0
    ? labels.paid
    : `${labels.stillToPay}: ${formatRupeesWithPaise(outstandingPaise)}`;
}

export function buildBuyerSection(invoice: InvoiceDetail): Section {
  const { buyer, language, totalPaise } = invoice;
  const labels = LABELS[language];
  const period = labels.formatPeriod(
    formatLocalDate(invoice.periodStartDate, language, 'day'),
    formatLocalDate(invoice.periodEndDate, language, 'full'),
  );
  const buyerDetails = createStack([
    createText(labels.billTo, TEXT_STYLES.label),
    createText(buyer.name, TEXT_STYLES.subtitle),
    createOptionalText(
      [buyer.addressLine, buyer.landmark].filter(Boolean).join(', '),
      TEXT_STYLES.body,
    ),
    createContactLine(buyer, labels),
  ]);
  const total = createStack([
    createText(getTotalLabel(invoice), TEXT_STYLES.label, 'right'),
    createFigure(formatRupeesWithPaise(Math.abs(totalPaise)), TEXT_STYLES.display),
    createText(period, TEXT_STYLES.body, 'right'),
    createOptionalText(describeLaterPayments(invoice), TEXT_STYLES.strong, 'right'),
  ]);
  const totalPanel = createPanel(total, {
    paddingX: 12,
    paddingY: 8,
    fillColor: COLORS.primaryTint,
  });
  return {
    rows: [
      createRow([{ element: buyerDetails }, { element: totalPanel, width: SIDE_COLUMN_WIDTH }], {
        gap: 16,
        isCentered: true,
      }),
    ],
  };
}

export function getTotalLabel(invoice: InvoiceDetail): string {
  const labels = LABELS[invoice.language];
  if (invoice.totalPaise < 0) return labels.advanceLeft;
  return invoice.status === 'void' || describeLaterPayments(invoice)
    ? labels.total
    : labels.totalDue;
}
