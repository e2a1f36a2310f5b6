import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyListMessage,
  ErrorNotice,
  PagedList,
  ScreenLayout,
  Typography,
  useToast,
} from '../../components';
import { useAsyncAction } from '../../hooks';
import { useDecideReview, useReviewItems, type ReviewDecision } from '../../hooks/queries/reviews';
import { ReviewCard } from './ReviewCard';

export function NeedsReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const sendDecision = useDecideReview();
  const { run, isRunning, error } = useAsyncAction();
  const [lastDecision, setLastDecision] = useState<ReviewDecision | null>(null);
  const reviews = useReviewItems();

  function submitDecision(decision: ReviewDecision): void {
    void run(async () => {
      setLastDecision(decision);
      await sendDecision(decision);
      showToast(t(`reviews.results.${decision.action}`));
    });
  }

  return (
    <ScreenLayout
      title={t('reviews.title')}
      footer={error ? <ErrorNotice error={error} /> : null}
      isScrollable={false}
    >
      <PagedList
        list={reviews}
        header={
          reviews.items.length > 0 && (
            <Typography color="textSecondary">{t('reviews.explanation')}</Typography>
          )
        }
        renderItem={({ item }) => (
          <ReviewCard
            item={item}
            pendingDecision={isRunning ? lastDecision : null}
            onDecide={submitDecision}
          />
        )}
        empty={
          <EmptyListMessage
            icon="checkmark-done-outline"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
