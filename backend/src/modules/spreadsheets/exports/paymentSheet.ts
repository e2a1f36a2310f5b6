import type { ReadContext } from '../../../db/contexts.ts';
import type { PaymentMode } from '../../../domain/enums.ts';
import type { Translations } from '../../../domain/importFields.ts';
import { REASON_LABELS } from './ledgerSheet.ts';
import { type PaymentRecord, streamPayments } from './repository.ts';
import type { ExportOptions } from './schemas.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';
import { CONTACT_COLUMNS, DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';

const MODE_LABELS: Record<PaymentMode, Translations> = {
  cash: { en: 'Cash', hi: 'नकद', mr: 'रोख' },
  upi: { en: 'UPI', hi: 'UPI', mr: 'UPI' },
  bank: { en: 'Bank', hi: 'बैंक', mr: 'बँक' },
  other: { en: 'Other', hi: 'अन्य', mr: 'इतर' },
};

/** A reversed payment's amount has its own column, so that Amount adds up to what was collected. */
const COLUMNS: SheetColumn<PaymentRecord>[] = [
  DATE_COLUMN,
  ...CONTACT_COLUMNS,
  {
    title: SHARED_TITLES.amount,
    format: 'paise',
    getValue: (row) => (row.reversalReason === null ? row.amountPaise : null),
  },
  {
    title: { en: 'Mode', hi: 'तरीका', mr: 'पद्धत' },
    format: 'text',
    getValue: (row, language) => MODE_LABELS[row.mode][language],
  },
  {
    title: { en: 'Reference', hi: 'संदर्भ', mr: 'संदर्भ' },
    format: 'text',
    getValue: (row) => row.reference,
  },
  {
    title: { en: 'Collected by', hi: 'किसने लिया', mr: 'कोणी घेतले' },
    format: 'text',
    getValue: (row) => row.memberName,
  },
  {
    title: SHARED_TITLES.cancelledAmount,
    format: 'paise',
    getValue: (row) => (row.reversalReason === null ? null : row.amountPaise),
  },
  {
    title: SHARED_TITLES.cancellationReason,
    format: 'longText',
    getValue: (row) => row.reversalReason,
  },
  {
    title: REASON_LABELS.round_off,
    format: 'paise',
    getValue: (row) =>
      row.reversalReason === null && row.roundOffPaise > 0 ? row.roundOffPaise : null,
  },
];

export function definePaymentsSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<PaymentRecord> {
  return {
    title: { en: 'Payments', hi: 'जमा', mr: 'जमा' },
    columns: COLUMNS,
    rows: streamPayments(context, options),
  };
}
