import type { Customer } from '@domain/customer';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, QueryScreen, ScreenLayout } from '../../components';
import { useService } from '../../hooks';
import { useCustomers } from '../../hooks/queries/customers';
import { useDevice } from '../../lib/DeviceContext';
import { recordPayment } from '../../services/ledger';
import type { StackScreenProps } from '../shared/params';
import { BalancePreview } from './BalancePreview';
import { PaymentForm, type PaymentValues } from './PaymentForm';
import { PaymentHero } from './PaymentSheet';
import { ReceiptButton } from './ReceiptButton';

interface PaymentConfirmationProps {
  customer: Customer;
  payment: PaymentValues;
  onRecordAnother?: () => void;
}

function PaymentConfirmation({
  customer,
  payment,
  onRecordAnother,
}: PaymentConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <ReceiptButton customer={customer} payment={payment} />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <ScreenLayout title={t('payments.saved')} subtitle={customer.name} footer={footer}>
      <PaymentHero payment={payment} />
      {customer.balancePaise !== null && (
        <CardContainer>
          <BalancePreview customer={customer} />
        </CardContainer>
      )}
      {onRecordAnother && (
        <Button
          label={t('payments.recordAnother')}
          icon="add"
          variant="ghost"
          onPress={onRecordAnother}
        />
      )}
    </ScreenLayout>
  );
}

export function PaymentEditorScreen({ route }: StackScreenProps<'PaymentEditor'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const defaults = route.params ?? {};
  const savePayment = useService(recordPayment);
  const customersQuery = useCustomers(defaults.customerId);
  const [savedPayment, setSavedPayment] = useState<PaymentValues | null>(null);

  async function submitPayment(values: PaymentValues): Promise<void> {
    await savePayment(values);
    device.triggerHaptic('success');
    setSavedPayment(values);
  }

  function renderStep(customers: Customer[]): ReactElement {
    const customer = customers.find(({ id }) => id === savedPayment?.customerId);
    if (!savedPayment || !customer)
      return <PaymentForm customers={customers} defaults={defaults} onSubmit={submitPayment} />;
    return (
      <PaymentConfirmation
        customer={customer}
        payment={savedPayment}
        onRecordAnother={defaults.customerId ? undefined : () => setSavedPayment(null)}
      />
    );
  }

  return (
    <QueryScreen title={t('payments.record')} query={customersQuery}>
      {renderStep}
    </QueryScreen>
  );
}
