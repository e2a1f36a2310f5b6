import { listImportKinds } from '@domain/dataAccess';
import { formatNumber } from '@domain/quantities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyListMessage,
  IconButton,
  QueryContent,
  Row,
  ScreenLayout,
} from '../../components';
import { useMember, usePermission } from '../../hooks';
import { useCustomerDirectory } from '../../hooks/queries/customers';
import { CustomerList } from './CustomerList';

function NoCustomersMessage({ canAdd }: { canAdd: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImport = listImportKinds(useMember()).includes('customers');
  if (!canAdd) {
    return (
      <EmptyListMessage
        icon="people-outline"
        title={t('customers.emptyTitle')}
        message={t('customers.emptyStaffMessage')}
      />
    );
  }
  return (
    <Column gap="xs" align="center">
      <EmptyListMessage
        icon="people-outline"
        title={t('customers.emptyTitle')}
        message={t('customers.emptyMessage')}
        action={{
          label: t('customers.addFirst'),
          onPress: () => navigation.navigate('CustomerEditor'),
        }}
      />
      {canImport && (
        <Button
          label={t('customers.importFile')}
          icon="document-text-outline"
          variant="ghost"
          onPress={() => navigation.navigate('Import', { kind: 'customers' })}
        />
      )}
    </Column>
  );
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageCustomers = usePermission('manage_customers');
  const query = useCustomerDirectory();
  const activeCount = query.data?.customers.filter((customer) => customer.active).length;

  return (
    <ScreenLayout
      title={t('customers.title')}
      subtitle={
        activeCount ? t('customers.activeCount', { total: formatNumber(activeCount) }) : undefined
      }
      isScrollable={query.data?.customers.length === 0}
      actions={
        canManageCustomers && (
          <Row gap="xs">
            <Button
              label={t('customers.quickAdd')}
              icon="flash-outline"
              variant="ghost"
              size="compact"
              onPress={() => navigation.navigate('QuickAdd')}
            />
            <IconButton
              label={t('customers.add')}
              icon="person-add-outline"
              variant="tinted"
              onPress={() => navigation.navigate('CustomerEditor')}
            />
          </Row>
        )
      }
    >
      <QueryContent query={query}>
        {(directory) =>
          directory.customers.length === 0 ? (
            <NoCustomersMessage canAdd={canManageCustomers} />
          ) : (
            <CustomerList directory={directory} />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
