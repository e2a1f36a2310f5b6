import type { Product } from '@domain/product';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import { useProducts } from '../../hooks/queries/catalogue';

interface QuantityChange {
  productId: string;
  previousQty: number;
  deliveredQty: number;
}

/** The returned function gives "Cow milk: 2 L instead of 1 L". */
export function useQuantityChangeText(): (change: QuantityChange) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { data: products } = useProducts();

  function describeChange({ previousQty, deliveredQty }: QuantityChange, product: Product): string {
    const quantity = formatQuantity(deliveredQty, product);
    const previousQuantity = formatQuantity(previousQty, product);
    if (previousQty === 0 || previousQty === deliveredQty)
      return t('ledger.quantityDelivered', { quantity });
    if (deliveredQty === 0) return t('ledger.quantityNotDelivered', { quantity: previousQuantity });
    return t('ledger.quantityChange', { quantity, previousQuantity });
  }

  return (change) => {
    const product = products?.find(({ id }) => id === change.productId);
    return product ? `${product.name}: ${describeChange(change, product)}` : '';
  };
}
