import { z } from 'zod';
import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { dateField, idField, reasonField } from '../../domain/fields.ts';
import { paymentPayloadSchema } from '../../domain/payment.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  confirmDistinctPayments,
  DUPLICATE_PERIOD_DAYS,
  listDuplicatePayments,
  listMatchingPayments,
} from './duplicateService.ts';
import {
  cashCollectedSchema,
  duplicatePairSchema,
  paymentDetailSchema,
  paymentListQuerySchema,
  paymentMatchQuerySchema,
} from './paymentSchemas.ts';
import { createPayment, getCashCollected, listPayments, reversePayment } from './paymentService.ts';

export const paymentEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/payments',
    operationId: 'listPayments',
    summary: "List payments, newest first; without view_billing, only the member's own",
    permission: ['view_billing', 'collect_cash'],
    query: paymentListQuerySchema,
    response: createPageSchema(paymentDetailSchema),
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => listPayments(context, query)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/payments/cash-collected',
    operationId: 'getCashCollected',
    summary: 'Get the cash that each member collected on a date, today by default',
    permission: ['view_billing', 'collect_cash'],
    query: z.object({ date: dateField.optional() }),
    response: cashCollectedSchema,
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => getCashCollected(context, query.date)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/payments',
    operationId: 'createPayment',
    summary: 'Record a payment; a repeated id changes nothing',
    permission: ['collect_cash', 'manage_payments'],
    body: paymentPayloadSchema,
    response: paymentDetailSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => createPayment(context, body)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/payments/:id/reverse',
    operationId: 'reversePayment',
    summary: 'Reverse a wrong payment',
    permission: 'manage_payments',
    params: idParamsSchema,
    body: z.object({ reason: reasonField }),
    response: paymentDetailSchema,
    handle: ({ params, body }, request) =>
      runMemberTransaction(request, (context) => reversePayment(context, params.id, body.reason)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/payments/matches',
    operationId: 'listMatchingPayments',
    summary:
      "List the payments that a new one may repeat; without view_billing, only the member's own",
    permission: ['view_billing', 'collect_cash'],
    query: paymentMatchQuerySchema,
    response: z.object({ items: z.array(paymentDetailSchema) }),
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => listMatchingPayments(context, query)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/payments/duplicates',
    operationId: 'listDuplicatePayments',
    summary: `List the unconfirmed pairs of similar payments of the last ${DUPLICATE_PERIOD_DAYS} days`,
    permission: 'manage_payments',
    response: z.object({ items: z.array(duplicatePairSchema) }),
    handle: (_input, request) => runMemberRead(request, listDuplicatePayments),
  }),
  defineEndpoint({
    method: 'post',
    path: '/payments/:id/confirm-distinct',
    operationId: 'confirmDistinctPayments',
    summary: 'Keep both of two similar payments',
    permission: 'manage_payments',
    params: idParamsSchema,
    body: z.object({ otherId: idField }),
    response: paymentDetailSchema,
    handle: ({ params, body }, request) =>
      runMemberTransaction(request, (context) =>
        confirmDistinctPayments(context, params.id, body.otherId),
      ),
  }),
];
