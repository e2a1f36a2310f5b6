import { getRunningBalancePaise } from '@domain/unbilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, LabelValueRow } from '../../components';
import {
  formatBalance,
  getVisibleBalancePaise,
  type RunningAccount,
} from '../../i18n/customerMessages';
import { RunningAmounts } from '../shared/RunningAmounts';

interface BalancePreviewProps {
  customer: RunningAccount;
  /** Zero or NaN while the form has no valid amount. */
  changePaise?: number;
}

/** Renders nothing for a member who sees no amounts. */
export function BalancePreview({
  customer,
  changePaise = 0,
}: BalancePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const balancePaise = getRunningBalancePaise(customer);
  if (balancePaise === null) return null;
  const formatVisibleBalance = (amountPaise: number): string =>
    formatBalance(t, getVisibleBalancePaise({ ...customer, balancePaise: amountPaise }) ?? 0);
  return (
    <Column gap="xs">
      {customer.unbilledPaise ? (
        <RunningAmounts customer={customer} />
      ) : (
        <LabelValueRow label={t('ledger.balanceNow')} value={formatVisibleBalance(balancePaise)} />
      )}
      {Boolean(changePaise) && (
        <LabelValueRow
          label={t('ledger.balanceAfter')}
          value={formatVisibleBalance(balancePaise + changePaise)}
          tone="primary"
        />
      )}
    </Column>
  );
}
