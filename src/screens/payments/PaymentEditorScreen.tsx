import type { Customer } from '@domain/customer';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardContainer, QueryScreen, ScreenLayout } from '../../components';
import { useCustomers } from '../../hooks/queries/customers';
import type { StackScreenProps } from '../shared/params';
import { BalancePreview } from './BalancePreview';
import { PayerSearch } from './PayerSearch';
import { PaymentForm } from './PaymentForm';
import { PaymentHero } from './PaymentSheet';
import { ReceiptButton } from './ReceiptButton';
import type { SavedPayment } from './usePaymentForm';

interface PaymentConfirmationProps {
  customer: Customer;
  payment: SavedPayment;
}

function PaymentConfirmation({ customer, payment }: PaymentConfirmationProps): ReactElement {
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
    </ScreenLayout>
  );
}

export function PaymentEditorScreen({ route }: StackScreenProps<'PaymentEditor'>): ReactElement {
  const { t } = useTranslation();
  const { customerId, ...defaults } = route.params ?? {};
  const customersQuery = useCustomers(customerId);
  const [savedPayment, setSavedPayment] = useState<SavedPayment | null>(null);

  function renderStep(customers: Customer[]): ReactElement {
    const customer = customers.find(({ id }) => id === customerId);
    if (!customer) return <PayerSearch customers={customers} />;
    if (savedPayment) return <PaymentConfirmation customer={customer} payment={savedPayment} />;
    return <PaymentForm customer={customer} defaults={defaults} onSaved={setSavedPayment} />;
  }

  return (
    <QueryScreen title={t('payments.record')} query={customersQuery}>
      {renderStep}
    </QueryScreen>
  );
}
