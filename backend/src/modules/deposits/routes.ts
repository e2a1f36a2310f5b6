import { runMemberRead } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { depositEntrySchema } from './schemas.ts';
import { listDepositEntries } from './service.ts';

export const depositEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/customers/:id/deposits',
    operationId: 'listDepositEntries',
    summary: "List a customer's deposit entries, newest first",
    permission: 'view_billing',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(depositEntrySchema),
    handle: ({ params, query }, request) =>
      runMemberRead(request, (context) => listDepositEntries(context, params.id, query)),
  }),
];
