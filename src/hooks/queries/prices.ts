import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestBody, ResponseBody } from '../../api/operations';
import {
  getCustomerPrices,
  getProductPrices,
  type CustomerPrices,
  type ProductPrices,
} from '../../db/queries/catalogue';
import { useLocalQuery } from '../useLocalQuery';
import { useServerMutation, type ServerMutation } from '../useServerMutation';

export type PriceCorrection = ResponseBody<'/price-corrections', 'post'>;
type CorrectionMutation = ServerMutation<RequestBody<'/price-corrections'>, PriceCorrection>;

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

/** A mutation pushes the outbox first, so the preview sees a price that was saved just now. */
export function usePreviewPriceCorrection(): CorrectionMutation {
  return useServerMutation((api, body) => api.post('/price-corrections/preview', { body }));
}

export function useApplyPriceCorrection(): CorrectionMutation {
  return useServerMutation((api, body) => api.post('/price-corrections', { body }));
}
