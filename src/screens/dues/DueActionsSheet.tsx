import type { Customer } from '@domain/customer';
import { buildCallUrl } from '@domain/phoneLinks';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, useOpenUrl, type MenuAction } from '../../components';
import { useMember } from '../../hooks';
import { listAllowedModes } from '../payments/PaymentForm';

export function DueActionsSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const canRecordPayment = listAllowedModes(useMember()).length > 0;
  const { id: customerId, phone } = customer;

  const actions: (MenuAction | false)[] = [
    canRecordPayment && {
      icon: 'cash-outline',
      label: t('payments.record'),
      onPress: () => navigation.navigate('PaymentEditor', { customerId }),
    },
    {
      icon: 'qr-code-outline',
      label: t('payments.upi.show'),
      onPress: () => navigation.navigate('UpiQr', { customerId }),
    },
    phone !== null && {
      icon: 'call-outline',
      label: t('common.call'),
      onPress: () => openUrl(buildCallUrl(phone)),
    },
    {
      icon: 'book-outline',
      label: t('ledger.open'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId, tab: 'ledger' }),
    },
  ];
  return <ActionMenuSheet title={customer.name} actions={actions} onClose={onClose} />;
}
