import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getOwnOutcomes, listReviewItems } from './reviewListing.ts';
import {
  reviewDecisionSchema,
  reviewDecisionsSchema,
  reviewIdsSchema,
  reviewOutcomesSchema,
  reviewPageSchema,
} from './reviewSchemas.ts';
import {
  acceptReviewItem,
  acceptReviewItems,
  dismissReviewItem,
  reopenReviewItem,
} from './reviewService.ts';

export const reviewEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/reviews',
    operationId: 'listReviewItems',
    summary: 'List the marks, entries and edits that wait for a decision, oldest first',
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
    summary:
      'Apply a review item and those it depends on; a mark on a locked date becomes an adjustment',
    permission: 'manage_payments',
    params: idParamsSchema,
    response: reviewDecisionSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => acceptReviewItem(context, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/reviews/:id/dismiss',
    operationId: 'dismissReviewItem',
    summary: 'Dismiss a review item',
    permission: 'manage_payments',
    params: idParamsSchema,
    response: reviewDecisionSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => dismissReviewItem(context, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/reviews/:id/reopen',
    operationId: 'reopenReviewItem',
    summary: 'Return a dismissed review item to the list',
    permission: 'manage_payments',
    params: idParamsSchema,
    response: reviewDecisionSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => reopenReviewItem(context, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/reviews/accept',
    operationId: 'acceptReviewItems',
    summary: 'Accept several review items; one that is refused stays pending',
    permission: 'manage_payments',
    body: reviewIdsSchema,
    response: reviewDecisionsSchema,
    handle: async ({ body }, request) => ({
      decisions: await runMemberTransaction(request, (context) =>
        acceptReviewItems(context, body.ids),
      ),
    }),
  }),
  defineEndpoint({
    method: 'get',
    path: '/reviews/outcomes',
    operationId: 'listReviewOutcomes',
    summary: "List what became of the caller's latest 5,000 items that went to review",
    response: reviewOutcomesSchema,
    handle: (_input, request) => runMemberRead(request, getOwnOutcomes),
  }),
];
