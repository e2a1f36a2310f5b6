import { revokeRefreshToken } from '../../api/auth';
import { deleteAccount } from '../../api/settings';
import { countOutboxItems } from '../../db/outbox';
import { sessionActions, type SessionNotice } from '../../store/sessionSlice';
import { deleteMemberDatabase } from './memberDatabase';
import type { Runtime } from './runtime';
import { closeWorkspace } from './workspace';

interface EndOptions {
  deletesDatabase: boolean;
  notice?: SessionNotice;
}

async function endSession(
  runtime: Runtime,
  { deletesDatabase, notice }: EndOptions,
): Promise<void> {
  await runtime.sessionStorage.saveTokens(null);
  runtime.store.dispatch(sessionActions.endSession(notice ?? null));
  await closeWorkspace(runtime);
  if (deletesDatabase) await deleteMemberDatabase(runtime);
}

/** Keeps the database, with its outbox, for this member's next sign-in. */
export function expireSession(runtime: Runtime): Promise<void> {
  return endSession(runtime, { deletesDatabase: false, notice: 'sessionExpired' });
}

/** The server refuses this for an owner whose business still exists. */
export async function eraseAccount(runtime: Runtime): Promise<void> {
  await deleteAccount(runtime.api);
  await endSession(runtime, { deletesDatabase: true });
}

/** Works offline. Deletes the database unless it holds work that the server has not accepted. */
export async function signOut(runtime: Runtime): Promise<void> {
  const tokens = runtime.sessionStorage.getTokens();
  const counts = await runtime.workspace?.database.read(countOutboxItems);
  await endSession(runtime, {
    deletesDatabase: counts?.unsyncedCount === 0 && counts.rejectedCount === 0,
  });
  // If this request fails, the phone has still forgotten the token, which then expires.
  if (tokens) revokeRefreshToken(runtime.api, tokens.refreshToken).catch(() => undefined);
}
