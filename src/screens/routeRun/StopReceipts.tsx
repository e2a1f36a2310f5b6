import { groupBy, sumBy } from '@domain/collections';
import type { ContainerType } from '@domain/enums';
import { getReturnedCount } from '@domain/exchanges';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';

import { Typography } from '../../components';
import { useFormatters, useTranslate } from '../../hooks';
import type { RoundStop } from '../../services/roundStops';

function countReturns({ lines, returnableTxns }: RoundStop, type: ContainerType): number {
  const txns = returnableTxns.filter((txn) => txn.type === type);
  const typeLines = lines.filter(({ product }) => product.returnableType === type);
  return sumBy(txns, (txn) => txn.returned) + sumBy(typeLines, getReturnedCount);
}

/** The money and the empties that were taken from the customer on the stop's date. */
export function StopReceipts({ stop }: { stop: RoundStop }): ReactElement | null {
  const t = useTranslate();
  const containers = useFormatters().formatContainerCounts({
    bottleCount: countReturns(stop, 'bottle'),
    canCount: countReturns(stop, 'can'),
    crateCount: countReturns(stop, 'crate'),
  });
  const payments = stop.payments.filter(({ reversalReason }) => reversalReason === null);
  const texts = [...groupBy(payments, ({ mode }) => mode)].map(([mode, modePayments]) => {
    const amount = formatRupees(sumBy(modePayments, ({ amountPaise }) => amountPaise));
    return `${t(`common.paymentModes.${mode}`)} ${amount}`;
  });
  if (containers !== '') texts.push(t('routeRun.returned', { containers }));

  return texts.length > 0 ? <Typography variant="label">{texts.join(' · ')}</Typography> : null;
}
