import { createHmac } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error';

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL on a connection of its own, so call it before opening a transaction. */
export interface RateLimiter {
  /** Counts one use by `key`. Throws RATE_LIMITED past `limit.maxCount`. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  function createCounter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limit',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }

  // Keys are email addresses, IP addresses and user ids, none of which may outlive an account.
  function hashKey(key: string): string {
    return createHmac('sha256', secret).update(`rate-limit:${key}`).digest('base64url');
  }

  return {
    async consume(limit, key) {
      try {
        await createCounter(limit).consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError('RATE_LIMITED', `limit=${limit.name} allows ${limit.maxCount} per ${limit.windowSeconds} s`);
      }
    },
    async reset(limit, key) {
      await createCounter(limit).delete(hashKey(key));
    },
  };
}
