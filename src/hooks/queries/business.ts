import type { RequestBody } from '../../api/operations';
import { deleteBusiness } from '../../api/settings';
import { eraseAccount } from '../../services/session/signOut';
import { useWorkspace } from '../useRuntime';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useBusiness, useMember, useSessionAction } from '../useSession';

export function useUpdateBusiness(): ServerMutation<RequestBody<'/businesses/{id}', 'patch'>> {
  const { id } = useBusiness();
  return useServerMutation((api, body) => api.patch('/businesses/{id}', { path: { id }, body }));
}

export function useDeleteBusiness(): ServerMutation<void> {
  const { id } = useBusiness();
  return useServerMutation((api) => deleteBusiness(api, id));
}

export function useDeleteOwnAccount(): () => Promise<void> {
  const { api, syncEngine } = useWorkspace();
  const { id } = useBusiness();
  const isOwner = useMember().role === 'owner';
  const runEraseAccount = useSessionAction(eraseAccount);
  return async () => {
    // A business cannot outlive its owner. Anyone else's queued work still belongs to the business.
    await (isOwner ? deleteBusiness(api, id) : syncEngine.push());
    await runEraseAccount();
  };
}
