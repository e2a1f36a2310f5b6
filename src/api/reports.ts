import type { HttpClient } from './client';
import type { ResponseBody } from './operations';

export type MonthReport = ResponseBody<'/reports/month'>;

export function getMonthReport(api: HttpClient, month: string): Promise<MonthReport> {
  return api.get('/reports/month', { query: { month } });
}
