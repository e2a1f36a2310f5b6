import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
/** Above 1, so that one network cannot use up a phone's limit. */
const NETWORKS_PER_PHONE = 3;
const NETWORK_HOURS_PER_DAY = 3;

/** Narrowest first: a request that one limit refuses never reaches those that more people share. */
const LIMIT_NAMES = ['phoneAndNetwork', 'networkHour', 'networkDay', 'phone', 'total'] as const;
type LimitName = (typeof LIMIT_NAMES)[number];

export interface CodeLimits {
  /** Counts one code against every limit, or throws 429 RATE_LIMITED. */
  consume: () => Promise<void>;
  refundFailedSend: () => Promise<void>;
  refundEnteredCode: () => Promise<void>;
}

/** The counters are in PostgreSQL, so the limits hold across servers and restarts. */
export function createCodeLimits(
  { config, database, logger }: Dependencies,
  phone: string,
  clientNetwork: string,
): CodeLimits {
  const phonePoints = config.CODE_REQUESTS_PER_PHONE_PER_HOUR;
  const networkPoints = config.CODE_REQUESTS_PER_IP_PER_HOUR;
  const limits: Record<LimitName, { key: string; points: number; duration: number }> = {
    phoneAndNetwork: {
      key: `${phone}:${clientNetwork}`,
      points: phonePoints,
      duration: HOUR_SECONDS,
    },
    networkHour: { key: clientNetwork, points: networkPoints, duration: HOUR_SECONDS },
    networkDay: {
      key: clientNetwork,
      points: networkPoints * NETWORK_HOURS_PER_DAY,
      duration: DAY_SECONDS,
    },
    phone: { key: phone, points: phonePoints * NETWORKS_PER_PHONE, duration: HOUR_SECONDS },
    total: { key: 'all', points: config.CODE_REQUESTS_PER_DAY, duration: DAY_SECONDS },
  };

  function createLimiter(name: LimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limits[name].points,
      duration: limits[name].duration,
    });
  }

  async function refundLimits(names: readonly LimitName[]): Promise<void> {
    for (const name of names) await createLimiter(name).reward(limits[name].key);
  }

  return {
    async consume() {
      for (const [index, name] of LIMIT_NAMES.entries()) {
        try {
          await consumeRateLimit(createLimiter(name), limits[name].key);
        } catch (error) {
          if (name === 'total') logger.error('CODE_REQUESTS_PER_DAY refused a sign-in code');
          await refundLimits(LIMIT_NAMES.slice(0, index));
          throw error;
        }
      }
    },
    // An outage must not lock the user out. One limit stays, because a send that timed out may arrive.
    refundFailedSend: () => refundLimits(LIMIT_NAMES.filter((name) => name !== 'networkHour')),
    // A mobile carrier puts many users behind one IPv4 address, so only unused codes count for it.
    refundEnteredCode: () => refundLimits(['networkHour', 'networkDay']),
  };
}
