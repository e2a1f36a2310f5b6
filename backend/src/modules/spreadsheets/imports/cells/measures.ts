import type { Unit } from '../../../../domain/enums.ts';
import { positiveStockQuantityField } from '../../../../domain/fields.ts';
import { createLookup } from '../../../../domain/matchKey.ts';
import { type Packaging, toThousandths } from '../../../../domain/quantities.ts';
import { parseDecimal, toLatinDigits } from '../../../../domain/typedInput.ts';
import { UNIT_WORDS } from './vocabulary.ts';

/** A number, and the unit if one was written after it: "2", "1.5 L", "500ml". */
export interface Measure {
  value: number;
  unit: Unit | null;
}

const FRACTION_DECIMALS: Record<string, string> = {
  '¼': '.25',
  '½': '.5',
  '¾': '.75',
  '1/4': '.25',
  '1/2': '.5',
  '3/4': '.75',
};
const FRACTION_SUFFIX = / ?([¼½¾]|\b\d\/\d)$/;

const LEADING_WORD = /^[\p{L}\p{M}]+(?=$| \p{L})/u;
const findFractionDecimal = createLookup([
  ['0.25', ['पाव']],
  ['0.5', ['आधा', 'अर्धा']],
  ['0.75', ['पौन', 'पौना', 'पाऊण']],
  ['1.25', ['सवा', 'सव्वा']],
  ['1.5', ['डेढ़', 'दीड']],
  ['2.5', ['ढाई', 'अडीच']],
]);

const PACK_PATTERN =
  /(?:(\d+) ?[x×*] ?)?((?:\d )?\d\/\d ?[\p{L}\p{M}]+|[\d.¼½¾][\d.,¼½¾]* ?[\p{L}\p{M}]+)/giu;
const MAX_PACK_TEXT_LENGTH = 200;

const BASE_UNITS: Record<Unit, { baseUnit: Unit; factor: number }> = {
  L: { baseUnit: 'ml', factor: 1000 },
  ml: { baseUnit: 'ml', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  g: { baseUnit: 'g', factor: 1 },
  piece: { baseUnit: 'piece', factor: 1 },
  pack: { baseUnit: 'pack', factor: 1 },
};

export function parseMeasureCell(text: string): Measure | null {
  const [, numberText = '', unitText] = /^(\P{L}+)(\p{L}\P{N}*)?$/u.exec(toLatinDigits(text)) ?? [];
  const value = parseDecimal(
    numberText
      .trim()
      .replace(FRACTION_SUFFIX, (match, fraction: string) => FRACTION_DECIMALS[fraction] ?? match),
  );
  if (value === null) return null;
  if (!unitText) return { value, unit: null };
  const unit = UNIT_WORDS.parse(unitText);
  return unit && { value, unit };
}

/** Also accepts a fraction in words: "आधा" or "दीड लिटर". */
export function parseQuantityCell(text: string): Measure | null {
  return parseMeasureCell(text.replace(LEADING_WORD, (word) => findFractionDecimal(word) ?? word));
}

export function isMeasuredUnit(unit: Unit | null): boolean {
  return unit !== null && unit !== 'piece' && unit !== 'pack';
}

/** Splits "Toned milk 500 ml", "Packet (500ml)" or "Curd 2 x 200 g" into its pack and the rest. */
export function splitPackText(text: string): { name: string; packaging: Packaging | null } {
  const matches =
    text.length > MAX_PACK_TEXT_LENGTH ? [] : [...toLatinDigits(text).matchAll(PACK_PATTERN)];
  const packs = matches.flatMap((match) => {
    const [, packCount = '1', measureText = ''] = match;
    const measure = parseMeasureCell(measureText);
    if (!measure?.unit) return [];
    const packSize = positiveStockQuantityField.safeParse(
      toThousandths(Number(packCount) * measure.value) / 1000,
    ).data;
    const rest = `${text.slice(0, match.index)} ${text.slice(match.index + match[0].length)}`;
    const name = rest
      .replace(/\(\s*\)/, '')
      .replace(/\s+/g, ' ')
      .replace(/^[\s,.-]+|[\s,.-]+$/g, '');
    return packSize ? { name, packaging: { unit: measure.unit, packSize } } : [];
  });
  const [pack, otherPack] = packs;
  return pack && !otherPack ? pack : { name: text, packaging: null };
}

/** Parses a Pack size or Unit cell: "500", "Litre", "per kg" or "Packet (500ml)". */
export function parsePackCell(text: string): Measure | null {
  const unit = UNIT_WORDS.parse(text.replace(/^per /i, ''));
  if (unit) return { value: 1, unit };
  const { packaging } = splitPackText(text);
  return (
    parseMeasureCell(text) ?? (packaging && { value: packaging.packSize, unit: packaging.unit })
  );
}

/** Returns how many times `divisor` goes into `dividend`, or null if their units do not convert. */
function dividePackaging(dividend: Packaging, divisor: Packaging): number | null {
  const dividendUnit = BASE_UNITS[dividend.unit];
  const divisorUnit = BASE_UNITS[divisor.unit];
  if (dividendUnit.baseUnit !== divisorUnit.baseUnit) return null;
  return (
    (toThousandths(dividend.packSize) * dividendUnit.factor) /
    (toThousandths(divisor.packSize) * divisorUnit.factor)
  );
}

/** A quantity counts packs, so "1 L" of a 500 ml pouch is 2. Returns null for a foreign unit. */
export function countPacks({ value, unit }: Measure, packaging: Packaging): number | null {
  if (unit === null || unit === 'pack') return value;
  return dividePackaging({ packSize: value, unit }, packaging);
}

/** "0.5 L" and "500 ml" have the same key. */
export function getPackagingKey({ packSize, unit }: Packaging): string {
  const { baseUnit, factor } = BASE_UNITS[unit];
  return `${toThousandths(packSize) * factor}${baseUnit}`;
}
