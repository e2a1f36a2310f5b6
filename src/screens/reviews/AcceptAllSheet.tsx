import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, LabelValueRow, useToast } from '../../components';
import { useFormatters } from '../../hooks';
import { useAcceptReviews } from '../../hooks/queries/reviews';
import { translateError } from '../../i18n/translateError';
import { sumAmountsPaise, type ReviewSection } from './reviewRows';

interface AcceptAllSheetProps {
  section: ReviewSection;
  onClose: () => void;
}

export function AcceptAllSheet({
  section: { memberName, date, acceptableItems: items },
  onClose,
}: AcceptAllSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const showToast = useToast();
  const acceptReviews = useAcceptReviews();

  async function acceptItems(): Promise<void> {
    const { acceptedCount, refusal } = await acceptReviews(items.map((item) => item.id));
    if (!refusal) return showToast(t('reviews.accepted'));
    if (acceptedCount === 0) throw refusal;
    const reason = translateError(t, refusal);
    showToast(t('reviews.acceptAll.partlyAccepted', { acceptedCount, reason }), 'warning');
  }

  return (
    <ConfirmationSheet
      title={t('reviews.acceptAll.title', { itemCount: items.length })}
      message={t('reviews.acceptAll.message', { name: memberName, date: formatDay(date) })}
      confirmLabel={t('reviews.acceptAll.confirm')}
      onConfirm={acceptItems}
      onClose={onClose}
    >
      {(['delivery', 'payment', 'paymentReversal'] as const).map((entity) => {
        const amountPaise = sumAmountsPaise(items, entity);
        return amountPaise === 0 ? null : (
          <LabelValueRow
            key={entity}
            label={t(`reviews.acceptAll.totals.${entity}`)}
            value={formatRupees(amountPaise)}
          />
        );
      })}
    </ConfirmationSheet>
  );
}
