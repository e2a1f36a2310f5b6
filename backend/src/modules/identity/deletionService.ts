import { runMemberTransaction } from '../../db/transactions.ts';
import type { ErrorCode } from '../../domain/errorCodes.ts';
import { phoneField, signInCodeField } from '../../domain/fields.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { PublicRequestContext } from '../../http/requestContext.ts';
import { findUserId, type Membership } from './accountRepository.ts';
import { eraseUser, findActiveMembership } from './accountService.ts';
import { eraseBusiness } from './businessService.ts';
import { consumeCode, requestCode } from './codeService.ts';
import { signDeletionToken, verifyDeletionToken } from './tokens.ts';
import type { DeletionError } from './deletionTexts.ts';

export type DeletionState = { error?: DeletionError } & (
  | { step: 'phone' | 'code'; phone: string }
  | { step: 'confirmation'; phone: string; token: string; membership: Membership | undefined }
  | { step: 'deleted' | 'noAccount' }
);

/** The form to show again after each expected refusal. */
const REFUSALS: Partial<Record<ErrorCode, { step: 'phone' | 'code'; error: DeletionError }>> = {
  RATE_LIMITED: { step: 'phone', error: 'rateLimited' },
  CODE_SEND_FAILED: { step: 'phone', error: 'codeNotSent' },
  CODE_INVALID: { step: 'code', error: 'codeInvalid' },
  CODE_EXPIRED: { step: 'phone', error: 'codeExpired' },
  CODE_ATTEMPTS_EXCEEDED: { step: 'phone', error: 'codeExpired' },
  UNAUTHENTICATED: { step: 'phone', error: 'codeExpired' },
  // The user became an owner after the confirmation was shown, so it did not name their business.
  OWNER_IMMUTABLE: { step: 'phone', error: 'codeExpired' },
};

/** Creates no account and no session. */
async function submitCode(
  request: PublicRequestContext,
  phone: string,
  typedCode: string | null,
): Promise<DeletionState> {
  const code = signInCodeField.safeParse(typedCode).data;
  if (!code) return { step: 'code', phone, error: 'codeInvalid' };
  await consumeCode(request, phone, code);
  const userId = await findUserId(request.database, phone);
  if (!userId) return { step: 'noAccount' };
  const membership = await findActiveMembership(request, userId);
  const ownedBusinessId = membership?.member.role === 'owner' ? membership.business.id : null;
  const token = signDeletionToken(request, { userId, ownedBusinessId });
  return { step: 'confirmation', phone, token, membership };
}

/** Safe to repeat. */
async function submitConfirmation(
  request: PublicRequestContext,
  token: string,
): Promise<DeletionState> {
  const { userId, ownedBusinessId } = verifyDeletionToken(request, token);
  const member = (await findActiveMembership(request, userId))?.member;
  if (member?.role === 'owner' && member.businessId === ownedBusinessId) {
    await runMemberTransaction({ ...request, member }, eraseBusiness);
  }
  await eraseUser(request, userId);
  return { step: 'deleted' };
}

/** Returns the page to show after `form`. */
export async function submitDeletionForm(
  request: PublicRequestContext,
  form: URLSearchParams,
): Promise<DeletionState> {
  const step = form.get('step');
  const typedPhone = form.get('phone') ?? '';
  try {
    if (step === 'confirmation') return await submitConfirmation(request, form.get('token') ?? '');
    const phone = phoneField.safeParse(typedPhone).data;
    if (!phone) return { step: 'phone', phone: typedPhone, error: 'phoneInvalid' };
    if (step === 'code') return await submitCode(request, phone, form.get('code'));
    await requestCode(request, phone);
    return { step: 'code', phone };
  } catch (error) {
    const refusal = error instanceof HttpError && REFUSALS[error.code];
    if (!refusal) throw error;
    return { ...refusal, phone: typedPhone };
  }
}
