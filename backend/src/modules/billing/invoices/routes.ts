import { runMemberRead, runMemberTransaction } from '../../../db/transactions.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { finalizeDueCycles, generateInvoicesByCycle, listDueCycles } from './cycleService.ts';
import { finalizeGeneratedInvoices } from './monthCloseService.ts';
import { getInvoiceDetail, listInvoices } from './readService.ts';
import {
  billingSelectionSchema,
  cycleResultSchema,
  cycleSelectionSchema,
  dueCyclesSchema,
  finalizeResultSchema,
  generateResultSchema,
  invoiceDetailSchema,
  invoiceListQuerySchema,
  invoiceSchema,
  monthSummaryQuerySchema,
  monthSummarySchema,
  unmarkedDatesSchema,
  voidRequestSchema,
} from './schemas.ts';
import { getMonthSummary, getUnmarkedDates } from './summaryService.ts';
import { voidInvoice } from './voidService.ts';

export const invoiceEndpoints = [
  defineEndpoint({
    method: 'post',
    path: '/invoices/generate',
    operationId: 'generateInvoices',
    summary: "Write or replace the drafts for a month's unbilled deliveries",
    permission: 'manage_billing',
    body: billingSelectionSchema,
    response: generateResultSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => generateInvoicesByCycle(context, body)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/invoices/finalize',
    operationId: 'finalizeInvoices',
    summary: "Recalculate and number a month's drafts, debit the ledger and lock their periods",
    permission: 'manage_billing',
    body: billingSelectionSchema,
    response: finalizeResultSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => finalizeGeneratedInvoices(context, body)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/cycle-invoices/due',
    operationId: 'listDueCycles',
    summary: 'List the ended, unbilled cycles of the customers who are not billed monthly',
    permission: 'manage_billing',
    response: dueCyclesSchema,
    handle: async (_input, request) => {
      await ensureDeliveriesGenerated(request);
      return { items: await runMemberRead(request, (context) => listDueCycles(context)) };
    },
  }),
  defineEndpoint({
    method: 'post',
    path: '/cycle-invoices/finalize',
    operationId: 'finalizeDueCycles',
    summary: 'Issue a final invoice for each due cycle, through its last day',
    permission: 'manage_billing',
    body: cycleSelectionSchema,
    response: cycleResultSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => finalizeDueCycles(context, body)),
  }),
  defineEndpoint({
    method: 'post',
    path: '/invoices/void',
    operationId: 'voidInvoice',
    summary: 'Void a final invoice, reverse its debit and unlock its period',
    permission: 'manage_billing',
    body: voidRequestSchema,
    response: invoiceDetailSchema,
    handle: ({ body }, request) =>
      runMemberTransaction(request, (context) => voidInvoice(context, body)),
  }),
  defineEndpoint({
    method: 'get',
    path: '/invoices',
    operationId: 'listInvoices',
    summary: 'List invoices, newest month first and then in route and stop order',
    permission: 'view_billing',
    query: invoiceListQuerySchema,
    response: createPageSchema(invoiceSchema),
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => listInvoices(context, query));
    },
  }),
  // Express matches in order, so this path precedes `/invoices/:id`.
  defineEndpoint({
    method: 'get',
    path: '/invoices/summary',
    operationId: 'getMonthSummary',
    summary: "Get a month's totals and the warnings to show before Finalize",
    permission: 'view_billing',
    query: monthSummaryQuerySchema,
    response: monthSummarySchema,
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getMonthSummary(context, query));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/invoices/:id',
    operationId: 'getInvoice',
    summary: 'Get an invoice with everything that it prints',
    permission: 'view_billing',
    params: idParamsSchema,
    response: invoiceDetailSchema,
    handle: async ({ params }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getInvoiceDetail(context, params.id));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/deliveries/unmarked-dates',
    operationId: 'listUnmarkedDates',
    summary: 'List the unbilled days before today that have an unmarked stop, from last month on',
    response: unmarkedDatesSchema,
    handle: async (_input, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, getUnmarkedDates);
    },
  }),
];
