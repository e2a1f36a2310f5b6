import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { syncPageSchema, syncQuerySchema } from './schemas.ts';
import { pullChanges } from './service.ts';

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
];
