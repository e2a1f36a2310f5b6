import { z } from 'zod';
import { runMemberRead, runMemberTransaction } from '../../../db/transactions.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { PDF_CONTENT_TYPE } from '../documents/service.ts';
import { invoiceLinkPageSchema, invoiceLinkQuerySchema, invoiceLinkSchema } from './schemas.ts';
import {
  getInvoiceLink,
  listInvoiceLinks,
  openInvoiceLink,
  recordMessageOpened,
} from './service.ts';

export const invoiceLinkEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/invoice-links',
    operationId: 'listInvoiceLinks',
    summary: "List each customer's final invoices for a month with their links, in stop order",
    permission: 'view_billing',
    query: invoiceLinkQuerySchema,
    response: invoiceLinkPageSchema,
    handle: ({ query }, request) =>
      runMemberRead(request, (context) => listInvoiceLinks(context, request.config, query)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/invoices/:id/link',
    operationId: 'getInvoiceLink',
    summary: 'Get a link to a final invoice for its customer',
    permission: 'view_billing',
    params: idParamsSchema,
    response: invoiceLinkSchema,
    handle: ({ params }, request) =>
      runMemberRead(request, (context) => getInvoiceLink(context, request.config, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/invoices/:id/opened',
    operationId: 'recordInvoiceMessageOpened',
    summary: "Record that a final invoice's message was opened in WhatsApp",
    permission: 'view_billing',
    params: idParamsSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) => recordMessageOpened(context, params.id)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/bills/:token',
    operationId: 'openInvoiceLink',
    summary: "Get the PDF behind a customer's link, or a 404 HTML page if the link is not valid",
    access: 'public',
    params: z.object({ token: z.string() }),
    response: { contentTypes: [PDF_CONTENT_TYPE] },
    handle: ({ params }, request) => openInvoiceLink(request, params.token),
  }),
];
