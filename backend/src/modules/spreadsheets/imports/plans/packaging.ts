import { UNITS, type Unit } from '../../../../domain/enums.ts';
import type { Packaging } from '../../../../domain/quantities.ts';
import { createWordSet, splitWords } from '../../../../domain/matchKey.ts';
import { countPacks } from '../cells/measures.ts';
import type { PriceTerms } from '../cells/ownPrices.ts';
import { MAX_AMOUNT_PAISE } from '../../../../domain/money.ts';
import { buildError, findColumn, reportError, type Diagnostics } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import { askQuestion, toOptions } from '../tables/questions.ts';

const isLiquidWord = createWordSet('milk, doodh, dudh, buttermilk, दूध, दुध, छाछ, ताक');

/** Returns the packaging that the row's Pack size and Unit cells state. */
export function getStatedPackaging(row: ParsedRow): Packaging | null {
  const { packSize, unit: unitCell } = row.values;
  const unit = packSize?.unit ?? unitCell?.unit ?? (packSize && findColumn(row, 'packSize')?.unit);
  return unit ? { unit, packSize: packSize?.value ?? unitCell?.value ?? 1 } : null;
}

function suggestUnit(row: ParsedRow): Unit | null {
  const { product = '', packSize } = row.values;
  // A bare "500" may be millilitres or grams.
  if (packSize && packSize.value !== 1) return null;
  const priceUnit = findColumn(row, 'listPrice')?.unit;
  if (priceUnit) return priceUnit;
  if (row.texts.unit || (row.texts.packSize && !packSize) || /\d/.test(product)) return 'pack';
  return isLiquidWord(splitWords(product).at(-1) ?? '') ? 'L' : 'piece';
}

export function askPackaging(diagnostics: Diagnostics, row: ParsedRow): Packaging | null {
  const { rowNumber, texts, values } = row;
  const answer = askQuestion(
    diagnostics,
    {
      kind: 'unit',
      key: rowNumber,
      row: rowNumber,
      subject: [texts.product, texts.packSize, texts.unit].filter(Boolean).join(' '),
      options: toOptions(UNITS),
      suggestion: suggestUnit(row),
    },
    buildError('REQUIRED', row, 'unit'),
  );
  const unit = UNITS.find((candidate) => candidate === answer);
  return unit ? { unit, packSize: values.packSize?.value ?? 1 } : null;
}

/** A price is stored per pack, so ₹54 under "Rate per litre" is ₹27 for a 500 ml pouch. */
export function toPackPrice<Terms extends PriceTerms>(
  diagnostics: Diagnostics,
  { row, field, value }: { row: ParsedRow; field: 'ownPrice' | 'listPrice'; value: Terms },
  packaging: Packaging,
): Terms {
  const unit = findColumn(row, field)?.unit;
  if (!unit) return value;
  const packsPerUnit = countPacks({ value: 1, unit }, packaging);
  if (!packsPerUnit) {
    reportError(diagnostics, 'UNIT_MISMATCH', row, field);
    return value;
  }
  const convertAmount = (amountPaise: number): number => {
    const packAmountPaise = Math.round(amountPaise / packsPerUnit);
    if (Math.abs(packAmountPaise) > MAX_AMOUNT_PAISE)
      reportError(diagnostics, 'AMOUNT_TOO_LARGE', row, field);
    return packAmountPaise;
  };
  return {
    ...value,
    pricePaise: value.pricePaise && convertAmount(value.pricePaise),
    weekdayPricesPaise: value.weekdayPricesPaise && value.weekdayPricesPaise.map(convertAmount),
    monthlyPricePaise: value.monthlyPricePaise && convertAmount(value.monthlyPricePaise),
    monthlyDiscountPaise: value.monthlyDiscountPaise && convertAmount(value.monthlyDiscountPaise),
    discountPaise: value.discountPaise && convertAmount(value.discountPaise),
    weekdayDiscountsPaise:
      value.weekdayDiscountsPaise && value.weekdayDiscountsPaise.map(convertAmount),
  };
}
