import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Column,
  EmptyListMessage,
  ListRow,
  ListScreen,
  StatusTag,
  Typography,
} from '../../components';
import { useFormatters, usePermission, useToday } from '../../hooks';
import { useCatalogue } from '../../hooks/queries/catalogue';
import { formatPriceRange } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { ProductSwatch } from '../shared/ProductSwatch';
import { ProductIssueNotice } from '../subscriptions/issues/ProductIssueNotice';
import { CategoryFilter, filterByCategory } from './CategoryFilter';

export function CatalogueScreen({ navigation }: StackScreenProps<'Catalogue'>): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const canEdit = usePermission('manage_catalogue');
  const query = useCatalogue();
  const [category, setCategory] = useState<string | null>(null);
  const { products = [], priceVersions = [] } = query.data ?? {};
  const priceIndex = buildPriceIndex(priceVersions);

  function renderProduct(product: Product): ReactElement {
    const productId = product.id;
    const price = findPriceVersion(priceIndex, { productId, customerId: null, date: today });
    return (
      <Column gap="xs">
        <CardContainer
          onPress={canEdit ? () => navigation.navigate('ProductEditor', { productId }) : undefined}
        >
          <ListRow
            icon={product.color ? undefined : 'pricetag-outline'}
            leading={<ProductSwatch color={product.color} size={40} />}
            tone={product.active ? 'primary' : 'neutral'}
            title={product.name}
            subtitle={[formatPackSize(product), product.category].filter(Boolean).join(' · ')}
            trailing={
              product.active ? (
                <Typography variant="subheading">{formatPriceRange(t, price)}</Typography>
              ) : (
                <StatusTag tone="neutral" label={t('common.inactive')} />
              )
            }
          />
        </CardContainer>
        <ProductIssueNotice product={product} />
      </Column>
    );
  }

  return (
    <ListScreen
      title={t('catalogue.title')}
      addAction={
        canEdit && {
          label: t('catalogue.addProduct'),
          onPress: () => navigation.navigate('ProductEditor'),
        }
      }
      query={query}
      data={filterByCategory(products, category)}
      renderItem={({ item }) => renderProduct(item)}
      header={<CategoryFilter products={products} category={category} onChange={setCategory} />}
      empty={
        <EmptyListMessage
          icon="pricetags-outline"
          title={t('catalogue.emptyTitle')}
          message={t(canEdit ? 'catalogue.emptyMessage' : 'catalogue.askOwner')}
        />
      }
    />
  );
}
