import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { priceCorrectionSchema } from '../../domain/repricing.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import {
  priceCorrectionRequestSchema,
  pricePreviewRequestSchema,
} from './priceCorrectionSchemas.ts';
import { correctPrices, previewPriceCorrection } from './priceCorrectionService.ts';

export const priceCorrectionEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/price-corrections/preview',
    operationId: 'previewPriceCorrection',
    summary: 'Count the deliveries that a price correction would change, and the difference',
    permission: 'manage_catalogue',
    body: pricePreviewRequestSchema,
    response: priceCorrectionSchema,
    handle: ({ body }, request) =>
      runMemberRead(request, (context) => previewPriceCorrection(context, body)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/price-corrections',
    operationId: 'correctPrices',
    summary: 'Give unlocked deliveries the price that is now in force on their dates',
    permission: 'manage_catalogue',
    body: priceCorrectionRequestSchema,
    response: priceCorrectionSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => correctPrices(context, body)),
  }),
];
