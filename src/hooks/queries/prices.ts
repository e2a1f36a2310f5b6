import type { PriceCorrection } from '@domain/repricing';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCustomerPrices,
  getProductPrices,
  type CustomerPrices,
  type ProductPrices,
} from '../../db/queries/catalogue';
import type { PriceInput } from '../../services/catalogue';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useLocalQuery } from '../useLocalQuery';
import { useWorkspace } from '../useRuntime';
import { useServerQuery } from '../useServerQuery';
import { useToday } from '../useToday';

export function useProductPrices(productId: string): UseQueryResult<ProductPrices> {
  return useLocalQuery(['productPrices', productId], (reader) =>
    getProductPrices(reader, productId),
  );
}

export function useCustomerPrices(customerId: string): UseQueryResult<CustomerPrices> {
  return useLocalQuery(['customerPrices', customerId], (reader) =>
    getCustomerPrices(reader, customerId),
  );
}

/** Counts what an unsaved price would change. The outbox goes first, so this phone's marks count. */
export function useServerPricePreview(
  price: PriceInput,
  fromDate: string,
  options: ScreenQueryOptions,
): UseQueryResult<PriceCorrection> {
  const { syncEngine } = useWorkspace();
  const { productId, customerId } = price;
  const body = { productId, customerId, fromDate, toDate: useToday(), price };
  return useServerQuery(
    ['pricePreview', body],
    async (api) => {
      await syncEngine.push();
      return api.post('/price-corrections/preview', { body });
    },
    options,
  );
}
