import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

export function listDues(
  api: HttpClient,
  query: RequestQuery<'/dues'>,
): Promise<ResponseBody<'/dues'>> {
  return api.get('/dues', { query });
}
