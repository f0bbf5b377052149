import { createMiddleware } from 'hono/factory';
import { CompiledQuery } from 'kysely';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../clock.js';
import type { Database } from '../db/database.js';
import { getClientNetwork } from '../http/clientNetwork.js';
import { ProblemError } from '../http/problem.js';
import type { AppEnv } from '../http/router.js';

export const MAX_FAILED_LOGIN_COUNT = 10;
export const MAX_PASSWORD_RESET_COUNT = 10;

export interface RateLimits {
  userRequestsPerMinute: number;
  authRequestsPerMinute: number;
}

export interface RateLimiters {
  /** Counted in each instance's memory. The others are counted in the database. */
  userRequests: RateLimiterAbstract;
  authRequests: RateLimiterAbstract;
  failedLogins: RateLimiterAbstract;
  passwordResets: RateLimiterAbstract;
}

function createSharedLimiter(
  db: Database,
  keyPrefix: string,
  points: number,
  windowMs: number,
): RateLimiterAbstract {
  return new RateLimiterPostgres({
    storeType: 'client',
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration: windowMs / SECOND_MS,
  });
}

export function createRateLimiters(db: Database, limits: RateLimits): RateLimiters {
  return {
    userRequests: new RateLimiterMemory({ points: limits.userRequestsPerMinute, duration: 60 }),
    authRequests: createSharedLimiter(db, 'auth', limits.authRequestsPerMinute, MINUTE_MS),
    failedLogins: createSharedLimiter(db, 'login', MAX_FAILED_LOGIN_COUNT, 15 * MINUTE_MS),
    passwordResets: createSharedLimiter(db, 'reset', MAX_PASSWORD_RESET_COUNT, DAY_MS),
  };
}

function formatRetryDelay(delayMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(delayMs / MINUTE_MS));
  const formatter = new Intl.RelativeTimeFormat('en-US');
  return minuteCount < 60
    ? formatter.format(minuteCount, 'minute')
    : formatter.format(Math.ceil(minuteCount / 60), 'hour');
}

/** Counts one request for `key`, and throws 429 when that exceeds the limit. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const detail = `limit of ${limiter.points} requests in ${limiter.duration} s exceeded`;
    throw new ProblemError(429, 'rate_limited', detail, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS),
      userMessage: `Too many tries. Try again ${formatRetryDelay(rejection.msBeforeNext)}.`,
    });
  }
}

export const limitAuthRequests = createMiddleware<AppEnv>(async (c, next) => {
  await consumeRateLimit(c.var.rateLimiters.authRequests, getClientNetwork(c));
  await next();
});
