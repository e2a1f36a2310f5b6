import ipaddr from 'ipaddr.js';
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { HttpError } from '../domain/httpError.ts';

/** Returns an IPv4 address itself, and an IPv6 address's /64, all of which one subscriber holds. */
export function getClientNetwork(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()}/64`;
}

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
