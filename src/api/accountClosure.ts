import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

export type ClosurePreview = ResponseBody<'/customers/{id}/closure-preview'>;
export type ClosureInput = RequestBody<'/customers/{id}/close'>;
export type ClosureResult = ResponseBody<'/customers/{id}/close', 'post'>;

export function getClosurePreview(api: HttpClient, customerId: string): Promise<ClosurePreview> {
  return api.get('/customers/{id}/closure-preview', { path: { id: customerId } });
}

export function closeCustomerAccount(
  api: HttpClient,
  { customerId, ...body }: ClosureInput & { customerId: string },
): Promise<ClosureResult> {
  return api.post('/customers/{id}/close', { path: { id: customerId }, body });
}
