import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/payment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountHero,
  BottomSheet,
  Button,
  LabelValueRow,
  ReasonSheet,
  useToast,
} from '../../components';
import { useFormatters, usePermission } from '../../hooks';
import { useCustomers } from '../../hooks/queries/customers';
import { useReversePayment } from '../../hooks/queries/payments';
import type { ReceiptValues } from '../../i18n/customerMessages';
import { ReceiptButton } from './ReceiptButton';

interface PaymentHeroProps {
  payment: ReceiptValues;
  isReversed?: boolean;
}

export function PaymentHero({ payment, isReversed = false }: PaymentHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const details = [
    t(`common.paymentModes.${payment.mode}`),
    formatFullDate(payment.date),
    payment.roundOffPaise > 0 &&
      `${t('ledger.reasons.round_off')} ${formatRupees(payment.roundOffPaise)}`,
  ];
  return (
    <AmountHero
      tone={isReversed ? 'neutral' : 'success'}
      icon={isReversed ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
      label={t(isReversed ? 'payments.reversed' : 'payments.received')}
      amountPaise={payment.amountPaise}
      caption={details.filter(Boolean).join(' · ')}
    />
  );
}

export interface PaymentSummary extends Pick<
  Payment,
  'id' | 'customerId' | 'amountPaise' | 'roundOffPaise' | 'mode' | 'date' | 'reference'
> {
  isReversed: boolean;
  reversalReason?: string | null;
  recordedByName?: string | null;
}

export function PaymentSheet({
  payment,
  onClose,
}: {
  payment: PaymentSummary;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const canManagePayments = usePermission('manage_payments');
  const submitReversal = useReversePayment();
  const [isReversing, setIsReversing] = useState(false);
  const customer = useCustomers(payment.customerId).data?.[0];

  async function reverseWithReason(reason: string): Promise<void> {
    await submitReversal({ id: payment.id, reason });
    showToast(t('payments.reversed'));
  }

  if (isReversing) {
    return (
      <ReasonSheet
        title={t('payments.reverse.title')}
        message={t('payments.reverse.message', {
          amount: formatRupees(payment.amountPaise + payment.roundOffPaise),
        })}
        submitLabel={t('payments.reverse.label')}
        onSubmit={reverseWithReason}
        onClose={onClose}
      />
    );
  }

  const details = [
    { label: t('payments.reference'), value: payment.reference },
    { label: t('payments.recordedBy'), value: payment.recordedByName },
    { label: t('common.reason'), value: payment.reversalReason },
  ];
  const actions = (
    <>
      {customer && <ReceiptButton customer={customer} payment={payment} />}
      {canManagePayments && (
        <Button
          label={t('payments.reverse.label')}
          icon="arrow-undo-outline"
          variant="dangerGhost"
          onPress={() => setIsReversing(true)}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={customer?.name ?? t('common.customer')}
      footer={payment.isReversed ? undefined : actions}
      onClose={onClose}
    >
      <PaymentHero payment={payment} isReversed={payment.isReversed} />
      {details.map(({ label, value }) =>
        value ? <LabelValueRow key={label} label={label} value={value} /> : null,
      )}
    </BottomSheet>
  );
}
