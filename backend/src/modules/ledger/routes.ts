import { runMemberRead } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ledgerPageSchema } from './schemas.ts';
import { listLedgerEntries } from './statementService.ts';

export const ledgerEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/customers/:id/ledger',
    operationId: 'listLedgerEntries',
    summary: "List a customer's ledger entries with a running balance, newest first",
    permission: 'view_billing',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: ledgerPageSchema,
    handle: ({ params, query }, request) =>
      runMemberRead(request, (context) => listLedgerEntries(context, params.id, query)),
  }),
];
