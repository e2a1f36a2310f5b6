import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { HttpError } from '../domain/httpError.ts';

/** Counts one request against `key`, and throws 429 RATE_LIMITED once the limit is exceeded. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new HttpError(
      429,
      'RATE_LIMITED',
      `limit of ${limiter.points} requests in ${limiter.duration} s exceeded`,
      { retryAfterSeconds },
    );
  }
}
