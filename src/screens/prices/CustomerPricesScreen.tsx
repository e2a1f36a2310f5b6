import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyListMessage, ListScreen } from '../../components';
import { useCustomerPrices } from '../../hooks/queries/prices';
import type { StackScreenProps } from '../shared/params';
import { CustomerPriceCard } from './CustomerPriceCard';

export function CustomerPricesScreen({ route }: StackScreenProps<'CustomerPrices'>): ReactElement {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const query = useCustomerPrices(customerId);
  const { products, priceVersions = [] } = query.data ?? {};
  return (
    <ListScreen
      title={t('prices.title')}
      subtitle={query.data?.customer.name}
      query={query}
      data={products}
      renderItem={({ item }) => (
        <CustomerPriceCard product={item} customerId={customerId} priceVersions={priceVersions} />
      )}
      empty={
        <EmptyListMessage
          icon="pricetags-outline"
          title={t('catalogue.emptyTitle')}
          message={t('prices.addProductFirst')}
        />
      }
    />
  );
}
