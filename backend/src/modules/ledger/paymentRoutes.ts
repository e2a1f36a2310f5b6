import { z } from 'zod';
import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { dateField, reasonField } from '../../domain/fields.ts';
import { paymentPayloadSchema } from '../../domain/payment.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  cashCollectedSchema,
  paymentDetailSchema,
  paymentListQuerySchema,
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
];
