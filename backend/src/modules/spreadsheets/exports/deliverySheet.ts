import type { ReadContext } from '../../../db/contexts.ts';
import { groupBy } from '../../../domain/collections.ts';
import { applyCorrections, sumCorrectionPaise } from '../../../domain/corrections.ts';
import { isDateInRange } from '../../../domain/dates.ts';
import type { DeliveryLineStatus, Language } from '../../../domain/enums.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';
import type { MonthlyDays } from '../../../domain/invoiceSnapshot.ts';
import { calculateLineAmountPaise } from '../../../domain/money.ts';
import { getChargedQuantity } from '../../../domain/monthlyRates.ts';
import { addQuantities, type Packaging } from '../../../domain/quantities.ts';
import { LABELS } from '../../billing/index.ts';
import { SHIFT_WORDS, UNIT_WORDS } from '../imports/cells/vocabulary.ts';
import { checkRowCount } from './cursor.ts';
import {
  listMonthlyLines,
  listRatedMonths,
  streamDeliveries,
  type CustomerContact,
  type DeliveryRecord,
  type MonthlyLineRecord,
} from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import { CONTACT_COLUMNS, DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

const STATUS_LABELS: Record<DeliveryLineStatus, Translations> = {
  pending: { en: 'Not marked', hi: 'दर्ज नहीं', mr: 'नोंद नाही' },
  delivered: { en: 'Delivered', hi: 'दिया', mr: 'दिले' },
  skipped: { en: 'Skipped', hi: 'नहीं दिया', mr: 'दिले नाही' },
};

/** A delivery, or an invoice line at a monthly rate. */
type DeliveryRow = Pick<
  DeliveryRecord,
  keyof CustomerContact | keyof Packaging | 'date' | 'routeName' | 'productName'
> &
  Partial<DeliveryRecord> & { amountPaise: number; monthly?: MonthlyDays };

function formatStatus({ status, monthly }: DeliveryRow, language: Language): string | undefined {
  if (!monthly) return status && STATUS_LABELS[status][language];
  const days = LABELS[language].formatDayCount(monthly.dayCount, monthly.monthDayCount);
  return `${IMPORT_FIELD_TITLES.monthlyPrice[language]}, ${days}`;
}

const COLUMNS: SheetColumn<DeliveryRow>[] = [
  DATE_COLUMN,
  ...CONTACT_COLUMNS,
  { title: IMPORT_FIELD_TITLES.route, format: 'text', getValue: (row) => row.routeName },
  { title: IMPORT_FIELD_TITLES.product, format: 'text', getValue: (row) => row.productName },
  {
    title: IMPORT_FIELD_TITLES.packSize,
    format: 'text',
    getValue: (row, language) => `${row.packSize} ${UNIT_WORDS.format(row.unit, language)}`,
  },
  {
    title: IMPORT_FIELD_TITLES.shift,
    format: 'text',
    getValue: (row, language) => row.shift && SHIFT_WORDS.format(row.shift, language),
  },
  {
    title: SHARED_TITLES.status,
    format: 'text',
    getValue: formatStatus,
  },
  {
    title: { en: 'Ordered quantity', hi: 'तय मात्रा', mr: 'ठरलेले प्रमाण' },
    format: 'number',
    getValue: (row) => row.expectedQty,
  },
  {
    title: { en: 'Delivered quantity', hi: 'दी गई मात्रा', mr: 'दिलेले प्रमाण' },
    format: 'number',
    getValue: (row) => row.deliveredQty,
  },
  {
    title: { en: 'Price', hi: 'भाव', mr: 'दर' },
    format: 'paise',
    getValue: (row) => row.unitPricePaise,
  },
  {
    title: SHARED_TITLES.amount,
    format: 'paise',
    getValue: (row) => row.amountPaise,
  },
  {
    title: { en: 'Correction included', hi: 'इसमें सुधार', mr: 'यातील दुरुस्ती' },
    format: 'paise',
    getValue: ({ corrections }) => corrections && sumCorrectionPaise({ corrections }),
  },
];

function toMonthlyRow({ line, ...record }: MonthlyLineRecord): DeliveryRow {
  const { name, qty, pricePaise } = line;
  return { ...record, ...line, productName: name, expectedQty: qty, unitPricePaise: pricePaise };
}

async function loadMonthlyLines(
  context: ReadContext,
  options: ExportOptions,
): Promise<MonthlyLineRecord[]> {
  const monthLines = [];
  for (const month of await listRatedMonths(context, options))
    monthLines.push(await listMonthlyLines(context, month));
  return monthLines.flat();
}

/**
 * An invoice rounds each line once, so a delivery's amount is what it adds to its rounded line.
 * The lines at a monthly rate follow the deliveries, each dated by its last day.
 */
async function* streamDeliveryRows(
  context: ReadContext,
  options: ExportOptions,
): AsyncGenerator<DeliveryRow> {
  const quantitiesByLineKey = new Map<string | null, number>();
  const monthlyLines = await loadMonthlyLines(context, options);
  const periodsBySubscriptionId = groupBy(
    monthlyLines.flatMap(({ line }) => line.monthly.periods),
    (period): string | null => period.subscriptionId,
  );
  const monthlyRows = monthlyLines
    .filter(({ date }) => isDateInRange(date, options.fromDate, options.toDate))
    .map(toMonthlyRow);
  let rowCount = monthlyRows.length;
  for await (const record of streamDeliveries(context, options, monthlyLines.length > 0)) {
    const { invoiceLineKey, subscriptionId, date } = record;
    const period = periodsBySubscriptionId
      .get(subscriptionId)
      ?.find(({ fromDate, toDate }) => isDateInRange(date, fromDate, toDate));
    const chargedQty = getChargedQuantity(record.deliveredQty, period?.qty ?? 0);
    const pricePaise = record.unitPricePaise ?? 0;
    const earlierQty = quantitiesByLineKey.get(invoiceLineKey) ?? 0;
    const lineQty = addQuantities(earlierQty, chargedQty);
    if (invoiceLineKey) quantitiesByLineKey.set(invoiceLineKey, lineQty);
    const billedPaise =
      calculateLineAmountPaise(lineQty, pricePaise) -
      calculateLineAmountPaise(earlierQty, pricePaise);
    yield { ...applyCorrections(record), amountPaise: billedPaise + sumCorrectionPaise(record) };
    rowCount += 1;
  }
  checkRowCount(rowCount, options.maxRowCount);
  yield* monthlyRows;
}

export function defineDeliveriesSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<DeliveryRow> {
  return {
    title: { en: 'Deliveries', hi: 'डिलीवरी', mr: 'डिलिव्हरी' },
    columns: COLUMNS,
    rows: streamDeliveryRows(context, options),
  };
}
