import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { decideReviewItem, listReviewItems, type ReviewDecision } from '../../api/reviews';
import {
  EmptyListMessage,
  ErrorNotice,
  QueryContent,
  ScreenLayout,
  Typography,
  VirtualList,
} from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerMutation } from '../../hooks/useServerMutation';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useServerRefresh } from '../../hooks/useServerRefresh';
import { useToast } from '../../hooks/useToast';
import { ReviewCard } from './ReviewCard';

export function NeedsReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const refresh = useServerRefresh();
  const sendDecision = useServerMutation(decideReviewItem);
  const { run, isRunning, error } = useAsyncAction();
  const [lastDecision, setLastDecision] = useState<ReviewDecision | null>(null);
  const { query, items, loadMore } = usePagedServerQuery(['reviews'], (api, cursor) =>
    listReviewItems(api, { cursor }),
  );

  function submitDecision(decision: ReviewDecision): void {
    void run(async () => {
      setLastDecision(decision);
      await sendDecision(decision);
      showToast(t(`reviews.results.${decision.action}`));
    });
  }

  const emptyMessage = (
    <EmptyListMessage
      icon="checkmark-done-outline"
      title={t('reviews.emptyTitle')}
      message={t('reviews.emptyMessage')}
    />
  );
  return (
    <ScreenLayout
      title={t('reviews.title')}
      footer={error ? <ErrorNotice error={error} /> : null}
      isScrollable={false}
    >
      <VirtualList
        header={
          items.length > 0 && (
            <Typography color="textSecondary">{t('reviews.explanation')}</Typography>
          )
        }
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            pendingDecision={isRunning ? lastDecision : null}
            onDecide={submitDecision}
          />
        )}
        empty={<QueryContent query={query}>{() => emptyMessage}</QueryContent>}
        onEndReached={loadMore}
        onRefresh={refresh}
      />
    </ScreenLayout>
  );
}
