import type { ReadContext } from '../../../db/contexts.ts';
import {
  calculateTaxBreakdowns,
  listTaxableLines,
  type TaxBreakdown,
} from '../../../domain/gst.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';
import { checkRowCount } from './cursor.ts';
import { type InvoiceRecord, streamInvoices } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';
import { SHARED_TITLES } from './sharedColumns.ts';

interface Amounts extends TaxBreakdown {
  previousDuePaise: number;
  totalPaise: number;
  cancelledPaise: number;
}

/** Each amount of an invoice appears on one row only, so that every column can be summed. */
interface InvoiceRow extends Partial<Amounts> {
  invoice: InvoiceRecord;
}

function defineAmountColumn(key: keyof Amounts, title: Translations): SheetColumn<InvoiceRow> {
  return { title, format: 'paise', getValue: (row) => row[key] };
}

function formatHsnCodes({ invoice, gstRatePercent }: InvoiceRow): string {
  const rateLines = invoice.lines.filter((line) => line.gstRatePercent === gstRatePercent);
  return [...new Set(rateLines.flatMap((line) => line.hsnCode ?? []))].join(', ');
}

const COLUMNS: SheetColumn<InvoiceRow>[] = [
  { title: SHARED_TITLES.invoiceNumber, format: 'text', getValue: (row) => row.invoice.number },
  {
    title: { en: 'Bill date', hi: 'बिल की तारीख', mr: 'बिलाची तारीख' },
    format: 'date',
    getValue: (row) => row.invoice.issueDate,
  },
  {
    title: { en: 'From', hi: 'कब से', mr: 'पासून' },
    format: 'date',
    getValue: (row) => row.invoice.periodStartDate,
  },
  {
    title: { en: 'To', hi: 'कब तक', mr: 'पर्यंत' },
    format: 'date',
    getValue: (row) => row.invoice.periodEndDate,
  },
  { title: SHARED_TITLES.customer, format: 'longText', getValue: (row) => row.invoice.buyer.name },
  { title: IMPORT_FIELD_TITLES.phone, format: 'text', getValue: (row) => row.invoice.buyer.phone },
  { title: IMPORT_FIELD_TITLES.gstin, format: 'text', getValue: (row) => row.invoice.buyer.gstin },
  { title: IMPORT_FIELD_TITLES.hsnCode, format: 'text', getValue: formatHsnCodes },
  { title: IMPORT_FIELD_TITLES.gstRate, format: 'number', getValue: (row) => row.gstRatePercent },
  defineAmountColumn('taxablePaise', { en: 'Taxable value', hi: 'कर योग्य मूल्य', mr: 'करपात्र मूल्य' }),
  defineAmountColumn('cgstPaise', { en: 'CGST', hi: 'CGST', mr: 'CGST' }),
  defineAmountColumn('sgstPaise', { en: 'SGST', hi: 'SGST', mr: 'SGST' }),
  defineAmountColumn('roundOffPaise', { en: 'Round-off', hi: 'राउंड ऑफ़', mr: 'राउंड ऑफ' }),
  defineAmountColumn('amountPaise', SHARED_TITLES.amount),
  defineAmountColumn('previousDuePaise', {
    en: 'Previous due',
    hi: 'पिछला बाकी',
    mr: 'मागील बाकी',
  }),
  defineAmountColumn('totalPaise', { en: 'Total due', hi: 'कुल बाकी', mr: 'एकूण बाकी' }),
  defineAmountColumn('cancelledPaise', SHARED_TITLES.cancelledAmount),
  {
    title: SHARED_TITLES.cancellationReason,
    format: 'longText',
    getValue: (row) => row.invoice.voidReason,
  },
];

/** One row per GST rate, as in a GST return. A void invoice stays, to account for its number. */
function buildInvoiceRows(invoice: InvoiceRecord): InvoiceRow[] {
  const { isVoid, seller, subtotalPaise, previousDuePaise, totalPaise } = invoice;
  if (isVoid) return [{ invoice, cancelledPaise: subtotalPaise }];
  const [firstPart, ...otherParts] = seller.gstin
    ? calculateTaxBreakdowns(listTaxableLines(invoice))
    : [{ amountPaise: subtotalPaise }];
  return [
    { invoice, ...firstPart, previousDuePaise, totalPaise },
    ...otherParts.map((part) => ({ invoice, ...part })),
  ];
}

async function* streamInvoiceRows(
  context: ReadContext,
  options: ExportOptions,
): AsyncGenerator<InvoiceRow> {
  let rowCount = 0;
  for await (const invoice of streamInvoices(context, options)) {
    const rows = buildInvoiceRows(invoice);
    rowCount += rows.length;
    checkRowCount(rowCount, options.maxRowCount);
    yield* rows;
  }
}

export function defineInvoicesSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<InvoiceRow> {
  return {
    title: { en: 'Bills', hi: 'बिल', mr: 'बिले' },
    columns: COLUMNS,
    rows: streamInvoiceRows(context, options),
  };
}
