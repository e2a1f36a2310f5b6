import { BALANCE_REASONS } from '@domain/enums';
import { formatRupees } from '@domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Column,
  Divider,
  Fill,
  LabelValueRow,
  ListRow,
  Row,
  Typography,
  type IconName,
} from '../../components';
import { useMember } from '../../hooks';
import type { ReviewItem } from '../../hooks/queries/reviews';
import { BalanceNote } from './BalanceNote';
import { canAccept, isConflict, isMoneyEntry } from './reviewRows';
import { useReviewTexts } from './useReviewTexts';

export type CardAction = 'accept' | 'dismiss';

interface ReviewCardProps {
  item: ReviewItem;
  /** True while a decision is being sent, for this item or another. */
  isDisabled: boolean;
  /** This item's decision that is being sent. */
  pendingAction: CardAction | null;
  onDecide: (item: ReviewItem, action: CardAction) => void;
}

interface DecisionButtonProps extends ReviewCardProps {
  action: CardAction;
  label: string;
}

function getAmountLabel(
  t: TFunction,
  { entity, paymentMode, amountPaise, isLocked }: ReviewItem,
): string {
  if (paymentMode) return t('reviews.collected', { mode: t(`common.paymentModes.${paymentMode}`) });
  if (entity === 'depositEntry' || entity === 'paymentClaim') return t('common.amount');
  const direction = amountPaise < 0 ? 'decrease' : 'increase';
  const isOnNextBill = entity === 'delivery' && !isLocked;
  return t(isOnNextBill ? `reviews.billChange.${direction}` : `reviews.duesChange.${direction}`);
}

function getIcon(item: ReviewItem): IconName {
  if (isConflict(item)) return 'git-compare-outline';
  if (isMoneyEntry(item)) return 'cash-outline';
  if (item.entity === 'returnableTxn') return 'repeat-outline';
  return item.entity === 'delivery' ? 'bicycle-outline' : 'create-outline';
}

export function ReviewCard(props: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { item } = props;
  const fallbackTitle = item.customerId
    ? t('reviews.deletedCustomer')
    : t(`sync.entities.${item.entity}`);
  return (
    <CardContainer>
      <ListRow
        icon={getIcon(item)}
        tone={isMoneyEntry(item) ? 'success' : 'info'}
        title={item.customerName || fallbackTitle}
      />
      {isConflict(item) ? <ConflictChoices {...props} /> : <ItemDecision {...props} />}
    </CardContainer>
  );
}

function DecisionButton({
  item,
  action,
  label,
  isDisabled,
  pendingAction,
  onDecide,
}: DecisionButtonProps): ReactElement {
  return (
    <Button
      label={label}
      variant={action === 'accept' && !isConflict(item) ? 'primary' : 'outline'}
      size="compact"
      disabled={isDisabled}
      isLoading={pendingAction === action}
      onPress={() => onDecide(item, action)}
    />
  );
}

function AmountRow({ item }: { item: ReviewItem }): ReactElement | null {
  const { t } = useTranslation();
  if (item.amountPaise === 0) return null;
  return (
    <LabelValueRow
      label={getAmountLabel(t, item)}
      value={formatRupees(Math.abs(item.amountPaise))}
    />
  );
}

/** A collector's Undo also needs approval if it only arrived late. */
function getReasonText(t: TFunction, { entity, reason, memberName: name }: ReviewItem): string {
  return entity === 'paymentReversal' && reason === 'FORBIDDEN'
    ? t('reviews.reversalReason', { name })
    : t(`reviews.reasons.${reason}`, { name });
}

function ItemDecision(props: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { item } = props;
  const { id: ownId } = useMember();
  const exceedsBalance = BALANCE_REASONS.some((reason) => reason === item.reason);
  const { recordedText, bookedText } = useReviewTexts(item);
  return (
    <>
      <Column gap="xs">
        {recordedText !== '' && <Typography variant="bodyStrong">{recordedText}</Typography>}
        {item.lines.some((line) => line.previousStatus !== 'pending') && (
          <Typography>{t('reviews.booked', { marks: bookedText })}</Typography>
        )}
        <AmountRow item={item} />
        {item.customerId && exceedsBalance && (
          <BalanceNote customerId={item.customerId} reason={item.reason} subject={item.subject} />
        )}
        {!(exceedsBalance && item.memberId === ownId) && (
          <Typography variant="caption" color="textSecondary">
            {getReasonText(t, item)}
          </Typography>
        )}
      </Column>
      <Row>
        <Fill>
          <DecisionButton {...props} action="dismiss" label={t('reviews.actions.dismiss')} />
        </Fill>
        {canAccept(item) && (
          <Fill>
            <DecisionButton {...props} action="accept" label={t('reviews.actions.accept')} />
          </Fill>
        )}
      </Row>
    </>
  );
}

/** Dismissing keeps the mark that is in the books, and accepting replaces it with the sender's. */
function ConflictChoices(props: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { item } = props;
  const { recordedText, bookedText } = useReviewTexts(item);
  const { id: ownId } = useMember();
  const getName = (id: string | null, name: string | null): string | null =>
    id === ownId ? t('reviews.conflict.you') : name;
  const bookedNames = [
    ...new Set(
      item.lines.flatMap((line) => getName(line.previousMemberId, line.previousMemberName) ?? []),
    ),
  ];
  return (
    <>
      <Typography variant="caption" color="textSecondary">
        {t('reviews.reasons.MARK_CONFLICT')}
      </Typography>
      <Column gap="xs">
        <Typography>{t('reviews.conflict.booked', { name: bookedNames.join(', ') })}</Typography>
        <Typography variant="bodyStrong">{bookedText}</Typography>
        <DecisionButton {...props} action="dismiss" label={t('reviews.conflict.keep')} />
      </Column>
      <Divider />
      <Column gap="xs">
        <Typography>{getName(item.memberId, item.memberName)}</Typography>
        <Typography variant="bodyStrong">{recordedText}</Typography>
        <AmountRow item={item} />
        <DecisionButton {...props} action="accept" label={t('reviews.conflict.replace')} />
      </Column>
    </>
  );
}
