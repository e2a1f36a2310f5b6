import { groupBy, sumBy } from './collections.ts';
import { addDays } from './dates.ts';
import { toThousandths } from './quantities.ts';

export type DocumentType = 'bill' | 'billOfSupply' | 'taxInvoice' | 'invoiceCumBillOfSupply';

export interface TaxableLine {
  /** Includes the tax. */
  amountPaise: number;
  gstRatePercent: number;
}

export interface TaxBreakdown extends TaxableLine {
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  /** What equal CGST and SGST leave over, so that the parts add up to `amountPaise`. */
  roundOffPaise: number;
}

export interface GstRates {
  /** The latest rate. */
  gstRatePercent: number;
  /** Oldest first. */
  earlierGstRates: { beforeDate: string; gstRatePercent: number }[];
}

export function getGstRatePercent(rates: GstRates, date: string): number {
  return (rates.earlierGstRates.find((rate) => date < rate.beforeDate) ?? rates).gstRatePercent;
}

/** Returns the rates with `gstRatePercent` on every date from `effectiveFrom`. */
export function changeGstRate(
  rates: GstRates,
  gstRatePercent: number,
  effectiveFrom: string,
): GstRates {
  const earlierGstRates = rates.earlierGstRates.filter((rate) => rate.beforeDate < effectiveFrom);
  const previousRatePercent = getGstRatePercent(rates, addDays(effectiveFrom, -1));
  if (previousRatePercent !== gstRatePercent) {
    earlierGstRates.push({ beforeDate: effectiveFrom, gstRatePercent: previousRatePercent });
  }
  return { gstRatePercent, earlierGstRates };
}

/** Rates are scaled to integer thousandths of a percent, so that only the divisions round. */
const HUNDRED_PERCENT = toThousandths(100);

export function getDocumentType(
  lines: readonly TaxableLine[],
  gstins: { sellerGstin: string | null; buyerGstin: string | null },
): DocumentType {
  if (gstins.sellerGstin === null) return 'bill';
  const exemptLineCount = lines.filter((line) => line.gstRatePercent === 0).length;
  if (exemptLineCount === lines.length) return 'billOfSupply';
  return exemptLineCount > 0 && gstins.buyerGstin === null
    ? 'invoiceCumBillOfSupply'
    : 'taxInvoice';
}

function splitTax({ amountPaise, gstRatePercent }: TaxableLine): TaxBreakdown {
  const rate = toThousandths(gstRatePercent);
  const taxablePaise = Math.round((amountPaise * HUNDRED_PERCENT) / (HUNDRED_PERCENT + rate));
  const halfTaxPaise = Math.round((taxablePaise * rate) / (2 * HUNDRED_PERCENT));
  return {
    gstRatePercent,
    amountPaise,
    taxablePaise,
    cgstPaise: halfTaxPaise,
    sgstPaise: halfTaxPaise,
    roundOffPaise: amountPaise - taxablePaise - 2 * halfTaxPaise,
  };
}

/** Returns one breakdown per rate, lowest rate first, for a supply within one state. */
export function calculateTaxBreakdowns(lines: readonly TaxableLine[]): TaxBreakdown[] {
  return [...groupBy(lines, (line) => line.gstRatePercent)]
    .map(([gstRatePercent, rateLines]) =>
      splitTax({ gstRatePercent, amountPaise: sumBy(rateLines, (line) => line.amountPaise) }),
    )
    .sort((first, second) => first.gstRatePercent - second.gstRatePercent);
}

/** A delivery charge is part of a composite supply, so it takes the rate of the largest line. */
export function listTaxableLines(invoice: {
  lines: readonly TaxableLine[];
  deliveryChargePaise: number;
}): readonly TaxableLine[] {
  const { lines, deliveryChargePaise } = invoice;
  const [largestLine] = [...lines].sort((first, second) => second.amountPaise - first.amountPaise);
  if (!largestLine || deliveryChargePaise === 0) return lines;
  return [
    ...lines,
    { amountPaise: deliveryChargePaise, gstRatePercent: largestLine.gstRatePercent },
  ];
}

const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;
const RADIX = 36;

/** Checks the format and the last character, which is a Luhn mod 36 check digit. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin)) return false;
  const checksum = [...gstin].reduce((sum, character, index) => {
    const weightedValue = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(weightedValue / RADIX) + (weightedValue % RADIX);
  }, 0);
  return checksum % RADIX === 0;
}
