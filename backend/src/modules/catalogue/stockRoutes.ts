import { runMemberRead } from '../../db/transactions.ts';
import { stockMovementSchema } from '../../domain/stockMovement.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { listStockMovements, stockMovementQuerySchema } from './stockService.ts';

export const stockEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/stock-movements',
    operationId: 'listStockMovements',
    summary: 'List stock movements, newest first, with deliveries summed per product and day',
    permission: 'manage_stock',
    query: stockMovementQuerySchema,
    response: createPageSchema(stockMovementSchema),
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => listStockMovements(context, query)),
  }),
];
