import { getDocumentType } from '../../../../domain/gst.ts';
import { getPrimaryAmount } from '../../../../domain/invoiceAmounts.ts';
import { formatRupeesWithPaise } from '../../../../domain/money.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { formatLocalDate } from './dateFormats.ts';
import { createDivider, createPanel, createRow, createStack, type Element } from './elements.ts';
import { LABELS, type Labels } from './labels.ts';
import type { Section } from './pagination.ts';
import { formatPlaceOfSupply } from './placeOfSupply.ts';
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

export function formatInvoicePeriod({
  language,
  periodStartDate,
  periodEndDate,
}: InvoiceDetail): string {
  return LABELS[language].formatPeriod(
    formatLocalDate(periodStartDate, language, 'day'),
    formatLocalDate(periodEndDate, language, 'full'),
  );
}

function createPrimaryAmount(invoice: InvoiceDetail): Element {
  const { status, paidState, language } = invoice;
  const labels = LABELS[language];
  const { kind, amountPaise } = getPrimaryAmount(invoice);
  const isSettled = paidState === 'paid' || paidState === 'cleared';
  const isTotalDue = kind === 'total' && status !== 'void' && !isSettled;
  return createStack([
    createText(isTotalDue ? labels.totalDue : labels[kind], TEXT_STYLES.label, 'right'),
    createFigure(formatRupeesWithPaise(amountPaise), TEXT_STYLES.display),
    createText(formatInvoicePeriod(invoice), TEXT_STYLES.body, 'right'),
    isSettled ? createText(labels[paidState], TEXT_STYLES.strong, 'right') : null,
  ]);
}

export function buildBuyerSection(invoice: InvoiceDetail): Section {
  const { seller, buyer, language } = invoice;
  const labels = LABELS[language];

  const buyerDetails = createStack([
    createText(labels.billTo, TEXT_STYLES.label),
    createText(buyer.name, TEXT_STYLES.subtitle),
    createOptionalText(
      [buyer.addressLine, buyer.landmark].filter(Boolean).join(', '),
      TEXT_STYLES.body,
    ),
    createContactLine(buyer, labels),
    createOptionalText(
      seller.gstin &&
        buyer.gstin &&
        `${labels.placeOfSupply}: ${formatPlaceOfSupply(seller.gstin)}`,
      TEXT_STYLES.caption,
    ),
  ]);
  const totalPanel = createPanel(createPrimaryAmount(invoice), {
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
