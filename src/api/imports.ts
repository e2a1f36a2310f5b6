import type { Language } from '@domain/enums';
import type { ImportKind } from '@domain/importFields';

import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

export type CustomerImport = ResponseBody<'/imports/customers', 'post'>;
export type ProductImport = ResponseBody<'/imports/products', 'post'>;
export type ImportSummary = CustomerImport | ProductImport;
export type ImportQuery = RequestQuery<'/imports/customers', 'post'>;

export interface ImportUpload {
  kind: ImportKind;
  bytes: Uint8Array;
  query: ImportQuery;
}

export function downloadImportTemplate(
  api: HttpClient,
  kind: ImportKind,
  language: Language,
): Promise<Uint8Array> {
  return api.download('/imports/{kind}/template', { path: { kind }, query: { language } });
}

export function previewImport(
  api: HttpClient,
  { kind, bytes, query }: ImportUpload,
): Promise<ImportSummary> {
  return api.upload(`/imports/${kind}/preview`, bytes, { query });
}

export function confirmImport(
  api: HttpClient,
  { kind, bytes, query }: ImportUpload,
): Promise<ImportSummary> {
  return api.upload(`/imports/${kind}`, bytes, { query });
}
