import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import {
  adjustmentPreviewRequestSchema,
  adjustmentPreviewSchema,
  adjustmentRequestSchema,
  adjustmentSchema,
} from './adjustmentSchemas.ts';
import { createAdjustment, previewAdjustment } from './adjustmentService.ts';

export const adjustmentEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/adjustments',
    operationId: 'createAdjustment',
    summary: "Adjust a customer's balance, or correct a locked delivery",
    permission: 'manage_payments',
    body: adjustmentRequestSchema,
    response: adjustmentSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => createAdjustment(context, body)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/adjustments/preview',
    operationId: 'previewAdjustment',
    summary: 'Calculate the amount of a correction to a locked delivery',
    permission: 'manage_payments',
    body: adjustmentPreviewRequestSchema,
    response: adjustmentPreviewSchema,
    handle: ({ body }, request) =>
      runMemberRead(request, (context) => previewAdjustment(context, body)),
  }),
];
