import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '../../api/operations';
import { useApi } from '../useRuntime';
import { useIdempotencyId, useServerMutation, type ServerMutation } from '../useServerMutation';
import { useSyncNow } from '../useSync';

export type StatementPreview = ResponseBody<'/imports/payments/preview', 'post'>;
export type StatementCredit = StatementPreview['credits'][number];
export type PaymentImport = ResponseBody<'/imports/payments', 'post'>;

export interface StatementUpload {
  /** New for each file or pasted text. */
  id: string;
  bytes: Uint8Array;
  columns?: string;
}

export function useStatementPreview({
  id,
  bytes,
  columns,
}: StatementUpload): UseQueryResult<StatementPreview> {
  const api = useApi();
  const syncNow = useSyncNow();
  // Not `useServerQuery`, which would upload the file again after every pull.
  return useQuery({
    queryKey: ['statementPreview', id, columns],
    queryFn: async () => {
      // The server needs this phone's typed payments, and the phone needs every customer's name.
      await syncNow();
      return api.upload('/imports/payments/preview', bytes, { query: { columns } });
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The input is the `choices` query parameter. */
export function useImportPayments({
  bytes,
  columns,
}: StatementUpload): ServerMutation<string, PaymentImport> {
  const importId = useIdempotencyId();
  return useServerMutation((api, choices) =>
    api.upload('/imports/payments', bytes, { query: { columns, choices, importId } }),
  );
}

export function useForgetPayer(): ServerMutation<string[]> {
  return useServerMutation((api, memoryIds) =>
    api.post('/imports/payments/forget', { body: { memoryIds } }),
  );
}
