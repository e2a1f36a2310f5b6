import { CONTAINER_TYPES } from '@domain/enums';
import { getHeldCount, getHeldCountChange } from '@domain/returnableTxn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../components';
import { useCustomers } from '../../hooks/queries/customers';
import type { ReviewItem } from '../../hooks/queries/reviews';
import { translateError } from '../../i18n/translateError';

interface BalanceNoteProps extends Pick<ReviewItem, 'reason' | 'subject'> {
  customerId: string;
}

/** States the containers or the deposit that a reviewed entry exceeds. */
export function BalanceNote({
  customerId,
  reason: code,
  subject,
}: BalanceNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const customer = useCustomers(customerId).data?.[0];
  const type = CONTAINER_TYPES.find((candidate) => candidate === subject.type);
  if (!customer) return null;
  if (!type) {
    const details = { depositPaise: customer.depositPaise ?? undefined };
    return <Typography>{translateError(t, { code, details })}</Typography>;
  }
  const heldCount = getHeldCount(customer, type);
  const change = getHeldCountChange({ issued: 0, returned: 0, lost: 0, ...subject });
  return (
    <Typography>
      {translateError(t, { code, details: { heldCount, type } })}{' '}
      {t('reviews.countAfterAccept', { heldCount: heldCount + change })}
    </Typography>
  );
}
