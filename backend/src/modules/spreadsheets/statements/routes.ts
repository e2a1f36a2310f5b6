import { MAX_IMPORT_FILE_BYTES } from '../../../domain/importFields.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import {
  forgetPayerSchema,
  paymentImportQuerySchema,
  paymentImportSchema,
  statementPreviewSchema,
  statementQuerySchema,
} from './schemas.ts';
import { forgetPayer, importPayments, previewStatement } from './service.ts';

const statementBody = {
  contentTypes: ['application/octet-stream', 'text/plain'],
  maxBytes: MAX_IMPORT_FILE_BYTES,
};

export const paymentImportEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/imports/payments/preview',
    operationId: 'previewPaymentImport',
    summary: "Match a statement's or SMS text's credits to customers without writing anything",
    query: statementQuerySchema,
    workload: 'file',
    body: statementBody,
    response: statementPreviewSchema,
    handle: ({ body, query }, request) => previewStatement(request, body, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/imports/payments',
    operationId: 'confirmPaymentImport',
    summary: 'Record every certain and chosen credit as a payment, or none',
    query: paymentImportQuerySchema,
    workload: 'file',
    body: statementBody,
    response: paymentImportSchema,
    handle: ({ body, query }, request) => importPayments(request, body, query),
  }),
  defineEndpoint({
    method: 'post',
    path: '/imports/payments/forget',
    operationId: 'forgetPayer',
    summary: 'Forget a confirmed or an ignored payer',
    body: forgetPayerSchema,
    handle: ({ body }, request) => forgetPayer(request, body.memoryIds),
  }),
];
