import type { ErrorCode } from '@reencuentro/contracts/errors';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { computeSignature } from '#adapters/signing';

import { ApiError } from './api-error';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

/**
 * Counters in PostgreSQL, shared by all server processes. They use their own pool connection:
 * call them before opening a transaction, not inside one.
 */
export class RateLimiter {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly pool: Pool,
    private readonly secret: string,
  ) {}

  /** Counts one event for `key` and throws a 429 once `limit.maxCount` is exceeded. */
  async consume(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getLimiter(limit).consume(this.hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        limit.errorCode ?? 'rate_limited',
        `${limit.name} is limited to ${limit.maxCount} in ${limit.windowSeconds} seconds`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
  }

  /** Takes back one event. Consuming first and refunding on success bounds concurrent failures. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.getLimiter(limit).reward(this.hashKey(key));
  }

  async reset(limit: RateLimit, key: string): Promise<void> {
    await this.getLimiter(limit).delete(this.hashKey(key));
  }

  private hashKey(key: string): string {
    return computeSignature(this.secret, 'rate-limit', key);
  }

  private getLimiter({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    let limiter = this.limiters.get(name);
    if (!limiter) {
      limiter = new RateLimiterPostgres({
        storeClient: this.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      this.limiters.set(name, limiter);
    }
    return limiter;
  }
}
