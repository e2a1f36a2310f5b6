import { runMemberRead } from '../../../db/transactions.ts';
import { defineEndpoint } from '../../../http/defineEndpoint.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { monthReportSchema, reportQuerySchema } from './schemas.ts';
import { getMonthReport } from './service.ts';

export const reportEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/reports/month',
    operationId: 'getMonthReport',
    summary: "Get a month's sales, collections, dues and containers",
    query: reportQuerySchema,
    response: monthReportSchema,
    handle: async ({ query }, request) => {
      await ensureDeliveriesGenerated(request);
      return runMemberRead(request, (context) => getMonthReport(context, query.month));
    },
  }),
];
