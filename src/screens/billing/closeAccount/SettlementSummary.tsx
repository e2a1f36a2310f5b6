import type { DepositSettlement } from '@domain/depositEntry';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountHero, InlineNotice } from '../../../components';

/** A positive `balancePaise` is left to collect, and a negative one is an advance to give back. */
export function SettlementSummary({
  balancePaise,
  depositRefundedPaise,
}: Pick<DepositSettlement, 'balancePaise' | 'depositRefundedPaise'>): ReactElement {
  const { t } = useTranslation();
  const deposit = formatRupees(depositRefundedPaise);
  const isDepositRefunded = depositRefundedPaise > 0;

  if (balancePaise > 0) {
    return (
      <>
        <AmountHero
          tone="warning"
          icon="wallet-outline"
          label={t('billing.closure.toCollect')}
          amountPaise={balancePaise}
        />
        {isDepositRefunded && (
          <InlineNotice
            tone="info"
            icon="arrow-undo-outline"
            message={t('billing.closure.depositToRefund', { amount: deposit })}
          />
        )}
      </>
    );
  }
  if (balancePaise === 0 && !isDepositRefunded) {
    return (
      <AmountHero
        tone="success"
        icon="checkmark-circle-outline"
        label={t('common.noDues')}
        amountPaise={0}
      />
    );
  }
  return (
    <AmountHero
      tone="info"
      icon="arrow-undo-outline"
      label={t(isDepositRefunded ? 'billing.closure.toRefund' : 'billing.closure.advanceToRefund')}
      amountPaise={depositRefundedPaise - balancePaise}
      caption={
        isDepositRefunded && balancePaise < 0
          ? t('billing.closure.refundParts', { advance: formatRupees(-balancePaise), deposit })
          : undefined
      }
    />
  );
}
