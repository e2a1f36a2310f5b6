import type { ReadContext } from '../../../db/contexts.ts';
import { IMPORT_FIELD_TITLES, type Translations } from '../../../domain/importFields.ts';

import { streamLedgerEntries, type LedgerRecord } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';
import { CONTACT_COLUMNS, DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';

export const REASON_LABELS: Record<LedgerRecord['reason'], Translations> = {
  brought_forward: { en: 'Brought forward', hi: 'पिछला बाकी', mr: 'मागील बाकी' },
  invoice: { en: 'Bill', hi: 'बिल', mr: 'बिल' },
  invoice_void: { en: 'Bill cancelled', hi: 'बिल रद्द', mr: 'बिल रद्द' },
  payment: { en: 'Payment', hi: 'जमा', mr: 'जमा' },
  payment_reversal: { en: 'Payment reversed', hi: 'जमा रद्द', mr: 'जमा रद्द' },
  opening_balance: { en: 'Opening balance', hi: 'शुरुआती बाकी', mr: 'सुरुवातीची बाकी' },
  manual_adjustment: { en: 'Adjustment', hi: 'हिसाब में सुधार', mr: 'हिशोबात दुरुस्ती' },
  delivery_adjustment: { en: 'Delivery corrected', hi: 'डिलीवरी में सुधार', mr: 'डिलिव्हरीत दुरुस्ती' },
  delivery_adjustment_reversal: { en: 'Correction reversed', hi: 'सुधार रद्द', mr: 'दुरुस्ती रद्द' },
  lost_container: { en: 'Lost container', hi: 'खोया बर्तन', mr: 'हरवलेले भांडे' },
  deposit_applied: { en: 'Paid from deposit', hi: 'डिपॉज़िट से जमा', mr: 'डिपॉझिटमधून जमा' },
  round_off: { en: 'Round-off', hi: 'छूट', mr: 'सूट' },
  round_off_reversal: { en: 'Round-off reversed', hi: 'छूट रद्द', mr: 'सूट रद्द' },
};

const COLUMNS: SheetColumn<LedgerRecord>[] = [
  ...CONTACT_COLUMNS,
  DATE_COLUMN,
  {
    title: { en: 'Particulars', hi: 'विवरण', mr: 'तपशील' },
    format: 'longText',
    getValue: (row, language) => REASON_LABELS[row.reason][language],
  },
  { title: SHARED_TITLES.invoiceNumber, format: 'text', getValue: (row) => row.invoiceNumber },
  {
    title: { en: 'Debit', hi: 'नामे', mr: 'नावे' },
    format: 'paise',
    getValue: (row) => row.debitPaise || null,
  },
  {
    title: { en: 'Credit', hi: 'जमा', mr: 'जमा' },
    format: 'paise',
    getValue: (row) => row.creditPaise || null,
  },
  {
    title: { en: 'Balance', hi: 'बाकी', mr: 'बाकी' },
    format: 'paise',
    getValue: (row) => row.balancePaise,
  },
  { title: IMPORT_FIELD_TITLES.notes, format: 'longText', getValue: (row) => row.note },
  // A report leaves a reversed entry out, even if the reversal is after the exported period.
  {
    title: { en: 'Cancelled on', hi: 'रद्द होने की तारीख', mr: 'रद्द केल्याची तारीख' },
    format: 'date',
    getValue: (row) => row.reversalDate,
  },
];

export function defineLedgerSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<LedgerRecord> {
  return {
    title: { en: 'Ledger', hi: 'खाता', mr: 'खाते' },
    columns: COLUMNS,
    rows: streamLedgerEntries(context, options),
  };
}
