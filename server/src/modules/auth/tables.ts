import type { Generated } from 'kysely';

export type TokenKind = 'session' | 'emergency';

interface AuthTokenTable {
  id: Generated<string>;
  tokenHash: Buffer;
  userId: string;
  kind: TokenKind;
  expiresAt: Date;
}

interface PasswordResetTable {
  userId: string;
  /** Null until the worker generates the code and mails it. */
  codeHash: string | null;
  attemptCount: number;
  expiresAt: Date;
  /** Null once the mail server has accepted the message. */
  nextSendAt: Date | null;
}

interface RateLimitTable {
  key: string;
  points: number;
  /** Epoch milliseconds on the system clock. */
  expire: number | null;
}

export interface AuthTables {
  authTokens: AuthTokenTable;
  passwordResets: PasswordResetTable;
  rateLimits: RateLimitTable;
}
