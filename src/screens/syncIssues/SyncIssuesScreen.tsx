import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Column,
  ConfirmationSheet,
  EmptyListMessage,
  ErrorNotice,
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
  useService,
  useSyncNow,
  useSyncStatus,
} from '../../hooks';
import { useReviewOutcomes } from '../../hooks/queries/reviews';
import { isSentForReview, useSyncIssues } from '../../hooks/queries/syncIssues';
import { discardRejectedItems, retryAllRejectedItems } from '../../services/sync/rejectedItems';
import { SyncIssueCard } from './SyncIssueCard';
import { describeQueue } from './SyncStatusIndicator';
import { useIsDataStale, useLastUpdatedText } from './useSyncTimes';

function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const lastUpdatedText = useLastUpdatedText();
  const isStale = useIsDataStale();
  const getErrorMessage = useErrorMessage();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const { run, isRunning } = useAsyncAction();
  const { unsyncedCount, errorCode } = status;
  const { label, tone, icon } = describeQueue(t, status, isStale);

  return (
    <CardContainer>
      <ListRow title={label} subtitle={lastUpdatedText} icon={icon} tone={tone} />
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

function RetryAllButton(): ReactElement {
  const { t } = useTranslation();
  const retryAll = useService<void, void>(retryAllRejectedItems);
  const { run, isRunning, error } = useAsyncAction();
  return (
    <>
      <Button
        label={t('sync.retryAll')}
        icon="refresh-outline"
        size="compact"
        isLoading={isRunning}
        onPress={() => void run(() => retryAll())}
      />
      <ErrorNotice error={error} />
    </>
  );
}

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSyncIssues();
  const discardItems = useService(discardRejectedItems);
  const syncNow = useSyncNow();
  const [idsToDiscard, setIdsToDiscard] = useState<string[]>([]);
  const outcomes = useReviewOutcomes({
    enabled: query.data?.issues.some(({ item }) => isSentForReview(item)) ?? false,
  });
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
                reviewOutcome={outcomes && (outcomes.get(issue.item.clientId) ?? 'settled')}
                onDiscard={() => setIdsToDiscard([issue.item.clientId])}
              />
            )}
            header={
              <Column>
                <SyncStatusCard />
                {issues.length > 0 && <SectionTitle title={t('sync.listTitle')} />}
                {issues.filter(({ item }) => !isSentForReview(item)).length > 1 && (
                  <RetryAllButton />
                )}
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
