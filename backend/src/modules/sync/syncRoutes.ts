import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { outboxBatchSchema, outboxResponseSchema, validBatchSchema } from './outboxSchemas.ts';
import { receiveBatch } from './outboxService.ts';
import { syncPageSchema, syncQuerySchema } from './pullSchemas.ts';
import { pullChanges } from './pullService.ts';
import { restoreEndpoints } from './restoreRoutes.ts';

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
    access: 'memberOrRemoved',
    body: outboxBatchSchema,
    documentedBody: validBatchSchema,
    response: outboxResponseSchema,
    handle: ({ body }, request) => receiveBatch(request, body),
  }),
  ...restoreEndpoints,
];
