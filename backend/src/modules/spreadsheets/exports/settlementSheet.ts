import type { ReadContext } from '../../../db/contexts.ts';
import { IMPORT_FIELD_TITLES } from '../../../domain/importFields.ts';
import { SHIFT_WORDS } from '../imports/cells/vocabulary.ts';
import type { ExportOptions } from './schemas.ts';
import {
  streamRoundCash,
  streamRoundGoods,
  type MemberEntry,
  type RoundCashRecord,
  type RoundGoodsRecord,
} from './settlementRepository.ts';
import { DATE_COLUMN } from './sharedColumns.ts';
import type { SheetColumn, SheetDefinition } from './workbookWriter.ts';

export const MEMBER_COLUMN: SheetColumn<MemberEntry> = {
  title: { en: 'Team member', hi: 'सदस्य', mr: 'सदस्य' },
  format: 'text',
  getValue: (row) => row.memberName,
};

const GOODS_COLUMNS: SheetColumn<RoundGoodsRecord>[] = [
  DATE_COLUMN,
  MEMBER_COLUMN,
  {
    title: IMPORT_FIELD_TITLES.shift,
    format: 'text',
    getValue: (row, language) => SHIFT_WORDS.format(row.shift, language),
  },
  { title: IMPORT_FIELD_TITLES.product, format: 'text', getValue: (row) => row.productName },
  {
    title: { en: 'Loaded', hi: 'ले गए', mr: 'नेला' },
    format: 'number',
    getValue: (row) => row.loadedQty,
  },
  {
    title: { en: 'Delivered', hi: 'दिया', mr: 'दिला' },
    format: 'number',
    getValue: (row) => row.deliveredQty,
  },
  {
    title: { en: 'Returned', hi: 'वापस आया', mr: 'परत आला' },
    format: 'number',
    getValue: (row) => row.returnedQty,
  },
  {
    title: { en: 'Damaged', hi: 'खराब', mr: 'खराब' },
    format: 'number',
    getValue: (row) => row.damagedQty,
  },
  { title: { en: 'Short', hi: 'कम', mr: 'तूट' }, format: 'number', getValue: (row) => row.shortQty },
];

const CASH_COLUMNS: SheetColumn<RoundCashRecord>[] = [
  DATE_COLUMN,
  MEMBER_COLUMN,
  {
    title: { en: 'Cash collected', hi: 'नकद वसूली', mr: 'रोख वसुली' },
    format: 'paise',
    getValue: (row) => row.collectedPaise,
  },
  {
    title: { en: 'Expenses paid', hi: 'खर्च किया', mr: 'केलेला खर्च' },
    format: 'paise',
    getValue: (row) => row.expensePaise,
  },
  {
    title: { en: 'Handed over', hi: 'जमा किया', mr: 'जमा केले' },
    format: 'paise',
    getValue: (row) => row.handedOverPaise,
  },
  {
    title: { en: 'Carried forward', hi: 'आगे बाकी', mr: 'पुढे बाकी' },
    format: 'paise',
    getValue: (row) => row.carriedPaise,
  },
];

export function defineRoundGoodsSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<RoundGoodsRecord> {
  return {
    title: { en: 'Round goods', hi: 'फेरी का माल', mr: 'फेरीचा माल' },
    columns: GOODS_COLUMNS,
    rows: streamRoundGoods(context, options),
  };
}

export function defineRoundCashSheet(
  context: ReadContext,
  options: ExportOptions,
): SheetDefinition<RoundCashRecord> {
  return {
    title: { en: 'Round cash', hi: 'फेरी का नकद', mr: 'फेरीची रोख' },
    columns: CASH_COLUMNS,
    rows: streamRoundCash(context, options),
  };
}
