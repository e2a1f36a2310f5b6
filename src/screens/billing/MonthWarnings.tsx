import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useFormatters } from '../../hooks';
import type { MonthSummary } from '../../hooks/queries/invoices';
import { usePendingReviewCount } from '../../hooks/queries/reviews';
import { UnmarkedStopsNotice } from './UnmarkedStopsNotice';

interface MonthWarningsProps {
  summary: MonthSummary;
  onMarkRest: () => void;
  onOpenMonth?: (month: string) => void;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

export function ReviewWarning({
  onNavigate,
}: Pick<MonthWarningsProps, 'onNavigate'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = usePendingReviewCount();

  function openReviews(): void {
    onNavigate?.();
    navigation.navigate('NeedsReview');
  }

  if (reviewCount === 0) return null;
  return (
    <InlineNotice
      tone="warning"
      message={t('reviews.billingWarning', { count: reviewCount })}
      action={{ label: t('reviews.open'), onPress: openReviews }}
    />
  );
}

/** What would be missing if the drafts were finalized now. */
export function MonthWarnings({
  summary,
  onMarkRest,
  onOpenMonth,
  onNavigate,
}: MonthWarningsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const [earlierMonth] = summary.earlierUnbilledMonths;
  const missingDraftCount = summary.unbilledCustomerCount - summary.draftCount;
  const [productWithoutHsnCode] = summary.productsWithoutHsnCode;

  function openProduct(productId: string): void {
    onNavigate?.();
    navigation.navigate('ProductEditor', { productId });
  }

  return (
    <>
      <ReviewWarning onNavigate={onNavigate} />
      <UnmarkedStopsNotice
        stopCount={summary.unmarkedStopCount}
        action={{ label: t('billing.markRest.label'), onPress: onMarkRest }}
      />
      {earlierMonth !== undefined && (
        <InlineNotice
          tone="warning"
          message={t('billing.earlierMonth', { month: formatMonth(earlierMonth) })}
          action={
            onOpenMonth && { label: t('billing.view'), onPress: () => onOpenMonth(earlierMonth) }
          }
        />
      )}
      {summary.draftCount > 0 && missingDraftCount > 0 && (
        <InlineNotice
          tone="info"
          message={t('billing.missingDrafts', { count: missingDraftCount })}
        />
      )}
      {productWithoutHsnCode && (
        <InlineNotice
          tone="warning"
          message={t('billing.noHsnCode', { name: productWithoutHsnCode.name })}
          action={{ label: t('common.add'), onPress: () => openProduct(productWithoutHsnCode.id) }}
        />
      )}
    </>
  );
}
