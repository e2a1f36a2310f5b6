import { z } from 'zod';
import { idField, monthField } from '../../../domain/fields.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { getInvoicePdf, getRoutePdf, PDF_CONTENT_TYPE } from './service.ts';

export const invoiceDocumentEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/invoices/:id/pdf',
    operationId: 'getInvoicePdf',
    summary: "Get an invoice as a PDF in the customer's language",
    permission: 'view_billing',
    workload: 'invoice',
    params: idParamsSchema,
    response: { contentTypes: [PDF_CONTENT_TYPE] },
    handle: ({ params }, request) => getInvoicePdf(request, params.id),
  }),
  defineEndpoint({
    method: 'get',
    path: '/route-invoices/pdf',
    operationId: 'getRouteInvoicesPdf',
    summary: "Get one PDF of a route's draft and final invoices for a month, in stop order",
    permission: 'view_billing',
    workload: 'file',
    query: z.object({
      month: monthField,
      routeId: idField.optional().describe('Omit it to select the customers without a route.'),
      layout: z
        .enum(['pages', 'slips'])
        .optional()
        .describe(
          '`slips` prints six customers to a page, and adds those who have dues but no invoice.',
        ),
    }),
    response: { contentTypes: [PDF_CONTENT_TYPE] },
    handle: ({ query: { month, routeId = null, layout = 'pages' } }, request) =>
      getRoutePdf(request, { month, routeId, layout }),
  }),
];
