import { AppError, type AppErrorCode } from '../../api/appError';
import { isAccountDeleted, revokeRefreshToken } from '../../api/auth';
import { deleteAccount } from '../../api/settings';
import { countOutboxItems, isRetryable, isSentForReview, listOutboxItems } from '../../db/outbox';
import { sessionActions } from '../../store/sessionSlice';
import { deleteMemberDatabase } from './memberDatabase';
import type { Runtime } from './runtime';
import { closeWorkspace, getWorkspace } from './workspace';

async function endSession(
  runtime: Runtime,
  { deletesDatabase }: { deletesDatabase: boolean },
): Promise<void> {
  const member = runtime.store.getState().session.membership?.member;
  if (member && !deletesDatabase) await runtime.sessionStorage.saveKeptMemberId(member, member.id);
  await runtime.sessionStorage.saveTokens(null);
  runtime.store.dispatch(sessionActions.endSession(null));
  await closeWorkspace(runtime);
  if (deletesDatabase) await deleteMemberDatabase(runtime);
}

/** Does nothing unless the phone is signed out and still holds its last user's database. */
export async function eraseDataIfAccountDeleted(runtime: Runtime): Promise<void> {
  const { api, sessionStorage, store } = runtime;
  const isSignedOut = (): boolean => store.getState().session.status === 'signedOut';
  if (!isSignedOut()) return;
  const userId = await sessionStorage.loadUserId();
  if (userId === null || (await sessionStorage.loadMemberId()) === null) return;
  // Without an answer the data stays. The next launch or sign-in asks again.
  const isDeleted = await isAccountDeleted(api, userId).catch(() => false);
  if (!isDeleted || !isSignedOut()) return;
  await deleteMemberDatabase(runtime);
  store.dispatch(sessionActions.endSession('accountDeleted'));
}

/** Keeps the database, with its outbox, for the next sign-in, unless the account was deleted. */
export async function expireSession(runtime: Runtime): Promise<void> {
  await endSession(runtime, { deletesDatabase: false });
  await eraseDataIfAccountDeleted(runtime);
  const { status, notice } = runtime.store.getState().session;
  if (status === 'signedOut' && notice === null)
    runtime.store.dispatch(sessionActions.endSession('sessionExpired'));
}

/** The server refuses this for an owner whose business still exists. */
export async function eraseAccount(runtime: Runtime): Promise<void> {
  await deleteAccount(runtime.api);
  await endSession(runtime, { deletesDatabase: true });
}

/** Rejects while the server could still take an item of this phone, or has just refused one. */
export async function pushBeforeLeaving(runtime: Runtime): Promise<void> {
  const { database, syncEngine } = getWorkspace(runtime);
  const queuedItems = await database.read((reader) => listOutboxItems(reader, 'queued'));
  const queuedIds = new Set(queuedItems.map((item) => item.clientId));
  await syncEngine.push();
  const rejectedItems = await database.read((reader) => listOutboxItems(reader, 'rejected'));
  const error = rejectedItems.find(
    (item) => isRetryable(item) || (queuedIds.has(item.clientId) && !isSentForReview(item)),
  )?.lastError;
  if (error) throw new AppError(error.code as AppErrorCode, 'An outbox item was rejected', error);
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
