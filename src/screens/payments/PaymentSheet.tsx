import { formatRupees } from '@domain/money';
import type { Payment } from '@domain/rows';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reversePayment } from '../../api/payments';
import { BottomSheet, Button, LabelValueRow } from '../../components';
import { findRow } from '../../db/rows';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useServerMutation } from '../../hooks/useServerMutation';
import { usePermission } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { ReasonSheet } from '../billing/ReasonSheet';
import { PaymentHero } from './PaymentHero';
import { ReceiptButton } from './ReceiptButton';

export interface PaymentSummary extends Pick<
  Payment,
  'id' | 'customerId' | 'amountPaise' | 'mode' | 'date' | 'reference'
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
  const submitReversal = useServerMutation(reversePayment);
  const [isReversing, setIsReversing] = useState(false);
  const { data: customer } = useLocalQuery(['paymentCustomer', payment.customerId], (reader) =>
    findRow(reader, 'customers', payment.customerId),
  );

  async function reverseWithReason(reason: string): Promise<void> {
    await submitReversal({ id: payment.id, reason });
    showToast(t('payments.reversed'));
  }

  if (isReversing) {
    return (
      <ReasonSheet
        title={t('payments.reverse.title')}
        message={t('payments.reverse.message', { amount: formatRupees(payment.amountPaise) })}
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
