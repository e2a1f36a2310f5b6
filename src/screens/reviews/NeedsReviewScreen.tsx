import { formatRupees } from '@domain/money';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  DoubleTapGuard,
  EmptyListMessage,
  ErrorNotice,
  Fill,
  InlineNotice,
  QueryContent,
  ScreenLayout,
  Typography,
  useToast,
  VirtualList,
  type DoubleTapGuardHandle,
} from '../../components';
import { useAsyncAction, useServerRefresh } from '../../hooks';
import { useDecideReview, useReviewItems, type ReviewItem } from '../../hooks/queries/reviews';
import { AcceptAllSheet } from './AcceptAllSheet';
import { ReviewCard, type CardAction } from './ReviewCard';
import {
  buildReviewRows,
  isConflict,
  isMoneyEntry,
  isSection,
  type ReviewSection,
} from './reviewRows';
import { ReviewSectionHeader } from './ReviewSectionHeader';

export function NeedsReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const refresh = useServerRefresh();
  const sendDecision = useDecideReview();
  const { run, isRunning, error } = useAsyncAction();
  const [lastDecision, setLastDecision] = useState<{ item: ReviewItem; action: CardAction } | null>(
    null,
  );
  const [dismissedItem, setDismissedItem] = useState<ReviewItem | null>(null);
  const [moneyItem, setMoneyItem] = useState<ReviewItem | null>(null);
  const [openSection, setOpenSection] = useState<ReviewSection | null>(null);
  const guardRef = useRef<DoubleTapGuardHandle>(null);
  const query = useReviewItems();
  const rows = useMemo(() => buildReviewRows(query.data ?? []), [query.data]);

  // When a decision ends, the next card's button is where the pressed one was.
  useLayoutEffect(() => {
    if (lastDecision && !isRunning) guardRef.current?.blockSecondTap();
  }, [lastDecision, isRunning]);

  async function saveDecision(item: ReviewItem, action: CardAction): Promise<void> {
    await sendDecision({ id: item.id, action });
    const isDismissal = action === 'dismiss' && !isConflict(item);
    setDismissedItem(isDismissal ? item : null);
    if (!isDismissal)
      showToast(t(isConflict(item) ? 'reviews.conflict.settled' : 'reviews.accepted'));
  }

  function decideItem(item: ReviewItem, action: CardAction): void {
    if (action === 'dismiss' && isMoneyEntry(item)) return setMoneyItem(item);
    void run(() => {
      setLastDecision({ item, action });
      return saveDecision(item, action);
    });
  }

  async function reopenItem({ id }: ReviewItem): Promise<void> {
    await sendDecision({ id, action: 'reopen' });
    setDismissedItem(null);
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      {dismissedItem && (
        <InlineNotice
          tone="neutral"
          message={t('reviews.dismissed', {
            name: dismissedItem.customerName || t(`sync.entities.${dismissedItem.entity}`),
          })}
          action={{
            label: t('common.undo'),
            onPress: () => void run(() => reopenItem(dismissedItem)),
          }}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t('reviews.title')}
      footer={error || dismissedItem ? footer : null}
      isScrollable={false}
    >
      <Fill>
        <VirtualList
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => (isSection(row) ? 'section' : 'card')}
          onRefresh={refresh}
          header={
            rows.length > 0 && (
              <Typography color="textSecondary">{t('reviews.explanation')}</Typography>
            )
          }
          renderItem={({ item: row }) =>
            isSection(row) ? (
              <ReviewSectionHeader
                section={row}
                isDisabled={isRunning}
                onAcceptAll={setOpenSection}
              />
            ) : (
              <ReviewCard
                item={row}
                isDisabled={isRunning}
                pendingAction={
                  isRunning && lastDecision?.item.id === row.id ? lastDecision.action : null
                }
                onDecide={decideItem}
              />
            )
          }
          empty={
            <QueryContent query={query}>
              {() => (
                <EmptyListMessage
                  icon="checkmark-done-outline"
                  title={t('reviews.emptyTitle')}
                  message={t('reviews.emptyMessage')}
                />
              )}
            </QueryContent>
          }
        />
        <DoubleTapGuard ref={guardRef} />
      </Fill>
      {openSection && <AcceptAllSheet section={openSection} onClose={() => setOpenSection(null)} />}
      {moneyItem && (
        <ConfirmationSheet
          title={t('reviews.dismissMoney.title', { amount: formatRupees(moneyItem.amountPaise) })}
          message={t('reviews.dismissMoney.message', { name: moneyItem.memberName })}
          confirmLabel={t('reviews.dismissMoney.confirm')}
          isDestructive
          onConfirm={() => saveDecision(moneyItem, 'dismiss')}
          onClose={() => setMoneyItem(null)}
        />
      )}
    </ScreenLayout>
  );
}
