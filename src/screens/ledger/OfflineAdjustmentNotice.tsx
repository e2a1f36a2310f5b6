import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useSyncStatus } from '../../hooks/useSync';

export function OfflineAdjustmentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { errorCode } = useSyncStatus();
  if (errorCode !== 'OFFLINE') return null;
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-offline-outline"
      message={t('ledger.adjustment.offline')}
    />
  );
}
