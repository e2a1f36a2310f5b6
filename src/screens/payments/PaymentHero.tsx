import type { Payment } from '@domain/payment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountHero } from '../../components';
import { useFormatters } from '../../hooks';

interface PaymentHeroProps {
  payment: Pick<Payment, 'amountPaise' | 'mode' | 'date'>;
  isReversed?: boolean;
}

export function PaymentHero({ payment, isReversed = false }: PaymentHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  return (
    <AmountHero
      tone={isReversed ? 'neutral' : 'success'}
      icon={isReversed ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
      label={t(isReversed ? 'payments.reversed' : 'payments.received')}
      amountPaise={payment.amountPaise}
      caption={`${t(`common.paymentModes.${payment.mode}`)} · ${formatFullDate(payment.date)}`}
    />
  );
}
