import type { ReadContext } from '../../../db/contexts.ts';
import type { DeliveryLineStatus } from '../../../domain/enums.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';
import { toThousandths } from '../../../domain/quantities.ts';
import { SHIFT_WORDS, UNIT_WORDS } from '../imports/cells/vocabulary.ts';
import { type DeliveryRecord, streamDeliveries } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';
import { CONTACT_COLUMNS, DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';

const STATUS_LABELS: Record<DeliveryLineStatus, Translations> = {
  pending: { en: 'Not marked', hi: 'दर्ज नहीं', mr: 'नोंद नाही' },
  delivered: { en: 'Delivered', hi: 'दिया', mr: 'दिले' },
  skipped: { en: 'Skipped', hi: 'नहीं दिया', mr: 'दिले नाही' },
};

const COLUMNS: SheetColumn<DeliveryRecord>[] = [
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
    // Not rounded, because an invoice rounds the sum of a line's deliveries once.
    getValue: (row) => (toThousandths(row.deliveredQty) * (row.unitPricePaise ?? 0)) / 1000,
  },
];

export function defineDeliveriesSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<DeliveryRecord> {
  return {
    title: { en: 'Deliveries', hi: 'डिलीवरी', mr: 'डिलिव्हरी' },
    columns: COLUMNS,
    rows: streamDeliveries(context, options),
  };
}
