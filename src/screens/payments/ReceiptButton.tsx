import type { Customer } from '@domain/customer';
import type { Payment } from '@domain/payment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SharingErrorNotice } from '../../components';
import { useAsyncAction, useCustomerMessage } from '../../hooks';
import { buildReceiptMessage } from '../../i18n/customerMessages';

interface ReceiptButtonProps {
  customer: Customer;
  payment: Pick<Payment, 'amountPaise' | 'mode' | 'date'>;
}

export function ReceiptButton({ customer, payment }: ReceiptButtonProps): ReactElement {
  const { t } = useTranslation();
  const openMessage = useCustomerMessage();
  const { run, error } = useAsyncAction();

  function openReceipt(): Promise<void> {
    return openMessage(customer, (context) => buildReceiptMessage(context, customer, payment));
  }

  return (
    <>
      <SharingErrorNotice error={error} />
      <Button
        label={t('payments.sendReceipt')}
        icon={customer.phone ? 'logo-whatsapp' : 'share-social-outline'}
        variant="secondary"
        onPress={() => void run(openReceipt)}
      />
    </>
  );
}
