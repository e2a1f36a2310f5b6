import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, EmptyListMessage, ListScreen } from '../../components';
import { usePermission, useSyncNow } from '../../hooks';
import { useSupplyRows } from '../../hooks/queries/suppliers';
import { SupplyTermsRow } from './SupplyTermsRow';

export function SupplyTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const canEditCost = usePermission('manage_accounts');
  const query = useSupplyRows();
  return (
    <ListScreen
      title={t(canEditCost ? 'suppliers.costs.title' : 'suppliers.chooseProducts')}
      subtitle={t('suppliers.costs.subtitle')}
      query={query}
      data={query.data?.products ?? []}
      renderItem={({ item }) => (
        <CardContainer>
          <SupplyTermsRow key={item.id} product={item} />
        </CardContainer>
      )}
      empty={<EmptyListMessage icon="cube-outline" title={t('suppliers.costs.noProducts')} />}
      onRefresh={syncNow}
    />
  );
}
