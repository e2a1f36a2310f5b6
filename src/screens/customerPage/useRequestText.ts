import type { CustomerRequest } from '@domain/customerRequest';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks';
import type { ProductSummary } from '../../hooks/queries/rounds';

type ProductRequest = CustomerRequest & { product: ProductSummary | undefined };

/** Describes what a request asks for, without its dates. */
export function useRequestText(): (request: ProductRequest) => string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return ({ action, product, quantity }) =>
    product
      ? t(`customerPage.requests.actions.${action}`, {
          product: product.name,
          quantity: formatQuantity(quantity ?? 0, product),
        })
      : t('routeRun.noDelivery');
}
