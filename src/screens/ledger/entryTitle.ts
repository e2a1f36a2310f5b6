import type { TFunction } from 'i18next';

import type { LedgerEntry } from '../../api/ledger';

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
