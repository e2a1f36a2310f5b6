import { isCustomerUnused } from '@domain/customerDeletion';
import { hasPermission, type Permission } from '@domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenuButton,
  ConfirmationSheet,
  IconButton,
  type MenuAction,
} from '../../../components';
import type { CustomerDetails } from '../../../hooks/queries/customers';
import { useMember, useService, useToday } from '../../../hooks';
import { deleteCustomer, saveCustomer } from '../../../services/customers';
import { CustomerLinkSheet } from '../../customerPage/CustomerLinkSheet';
import { BasketSheet } from '../../deliveries/BasketSheet';

/** The header buttons of the customer screen, limited to what the member may do. */
export function CustomerActions({
  details: { customer, deliveries },
}: {
  details: CustomerDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const today = useToday();
  const save = useService(saveCustomer);
  const removeCustomer = useService(deleteCustomer);
  const [openSheet, setOpenSheet] = useState<'order' | 'link' | 'activation' | 'deletion' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const isAllowed = (permission: Permission): boolean => hasPermission(member, permission);
  const { id: customerId, active } = customer;
  const activationKey = active ? 'customers.deactivate' : 'customers.activate';

  const actions: (MenuAction | false)[] = [
    isAllowed('manage_payments') && {
      icon: 'cash-outline',
      label: t('customers.recordPayment'),
      onPress: () => navigation.navigate('PaymentEditor', { customerId }),
    },
    isAllowed('mark_deliveries') &&
      active && {
        icon: 'bag-add-outline',
        label: t('customers.oneOffOrder'),
        onPress: () => setOpenSheet('order'),
      },
    isAllowed('view_billing') && {
      icon: 'link-outline',
      label: t('customerPage.link.title'),
      onPress: () => setOpenSheet('link'),
    },
    isAllowed('view_billing') && {
      icon: 'pricetag-outline',
      label: t('customers.ownPrices'),
      onPress: () => navigation.navigate('CustomerPrices', { customerId }),
    },
    isAllowed('manage_customers') && {
      icon: active ? 'ban-outline' : 'checkmark-circle-outline',
      label: t(`${activationKey}.label`),
      isDestructive: active,
      onPress: () => setOpenSheet('activation'),
    },
    isAllowed('manage_billing') && {
      icon: 'exit-outline',
      label: t('customers.closeAccount'),
      isDestructive: true,
      onPress: () => navigation.navigate('CloseAccount', { customerId }),
    },
    isAllowed('manage_customers') &&
      isCustomerUnused(customer, deliveries) && {
        icon: 'trash-outline',
        label: t('customers.deletion.label'),
        isDestructive: true,
        onPress: () => setOpenSheet('deletion'),
      },
  ];

  async function deleteAndLeave(): Promise<void> {
    await removeCustomer(customerId);
    navigation.goBack();
  }

  return (
    <>
      {isAllowed('manage_customers') && (
        <IconButton
          icon="create-outline"
          label={t('customers.edit')}
          onPress={() => navigation.navigate('CustomerEditor', { customerId })}
        />
      )}
      {actions.some(Boolean) && <ActionMenuButton title={customer.name} actions={actions} />}
      {openSheet === 'order' && (
        <BasketSheet mode="order" customer={customer} date={today} onClose={closeSheet} />
      )}
      {openSheet === 'link' && <CustomerLinkSheet customer={customer} onClose={closeSheet} />}
      {openSheet === 'activation' && (
        <ConfirmationSheet
          title={t(`${activationKey}.title`, { name: customer.name })}
          message={t(`${activationKey}.message`)}
          confirmLabel={t(`${activationKey}.label`)}
          isDestructive={active}
          onConfirm={() => save({ id: customerId, active: !active })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deletion' && (
        <ConfirmationSheet
          isDestructive
          title={t('customers.deletion.title', { name: customer.name })}
          message={t('customers.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteAndLeave}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
