import { z } from 'zod';
import { runMemberRead, runMemberTransaction } from '../../db/transactions.ts';
import { customerRequestSchema } from '../../domain/customerRequest.ts';
import { idField, monthField } from '../../domain/fields.ts';
import { defineEndpoint } from '../../http/defineEndpoint.ts';
import { FORM_BODY, idParamsSchema } from '../../http/schemas.ts';
import { PAGE_RESPONSE } from '../../pages/layout.tsx';
import { PDF_CONTENT_TYPE } from '../billing/index.ts';
import { ensureDeliveriesGenerated } from '../rounds/index.ts';
import { CLOSED_LINK_DAY_COUNT, getCustomerLink, revokeCustomerLink } from './data/linkService.ts';
import { getUnansweredRequests } from './data/requestService.ts';
import { openCustomerBill, openCustomerPage, submitCustomerForm } from './pageService.tsx';
import { COPY_SCRIPT, COPY_SCRIPT_PATH } from './views/assets.ts';
import { customerPageQuerySchema } from './views/pageView.ts';

const SCRIPT_CONTENT_TYPE = 'text/javascript';

const tokenParamsSchema = z.object({ token: z.string() });

const customerLinkSchema = z
  .object({
    url: z
      .url()
      .describe(
        `Opens the customer's page without signing in. It ends when it is revoked, when the database is restored, or ${CLOSED_LINK_DAY_COUNT} days after the account is closed and settled.`,
      ),
  })
  .meta({ id: 'CustomerLink' });

export const customerPageEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/customers/:id/link',
    operationId: 'getCustomerLink',
    summary: "Get the permanent link to a customer's page",
    permission: 'view_billing',
    params: idParamsSchema,
    response: customerLinkSchema,
    handle: ({ params }, request) =>
      runMemberRead(request, (context) => getCustomerLink(context, request.config, params.id)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/customers/:id/link/revoke',
    operationId: 'revokeCustomerLink',
    summary: "End a customer's link and get its replacement. Also needs `manage_customers`",
    permission: 'view_billing',
    params: idParamsSchema,
    response: customerLinkSchema,
    handle: ({ params }, request) =>
      runMemberTransaction(request, (context) =>
        revokeCustomerLink(context, request.config, params.id),
      ),
  }),
  defineEndpoint({
    method: 'get',
    path: '/customer-requests/unanswered',
    operationId: 'listUnansweredRequests',
    summary: 'List the unanswered requests for unbilled days up to today that nobody tapped',
    permission: 'view_billing',
    query: z.object({ month: monthField.optional(), customerId: idField.optional() }),
    response: z.object({ items: z.array(customerRequestSchema) }),
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getUnansweredRequests(context, query));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/c/:token',
    operationId: 'openCustomerPage',
    summary: "Get a customer's page, or a 404 HTML page if the link is not valid",
    access: 'public',
    params: tokenParamsSchema,
    query: customerPageQuerySchema,
    response: PAGE_RESPONSE,
    handle: ({ params: { token }, query }, request) =>
      openCustomerPage({ ...request, token, query }),
  }),
  defineEndpoint({
    method: 'post',
    path: '/c/:token',
    operationId: 'submitCustomerForm',
    summary: "Submit a request, a withdrawal or a payment claim from a customer's page",
    access: 'public',
    params: tokenParamsSchema,
    query: customerPageQuerySchema,
    body: FORM_BODY,
    status: 303,
    response: PAGE_RESPONSE,
    handle: ({ params: { token }, query, body }, request) =>
      submitCustomerForm({ ...request, token, query }, new URLSearchParams(body.toString())),
  }),
  defineEndpoint({
    method: 'get',
    path: '/c/:token/bills/:id',
    operationId: 'openCustomerBill',
    summary: "Get the PDF of a final invoice on a customer's page",
    access: 'public',
    params: tokenParamsSchema.extend({ id: idField }),
    response: { contentTypes: [PDF_CONTENT_TYPE] },
    handle: ({ params: { token, id } }, request) =>
      openCustomerBill({ ...request, token, query: {} }, id),
  }),
  defineEndpoint({
    method: 'get',
    path: COPY_SCRIPT_PATH,
    operationId: 'getCopyScript',
    summary: "Get the optional script behind the Copy buttons of a customer's page",
    access: 'public',
    response: { contentTypes: [SCRIPT_CONTENT_TYPE] },
    handle: () => ({
      contentType: SCRIPT_CONTENT_TYPE,
      content: COPY_SCRIPT,
      headers: { 'Cache-Control': 'public, max-age=86400' },
    }),
  }),
];
