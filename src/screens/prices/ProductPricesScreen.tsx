import { indexById } from '@domain/collections';
import {
  buildPriceIndex,
  findListVersion,
  findPriceVersion,
  listOwnPricesInForce,
} from '@domain/prices';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionTitle,
  Typography,
  VirtualList,
} from '../../components';
import { useToday } from '../../hooks';
import { useProductPrices } from '../../hooks/queries/prices';
import { formatPriceRange } from '../shared/displayText';
import type { StackScreenProps } from '../shared/params';
import { PriceSheet } from './PriceSheet';
import { PriceVersionRow } from './PriceVersionRow';

export function ProductPricesScreen({
  navigation,
  route,
}: StackScreenProps<'ProductPrices'>): ReactElement {
  const { productId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const query = useProductPrices(productId);
  const [isChanging, setIsChanging] = useState(false);

  const versions = query.data?.priceVersions ?? [];
  const priceIndex = buildPriceIndex(versions);
  const listVersions = versions.filter((version) => version.customerId === null).reverse();
  const currentVersion = findListVersion(priceIndex, productId, today);
  const ownPrices = listOwnPricesInForce(priceIndex, productId, today);
  const customersById = indexById(query.data?.customers ?? []);

  const renderHeader = (product: Product): ReactElement => (
    <>
      <CardContainer title={t('prices.listPrice')}>
        {listVersions.map((version) => (
          <PriceVersionRow
            key={version.id}
            product={product}
            version={version}
            priceVersions={versions}
            isCurrent={version.id === currentVersion?.id}
            isRequired={listVersions.length === 1}
          />
        ))}
      </CardContainer>
      {ownPrices.length > 0 && <SectionTitle title={t('prices.ownPrices')} />}
    </>
  );

  return (
    <ScreenLayout
      title={t('prices.title')}
      subtitle={query.data?.product.name}
      isScrollable={false}
      footer={<Button label={t('prices.changePrice')} onPress={() => setIsChanging(true)} />}
    >
      <QueryContent query={query}>
        {({ product }) => (
          <>
            <VirtualList
              header={renderHeader(product)}
              data={ownPrices}
              keyExtractor={(version) => version.id}
              renderItem={({ item }) => (
                <CardContainer
                  onPress={() =>
                    navigation.navigate('CustomerPrices', { customerId: item.customerId })
                  }
                >
                  <ListRow
                    title={customersById.get(item.customerId)?.name ?? ''}
                    trailing={
                      <Typography variant="subheading">
                        {formatPriceRange(
                          t,
                          findPriceVersion(priceIndex, { ...item, date: today }),
                        )}
                      </Typography>
                    }
                  />
                </CardContainer>
              )}
            />
            {isChanging && (
              <PriceSheet
                product={product}
                customerId={null}
                priceVersions={versions}
                onClose={() => setIsChanging(false)}
              />
            )}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
