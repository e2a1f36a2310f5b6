import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuButton, ReasonSheet, useToast, type MenuAction } from '../../../components';
import { usePermission } from '../../../hooks';
import { useVoidInvoice, type Invoice } from '../../../hooks/queries/invoices';

export function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const canManagePayments = usePermission('manage_payments');
  const canVoid = usePermission('manage_billing') && invoice.status === 'final';
  const submitVoid = useVoidInvoice();
  const [isVoiding, setIsVoiding] = useState(false);
  const { customerId } = invoice;

  async function voidWithReason(reason: string): Promise<void> {
    await submitVoid({ invoiceId: invoice.id, reason });
    showToast(t('billing.void.done'));
  }

  const actions: (MenuAction | false)[] = [
    canManagePayments && {
      icon: 'cash-outline',
      label: t('payments.record'),
      onPress: () => navigation.navigate('PaymentEditor', { customerId }),
    },
    {
      icon: 'book-outline',
      label: t('ledger.open'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId, tab: 'ledger' }),
    },
    canVoid && {
      icon: 'ban-outline',
      label: t('billing.void.label'),
      isDestructive: true,
      onPress: () => setIsVoiding(true),
    },
  ];

  return (
    <>
      <ActionMenuButton title={invoice.customerName} actions={actions} />
      {isVoiding && (
        <ReasonSheet
          title={t('billing.void.title', { number: invoice.number })}
          message={t('billing.void.message')}
          submitLabel={t('billing.void.label')}
          onSubmit={voidWithReason}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </>
  );
}
