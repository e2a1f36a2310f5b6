import { randomInt, timingSafeEqual } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { runTransaction } from '../../db/transactions.ts';
import { HttpError } from '../../domain/httpError.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { PublicRequestContext } from '../../http/requestContext.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import type { JobDefinition } from '../../runtime/jobs.ts';
import { findOrCreateUser } from './accountRepository.ts';
import type { TokenPair } from './authSchemas.ts';
import {
  claimAttempt,
  deleteCode,
  deleteExpiredCodes,
  deleteExpiredRateLimits,
  hasUnexpiredCode,
  replaceCode,
} from './codeRepository.ts';
import { deleteExpiredSessions } from './sessionRepository.ts';
import { startSession } from './sessionService.ts';
import { computeHmac } from './tokens.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPTS = 5;

/** The counters are in PostgreSQL, so the limit holds across servers and restarts. */
function createHourlyLimiter(
  database: Database,
  keyPrefix: string,
  points: number,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration: 3600,
  });
}

function hashCode({ config }: Dependencies, phone: string, code: string): string {
  return computeHmac(config, 'signInCode', `${phone}:${code}`);
}

/** Never reads `users`, so the response cannot reveal whether `phone` has an account. */
export async function requestCode(request: PublicRequestContext, phone: string): Promise<void> {
  const { config, database, clock, codeSender, logger } = request;
  const ipLimiter = createHourlyLimiter(database, 'ip', config.CODE_REQUESTS_PER_IP_PER_HOUR);
  const phoneLimiter = createHourlyLimiter(
    database,
    'phone',
    config.CODE_REQUESTS_PER_PHONE_PER_HOUR,
  );
  await consumeRateLimit(ipLimiter, request.ipAddress);
  await consumeRateLimit(phoneLimiter, phone);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await codeSender.sendCode(phone, code);
  } catch (error) {
    logger.error({ error }, 'sign-in code was not sent');
    // An outage must not lock the user out. No code was stored, so the refund allows no more guesses.
    await phoneLimiter.reward(phone);
    throw new HttpError(503, 'CODE_SEND_FAILED', 'the SMS gateway did not accept the message');
  }
  await replaceCode(database, {
    phone,
    codeHash: hashCode(request, phone, code),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MS),
  });
}

export async function verifyCode(
  dependencies: Dependencies,
  phone: string,
  code: string,
): Promise<TokenPair> {
  const { database, clock } = dependencies;
  const now = clock.getNow();
  const storedCode = await claimAttempt(database, phone, MAX_CODE_ATTEMPTS, now);
  if (!storedCode) {
    throw (await hasUnexpiredCode(database, phone, now))
      ? new HttpError(429, 'CODE_ATTEMPTS_EXCEEDED', `all ${MAX_CODE_ATTEMPTS} attempts are used`)
      : new HttpError(401, 'CODE_EXPIRED', 'phone has no unexpired code');
  }
  const codeHash = hashCode(dependencies, phone, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    const remainingAttempts = MAX_CODE_ATTEMPTS - storedCode.attemptCount;
    throw new HttpError(401, 'CODE_INVALID', 'code does not match', { remainingAttempts });
  }
  return runTransaction(database, async (transaction) => {
    if (!(await deleteCode(transaction, storedCode))) {
      throw new HttpError(401, 'CODE_EXPIRED', 'code has already been used');
    }
    const userId = await findOrCreateUser(transaction, phone);
    return startSession(dependencies, transaction, userId);
  });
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
