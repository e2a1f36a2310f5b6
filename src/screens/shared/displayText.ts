import type { Customer } from '@domain/customer';
import type { Member } from '@domain/member';
import { formatRupees } from '@domain/money';
import type { PriceVersion } from '@domain/priceVersion';
import type { TFunction } from 'i18next';

import type { LedgerEntry } from '../../hooks/queries/ledger';
import { formatMonthlyRate } from '../../i18n/customerMessages';

/** Returns text such as "402, Shanti Heights B, MG Road · Near the temple". */
export function formatAddress({
  flat,
  building,
  addressLine,
  landmark,
}: Pick<Customer, 'flat' | 'building' | 'addressLine' | 'landmark'>): string {
  const address = [flat, building, addressLine].filter(Boolean).join(', ');
  return [address, landmark].filter(Boolean).join(' · ');
}

export function getMemberName(member: Pick<Member, 'name' | 'phone'>): string {
  return member.name ?? member.phone;
}

/** Returns "₹60", or "₹4.50–₹5" for weekday prices. */
export function formatPriceRange(t: TFunction, version: PriceVersion | undefined): string {
  if (!version || version.pricePaise === null) return '';
  if (version.monthlyPricePaise !== null) return formatMonthlyRate(t, version.monthlyPricePaise);
  const prices = version.weekdayPricesPaise ?? [version.pricePaise];
  return [...new Set([Math.min(...prices), Math.max(...prices)])].map(formatRupees).join('–');
}

export function getEntryTitle(
  t: TFunction,
  {
    reason,
    invoiceNumber,
    paymentMode,
  }: Pick<LedgerEntry, 'reason' | 'invoiceNumber' | 'paymentMode'>,
): string {
  const detail = invoiceNumber ?? (paymentMode && `(${t(`common.paymentModes.${paymentMode}`)})`);
  return [t(`ledger.reasons.${reason}`), detail].filter(Boolean).join(' ');
}
