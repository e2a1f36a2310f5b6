import { formatRupees } from '@domain/money';
import type { Supplier } from '@domain/supplier';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Column,
  EmptyListMessage,
  ListRow,
  ListScreen,
  Typography,
} from '../../components';
import { useSyncNow } from '../../hooks';
import { useSupplierBalances, useSupplyRows } from '../../hooks/queries/suppliers';
import { listSuppliedProducts } from './orderLines';
import { SupplierSheet } from './SupplierSheet';

export function SuppliersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const query = useSupplyRows();
  const { data: balances } = useSupplierBalances();
  const [isAdding, setIsAdding] = useState(false);

  function renderSupplier({ id, name, active }: Supplier): ReactElement {
    const products = listSuppliedProducts(query.data?.products ?? [], id);
    const productNames = products.map((product) => product.name).join(', ');
    const balance = balances?.find(({ supplierId }) => supplierId === id);
    return (
      <CardContainer>
        <ListRow
          icon="storefront-outline"
          tone={active ? undefined : 'neutral'}
          title={name}
          subtitle={active ? productNames || t('suppliers.noProducts') : t('common.inactive')}
          trailing={
            balance && (
              <Column gap="xs" align="flex-end">
                <Typography variant="bodyStrong">
                  {formatRupees(Math.abs(balance.balancePaise))}
                </Typography>
                <Typography variant="caption" color="textSecondary">
                  {t(balance.balancePaise < 0 ? 'suppliers.paidAhead' : 'suppliers.owed')}
                </Typography>
              </Column>
            )
          }
          onPress={() => navigation.navigate('SupplierDetail', { supplierId: id })}
        />
      </CardContainer>
    );
  }

  return (
    <ListScreen
      title={t('suppliers.title')}
      query={query}
      data={query.data?.suppliers ?? []}
      renderItem={({ item }) => renderSupplier(item)}
      addAction={{ label: t('suppliers.add'), onPress: () => setIsAdding(true) }}
      empty={
        <EmptyListMessage
          icon="storefront-outline"
          title={t('suppliers.emptyTitle')}
          message={t('suppliers.emptyMessage')}
        />
      }
      onRefresh={syncNow}
    >
      {isAdding && <SupplierSheet onClose={() => setIsAdding(false)} />}
    </ListScreen>
  );
}
