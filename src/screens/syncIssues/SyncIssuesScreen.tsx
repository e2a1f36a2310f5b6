import { getBusinessDate, getBusinessTime } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Column,
  ConfirmationSheet,
  EmptyListMessage,
  IconButton,
  InlineNotice,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionTitle,
  Typography,
  VirtualList,
} from '../../components';
import {
  useAsyncAction,
  useErrorMessage,
  useFormatters,
  useService,
  useSyncNow,
  useSyncStatus,
} from '../../hooks';
import { useSyncIssues } from '../../hooks/queries/syncIssues';
import { discardRejectedItems } from '../../services/sync/rejectedItems';
import { SyncIssueCard } from './SyncIssueCard';
import { describeQueue } from './SyncStatusIndicator';

function SyncStatusCard(): ReactElement {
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

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSyncIssues();
  const discardItems = useService(discardRejectedItems);
  const syncNow = useSyncNow();
  const [idsToDiscard, setIdsToDiscard] = useState<string[]>([]);
  const allIds = query.data?.issues.map(({ item }) => item.clientId) ?? [];

  return (
    <ScreenLayout
      title={t('sync.title')}
      isScrollable={false}
      actions={
        allIds.length > 1 && (
          <IconButton
            icon="trash-outline"
            label={t('sync.discardAll')}
            onPress={() => setIdsToDiscard(allIds)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ issues, products }) => (
          <VirtualList
            data={issues}
            keyExtractor={({ item }) => item.clientId}
            renderItem={({ item: issue }) => (
              <SyncIssueCard
                issue={issue}
                products={products}
                onDiscard={() => setIdsToDiscard([issue.item.clientId])}
              />
            )}
            header={
              <Column>
                <SyncStatusCard />
                {issues.length > 0 && <SectionTitle title={t('sync.notAccepted')} />}
              </Column>
            }
            empty={
              <EmptyListMessage
                icon="checkmark-done-outline"
                title={t('sync.emptyTitle')}
                message={t('sync.emptyMessage')}
              />
            }
            onRefresh={syncNow}
          />
        )}
      </QueryContent>
      {idsToDiscard.length > 0 && (
        <ConfirmationSheet
          title={t('sync.discardTitle', { count: idsToDiscard.length })}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discard')}
          isDestructive
          onConfirm={() => discardItems(idsToDiscard)}
          onClose={() => setIdsToDiscard([])}
        />
      )}
    </ScreenLayout>
  );
}
