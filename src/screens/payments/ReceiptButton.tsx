import type { Customer } from '@domain/customer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SharingErrorNotice, type ButtonProps } from '../../components';
import { useAsyncAction, useCustomerMessage } from '../../hooks';
import { buildReceiptMessage, type ReceiptValues } from '../../i18n/customerMessages';

interface ReceiptButtonProps extends Pick<ButtonProps, 'size'> {
  customer: Customer;
  payment: ReceiptValues;
}

export function ReceiptButton({ customer, payment, size }: ReceiptButtonProps): ReactElement {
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
        size={size}
        onPress={() => void run(openReceipt)}
      />
    </>
  );
}
