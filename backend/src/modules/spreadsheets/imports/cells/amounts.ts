import type { Language } from '../../../../domain/enums.ts';
import type { Translations } from '../../../../domain/importFields.ts';
import { createWordSet } from '../../../../domain/matchKey.ts';
import { getDefaultDailyPricePaise } from '../../../../domain/priceEdits.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import { parseRupeesToPaise, toLatinDigits } from '../../../../domain/typedInput.ts';
import { WEEKDAY_WORDS } from './vocabulary.ts';

export interface Price {
  pricePaise: number;
  /** Seven prices, Sunday first. */
  weekdayPricesPaise: number[] | null;
  monthlyPricePaise?: number;
}

/** Accounts software writes an advance as "(200)" or "200 Cr", and a due as "200 Dr". */
const CREDIT_PATTERN = /^\((.+)\)$|^(.+)cr\.?$/i;
const DEBIT_SUFFIX = /dr\.?$/i;

const TRAILING_WORD = /(?<![\p{L}\p{M}])[\p{L}\p{M}]+\.?$/u;
const isAdvanceWord = createWordSet('advance, adv, jama, जमा, एडवांस, आगाऊ');
const isDueWord = createWordSet('due, baki, बाकी, बकाया, उधार, येणे');

/** "1.500" could mean ₹1.50 or ₹1,500. */
const AMBIGUOUS_DECIMALS = /\d\.\d{3}(?!\d)/;

/** Returns paise, or null unless `text` is one unambiguous amount. */
export function parseAmountCell(text: string): number | null {
  const amountText = toLatinDigits(text).replace(/[−–]/g, '-');
  if (AMBIGUOUS_DECIMALS.test(amountText)) return null;
  return parseRupeesToPaise(amountText.replace(CREDIT_PATTERN, '-$1$2').replace(DEBIT_SUFFIX, ''));
}

/** Also accepts a direction after the amount, as in "500 बाकी" or "200 adv". An advance is negative. */
export function parseBalanceCell(text: string): number | null {
  return parseAmountCell(
    text.replace(TRAILING_WORD, (word) => {
      if (isAdvanceWord(word)) return 'Cr';
      return isDueWord(word) ? 'Dr' : word;
    }),
  );
}

/** Parses "60", or a price with its weekday exceptions: "4.50; Sat 5; Sun 6". */
export function parseDailyPrice(text: string): Price | null {
  const [priceText = '', ...exceptions] = text.split(';');
  const pricePaise = parseAmountCell(priceText);
  if (pricePaise === null) return null;

  const weekdayPricesPaise = new Array<number>(7).fill(pricePaise);
  for (const exception of exceptions) {
    const [weekdayText = '', ...amountWords] = exception.trim().split(' ');
    const weekday = WEEKDAY_WORDS.parse(weekdayText);
    const weekdayPricePaise = parseAmountCell(amountWords.join(' '));
    if (weekday === null || weekdayPricePaise === null) return null;
    weekdayPricesPaise[weekday] = weekdayPricePaise;
  }
  const isUniform = weekdayPricesPaise.every((price) => price === pricePaise);
  return { pricePaise, weekdayPricesPaise: isUniform ? null : weekdayPricesPaise };
}

/** Returns rupees as a number, or as text when the price has weekday exceptions. */
export function formatDailyPrice(
  { pricePaise, weekdayPricesPaise }: Price,
  language: Language,
): number | string {
  const exceptions = (weekdayPricesPaise ?? []).flatMap((weekdayPricePaise, weekday) =>
    weekdayPricePaise === pricePaise
      ? []
      : `${WEEKDAY_WORDS.format(weekday, language)} ${weekdayPricePaise / 100}`,
  );
  return exceptions.length === 0 ? pricePaise / 100 : [pricePaise / 100, ...exceptions].join('; ');
}

const MONTH_WORDS: Translations = { en: 'month', hi: 'महीना', mr: 'महिना' };
export const isMonthWord = createWordSet(
  `${Object.values(MONTH_WORDS).join()}, monthly, महीने, माह, मासिक, दरमहा`,
);

/** Returns the "199" of "199/month" or "199 per month", or null without a month word. */
function stripMonthSuffix(part: string): string | null {
  const text = part.trim();
  const [word = ''] = TRAILING_WORD.exec(text) ?? [];
  if (!isMonthWord(word)) return null;
  return text
    .slice(0, -word.length)
    .trimEnd()
    .replace(/(\/| per| a| प्रति)$/i, '');
}

/** Separates the monthly part of "7; Sun 9; 199/month". A missing part is null. */
export function splitPriceCell(text: string): Record<'dailyText' | 'monthlyText', string | null> {
  const parts = text.split(';');
  const monthlyIndex = parts.findIndex((part) => stripMonthSuffix(part) !== null);
  const dailyParts = parts.filter((_, index) => index !== monthlyIndex);
  return {
    dailyText: dailyParts.length > 0 ? dailyParts.join(';').trim() : null,
    monthlyText: stripMonthSuffix(parts[monthlyIndex] ?? ''),
  };
}

/** The inverse of `splitPriceCell`, for a price with a monthly part. */
export function joinPriceCell(
  daily: number | string | null,
  monthly: number | string,
  language: Language,
): string {
  return `${daily === null ? '' : `${daily}; `}${monthly}/${MONTH_WORDS[language]}`;
}

/** Parses "199" or "199/month". */
export function parseMonthlyPriceCell(text: string): number | null {
  return parseAmountCell(stripMonthSuffix(text) ?? text);
}

export function addMonthlyPrice(daily: Price | undefined, monthlyPricePaise: number): Price {
  const pricePaise = getDefaultDailyPricePaise(monthlyPricePaise);
  return { pricePaise, weekdayPricesPaise: null, ...daily, monthlyPricePaise };
}

/** Parses a daily price, a monthly rate, or both: "7; Sun 9; 199/month". */
export function parsePriceCell(text: string): Price | null {
  const { dailyText, monthlyText } = splitPriceCell(text);
  if (monthlyText === null) return parseDailyPrice(text);
  const daily = dailyText === null ? undefined : parseDailyPrice(dailyText);
  const monthlyPricePaise = parseAmountCell(monthlyText);
  return daily === null || monthlyPricePaise === null
    ? null
    : addMonthlyPrice(daily, monthlyPricePaise);
}

export function formatPriceCell(price: Price, language: Language): number | string {
  const daily = formatDailyPrice(price, language);
  const { monthlyPricePaise } = price;
  return monthlyPricePaise === undefined
    ? daily
    : joinPriceCell(daily, monthlyPricePaise / 100, language);
}

export function isSamePrice(first: Price, second: Price): boolean {
  return formatPriceCell(first, 'en') === formatPriceCell(second, 'en');
}

/** `version` is a result of `findPriceVersion`, which finds a price for every stored product. */
export function toPrice(version: PriceVersion | undefined): Price {
  return {
    pricePaise: version?.pricePaise ?? 0,
    weekdayPricesPaise: version?.weekdayPricesPaise ?? null,
    monthlyPricePaise: version?.monthlyPricePaise ?? undefined,
  };
}
