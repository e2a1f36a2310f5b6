import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { RequestBody, ResponseBody } from '../../api/operations';
import { useIdempotencyId, useServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

export type ClosurePreview = ResponseBody<'/customers/{id}/closure-preview'>;
export type ClosureInput = Omit<RequestBody<'/customers/{id}/close'>, 'id'>;
export type ClosureResult = ResponseBody<'/customers/{id}/close', 'post'>;

interface AccountClosure {
  previewQuery: UseQueryResult<ClosurePreview>;
  /** Null until this form has closed the account. */
  result: ClosureResult | null;
  closeAccount: (input: ClosureInput) => Promise<void>;
}

export function useAccountClosure(customerId: string): AccountClosure {
  const id = useIdempotencyId();
  const path = { id: customerId };
  const [result, setResult] = useState<ClosureResult | null>(null);
  const previewQuery = useServerQuery(
    ['closurePreview', customerId],
    (api) => api.get('/customers/{id}/closure-preview', { path }),
    { enabled: result === null },
  );
  const submitClosure = useServerMutation((api, input: ClosureInput) =>
    api.post('/customers/{id}/close', { path, body: { ...input, id } }),
  );
  // After a lost response, the next preview carries the result.
  const lastClosure = previewQuery.data?.lastClosure;

  return {
    previewQuery,
    result: result ?? (lastClosure?.id === id ? lastClosure.result : null),
    closeAccount: async (input) => setResult(await submitClosure(input)),
  };
}
