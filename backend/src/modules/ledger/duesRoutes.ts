import { runMemberRead } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { duesPageSchema, duesQuerySchema } from './duesSchemas.ts';
import { listDues } from './duesService.ts';

export const duesEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/dues',
    operationId: 'listDues',
    summary: 'List the customers who owe money, by amount or by age',
    permission: ['view_billing', 'view_dues'],
    query: duesQuerySchema,
    response: duesPageSchema,
    handle: ({ query }, request) => runMemberRead(request, (context) => listDues(context, query)),
  }),
];
