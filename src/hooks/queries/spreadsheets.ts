import type { ImportKind } from '@domain/importFields';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RequestParameters, RequestQuery, ResponseBody } from '../../api/operations';
import { useLanguage } from '../useLanguage';
import { useApi, useWorkspace } from '../useRuntime';
import { useIdempotencyId, useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

export type ExportKind = RequestParameters<'/exports/{kind}', 'get'>['path']['kind'];
export type CustomerImport = ResponseBody<'/imports/customers', 'post'>;
export type ProductImport = ResponseBody<'/imports/products', 'post'>;
export type ImportSummary = CustomerImport | ProductImport;
export type ImportQuery = RequestQuery<'/imports/customers', 'post'>;

export interface ImportUpload {
  kind: ImportKind;
  bytes: Uint8Array;
  query: ImportQuery;
}

export function useDownloadExport(
  dates: Omit<RequestQuery<'/exports/{kind}'>, 'language'>,
): (kind: ExportKind) => Promise<Uint8Array> {
  const { api, syncEngine } = useWorkspace();
  const { language } = useLanguage();
  return async (kind) => {
    // The export must include the work that is still in this phone's outbox.
    await syncEngine.push();
    return api.download('/exports/{kind}', { path: { kind }, query: { ...dates, language } });
  };
}

export function useDownloadImportTemplate(kind: ImportKind): () => Promise<Uint8Array> {
  const api = useApi();
  const { language } = useLanguage();
  return () => api.download('/imports/{kind}/template', { path: { kind }, query: { language } });
}

export function useImportPreview(
  fileId: string,
  { kind, bytes, query }: ImportUpload,
): UseQueryResult<ImportSummary> {
  const { api, syncEngine } = useWorkspace();
  // Not `useServerQuery`, which would upload the file again after every pull.
  return useQuery({
    queryKey: ['importPreview', fileId, query],
    queryFn: async (): Promise<ImportSummary> => {
      // The file may name a product that is still in this phone's outbox.
      await syncEngine.push();
      return api.upload(`/imports/${kind}/preview`, bytes, { query });
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useConfirmImport(): ServerMutation<ImportUpload, ImportSummary> {
  const importId = useIdempotencyId();
  return useServerMutation((api, { kind, bytes, query }) =>
    api.upload(`/imports/${kind}`, bytes, { query: { ...query, importId } }),
  );
}

export function useLatestImport(
  kind: ImportKind,
): UseQueryResult<ResponseBody<'/imports/{kind}/latest', 'get'>> {
  return useServerQuery(['latestImport', kind], (api) =>
    api.get('/imports/{kind}/latest', { path: { kind } }),
  );
}

export function useUndoImport(kind: ImportKind): ServerMutation<string> {
  return useServerMutation((api, importId) =>
    api.post('/imports/{kind}/undo', { path: { kind }, body: { importId } }),
  );
}
