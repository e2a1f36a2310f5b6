import { runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { ensureDeliveriesGenerated } from '../deliveries/generationService.ts';
import { outboxBatchSchema, outboxResponseSchema } from './schemas.ts';
import { applyOutboxItems } from './service.ts';

export const outboxEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/outbox',
    operationId: 'pushOutbox',
    summary: 'Apply queued writes in order, each once by its clientId',
    access: 'memberOrRecentlyRemoved',
    body: outboxBatchSchema,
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
