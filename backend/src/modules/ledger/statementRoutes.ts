import { runMemberRead } from '../../db/transactions.ts';
import { depositEntrySchema } from '../../domain/depositEntry.ts';
import { returnableTxnSchema } from '../../domain/returnableTxn.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ledgerPageSchema } from './statementSchemas.ts';
import { listDepositEntries, listLedgerEntries, listReturnableTxns } from './statementService.ts';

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
