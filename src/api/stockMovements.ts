import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

export function listStockMovements(
  api: HttpClient,
  query: RequestQuery<'/stock-movements'>,
): Promise<ResponseBody<'/stock-movements'>> {
  return api.get('/stock-movements', { query });
}
