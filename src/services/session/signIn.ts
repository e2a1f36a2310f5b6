import { getErrorCode } from '../../api/appError';
import { requestSignInCode, verifySignInCode } from '../../api/auth';
import {
  acceptInvitation,
  createBusiness,
  getAccount,
  type Account,
  type NewBusiness,
} from '../../api/onboarding';
import { readSyncState } from '../../db/syncState';
import { sessionActions } from '../../store/sessionSlice';
import { reportFailure } from '../reportFailure';
import { pushFinalItems } from '../sync/finalPush';
import { restoreLanguage } from './language';
import {
  adoptKeptOutbox,
  createMemberClient,
  releaseMemberDatabase,
  withMemberDatabase,
} from './memberDatabase';
import type { Runtime } from './runtime';
import { eraseDataIfAccountDeleted } from './signOut';
import { closeWorkspace, openWorkspace } from './workspace';

/** For a membership that ended while its user was signed out on this phone. */
async function retireMembership(runtime: Runtime, memberId: string): Promise<void> {
  const { clock, device } = runtime;
  const outcome = await withMemberDatabase(runtime, memberId, async (database) => {
    clock.offsetMs = (await database.read(readSyncState)).clockOffsetMs;
    return pushFinalItems({ database, api: createMemberClient(runtime, memberId), clock, device });
  });
  await releaseMemberDatabase(runtime, memberId, outcome);
}

async function applyAccount(
  runtime: Runtime,
  { user, member, invitations }: Account,
): Promise<void> {
  const { sessionStorage, store } = runtime;
  const hasSignedOutMeanwhile = sessionStorage.getTokens() === null;
  const hasEnteredMeanwhile =
    store.getState().session.memberId !== null && runtime.workspace !== null;
  if (hasSignedOutMeanwhile || hasEnteredMeanwhile) return;

  await closeWorkspace(runtime);
  await sessionStorage.saveUserId(user.id);
  const storedMemberId = await sessionStorage.loadMemberId();
  if (storedMemberId !== null && storedMemberId !== member?.id)
    await retireMembership(runtime, storedMemberId);
  if (member) {
    await adoptKeptOutbox(runtime, member);
    await sessionStorage.saveMemberId(member.id);
    await openWorkspace(runtime, member.id);
  } else {
    store.dispatch(sessionActions.requireBusiness(invitations));
  }
}

/** Returns false if the current user has no database on this phone. Needs no network. */
async function openStoredWorkspace(runtime: Runtime): Promise<boolean> {
  const memberId = await runtime.sessionStorage.loadMemberId();
  if (memberId !== null) await openWorkspace(runtime, memberId);
  return memberId !== null;
}

export function loadAccount(runtime: Runtime): Promise<void> {
  return runtime.runExclusively(async () => applyAccount(runtime, await getAccount(runtime.api)));
}

/** Runs at launch, without the network. After a storage failure, `connectSession` can try again. */
export async function restoreSession(runtime: Runtime): Promise<void> {
  const { device, sessionStorage, store } = runtime;
  try {
    await restoreLanguage(runtime);
    if ((await sessionStorage.loadTokens()) === null) {
      store.dispatch(sessionActions.endSession(null));
      return;
    }
    if (await openStoredWorkspace(runtime)) return;
  } catch (error) {
    reportFailure(device, error, { operation: 'restore' });
  }
  store.dispatch(sessionActions.startConnecting(null));
}

/** Leaves the `connecting` status, or rejects and can be called again. */
export async function connectSession(runtime: Runtime): Promise<void> {
  await closeWorkspace(runtime);
  if ((await runtime.sessionStorage.loadTokens()) === null) {
    runtime.store.dispatch(sessionActions.endSession(null));
  } else if (!(await openStoredWorkspace(runtime))) {
    await loadAccount(runtime);
  }
}

export function sendSignInCode({ api }: Runtime, phone: string): Promise<void> {
  return requestSignInCode(api, phone);
}

export async function signIn(
  runtime: Runtime,
  input: { phone: string; code: string; deviceName?: string },
): Promise<void> {
  const tokens = await verifySignInCode(runtime.api, input);
  await eraseDataIfAccountDeleted(runtime);
  // Otherwise these tokens would open the database of the phone's previous user.
  await runtime.sessionStorage.saveUserId(null);
  await runtime.sessionStorage.saveTokens(tokens);
  runtime.store.dispatch(sessionActions.completeSignIn());
}

function enterBusiness(runtime: Runtime, sendRequest: () => Promise<Account>): Promise<void> {
  return runtime.runExclusively(async () => {
    const account = await sendRequest().catch((error: unknown) => {
      // An earlier attempt succeeded, but its response was lost.
      if (getErrorCode(error) === 'ALREADY_MEMBER') return getAccount(runtime.api);
      throw error;
    });
    await applyAccount(runtime, account);
  });
}

export function startBusiness(runtime: Runtime, business: NewBusiness): Promise<void> {
  return enterBusiness(runtime, () => createBusiness(runtime.api, business));
}

export function joinBusiness(runtime: Runtime, invitationId: string): Promise<void> {
  return enterBusiness(runtime, () => acceptInvitation(runtime.api, invitationId));
}
