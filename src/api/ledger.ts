import type { HttpClient } from './client';
import type { ResponseBody } from './operations';

export type LedgerEntry = ResponseBody<'/customers/{id}/ledger'>['items'][number];

export function listLedgerEntries(
  api: HttpClient,
  customerId: string,
  cursor?: string,
): Promise<ResponseBody<'/customers/{id}/ledger'>> {
  return api.get('/customers/{id}/ledger', { path: { id: customerId }, query: { cursor } });
}
