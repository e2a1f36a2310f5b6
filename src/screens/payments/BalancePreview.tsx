import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, LabelValueRow } from '../../components';
import { formatBalance } from '../../i18n/customerMessages';

interface BalancePreviewProps {
  /** Null for a member who sees no amounts. */
  balancePaise: number | null;
  /** Zero or NaN while the form has no valid amount. */
  changePaise: number;
}

export function BalancePreview({
  balancePaise,
  changePaise,
}: BalancePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  if (balancePaise === null) return null;
  return (
    <Column gap="xs">
      <LabelValueRow label={t('ledger.balanceNow')} value={formatBalance(t, balancePaise)} />
      {Boolean(changePaise) && (
        <LabelValueRow
          label={t('ledger.balanceAfter')}
          value={formatBalance(t, balancePaise + changePaise)}
          tone="primary"
        />
      )}
    </Column>
  );
}
