import { runMemberRead } from '../../../db/transactions.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { profitTrendSchema } from './profitSchemas.ts';
import { getProfitTrend } from './profitService.ts';
import { monthReportSchema, reportQuerySchema } from './schemas.ts';
import { getMonthReport } from './service.ts';

export const reportEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/reports/month',
    operationId: 'getMonthReport',
    summary: "Get a month's sales, profit, collections, dues and containers",
    query: reportQuerySchema,
    response: monthReportSchema,
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getMonthReport(context, query.month));
    },
  }),
  defineEndpoint({
    method: 'get',
    path: '/reports/profit-trend',
    operationId: 'getProfitTrend',
    summary: 'Get the profit of each of the 12 months that end with `month`',
    permission: 'manage_accounts',
    query: reportQuerySchema,
    response: profitTrendSchema,
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getProfitTrend(context, query.month));
    },
  }),
];
