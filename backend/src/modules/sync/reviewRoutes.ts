import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { reviewDecisionSchema, reviewPageSchema } from './reviewSchemas.ts';
import { decideReviewItem, listReviewItems } from './reviewService.ts';

export const reviewEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/reviews',
    operationId: 'listReviewItems',
    summary: 'List the marks and payments that wait for a decision, oldest first',
    permission: 'manage_payments',
    query: pageQuerySchema,
    response: reviewPageSchema,
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => listReviewItems(context, query)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/reviews/:id/accept',
    operationId: 'acceptReviewItem',
    summary: 'Apply a reviewed mark or payment; a mark on a locked date becomes an adjustment',
    permission: 'manage_payments',
    params: idParamsSchema,
    response: reviewDecisionSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => decideReviewItem(context, params.id, 'accepted')),
  }),
  defineEndpoint({
    method: 'post',
    path: '/reviews/:id/dismiss',
    operationId: 'dismissReviewItem',
    summary: 'Dismiss a reviewed mark or payment',
    permission: 'manage_payments',
    params: idParamsSchema,
    response: reviewDecisionSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => decideReviewItem(context, params.id, 'dismissed')),
  }),
];
