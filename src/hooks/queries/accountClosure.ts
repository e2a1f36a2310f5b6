import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestBody, ResponseBody } from '../../api/operations';
import type { ScreenQueryOptions } from '../useFocusedQueryOptions';
import { useIdempotencyId, useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

export type ClosurePreview = ResponseBody<'/customers/{id}/closure-preview'>;
export type ClosureInput = Omit<RequestBody<'/customers/{id}/close'>, 'id'>;
export type ClosureResult = ResponseBody<'/customers/{id}/close', 'post'>;

export function useClosurePreview(
  customerId: string,
  options: ScreenQueryOptions,
): UseQueryResult<ClosurePreview> {
  return useServerQuery(
    ['closurePreview', customerId],
    (api) => api.get('/customers/{id}/closure-preview', { path: { id: customerId } }),
    options,
  );
}

export function useCloseAccount(customerId: string): ServerMutation<ClosureInput, ClosureResult> {
  const id = useIdempotencyId();
  return useServerMutation((api, input) =>
    api.post('/customers/{id}/close', { path: { id: customerId }, body: { ...input, id } }),
  );
}
