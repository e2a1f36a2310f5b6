import type { Product } from '@domain/product';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  getCatalogue,
  getProductEditorData,
  type PricedProducts,
  type ProductEditorData,
} from '../../db/queries/catalogue';
import { listProducts } from '../../db/queries/masterData';
import { useLocalQuery } from '../useLocalQuery';

export type { ProductEditorData };

export function useProducts(): UseQueryResult<Product[]> {
  return useLocalQuery(['products'], listProducts, { tables: ['products'] });
}

export function useCatalogue(): UseQueryResult<PricedProducts> {
  return useLocalQuery(['catalogue'], getCatalogue);
}

export function useProductEditorData(productId?: string): UseQueryResult<ProductEditorData> {
  return useLocalQuery(['productEditor', productId], (reader) =>
    getProductEditorData(reader, productId),
  );
}
