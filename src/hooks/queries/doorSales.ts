import type { Delivery } from '@domain/delivery';
import type { Payment } from '@domain/payment';
import type { UseQueryResult } from '@tanstack/react-query';

import type { PricedProducts } from '../../db/queries/catalogue';
import { getBasketProducts, listSalePayments } from '../../db/queries/doorSales';
import { useLocalQuery } from '../useLocalQuery';

export type { PricedProducts };

export function useBasketProducts(customerId: string): UseQueryResult<PricedProducts> {
  return useLocalQuery(['basketProducts', customerId], (reader) =>
    getBasketProducts(reader, customerId),
  );
}

export function useSalePayments(lines: readonly Delivery[]): UseQueryResult<Payment[]> {
  const saleIds = lines.flatMap((line) => line.saleId ?? []);
  return useLocalQuery(['salePayments', saleIds], (reader) => listSalePayments(reader, saleIds), {
    enabled: saleIds.length > 0,
  });
}
