import type { ReadContext } from '../../../db/contexts.ts';
import { applyCorrections, sumCorrectionPaise } from '../../../domain/corrections.ts';
import type { DeliveryLineStatus } from '../../../domain/enums.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';
import { calculateLineAmountPaise } from '../../../domain/money.ts';
import { addQuantities } from '../../../domain/quantities.ts';
import { SHIFT_WORDS, UNIT_WORDS } from '../imports/cells/vocabulary.ts';
import { streamDeliveries, type DeliveryRecord } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import { CONTACT_COLUMNS, DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

const STATUS_LABELS: Record<DeliveryLineStatus, Translations> = {
  pending: { en: 'Not marked', hi: 'दर्ज नहीं', mr: 'नोंद नाही' },
  delivered: { en: 'Delivered', hi: 'दिया', mr: 'दिले' },
  skipped: { en: 'Skipped', hi: 'नहीं दिया', mr: 'दिले नाही' },
};

type DeliveryRow = DeliveryRecord & { amountPaise: number };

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
    getValue: (row, language) => SHIFT_WORDS.format(row.shift, language),
  },
  {
    title: SHARED_TITLES.status,
    format: 'text',
    getValue: (row, language) => STATUS_LABELS[row.status][language],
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
    getValue: (row) => row.corrections && sumCorrectionPaise(row),
  },
];

/** An invoice rounds each line once, so a delivery's amount is what it adds to its rounded line. */
async function* streamDeliveryRows(
  context: ReadContext,
  options: ExportOptions,
): AsyncGenerator<DeliveryRow> {
  const quantitiesByLineKey = new Map<string | null, number>();
  for await (const record of streamDeliveries(context, options)) {
    const { invoiceLineKey, deliveredQty } = record;
    const pricePaise = record.unitPricePaise ?? 0;
    const earlierQty = quantitiesByLineKey.get(invoiceLineKey) ?? 0;
    const lineQty = addQuantities(earlierQty, deliveredQty);
    if (invoiceLineKey) quantitiesByLineKey.set(invoiceLineKey, lineQty);
    const billedPaise =
      calculateLineAmountPaise(lineQty, pricePaise) -
      calculateLineAmountPaise(earlierQty, pricePaise);
    yield { ...applyCorrections(record), amountPaise: billedPaise + sumCorrectionPaise(record) };
  }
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
