import type { ReadContext } from '../../../db/contexts.ts';
import type { ExpenseCategory } from '../../../domain/expense.ts';
import type { Translations } from '../../../domain/importFields.ts';
import type { ExportOptions } from './schemas.ts';
import { streamExpenses, type ExpenseRecord } from './settlementRepository.ts';
import { MEMBER_COLUMN } from './settlementSheet.ts';
import { DATE_COLUMN, SHARED_TITLES } from './sharedColumns.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, Translations> = {
  fuel: { en: 'Fuel', hi: 'पेट्रोल-डीज़ल', mr: 'पेट्रोल-डिझेल' },
  salary: { en: 'Salary', hi: 'पगार', mr: 'पगार' },
  rent: { en: 'Rent', hi: 'किराया', mr: 'भाडे' },
  repairs: { en: 'Repairs', hi: 'मरम्मत', mr: 'दुरुस्ती' },
  electricity: { en: 'Electricity', hi: 'बिजली', mr: 'वीज' },
  packaging: { en: 'Packing', hi: 'पैकिंग', mr: 'पॅकिंग' },
  other: { en: 'Other', hi: 'अन्य', mr: 'इतर' },
};

/** A reversed expense's amount has its own column, so that Amount adds up to what was spent. */
const COLUMNS: SheetColumn<ExpenseRecord>[] = [
  DATE_COLUMN,
  {
    title: { en: 'Spent on', hi: 'किस पर', mr: 'कशासाठी' },
    format: 'text',
    getValue: (row, language) => EXPENSE_CATEGORY_LABELS[row.category][language],
  },
  {
    title: SHARED_TITLES.amount,
    format: 'paise',
    getValue: (row) => (row.isReversed ? null : row.amountPaise),
  },
  MEMBER_COLUMN,
  { title: { en: 'Note', hi: 'नोट', mr: 'टीप' }, format: 'longText', getValue: (row) => row.note },
  {
    title: SHARED_TITLES.cancelledAmount,
    format: 'paise',
    getValue: (row) => (row.isReversed ? row.amountPaise : null),
  },
];

export function defineExpensesSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<ExpenseRecord> {
  return {
    title: { en: 'Expenses', hi: 'खर्च', mr: 'खर्च' },
    columns: COLUMNS,
    rows: streamExpenses(context, options),
  };
}
