import { runMemberRead, runMemberTransaction } from '../../../db/transactions.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { closurePreviewSchema, closureRequestSchema, closureResultSchema } from './schemas.ts';
import { closeAccount, previewClosure } from './service.ts';

export const accountClosureEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/customers/:id/closure-preview',
    operationId: 'previewAccountClosure',
    summary: "Get what closing a customer's account would bill and settle",
    permission: 'manage_billing',
    params: idParamsSchema,
    response: closurePreviewSchema,
    handle: async ({ params }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => previewClosure(context, params.id));
    },
  }),
  defineEndpoint({
    method: 'post',
    path: '/customers/:id/close',
    operationId: 'closeAccount',
    summary: "End a customer's subscriptions, bill to date, and settle containers and the deposit",
    permission: 'manage_billing',
    params: idParamsSchema,
    body: closureRequestSchema,
    response: closureResultSchema,
    handle: ({ params, body }, request) =>
      runMemberTransaction(request, (context) => closeAccount(context, params.id, body)),
  }),
];
