import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  ConfirmationSheet,
  Divider,
  ListRow,
  Typography,
} from '../../components';
import { useFormatters, usePermission, useService, useToday } from '../../hooks';
import { endOwnPrice } from '../../services/catalogue';
import { formatPriceRange } from '../shared/displayText';
import { useQuestion } from '../shared/QuestionSheet';
import { PriceSheet } from './PriceSheet';
import { PriceVersionRow } from './PriceVersionRow';
import { useRepricingQuestion } from './RepricingSheet';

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
  const today = useToday();
  const canEdit = usePermission('manage_catalogue');
  const endPrice = useService(endOwnPrice);
  const { askQuestion, questionSheet } = useQuestion();
  const askRepricing = useRepricingQuestion(askQuestion);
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

  async function confirmListPrice(): Promise<void> {
    const key = { productId, customerId, effectiveFrom: today };
    const updatesDeliveries = await askRepricing(key);
    if (updatesDeliveries !== null) await endPrice({ ...key, updatesDeliveries });
  }

  return (
    <CardContainer>
      <ListRow
        title={product.name}
        subtitle={`${formatPackSize(product)} · ${t(hasOwnPrice ? 'prices.ownPrice' : 'prices.listPrice')}`}
        trailing={
          <Typography variant="heading" color={hasOwnPrice ? 'primary' : 'text'}>
            {formatPriceRange(t, price)}
          </Typography>
        }
      />
      {ownVersions.length > 0 && <Divider />}
      {ownVersions.map((version) => (
        <PriceVersionRow
          key={version.id}
          product={product}
          version={version}
          priceVersions={priceVersions}
        />
      ))}
      {canEdit && (
        <Button
          variant="secondary"
          size="compact"
          label={t('prices.setOwnPrice')}
          onPress={() => setOpenSheet('price')}
        />
      )}
      {canEdit && hasOwnPrice && (
        <Button
          variant="ghost"
          size="compact"
          label={t('prices.useListPrice')}
          onPress={() => setOpenSheet('endOwnPrice')}
        />
      )}
      {openSheet === 'price' && (
        <PriceSheet
          product={product}
          customerId={customerId}
          priceVersions={priceVersions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'endOwnPrice' && (
        <ConfirmationSheet
          title={t('prices.useListPrice')}
          message={t('prices.useListPriceMessage')}
          confirmLabel={t('common.confirm')}
          onConfirm={confirmListPrice}
          onClose={closeSheet}
        >
          {questionSheet}
        </ConfirmationSheet>
      )}
    </CardContainer>
  );
}
