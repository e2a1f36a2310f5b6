import type { Language, Unit } from './enums.ts';

export const MAX_LINE_QUANTITY = 99;

/** A quantity has at most three decimals, so arithmetic on integer thousandths is exact. */
export function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((total, quantity) => total + toThousandths(quantity), 0) / 1000;
}

export function addQuantities(first: number, second: number): number {
  return sumQuantities([first, second]);
}

export function subtractQuantities(minuend: number, subtrahend: number): number {
  return sumQuantities([minuend, -subtrahend]);
}

const QUANTITY_FORMAT = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });

/** Uses Indian grouping and Latin digits in every language. */
export function formatNumber(value: number): string {
  return QUANTITY_FORMAT.format(value);
}

export interface Packaging {
  unit: Unit;
  packSize: number;
}

export const SMALLER_UNITS: Partial<Record<Unit, Unit>> = { L: 'ml', kg: 'g' };

function toSmallestUnit({ unit, packSize }: Packaging): Packaging {
  const smallerUnit = SMALLER_UNITS[unit];
  return smallerUnit
    ? { unit: smallerUnit, packSize: toThousandths(packSize) }
    : { unit, packSize };
}

/** Returns how many `target` packs hold one `source` pack, or null unless one size divides the other. */
export function getPackRatio(source: Packaging, target: Packaging): number | null {
  const { unit, packSize: sourceSize } = toSmallestUnit(source);
  const { unit: targetUnit, packSize: targetSize } = toSmallestUnit(target);
  const isDivisible = sourceSize % targetSize === 0 || targetSize % sourceSize === 0;
  return unit === targetUnit && isDivisible ? sourceSize / targetSize : null;
}

/** Returns "1.5 L" for a pack size of 1 and "2 × 500 ml" otherwise. */
export function formatPackQuantity(
  quantity: number,
  { unit, packSize }: Packaging,
  translateUnit: (unit: Unit, count: number) => string,
): string {
  return packSize === 1
    ? `${formatNumber(quantity)} ${translateUnit(unit, quantity)}`
    : `${formatNumber(quantity)} × ${formatNumber(packSize)} ${translateUnit(unit, packSize)}`;
}

/** For text that the server writes. The app has its own plural forms. */
export const UNIT_LABELS: Record<Language, Record<Unit, string>> = {
  en: { L: 'L', ml: 'ml', kg: 'kg', g: 'g', piece: 'pc', pack: 'pack' },
  hi: { L: 'लीटर', ml: 'मिली', kg: 'किलो', g: 'ग्राम', piece: 'नग', pack: 'पैक' },
  mr: { L: 'लिटर', ml: 'मिली', kg: 'किलो', g: 'ग्रॅम', piece: 'नग', pack: 'पॅक' },
};
