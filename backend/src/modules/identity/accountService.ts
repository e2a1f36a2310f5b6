import { runBusinessTransaction } from '../../db/transactions.ts';
import type { Language } from '../../domain/enums.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { UserRequestContext } from '../../http/requestContext.ts';
import { toBusiness } from './businessSchemas.ts';
import { toMember } from './memberSchemas.ts';
import { anonymizeMember } from './memberService.ts';
import {
  deleteUser,
  listInvitations,
  listMemberships,
  setUserLanguage,
} from './accountRepository.ts';
import type { Account } from './accountSchemas.ts';

export async function getAccount({
  database,
  user,
}: Pick<UserRequestContext, 'database' | 'user'>): Promise<Account> {
  const memberships = await listMemberships(database, user.id);
  const active = memberships.find(({ member }) => member.status === 'active');
  return {
    user,
    member: active ? toMember(active.member) : null,
    business: active ? toBusiness(active.business, active.member) : null,
    invitations: await listInvitations(database, user.phone),
  };
}

/** The server words pushes in this language. */
export async function changeLanguage(
  { database, user }: UserRequestContext,
  language: Language,
): Promise<Account> {
  await setUserLanguage(database, user.id, language);
  return getAccount({ database, user: { ...user, language } });
}

/** The user row goes last, so a request that fails halfway can be repeated. */
export async function deleteAccount(request: UserRequestContext): Promise<void> {
  const memberships = await listMemberships(request.database, request.user.id);
  if (memberships.some(({ member }) => member.role === 'owner')) {
    throw new HttpError(409, 'OWNER_IMMUTABLE', 'an owner must delete the business first');
  }
  for (const { member } of memberships) {
    await runBusinessTransaction(request, member.businessId, (context) =>
      anonymizeMember(context, member.id),
    );
  }
  await deleteUser(request.database, request.user.id);
}
