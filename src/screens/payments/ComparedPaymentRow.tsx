import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Typography } from '../../components';
import { useFormatters } from '../../hooks';
import type { NamedPayment } from '../../hooks/queries/payments';

/** Shows every fact that tells a payment from a similar one. */
export function ComparedPaymentRow({ payment }: { payment: NamedPayment }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { date, mode, recordedByName, reference } = payment;
  const facts = [formatFullDate(date), t(`common.paymentModes.${mode}`), recordedByName];
  const lines = [
    facts.filter(Boolean).join(' · '),
    reference && `${t('payments.reference')} ${reference}`,
  ];
  return (
    <ListRow
      title={payment.customerName ?? t('common.customer')}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<Typography variant="subheading">{formatRupees(payment.amountPaise)}</Typography>}
    />
  );
}
