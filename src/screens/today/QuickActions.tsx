import { addDays } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow } from '../../components';
import { usePermission, useToday } from '../../hooks';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tomorrow = addDays(useToday(), 1);
  const canManageCustomers = usePermission('manage_customers');
  const canManagePayments = usePermission('manage_payments');

  return (
    <CardContainer title={t('today.quickActions')}>
      <ListRow
        icon="clipboard-outline"
        title={t('today.tomorrowPickList')}
        onPress={() => navigation.navigate('PickList', { date: tomorrow })}
      />
      {canManagePayments && (
        <ListRow
          icon="cash-outline"
          title={t('today.recordPayment')}
          onPress={() => navigation.navigate('PaymentEditor')}
        />
      )}
      {canManageCustomers && (
        <ListRow
          icon="person-add-outline"
          title={t('today.setup.customer.title')}
          onPress={() => navigation.navigate('CustomerEditor')}
        />
      )}
    </CardContainer>
  );
}
