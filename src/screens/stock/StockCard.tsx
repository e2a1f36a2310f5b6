import { isLowStock, type Product } from '@domain/product';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardContainer,
  Fill,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { MovementTarget } from './StockMovementSheet';

const TONE_BY_LEVEL = { negative: 'danger', low: 'warning', sufficient: 'success' } as const;

/** The bar is full at this multiple of the low-stock threshold. */
const FULL_BAR_MULTIPLE = 4;

function getStockLevel(product: Product): keyof typeof TONE_BY_LEVEL {
  if (product.stockBalance < 0) return 'negative';
  return isLowStock(product) ? 'low' : 'sufficient';
}

interface StockCardProps {
  product: Product;
  onRecord: (target: MovementTarget) => void;
}

export function StockCard({ product, onRecord }: StockCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const level = getStockLevel(product);
  const tone = TONE_BY_LEVEL[level];
  const fullBarQuantity = Math.max(
    1,
    (product.lowStockThreshold ?? 0) * FULL_BAR_MULTIPLE,
    product.stockBalance,
  );

  return (
    <CardContainer role="group" aria-label={product.name}>
      <ListRow
        icon="cube-outline"
        tone={tone}
        title={product.name}
        subtitle={
          product.lowStockThreshold === null
            ? t('stock.noAlert')
            : t('stock.alertAt', {
                quantity: formatQuantity(product.lowStockThreshold, product),
              })
        }
        trailing={
          <IconButton
            icon="time-outline"
            label={t('stock.productHistory', { name: product.name })}
            onPress={() => navigation.navigate('StockHistory', { productId: product.id })}
          />
        }
      />
      <Row wrap justify="space-between">
        <Typography variant="title" color={level === 'negative' ? 'danger' : 'text'}>
          {formatQuantity(product.stockBalance, product)}
        </Typography>
        <StatusTag tone={tone} label={t(`stock.${level}`)} />
      </Row>
      <ProgressBar
        tone={tone}
        label={t('stock.title')}
        value={Math.max(0, product.stockBalance) / fullBarQuantity}
      />
      <Row align="stretch">
        <Fill>
          <Button
            size="compact"
            icon="add"
            label={t('stock.inward')}
            onPress={() => onRecord({ product, type: 'inward' })}
          />
        </Fill>
        <Button
          size="compact"
          variant="secondary"
          label={t('stock.adjust')}
          onPress={() => onRecord({ product, type: 'adjust' })}
        />
      </Row>
    </CardContainer>
  );
}
