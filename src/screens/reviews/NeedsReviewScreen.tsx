import { formatRupees } from '@domain/money';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Column,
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
import { usePendingClaims, type NamedClaim } from '../../hooks/queries/dues';
import { useDuplicatePairs, type DuplicatePair } from '../../hooks/queries/payments';
import { useDecideReview, useReviewItems, type ReviewItem } from '../../hooks/queries/reviews';
import { AcceptAllSheet } from './AcceptAllSheet';
import { ClaimCard, DuplicatePairCard } from './paymentCards';
import { ReviewCard, type CardAction } from './ReviewCard';
import {
  buildReviewRows,
  isConflict,
  isMoneyEntry,
  isSection,
  type ReviewRow,
  type ReviewSection,
} from './reviewRows';
import { ReviewSectionHeader } from './ReviewSectionHeader';
import { usePaymentDecisions } from './usePaymentDecisions';

type ListItem = { id: string } & (
  | { type: 'pair'; pair: DuplicatePair }
  | { type: 'claim'; claim: NamedClaim }
  | { type: 'section' | 'card'; row: ReviewRow }
);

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

  const { data: pairs = [] } = useDuplicatePairs();
  const { data: claims = [] } = usePendingClaims();
  const { decisions, sheets } = usePaymentDecisions(
    (decide) => void run(() => decide().then(() => guardRef.current?.blockSecondTap())),
  );
  const listItems = [
    ...pairs.map((pair): ListItem => ({ id: pair.later.id, type: 'pair', pair })),
    ...claims.map((claim): ListItem => ({ id: claim.id, type: 'claim', claim })),
    ...rows.map((row): ListItem => ({
      id: row.id,
      type: isSection(row) ? 'section' : 'card',
      row,
    })),
  ];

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

  function renderListItem(item: ListItem): ReactElement {
    if (item.type === 'pair')
      return <DuplicatePairCard pair={item.pair} isDisabled={isRunning} decisions={decisions} />;
    if (item.type === 'claim')
      return <ClaimCard claim={item.claim} isDisabled={isRunning} decisions={decisions} />;
    const { row } = item;
    if (isSection(row)) {
      return (
        <Column>
          {row === rows[0] && (
            <Typography color="textSecondary">{t('reviews.explanation')}</Typography>
          )}
          <ReviewSectionHeader section={row} isDisabled={isRunning} onAcceptAll={setOpenSection} />
        </Column>
      );
    }
    return (
      <ReviewCard
        item={row}
        isDisabled={isRunning}
        pendingAction={isRunning && lastDecision?.item.id === row.id ? lastDecision.action : null}
        onDecide={decideItem}
      />
    );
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
          data={listItems}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          onRefresh={refresh}
          renderItem={({ item }) => renderListItem(item)}
          footer={listItems.length > 0 && !query.data && <ErrorNotice error={query.error} />}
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
      {sheets}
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
