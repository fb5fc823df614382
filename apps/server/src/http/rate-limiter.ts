import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Keyring } from '../crypto/keyring';
import { ApiError } from './api-error';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts across processes. A `subject`, such as an IP address, is stored only as a keyed hash. */
export interface RateLimiter {
  /** Rejects with `rate_limited` when `subject` has exceeded `limit`. */
  consumeLimit: (limit: RateLimit, subject: string) => Promise<void>;
  resetLimit: (limit: RateLimit, subject: string) => Promise<void>;
}

export function createRateLimiter(
  pool: pg.Pool,
  keyring: Keyring,
  multiplier: number,
): RateLimiter {
  function createCounter({ name, maxCount, windowSeconds }: RateLimit) {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rateLimits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount * multiplier,
      duration: windowSeconds,
    });
  }

  function hashSubject(subject: string): string {
    return keyring.computeHmac('rateLimit', [subject]).toString('base64url');
  }

  return {
    async consumeLimit(limit, subject) {
      try {
        await createCounter(limit).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', `Rate limit ${limit.name} is exceeded`, {
          retryAfterSeconds: Math.max(Math.ceil(rejection.msBeforeNext / 1000), 1),
        });
      }
    },
    async resetLimit(limit, subject) {
      await createCounter(limit).delete(hashSubject(subject));
    },
  };
}
