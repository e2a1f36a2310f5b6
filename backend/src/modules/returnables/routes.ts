import { runMemberRead } from '../../db/transactions.ts';
import { returnableTxnSchema } from '../../domain/rows.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listReturnableTxns } from './service.ts';

export const returnableEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/customers/:id/returnables',
    operationId: 'listReturnableTxns',
    summary: "List a customer's container transactions, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(returnableTxnSchema),
    handle: ({ params, query }, request) =>
      runMemberRead(request, (context) => listReturnableTxns(context, params.id, query)),
  }),
];
