import { timingSafeEqual } from 'node:crypto';

import type { Context, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import { ProblemError } from '../http/problem.js';
import type { AppEnv } from '../http/router.js';
import type { TokenKind } from '../modules/auth/tables.js';
import { findValidToken, hashToken } from '../modules/auth/tokens.js';
import { consumeRateLimit } from './rateLimits.js';

export const SECURITY_SCHEME_DESCRIPTIONS = {
  sessionToken: 'The `token` from sign-up or login.',
  emergencyToken: 'The `emergencyToken` from sign-up or login. It survives sign-out.',
  partnerApiKey: 'The PARTNER_API_KEY of the server.',
};

type ExplorerEnv = AppEnv & { Variables: { userId: string; tokenId: string } };

/** Spread into `createRoute`, so that a route's documented and enforced access cannot differ. */
interface Guard<Env extends AppEnv> {
  security: Record<string, string[]>[];
  middleware: [MiddlewareHandler<Env>];
}

export function createUnauthorizedError(): ProblemError {
  return new ProblemError(401, 'unauthorized', 'bearer token is missing, invalid or expired');
}

function isPartnerApiKey(token: string, partnerApiKey: string): boolean {
  return timingSafeEqual(hashToken(token), hashToken(partnerApiKey));
}

function readBearerToken(c: Context): string {
  const token = c.req.header('Authorization')?.match(/^Bearer +(.+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  return token;
}

function createExplorerGuard(
  acceptedKinds: TokenKind[],
  { isRateLimited }: { isRateLimited: boolean },
): Guard<ExplorerEnv> {
  const requireToken = createMiddleware<ExplorerEnv>(async (c, next) => {
    const { db, clock } = c.get('dependencies');
    const token = await findValidToken(db, readBearerToken(c), acceptedKinds, clock.now());
    if (!token) {
      throw createUnauthorizedError();
    }
    if (isRateLimited) {
      await consumeRateLimit(c.get('rateLimiters').userRequests, token.userId);
    }
    c.set('userId', token.userId);
    c.set('tokenId', token.id);
    await next();
  });
  return {
    security: acceptedKinds.map((kind) => ({ [`${kind}Token`]: [] })),
    middleware: [requireToken],
  };
}

const requirePartnerApiKey = createMiddleware<AppEnv>(async (c, next) => {
  if (!isPartnerApiKey(readBearerToken(c), c.get('dependencies').partnerApiKey)) {
    throw createUnauthorizedError();
  }
  await next();
});

export const explorerGuard = createExplorerGuard(['session'], { isRateLimited: true });

export const emergencyGuard = createExplorerGuard(['session', 'emergency'], {
  isRateLimited: false,
});

export const partnerGuard: Guard<AppEnv> = {
  security: [{ partnerApiKey: [] }],
  middleware: [requirePartnerApiKey],
};
