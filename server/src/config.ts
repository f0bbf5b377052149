import { existsSync } from 'node:fs';
import { hostname } from 'node:os';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { SetupError } from './cli/runCommand.js';
import { DEFAULT_POOL_SIZE } from './db/database.js';

const positiveIntegerSchema = z.coerce.number({ error: 'a positive integer' }).int().positive();

function isAddressOrRange(text: string): boolean {
  return ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'a PostgreSQL address, such as postgres://user:password@localhost:5432/trailhail',
  }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'a port number' }).int().min(0).max(65535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(DEFAULT_POOL_SIZE),
  PARTNER_API_KEY: z.string({ error: 'a secret of at least 16 characters' }).min(16),
  PAYMENT_API_URL: z.url({ protocol: /^https?$/, error: "the card processor's address" }),
  PAYMENT_API_KEY: z.string({ error: "the card processor's key" }).min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().default(`Trailhail <no-reply@${hostname()}>`),
  PHOTO_DIRECTORY: z.string({ error: 'a directory for trip photos' }).min(1),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((entries) => entries.every(isAddressOrRange), 'a list of IP addresses or CIDR ranges')
    .default([]),
  USER_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(1200),
  AUTH_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(60),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Reads the environment, then `.env` in the working directory for variables that are unset. */
export function readConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  // A blank value is absent. Otherwise `HOST=` would listen on every interface.
  const variables = Object.entries(process.env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const settings = result.error.issues.map(({ path, message }) => `${path.join()} to ${message}`);
    throw new SetupError(`In the environment or server/.env, set ${settings.join('; ')}`);
  }
  return result.data;
}
