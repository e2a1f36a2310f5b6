import { useTranslation } from 'react-i18next';

import { listProducts } from '../../db/queries/masterData';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useLocalQuery';

interface QuantityChange {
  productId: string;
  previousQty: number;
  deliveredQty: number;
}

/** The returned function gives "Cow milk: 0 L instead of 1 L". */
export function useQuantityChangeText(): (change: QuantityChange) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { data: products } = useLocalQuery(['products'], listProducts);

  return ({ productId, previousQty, deliveredQty }) => {
    const product = products?.find(({ id }) => id === productId);
    if (!product) return '';
    const quantity = formatQuantity(deliveredQty, product);
    const change = t('ledger.quantityChange', {
      quantity,
      previousQuantity: formatQuantity(previousQty, product),
    });
    return `${product.name}: ${previousQty === deliveredQty ? quantity : change}`;
  };
}
