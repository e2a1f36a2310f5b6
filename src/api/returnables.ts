import type { HttpClient } from './client';
import type { ResponseBody } from './operations';

export function listReturnableTxns(
  api: HttpClient,
  customerId: string,
  cursor?: string,
): Promise<ResponseBody<'/customers/{id}/returnables'>> {
  return api.get('/customers/{id}/returnables', { path: { id: customerId }, query: { cursor } });
}

export function listDepositEntries(
  api: HttpClient,
  customerId: string,
  cursor?: string,
): Promise<ResponseBody<'/customers/{id}/deposits'>> {
  return api.get('/customers/{id}/deposits', { path: { id: customerId }, query: { cursor } });
}
