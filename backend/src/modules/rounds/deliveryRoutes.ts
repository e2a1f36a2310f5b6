import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { deliverySchema } from '../../domain/delivery.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { deliveryQuerySchema, markRestResultSchema, markRestSchema } from './deliverySchemas.ts';
import { ensureDeliveriesGenerated } from './generationService.ts';
import { listDeliveries } from './historyService.ts';
import { markRestDelivered } from './pendingLineService.ts';

export const deliveryEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/deliveries',
    operationId: 'listDeliveries',
    summary: 'List the marked and pending deliveries of a date range',
    query: deliveryQuerySchema,
    response: createPageSchema(deliverySchema),
    async handle({ query }, request) {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => listDeliveries(context, query));
    },
  }),
  defineEndpoint({
    method: 'post',
    path: '/deliveries/mark-rest',
    operationId: 'markRestDelivered',
    summary: "Mark a month's pending deliveries as delivered, on the days that have ended",
    permission: 'manage_billing',
    body: markRestSchema,
    response: markRestResultSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => markRestDelivered(context, body)),
  }),
];
