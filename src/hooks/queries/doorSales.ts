import type { Delivery } from '@domain/delivery';
import type { UseQueryResult } from '@tanstack/react-query';

import type { PricedProducts } from '../../db/queries/catalogue';
import { getBasketProducts, listSalePayments, type SalePayment } from '../../db/queries/doorSales';
import { useLocalQuery } from '../useLocalQuery';
import { useMember } from '../useSession';
import { useToday } from '../useToday';

export type { PricedProducts, SalePayment };

export function useBasketProducts(customerId: string): UseQueryResult<PricedProducts> {
  return useLocalQuery(['basketProducts', customerId], (reader) =>
    getBasketProducts(reader, customerId),
  );
}

export function useSalePayments(lines: readonly Delivery[]): UseQueryResult<SalePayment[]> {
  const viewer = { memberId: useMember().id, today: useToday() };
  const sales = lines.flatMap(({ saleId, date, markedBy }) =>
    saleId ? { saleId, date, markedBy } : [],
  );
  return useLocalQuery(
    ['salePayments', sales, viewer],
    (reader) => listSalePayments(reader, sales, viewer),
    {
      enabled: sales.length > 0,
    },
  );
}
