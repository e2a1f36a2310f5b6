import type { HttpClient } from './client';
import type { RequestParameters, RequestQuery } from './operations';

export type ExportKind = RequestParameters<'/exports/{kind}', 'get'>['path']['kind'];

export function downloadExport(
  api: HttpClient,
  kind: ExportKind,
  query: RequestQuery<'/exports/{kind}'>,
): Promise<Uint8Array> {
  return api.download('/exports/{kind}', { path: { kind }, query });
}
