import type { Language } from '../../../../domain/enums.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import { formatPriceCell, parsePriceCell, type Price } from './amounts.ts';
import { formatDateCell } from './dates.ts';
import { parseDatedList } from './schedules.ts';
import { LIST_PRICE_WORDS } from './vocabulary.ts';

/** A fixed price, or a discount. With neither, the list price applies. */
export type PriceTerms = Partial<
  Pick<
    PriceVersion,
    'pricePaise' | 'weekdayPricesPaise' | 'discountPaise' | 'weekdayDiscountsPaise'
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
export function parseOwnPriceCell(text: string): PriceTerms | null {
  const [, word = '', differenceText] = /^([\p{L}\p{M} ]+)(.*)$/su.exec(text) ?? [];
  if (!LIST_PRICE_WORDS.parse(word)) return parsePriceCell(text);
  if (!differenceText) return {};
  const difference = parsePriceCell(differenceText.replace(/([-+−–]) /g, '$1'));
  if (!difference) return null;
  const discount = negatePrice(difference);
  return { discountPaise: discount.pricePaise, weekdayDiscountsPaise: discount.weekdayPricesPaise };
}

export function formatOwnPriceCell(terms: PriceTerms, language: Language): number | string {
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
      : formatPriceCell({ pricePaise, weekdayPricesPaise }, language);
  const difference = negatePrice({
    pricePaise: discountPaise,
    weekdayPricesPaise: weekdayDiscountsPaise,
  });
  return `${listWord} ${discountPaise > 0 ? '' : '+'}${formatPriceCell(difference, language)}`;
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
