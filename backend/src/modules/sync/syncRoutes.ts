import { runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { ensureDeliveriesGenerated } from '../rounds/index.ts';
import { outboxBatchSchema, outboxResponseSchema, validBatchSchema } from './outboxSchemas.ts';
import { applyOutboxItems } from './outboxService.ts';
import { syncPageSchema, syncQuerySchema } from './pullSchemas.ts';
import { pullChanges } from './pullService.ts';

export const syncEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/sync',
    operationId: 'pullChanges',
    summary: "Get the rows in the member's scope that changed after a cursor",
    query: syncQuerySchema,
    response: syncPageSchema,
    handle: ({ query }, request) => pullChanges(request, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/outbox',
    operationId: 'pushOutbox',
    summary: 'Apply queued writes in order, each once by its clientId',
    access: 'memberOrRecentlyRemoved',
    body: outboxBatchSchema,
    documentedBody: validBatchSchema,
    response: outboxResponseSchema,
    async handle({ body }, request) {
      await ensureDeliveriesGenerated(request);
      const results = await runMemberTransaction(request, (context) =>
        applyOutboxItems(context, body.items, request.logger),
      );
      return { results };
    },
  }),
];
