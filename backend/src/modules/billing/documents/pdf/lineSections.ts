import {
  calculateTaxBreakdowns,
  listTaxableLines,
  type TaxBreakdown,
} from '../../../../domain/gst.ts';
import type { InvoiceLine } from '../../../../domain/invoiceSnapshot.ts';
import { formatRupeesWithPaise } from '../../../../domain/money.ts';
import { formatNumber, formatPackQuantity } from '../../../../domain/quantities.ts';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { createDivider, createPanel, createRow, createSpacer, createStack } from './elements.ts';
import { LABELS, type Labels } from './labels.ts';
import type { Section } from './pagination.ts';
import { createFigureColumn, createTable, type TableColumn } from './table.ts';
import { createOptionalText, createText } from './text.ts';
import { TEXT_STYLES } from './theme.ts';

interface ItemRow {
  name: string;
  taxDetails: string | null;
  quantity: string;
  rate: string;
  amountPaise: number;
}

function formatGstRate(gstRatePercent: number, labels: Labels): string {
  return gstRatePercent === 0 ? labels.exempt : `GST ${formatNumber(gstRatePercent)}%`;
}

/** At a monthly rate, "24 of 30 days", after the quantity if that is not 1. */
export function formatLineQuantity(line: InvoiceLine, labels: Labels): string {
  const quantity = formatPackQuantity(line.qty, line, (unit) => labels.units[unit]);
  if (!line.monthly) return quantity;
  const days = labels.formatDayCount(line.monthly.dayCount, line.monthly.monthDayCount);
  return line.qty === 1 ? days : `${quantity}, ${days}`;
}

export function formatLineRate({ pricePaise, monthly }: InvoiceLine, labels: Labels): string {
  const amount = formatRupeesWithPaise(pricePaise);
  return monthly ? labels.formatMonthlyRate(amount) : amount;
}

function listItemRows(
  { lines, seller, deliveryChargePaise }: InvoiceDetail,
  labels: Labels,
): ItemRow[] {
  const productRows = lines.map((line) => {
    const taxDetails = [
      line.hsnCode && `HSN ${line.hsnCode}`,
      formatGstRate(line.gstRatePercent, labels),
    ];
    return {
      name: line.name,
      taxDetails: seller.gstin ? taxDetails.filter(Boolean).join(' · ') : null,
      quantity: formatLineQuantity(line, labels),
      rate: formatLineRate(line, labels),
      amountPaise: line.amountPaise,
    };
  });
  if (deliveryChargePaise === 0) return productRows;
  return [
    ...productRows,
    {
      name: labels.deliveryCharge,
      taxDetails: null,
      quantity: '',
      rate: '',
      amountPaise: deliveryChargePaise,
    },
  ];
}

export function buildItemSection(invoice: InvoiceDetail): Section {
  const labels = LABELS[invoice.language];
  const hasMonthlyLine = invoice.lines.some((line) => line.monthly);
  const columns: TableColumn<ItemRow>[] = [
    {
      header: createText(labels.item, TEXT_STYLES.label),
      createCell: (row) =>
        createStack([
          createText(row.name, TEXT_STYLES.body),
          createOptionalText(row.taxDetails, TEXT_STYLES.caption),
        ]),
    },
    createFigureColumn(labels.quantity, hasMonthlyLine ? 130 : 90, (row) => row.quantity),
    createFigureColumn(labels.rate, hasMonthlyLine ? 90 : 66, (row) => row.rate),
    createFigureColumn(
      labels.amount,
      80,
      (row) => formatRupeesWithPaise(row.amountPaise),
      TEXT_STYLES.strong,
    ),
  ];
  return createTable(columns, listItemRows(invoice, labels));
}

function buildTaxTable(breakdowns: readonly TaxBreakdown[], labels: Labels): Section {
  const createAmountColumn = (title: string, key: keyof TaxBreakdown): TableColumn<TaxBreakdown> =>
    createFigureColumn(title, 70, (row) => formatRupeesWithPaise(row[key]));
  const createTaxColumn = (title: string, key: keyof TaxBreakdown): TableColumn<TaxBreakdown> =>
    createFigureColumn(
      title,
      92,
      (row) => `${formatRupeesWithPaise(row[key])} (${formatNumber(row.gstRatePercent / 2)}%)`,
    );
  const columns: TableColumn<TaxBreakdown>[] = [
    {
      header: createText(labels.gstRate, TEXT_STYLES.label),
      createCell: (row) => createText(formatGstRate(row.gstRatePercent, labels), TEXT_STYLES.body),
    },
    createAmountColumn(labels.taxableValue, 'taxablePaise'),
    createTaxColumn('CGST', 'cgstPaise'),
    createTaxColumn('SGST', 'sgstPaise'),
    createAmountColumn(labels.roundOff, 'roundOffPaise'),
    createAmountColumn(labels.amount, 'amountPaise'),
  ];
  return createTable(columns, breakdowns);
}

/** The tax table, if any line is taxed, and the signature line that every GST document needs. */
export function buildGstSections(invoice: InvoiceDetail): Section[] {
  if (!invoice.seller.gstin) return [];
  const labels = LABELS[invoice.language];
  const breakdowns = calculateTaxBreakdowns(listTaxableLines(invoice));
  const isTaxed = breakdowns.some((breakdown) => breakdown.gstRatePercent > 0);
  const signatureLine = createStack(
    [
      createSpacer(22),
      createDivider(),
      createText(labels.signatory, TEXT_STYLES.caption, 'center'),
    ],
    2,
  );
  const taxNote = createText(isTaxed ? labels.taxNote : '', TEXT_STYLES.caption);
  const signatureRow = createRow([
    { element: createPanel(taxNote, { paddingX: 8, paddingY: 4 }) },
    { element: signatureLine, width: 140 },
  ]);
  if (!isTaxed) return [{ rows: [signatureRow] }];
  const { header, rows } = buildTaxTable(breakdowns, labels);
  return [{ header, rows: [...rows, signatureRow] }];
}
