import type { RequestBody } from '../../api/operations';
import { deleteBusiness } from '../../api/settings';
import { eraseAccount, pushBeforeLeaving } from '../../services/session/signOut';
import { useApi } from '../useRuntime';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useBusiness, useMember, useSessionAction } from '../useSession';

export function useUpdateBusiness(): ServerMutation<RequestBody<'/businesses/{id}', 'patch'>> {
  const { id } = useBusiness();
  return useServerMutation((api, body) => api.patch('/businesses/{id}', { path: { id }, body }));
}

export function useResumeBusiness(): ServerMutation<RequestBody<'/dormancy/resume', 'post'>> {
  return useServerMutation((api, body) => api.post('/dormancy/resume', { body }));
}

export function useDeleteBusiness(): ServerMutation<void> {
  const { id } = useBusiness();
  return useServerMutation((api) => deleteBusiness(api, id));
}

export function useDeleteOwnAccount(): () => Promise<void> {
  const api = useApi();
  const { id } = useBusiness();
  const isOwner = useMember().role === 'owner';
  const runFinalPush = useSessionAction(pushBeforeLeaving);
  const runEraseAccount = useSessionAction(eraseAccount);
  return async () => {
    // A business cannot outlive its owner. Anyone else's queued work still belongs to the business.
    await (isOwner ? deleteBusiness(api, id) : runFinalPush());
    await runEraseAccount();
  };
}
