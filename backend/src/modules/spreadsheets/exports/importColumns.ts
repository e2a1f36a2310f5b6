import {
  IMPORT_FIELD_TITLES,
  type ImportField,
  type ImportKind,
  type Translations,
} from '../../../domain/importFields.ts';
import type { SheetColumn } from './workbookWriter.ts';

/** A row of a file that can be imported: a template or the customers export. */
export type ImportableRow = Partial<Record<ImportField, string | number | null>>;

export const IMPORT_SHEET_TITLES: Record<ImportKind, Translations> = {
  customers: { en: 'Customers', hi: 'ग्राहक', mr: 'ग्राहक' },
  products: { en: 'Price list', hi: 'भाव सूची', mr: 'दरपत्रक' },
};

/** Every other field is text. A price is in rupees, because it may also be text with weekdays. */
const FIELD_FORMATS: Partial<Record<ImportField, SheetColumn<ImportableRow>['format']>> = {
  name: 'longText',
  address: 'longText',
  building: 'longText',
  deliveryInstruction: 'longText',
  notes: 'longText',
  pauses: 'longText',
  quantity: 'number',
  ownPrice: 'number',
  listPrice: 'number',
  containers: 'number',
  bottles: 'number',
  cans: 'number',
  crates: 'number',
  packSize: 'number',
  quantityStep: 'number',
  gstRate: 'number',
  openingDue: 'paise',
  deposit: 'paise',
  monthlyCharge: 'paise',
  startDate: 'date',
  endDate: 'date',
};

export function defineImportColumns(fields: readonly ImportField[]): SheetColumn<ImportableRow>[] {
  return fields.map((field) => ({
    title: IMPORT_FIELD_TITLES[field],
    format: FIELD_FORMATS[field] ?? 'text',
    getValue: (row) => row[field],
  }));
}
