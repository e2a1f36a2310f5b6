import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

type PaymentDetail = ResponseBody<'/payments'>['items'][number];

export function listPayments(
  api: HttpClient,
  query: RequestQuery<'/payments'>,
): Promise<ResponseBody<'/payments'>> {
  return api.get('/payments', { query });
}

export function reversePayment(
  api: HttpClient,
  { id, reason }: { id: string; reason: string },
): Promise<PaymentDetail> {
  return api.post('/payments/{id}/reverse', { path: { id }, body: { reason } });
}

export function getCashCollected(
  api: HttpClient,
  date: string,
): Promise<ResponseBody<'/payments/cash-collected'>> {
  return api.get('/payments/cash-collected', { query: { date } });
}
