import { getBusinessDate, getBusinessTime } from '@domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, InlineNotice, ListRow, Typography } from '../../components';
import {
  useAsyncAction,
  useErrorMessage,
  useFormatters,
  useSyncNow,
  useSyncStatus,
} from '../../hooks';
import { describeQueue } from './SyncStatusIndicator';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const { run, isRunning } = useAsyncAction();
  const { unsyncedCount, errorCode, lastSyncedAt } = status;
  const { label, tone, icon } = describeQueue(t, status);
  const lastSyncText = lastSyncedAt
    ? t('sync.lastSynced', {
        date: formatRelativeDate(getBusinessDate(lastSyncedAt)),
        time: getBusinessTime(lastSyncedAt),
      })
    : undefined;

  return (
    <CardContainer>
      <ListRow title={label} subtitle={lastSyncText} icon={icon} tone={tone} />
      {unsyncedCount > 0 && (
        <Typography color="textSecondary">{t('sync.unsyncedExplanation')}</Typography>
      )}
      {errorCode && <InlineNotice tone="warning" message={getErrorMessage({ code: errorCode })} />}
      <Button
        label={t('sync.syncNow')}
        icon="sync-outline"
        variant="secondary"
        size="compact"
        isLoading={isRunning}
        onPress={() => void run(syncNow)}
      />
    </CardContainer>
  );
}
