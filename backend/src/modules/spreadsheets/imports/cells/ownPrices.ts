import type { Language } from '../../../../domain/enums.ts';
import { followsDailyListPrice } from '../../../../domain/prices.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import {
  formatDailyPrice,
  joinPriceCell,
  parseDailyPrice,
  splitPriceCell,
  type Price,
} from './amounts.ts';
import { formatDateCell } from './dates.ts';
import { parseDatedList } from './schedules.ts';
import { LIST_PRICE_WORDS } from './vocabulary.ts';

/** A fixed price, or a discount. With neither, the list price applies. */
export type PriceTerms = Partial<
  Pick<
    PriceVersion,
    | 'pricePaise'
    | 'weekdayPricesPaise'
    | 'discountPaise'
    | 'weekdayDiscountsPaise'
    | 'monthlyPricePaise'
    | 'monthlyDiscountPaise'
  >
>;
export type PriceChange = PriceTerms & { effectiveFrom: string };

function negatePrice({ pricePaise, weekdayPricesPaise }: Price): Price {
  return {
    pricePaise: 0 - pricePaise,
    weekdayPricesPaise: weekdayPricesPaise?.map((amountPaise) => 0 - amountPaise) ?? null,
  };
}

/** Parses a price, "List", or a difference from the list price: "List -2" or "List -2; Sun -1". */
function parseTermsText(text: string): PriceTerms | null {
  const [, word = '', differenceText] = /^([\p{L}\p{M} ]+)(.*)$/su.exec(text) ?? [];
  if (!LIST_PRICE_WORDS.parse(word)) return parseDailyPrice(text);
  if (!differenceText) return {};
  const difference = parseDailyPrice(differenceText.replace(/([-+−–]) /g, '$1'));
  if (!difference) return null;
  const discount = negatePrice(difference);
  return { discountPaise: discount.pricePaise, weekdayDiscountsPaise: discount.weekdayPricesPaise };
}

function formatTermsText(terms: PriceTerms, language: Language): number | string {
  const {
    pricePaise = null,
    weekdayPricesPaise = null,
    discountPaise = null,
    weekdayDiscountsPaise = null,
  } = terms;
  const listWord = LIST_PRICE_WORDS.format('list', language);
  if (discountPaise === null)
    return pricePaise === null
      ? listWord
      : formatDailyPrice({ pricePaise, weekdayPricesPaise }, language);
  const difference = negatePrice({
    pricePaise: discountPaise,
    weekdayPricesPaise: weekdayDiscountsPaise,
  });
  return `${listWord} ${discountPaise > 0 ? '' : '+'}${formatDailyPrice(difference, language)}`;
}

/** Also parses a monthly rate, alone or with a daily price: "180/month" or "6; List -20/month". */
export function parseOwnPriceCell(text: string): PriceTerms | null {
  const { dailyText, monthlyText } = splitPriceCell(text);
  if (monthlyText === null) return parseTermsText(text);
  const daily = dailyText === null ? {} : parseTermsText(dailyText);
  const monthly = parseTermsText(monthlyText);
  if (!daily || !monthly) return null;
  return monthly.pricePaise === undefined
    ? { ...daily, monthlyDiscountPaise: monthly.discountPaise ?? 0 }
    : { ...daily, monthlyPricePaise: monthly.pricePaise };
}

export function formatOwnPriceCell(terms: PriceTerms, language: Language): number | string {
  const { monthlyPricePaise: pricePaise = null, monthlyDiscountPaise: discountPaise = null } =
    terms;
  const daily = formatTermsText(terms, language);
  if (pricePaise === null && discountPaise === null) return daily;
  const monthly = formatTermsText({ pricePaise, discountPaise }, language);
  return joinPriceCell(followsDailyListPrice(terms) ? null : daily, monthly, language);
}

/** Parses "15/11/2026: 62 | 01/12/2026: 64; Sun 66". */
export function parsePriceChangesCell(
  text: string,
  parseTerms: (termsText: string) => PriceTerms | null,
): PriceChange[] | null {
  return parseDatedList(text, /\|/, parseTerms);
}

export function formatPriceChangesCell(
  changes: readonly PriceChange[],
  language: Language,
): string {
  return changes
    .map(
      (change) =>
        `${formatDateCell(change.effectiveFrom)}: ${formatOwnPriceCell(change, language)}`,
    )
    .join(' | ');
}

/** A change whose date has passed since the file was written takes the place of `first`. */
export function combinePriceChanges(
  first: PriceChange,
  changes: readonly PriceChange[],
): PriceChange[] {
  const isReplaced = changes.some(({ effectiveFrom }) => effectiveFrom <= first.effectiveFrom);
  return isReplaced ? [...changes] : [first, ...changes];
}
