import type { Transaction } from '../../db/database.ts';
import { findDatabaseError } from '../../db/errors.ts';
import { runBusinessTransaction, runTransaction } from '../../db/transactions.ts';
import type { Language } from '../../domain/enums.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { UserRequestContext } from '../../http/requestContext.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import {
  deleteUser,
  findUserId,
  isUserDeleted,
  listInvitations,
  listMemberships,
  setUserLanguage,
  setUserPhone,
  type Membership,
} from './accountRepository.ts';
import type { Account, AccountStatus } from './accountSchemas.ts';
import type { CodeVerification } from './authSchemas.ts';
import { toBusiness } from './businessSchemas.ts';
import { consumeCode } from './codeService.ts';
import { isInvitationExpired, toMember } from './memberSchemas.ts';
import { anonymizeMember, changeMemberPhone } from './memberService.ts';
import { requireRecentCode } from './sessionService.ts';

export async function findActiveMembership(
  { database }: Dependencies,
  userId: string,
): Promise<Membership | undefined> {
  const memberships = await listMemberships(database, userId);
  return memberships.find(({ member }) => member.status === 'active');
}

/**
 * A session from before a removal sees the renewed membership only as an invitation, which it needs
 * a code to accept.
 */
export async function getAccount(request: UserRequestContext): Promise<Account> {
  const { database, clock, user, session } = request;
  const active = await findActiveMembership(request, user.id);
  const isRevoked = active && session.revokedBusinessIds.includes(active.business.id);
  const readable = isRevoked ? undefined : active;
  const invitations = isRevoked ? [active] : await listInvitations(database, user.phone);
  return {
    user,
    member: readable ? toMember(readable.member) : null,
    business: readable ? toBusiness(readable.business, readable.member) : null,
    invitations: invitations
      .filter(({ member }) => !isInvitationExpired(member, clock.getNow()))
      .map(({ member, business }) => ({
        id: member.id,
        role: member.role,
        businessName: business.name,
      })),
  };
}

/** An unknown user is not a deleted one: a restored backup can lack a user whose phone holds work. */
export async function getAccountStatus(
  { database }: Dependencies,
  userId: string,
): Promise<AccountStatus> {
  return { isDeleted: await isUserDeleted(database, userId) };
}

/** The server words pushes in this language. */
export async function changeLanguage(
  request: UserRequestContext,
  language: Language,
): Promise<Account> {
  await setUserLanguage(request.database, request.user.id, language);
  return getAccount({ ...request, user: { ...request.user, language } });
}

/** Signing in once with `phone` creates an account. One that never joined a business gives way. */
async function assignPhone(transaction: Transaction, userId: string, phone: string): Promise<void> {
  const holderId = await findUserId(transaction, phone);
  if (holderId && holderId !== userId) {
    const memberships = await listMemberships(transaction, holderId);
    if (memberships.length === 0) await deleteUser(transaction, holderId);
  }
  await setUserPhone(transaction, userId, phone).catch((error: unknown) => {
    if (findDatabaseError(error)?.constraint !== 'users_phone_unique') throw error;
    throw new HttpError(409, 'PHONE_IN_USE', 'phone belongs to another account');
  });
}

/** `code` is the one sent to the new `phone`. It is checked before any account is looked up. */
export async function changePhone(
  request: UserRequestContext,
  { phone, code }: CodeVerification,
): Promise<Account> {
  const { database, user } = request;
  requireRecentCode(request);
  await consumeCode(request, phone, code);
  const active = await findActiveMembership(request, user.id);
  if (active) {
    await runBusinessTransaction(request, active.business.id, async (context) => {
      await assignPhone(context.transaction, user.id, phone);
      await changeMemberPhone(context, active.member.id, phone);
    });
  } else {
    await runTransaction(database, (transaction) => assignPhone(transaction, user.id, phone));
  }
  return getAccount({ ...request, user: { ...user, phone } });
}

/** The user row goes last, so a request that fails halfway can be repeated. */
export async function eraseUser(dependencies: Dependencies, userId: string): Promise<void> {
  const memberships = await listMemberships(dependencies.database, userId);
  if (memberships.some(({ member }) => member.role === 'owner')) {
    throw new HttpError(409, 'OWNER_IMMUTABLE', 'an owner must delete the business first');
  }
  for (const { member } of memberships) {
    await runBusinessTransaction(dependencies, member.businessId, (context) =>
      anonymizeMember(context, member.id),
    );
  }
  await runTransaction(dependencies.database, (transaction) => deleteUser(transaction, userId));
}

export async function deleteAccount(request: UserRequestContext): Promise<void> {
  requireRecentCode(request);
  await eraseUser(request, request.user.id);
}
