import { isLowStock } from '@domain/product';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyListMessage,
  IconButton,
  InlineNotice,
  ListScreen,
  MetricTile,
  Row,
} from '../../components';
import { usePermission, useSyncNow } from '../../hooks';
import { useStockedProducts } from '../../hooks/queries/stock';
import { useSupplyRows } from '../../hooks/queries/suppliers';
import { CategoryFilter, filterByCategory } from '../catalogue/CategoryFilter';
import { ContainerHoldersCard } from '../returnables/ContainerHoldersScreen';
import { SupplyOverview } from '../suppliers/SupplyOverview';
import { StockCard } from './StockCard';
import { StockMovementSheet, type MovementTarget } from './StockMovementSheet';

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const canAddProduct = usePermission('manage_catalogue');
  const query = useStockedProducts();
  const { data: supplyRows } = useSupplyRows();
  const [category, setCategory] = useState<string | null>(null);
  const [movementTarget, setMovementTarget] = useState<MovementTarget | null>(null);

  const products = query.data ?? [];
  const lowProducts = products.filter(isLowStock);
  const negativeCount = products.filter((product) => product.stockBalance < 0).length;
  const addProductAction = {
    label: t('catalogue.addProduct'),
    onPress: (): void => navigation.navigate('ProductEditor'),
  };

  const header = (
    <>
      <Row>
        <MetricTile
          tone="primary"
          label={t('stock.productCount', { count: products.length })}
          value={products.length}
        />
        <MetricTile tone="warning" label={t('stock.low')} value={lowProducts.length} />
        <MetricTile tone="danger" label={t('stock.negative')} value={negativeCount} />
      </Row>
      {lowProducts.length > 0 && (
        <InlineNotice
          tone="warning"
          title={t('stock.orderSoon')}
          message={lowProducts.map((product) => product.name).join(', ')}
        />
      )}
      <ContainerHoldersCard />
      <CategoryFilter products={products} category={category} onChange={setCategory} />
    </>
  );

  return (
    <ListScreen
      title={t('stock.title')}
      actions={
        <IconButton
          variant="tinted"
          icon="time-outline"
          label={t('stock.history')}
          onPress={() => navigation.navigate('StockHistory')}
        />
      }
      query={query}
      data={filterByCategory(products, category)}
      renderItem={({ item }) => <StockCard product={item} onRecord={setMovementTarget} />}
      header={
        <>
          {supplyRows && <SupplyOverview rows={supplyRows} />}
          {products.length > 0 ? header : <ContainerHoldersCard />}
        </>
      }
      empty={
        <EmptyListMessage
          icon="cube-outline"
          title={t('stock.emptyTitle')}
          message={t('stock.emptyMessage')}
          action={canAddProduct ? addProductAction : undefined}
        />
      }
      onRefresh={syncNow}
    >
      {movementTarget && supplyRows && (
        <StockMovementSheet
          {...movementTarget}
          rows={supplyRows}
          onClose={() => setMovementTarget(null)}
        />
      )}
    </ListScreen>
  );
}
