import { formatRupees } from '@domain/money';
import type { PriceVersion } from '@domain/rows';

/** Returns "₹60", or "₹4.50–₹5" for weekday prices. */
export function formatPriceRange(version: PriceVersion | undefined): string {
  if (!version || version.pricePaise === null) return '';
  const prices = version.weekdayPricesPaise ?? [version.pricePaise];
  return [...new Set([Math.min(...prices), Math.max(...prices)])].map(formatRupees).join('–');
}
