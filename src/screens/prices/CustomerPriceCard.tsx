import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenuButton,
  Button,
  CardContainer,
  ConfirmationSheet,
  Divider,
  Fill,
  ListRow,
  Row,
  Typography,
} from '../../components';
import { useFormatters, usePermission, useService, useToday } from '../../hooks';
import { savePrice } from '../../services/catalogue';
import { formatPriceRange } from '../shared/displayText';
import { PriceSheet } from './PriceSheet';
import { PriceVersionRow } from './PriceVersionRow';

interface CustomerPriceCardProps {
  product: Product;
  customerId: string;
  priceVersions: readonly PriceVersion[];
}

export function CustomerPriceCard({
  product,
  customerId,
  priceVersions,
}: CustomerPriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPackSize } = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const canEdit = usePermission('manage_catalogue');
  const save = useService(savePrice);
  const [openSheet, setOpenSheet] = useState<'price' | 'endOwnPrice' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const productId = product.id;
  const price = findPriceVersion(buildPriceIndex(priceVersions), {
    productId,
    customerId,
    date: today,
  });
  const hasOwnPrice = price?.customerId === customerId;
  const ownVersions = priceVersions
    .filter((version) => version.productId === productId && version.customerId === customerId)
    .reverse();

  return (
    <CardContainer>
      <ListRow
        title={product.name}
        subtitle={`${formatPackSize(product)} · ${t(hasOwnPrice ? 'prices.ownPrice' : 'prices.listPrice')}`}
        trailing={
          <Typography variant="heading" color={hasOwnPrice ? 'primary' : 'text'}>
            {formatPriceRange(price)}
          </Typography>
        }
      />
      {ownVersions.length > 0 && <Divider />}
      {ownVersions.map((version) => (
        <PriceVersionRow key={version.id} version={version} canDelete={canEdit} />
      ))}
      {canEdit && (
        <Row>
          <Fill>
            <Button
              variant="secondary"
              size="compact"
              label={t('prices.setOwnPrice')}
              onPress={() => setOpenSheet('price')}
            />
          </Fill>
          <ActionMenuButton
            title={product.name}
            actions={[
              hasOwnPrice && {
                icon: 'arrow-undo-outline',
                label: t('prices.useListPrice'),
                onPress: () => setOpenSheet('endOwnPrice'),
              },
              {
                icon: 'construct-outline',
                label: t('prices.correctPast'),
                onPress: () => navigation.navigate('PriceCorrection', { productId, customerId }),
              },
            ]}
          />
        </Row>
      )}
      {openSheet === 'price' && (
        <PriceSheet
          product={product}
          customerId={customerId}
          currentPrice={price}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'endOwnPrice' && (
        <ConfirmationSheet
          title={t('prices.useListPrice')}
          message={t('prices.useListPriceMessage')}
          confirmLabel={t('common.confirm')}
          onConfirm={() => save({ productId, customerId, effectiveFrom: today, pricePaise: null })}
          onClose={closeSheet}
        />
      )}
    </CardContainer>
  );
}
