import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  EmptyListMessage,
  ListRow,
  QueryContent,
  ScreenLayout,
  StatusTag,
  Typography,
  VirtualList,
} from '../../components';
import { useFormatters, usePermission, useToday } from '../../hooks';
import { useCatalogue } from '../../hooks/queries/catalogue';
import { formatPriceRange } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { CategoryFilter, filterByCategory } from './CategoryFilter';

export function CatalogueScreen({ navigation }: StackScreenProps<'Catalogue'>): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const today = useToday();
  const canEdit = usePermission('manage_catalogue');
  const query = useCatalogue();
  const [category, setCategory] = useState<string | null>(null);
  const priceIndex = buildPriceIndex(query.data?.priceVersions ?? []);

  function renderProduct(product: Product): ReactElement {
    const productId = product.id;
    const price = findPriceVersion(priceIndex, { productId, customerId: null, date: today });
    return (
      <CardContainer
        onPress={canEdit ? () => navigation.navigate('ProductEditor', { productId }) : undefined}
      >
        <ListRow
          icon="pricetag-outline"
          tone={product.active ? 'primary' : 'neutral'}
          title={product.name}
          subtitle={[formatPackSize(product), product.category].filter(Boolean).join(' · ')}
          trailing={
            product.active ? (
              <Typography variant="subheading">{formatPriceRange(price)}</Typography>
            ) : (
              <StatusTag tone="neutral" label={t('common.inactive')} />
            )
          }
        />
      </CardContainer>
    );
  }

  return (
    <ScreenLayout
      title={t('catalogue.title')}
      isScrollable={false}
      footer={
        canEdit && (
          <Button
            icon="add"
            label={t('catalogue.addProduct')}
            onPress={() => navigation.navigate('ProductEditor')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ products }) => (
          <VirtualList
            data={filterByCategory(products, category)}
            keyExtractor={(product) => product.id}
            renderItem={({ item }) => renderProduct(item)}
            header={
              <CategoryFilter products={products} category={category} onChange={setCategory} />
            }
            empty={
              <EmptyListMessage
                icon="pricetags-outline"
                title={t('catalogue.emptyTitle')}
                message={t(canEdit ? 'catalogue.emptyMessage' : 'catalogue.askOwner')}
              />
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
