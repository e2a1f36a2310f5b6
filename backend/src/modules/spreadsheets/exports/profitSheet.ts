import type { ReadContext } from '../../../db/contexts.ts';
import type { Translations } from '../../../domain/importFields.ts';
import { calculateMonthlyProfits, type Profit } from '../../billing/index.ts';
import { EXPENSE_CATEGORY_LABELS } from './expenseSheet.ts';
import type { ExportOptions } from './schemas.ts';
import { SHARED_TITLES } from './sharedColumns.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

const LABELS = {
  sales: { en: 'Sales', hi: 'बिक्री', mr: 'विक्री' },
  charges: { en: 'Charges', hi: 'चार्ज', mr: 'चार्ज' },
  cost: { en: 'Cost of goods', hi: 'माल की लागत', mr: 'मालाची खरेदी किंमत' },
  wasted: { en: 'Wasted', hi: 'खराब माल', mr: 'खराब माल' },
  short: { en: 'Short', hi: 'कम निकला माल', mr: 'कमी भरलेला माल' },
  waived: { en: 'Waived', hi: 'छूट', mr: 'सूट' },
  expense: { en: 'Expense', hi: 'खर्च', mr: 'खर्च' },
  profit: { en: 'Profit', hi: 'मुनाफ़ा', mr: 'नफा' },
  productMargin: { en: 'Margin by product', hi: 'सामान के हिसाब से मार्जिन', mr: 'मालानुसार मार्जिन' },
  routeMargin: { en: 'Margin by route', hi: 'लाइन के हिसाब से मार्जिन', mr: 'लाइननुसार मार्जिन' },
  uncosted: {
    en: 'No cost, not counted',
    hi: 'खरीद भाव नहीं, गिना नहीं',
    mr: 'खरेदी दर नाही, धरले नाही',
  },
} satisfies Record<string, Translations>;

interface ProfitLine {
  label: keyof typeof LABELS;
  name?: string | Translations | null;
  salesPaise?: number;
  costPaise?: number;
  marginPaise?: number;
  /** Signed, so that the lines above a month's profit add up to it. */
  amountPaise?: number;
}

type ProfitRecord = ProfitLine & { month: string };

const COLUMNS: SheetColumn<ProfitRecord>[] = [
  {
    title: { en: 'Month', hi: 'महीना', mr: 'महिना' },
    format: 'text',
    getValue: (row) => row.month,
  },
  {
    title: { en: 'Item', hi: 'ब्योरा', mr: 'तपशील' },
    format: 'longText',
    getValue: (row, language) => LABELS[row.label][language],
  },
  {
    title: { en: 'Name', hi: 'नाम', mr: 'नाव' },
    format: 'longText',
    getValue: ({ name }, language) => (typeof name === 'string' ? name : name?.[language]),
  },
  { title: SHARED_TITLES.amount, format: 'paise', getValue: (row) => row.amountPaise },
  { title: LABELS.sales, format: 'paise', getValue: (row) => row.salesPaise },
  { title: LABELS.cost, format: 'paise', getValue: (row) => row.costPaise },
  {
    title: { en: 'Margin', hi: 'मार्जिन', mr: 'मार्जिन' },
    format: 'paise',
    getValue: (row) => row.marginPaise,
  },
];

function listProfitLines(profit: Profit): ProfitLine[] {
  return [
    { label: 'sales', amountPaise: profit.salesPaise },
    { label: 'charges', amountPaise: profit.chargesPaise },
    { label: 'cost', amountPaise: -profit.costPaise },
    { label: 'wasted', amountPaise: -profit.wastedPaise },
    { label: 'short', amountPaise: -profit.shortPaise },
    { label: 'waived', amountPaise: -profit.waivedPaise },
    ...profit.expensesByCategory.map(({ category, amountPaise }): ProfitLine => ({
      label: 'expense',
      name: EXPENSE_CATEGORY_LABELS[category],
      amountPaise: -amountPaise,
    })),
    { label: 'profit', amountPaise: profit.profitPaise },
    ...profit.byProduct.map((row): ProfitLine => ({ ...row, label: 'productMargin' })),
    ...profit.byRoute.map((row): ProfitLine => ({ ...row, label: 'routeMargin' })),
    ...profit.uncostedProducts.map((row): ProfitLine => ({ ...row, label: 'uncosted' })),
  ];
}

async function* streamProfitRecords(
  context: ReadContext,
  options: ExportOptions,
): AsyncGenerator<ProfitRecord> {
  for (const [month, profit] of await calculateMonthlyProfits(context, options)) {
    yield* listProfitLines(profit).map((line) => ({ ...line, month }));
  }
}

export function defineProfitSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<ProfitRecord> {
  return { title: LABELS.profit, columns: COLUMNS, rows: streamProfitRecords(context, options) };
}
