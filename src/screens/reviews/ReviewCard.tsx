import { formatRupees } from '@domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Column,
  Fill,
  LabelValueRow,
  ListRow,
  Row,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { ReviewDecision, ReviewItem } from '../../hooks/queries/reviews';
import { useQuantityChangeText } from '../ledger/useQuantityChangeText';

interface ReviewCardProps {
  item: ReviewItem;
  /** The decision that is being sent, for this item or another. */
  pendingDecision: ReviewDecision | null;
  onDecide: (decision: ReviewDecision) => void;
}

function getAmountLabel(t: TFunction, { paymentMode, amountPaise, isLocked }: ReviewItem): string {
  if (paymentMode) return t('reviews.collected', { mode: t(`common.paymentModes.${paymentMode}`) });
  const direction = amountPaise < 0 ? 'decrease' : 'increase';
  return t(isLocked ? `reviews.duesChange.${direction}` : `reviews.billChange.${direction}`);
}

export function ReviewCard({ item, pendingDecision, onDecide }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const describeQuantityChange = useQuantityChangeText();
  const isPayment = item.entity === 'payment';

  function renderButton(action: ReviewDecision['action']): ReactElement {
    return (
      <Fill>
        <Button
          label={t(`reviews.actions.${action}`)}
          variant={action === 'accept' ? 'primary' : 'outline'}
          size="compact"
          disabled={pendingDecision !== null}
          isLoading={pendingDecision?.id === item.id && pendingDecision.action === action}
          onPress={() => onDecide({ id: item.id, action })}
        />
      </Fill>
    );
  }

  return (
    <CardContainer>
      <ListRow
        icon={isPayment ? 'cash-outline' : 'bicycle-outline'}
        tone={isPayment ? 'success' : 'info'}
        title={item.customerName}
        subtitle={formatWeekdayDate(item.date)}
      />
      <Column gap="xs">
        {item.lines.length > 0 && (
          <Typography variant="bodyStrong">
            {item.lines.map(describeQuantityChange).join('\n')}
          </Typography>
        )}
        {item.amountPaise !== 0 && (
          <LabelValueRow
            label={getAmountLabel(t, item)}
            value={formatRupees(Math.abs(item.amountPaise))}
          />
        )}
        <Typography variant="caption" color="textSecondary">
          {t(`reviews.reasons.${item.reason}`, { name: item.memberName })}
        </Typography>
      </Column>
      <Row>
        {renderButton('dismiss')}
        {renderButton('accept')}
      </Row>
    </CardContainer>
  );
}
