import type { DepositSettlement } from '@domain/depositEntry';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountHero, InlineNotice } from '../../../components';

/** A positive `balancePaise` is left to collect, and a negative one is an advance to give back. */
function BalanceHero({ balancePaise }: { balancePaise: number }): ReactElement {
  const { t } = useTranslation();
  if (balancePaise > 0) {
    return (
      <AmountHero
        tone="warning"
        icon="wallet-outline"
        label={t('billing.closure.toCollect')}
        amountPaise={balancePaise}
      />
    );
  }
  if (balancePaise < 0) {
    return (
      <AmountHero
        tone="info"
        icon="arrow-undo-outline"
        label={t('billing.closure.advanceToRefund')}
        amountPaise={-balancePaise}
      />
    );
  }
  return (
    <AmountHero
      tone="success"
      icon="checkmark-circle-outline"
      label={t('common.noDues')}
      amountPaise={0}
    />
  );
}

export function SettlementSummary({
  balancePaise,
  depositRefundedPaise,
}: Pick<DepositSettlement, 'balancePaise' | 'depositRefundedPaise'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BalanceHero balancePaise={balancePaise} />
      {depositRefundedPaise > 0 && (
        <InlineNotice
          tone="info"
          icon="arrow-undo-outline"
          message={t('billing.closure.depositToRefund', {
            amount: formatRupees(depositRefundedPaise),
          })}
        />
      )}
    </>
  );
}
