import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../../domain/httpError.ts';
import type { PublicRequestContext } from '../../http/requestContext.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import type { JobDefinition } from '../../runtime/jobs.ts';
import { createCodeLimits } from './codeLimits.ts';
import {
  claimAttempt,
  deleteCode,
  deleteExpiredCodes,
  deleteExpiredRateLimits,
  hasUnexpiredCode,
  replaceCode,
} from './codeRepository.ts';
import { deleteExpiredSessions } from './sessionRepository.ts';
import { computeHmac } from './tokens.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPTS = 5;

function hashCode({ config }: Dependencies, phone: string, code: string): string {
  return computeHmac(config, 'signInCode', `${phone}:${code}`);
}

export function storeCode(
  request: PublicRequestContext,
  phone: string,
  code: string,
): Promise<void> {
  return replaceCode(request.database, {
    phone,
    clientNetwork: request.clientNetwork,
    codeHash: hashCode(request, phone, code),
    attemptCount: 0,
    foreignAttemptCount: 0,
    expiresAt: new Date(request.clock.getNow().getTime() + CODE_LIFETIME_MS),
  });
}

/** Never reads `users`, so the response cannot reveal whether `phone` has an account. */
export async function requestCode(request: PublicRequestContext, phone: string): Promise<void> {
  const limits = createCodeLimits(request, phone, request.clientNetwork);
  await limits.consume();

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await request.codeSender.sendCode(phone, code);
  } catch (error) {
    request.logger.error({ error }, 'sign-in code was not sent');
    await limits.refundFailedSend();
    throw new HttpError(503, 'CODE_SEND_FAILED', 'the SMS gateway did not accept the message');
  }
  await storeCode(request, phone, code);
}

/**
 * Uses up the code, or throws. A code works from any network, because a phone's address can change.
 * The network that requested it has its own attempts, which guesses from elsewhere cannot use up.
 */
export async function consumeCode(
  request: PublicRequestContext,
  phone: string,
  code: string,
): Promise<void> {
  const { database, clock, clientNetwork } = request;
  const now = clock.getNow();
  const storedCodes = await claimAttempt(
    database,
    { phone, clientNetwork },
    MAX_CODE_ATTEMPTS,
    now,
  );
  if (storedCodes.length === 0) {
    throw (await hasUnexpiredCode(database, phone, now))
      ? new HttpError(429, 'CODE_ATTEMPTS_EXCEEDED', `all ${MAX_CODE_ATTEMPTS} attempts are used`)
      : new HttpError(401, 'CODE_EXPIRED', 'phone has no unexpired code');
  }
  const codeHash = hashCode(request, phone, code);
  const matchingCode = storedCodes.find((storedCode) =>
    timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash)),
  );
  if (!matchingCode) {
    const attemptCount = Math.min(...storedCodes.map((storedCode) => storedCode.attemptCount));
    const remainingAttempts = MAX_CODE_ATTEMPTS - attemptCount;
    throw new HttpError(401, 'CODE_INVALID', 'code does not match', { remainingAttempts });
  }
  if (!(await deleteCode(database, phone, codeHash))) {
    throw new HttpError(401, 'CODE_EXPIRED', 'code has already been used');
  }
  await createCodeLimits(request, phone, matchingCode.clientNetwork).refundEnteredCode();
}

export const deleteExpiredCredentialsJob: JobDefinition = {
  name: 'deleteExpiredCredentials',
  payloadSchema: z.unknown(),
  schedule: '15 * * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredCodes(database, now);
    await deleteExpiredSessions(database, now);
    await deleteExpiredRateLimits(database, now);
  },
};
