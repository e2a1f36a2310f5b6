import type { HttpClient } from './client';
import type { RequestBody } from './operations';

export async function registerDevice(
  api: HttpClient,
  body: RequestBody<'/devices', 'post'>,
): Promise<void> {
  await api.post('/devices', { body });
}
