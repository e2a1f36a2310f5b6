import { runMemberRead } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  supplierBalancesSchema,
  supplierStatementQuerySchema,
  supplierStatementSchema,
} from './supplierSchemas.ts';
import { getSupplierStatement, listSupplierBalances } from './supplierService.ts';

export const supplierEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/suppliers/balances',
    operationId: 'listSupplierBalances',
    summary: 'List what each supplier is owed: goods received, less returns and payments',
    permission: 'manage_accounts',
    response: supplierBalancesSchema,
    handle: (_input, request) => runMemberRead(request, listSupplierBalances),
  }),
  defineEndpoint({
    method: 'get',
    path: '/suppliers/:id/statement',
    operationId: 'getSupplierStatement',
    summary: "List a supplier's receipts, returns and payments of one month, newest first",
    permission: 'manage_accounts',
    params: idParamsSchema,
    query: supplierStatementQuerySchema,
    response: supplierStatementSchema,
    handle: ({ params, query }, request) =>
      runMemberRead(request, (context) => getSupplierStatement(context, params.id, query.month)),
  }),
];
