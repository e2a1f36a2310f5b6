import type { MemberRecord, WriteContext } from '../../db/contexts.ts';
import { findDatabaseError } from '../../db/errors.ts';
import { runBusinessTransaction } from '../../db/transactions.ts';
import { DEFAULT_PERMISSIONS } from '../../domain/permissions.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { AuthenticatedUser, UserRequestContext } from '../../http/requestContext.ts';
import type { Account } from './accountSchemas.ts';
import { getAccount } from './accountService.ts';
import { findInvitingBusinessId, insertMember, updateMember } from './memberRepository.ts';
import { isInvitationExpired } from './memberSchemas.ts';
import { getCurrentMember } from './scopeService.ts';

/** Two businesses share no lock, so a unique index enforces one active membership per user. */
function translateMembershipConflict(error: unknown): never {
  if (findDatabaseError(error)?.constraint !== 'members_active_user_unique') throw error;
  throw new HttpError(409, 'ALREADY_MEMBER', 'user already has an active membership');
}

export function addOwner(
  context: WriteContext,
  user: Pick<AuthenticatedUser, 'id' | 'phone'>,
): Promise<MemberRecord> {
  return insertMember(context, {
    userId: user.id,
    phone: user.phone,
    role: 'owner',
    perms: [...DEFAULT_PERMISSIONS.owner],
    status: 'active',
  }).catch(translateMembershipConflict);
}

export async function activateMember(
  context: WriteContext,
  memberId: string,
  userId: string,
): Promise<MemberRecord> {
  const member = await getCurrentMember(context, memberId);
  if (isInvitationExpired(member, context.now)) {
    throw new HttpError(410, 'INVITATION_EXPIRED', `invitation ${memberId} has expired`);
  }
  return updateMember(context, member.id, { userId, status: 'active' }).catch(
    translateMembershipConflict,
  );
}

/** Safe to repeat. Only the user whose phone was invited can accept. */
export async function acceptInvitation(
  request: UserRequestContext,
  memberId: string,
): Promise<Account> {
  const { database, user, session } = request;
  const businessId = await findInvitingBusinessId(database, memberId, user.phone);
  if (!businessId) throw new HttpError(404, 'NOT_FOUND', `member ${memberId} does not exist`);
  if (session.revokedBusinessIds.includes(businessId)) {
    throw new HttpError(
      403,
      'RECENT_CODE_REQUIRED',
      'no code was entered in this session since the business removed the user',
    );
  }
  await runBusinessTransaction(request, businessId, (context) =>
    activateMember(context, memberId, user.id),
  );
  return getAccount(request);
}
