import type { ReadContext } from '../../../db/contexts.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';
import type { ExportOptions } from './schemas.ts';
import { DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';
import {
  streamCosts,
  streamSupplierLedger,
  type CostRecord,
  type SupplierLedgerRecord,
} from './supplierRepository.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

const TYPE_LABELS: Record<SupplierLedgerRecord['type'], Translations> = {
  brought_forward: { en: 'Brought forward', hi: 'पिछला बाकी', mr: 'मागील बाकी' },
  receipt: { en: 'Goods received', hi: 'माल आया', mr: 'माल आला' },
  return: { en: 'Goods returned', hi: 'माल वापस किया', mr: 'माल परत केला' },
  payment: { en: 'Paid', hi: 'पैसे दिए', mr: 'पैसे दिले' },
  opening_due: { en: 'Old dues', hi: 'पुराना बाकी', mr: 'जुनी बाकी' },
};

const COST_COLUMNS: SheetColumn<Pick<SupplierLedgerRecord, 'productName' | 'costPaise'>>[] = [
  { title: IMPORT_FIELD_TITLES.product, format: 'longText', getValue: (row) => row.productName },
  {
    title: { en: 'Cost', hi: 'खरीद भाव', mr: 'खरेदी दर' },
    format: 'paise',
    getValue: (row) => row.costPaise,
  },
];

/** A reversed entry's amount has its own column, so that Amount adds up to what is owed. */
const LEDGER_COLUMNS: SheetColumn<SupplierLedgerRecord>[] = [
  {
    title: { en: 'Supplier', hi: 'सप्लायर', mr: 'सप्लायर' },
    format: 'longText',
    getValue: (row) => row.supplierName,
  },
  DATE_COLUMN,
  {
    title: { en: 'Entry', hi: 'एंट्री', mr: 'नोंद' },
    format: 'text',
    getValue: (row, language) => TYPE_LABELS[row.type][language],
  },
  ...COST_COLUMNS,
  { title: IMPORT_FIELD_TITLES.quantity, format: 'number', getValue: (row) => row.qty },
  {
    title: SHARED_TITLES.amount,
    format: 'paise',
    getValue: (row) => (row.isReversed ? null : row.duePaise),
  },
  {
    title: { en: 'Balance', hi: 'बाकी', mr: 'बाकी' },
    format: 'paise',
    getValue: (row) => row.balancePaise,
  },
  {
    title: SHARED_TITLES.cancelledAmount,
    format: 'paise',
    getValue: (row) => (row.isReversed ? row.amountPaise : null),
  },
  { title: { en: 'Note', hi: 'नोट', mr: 'टीप' }, format: 'longText', getValue: (row) => row.note },
];

export function defineSuppliersSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<SupplierLedgerRecord> {
  return {
    title: { en: 'Suppliers', hi: 'सप्लायर', mr: 'सप्लायर' },
    columns: LEDGER_COLUMNS,
    rows: streamSupplierLedger(context, options),
  };
}

export function defineCostsSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<CostRecord> {
  return {
    title: { en: 'Costs', hi: 'खरीद भाव', mr: 'खरेदी दर' },
    columns: [
      ...COST_COLUMNS,
      { ...DATE_COLUMN, title: { en: 'From', hi: 'कब से', mr: 'कधीपासून' } },
    ],
    rows: streamCosts(context, options),
  };
}
