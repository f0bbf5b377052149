import { existsSync } from 'node:fs';

import { z } from 'zod';

import { SetupError } from './cli/runCommand.js';

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string({ error: 'a PostgreSQL address' }).regex(/^postgres(ql)?:\/\//),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number({ error: 'a port number' }).int().min(0).max(65535).default(4000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  PARTNER_API_KEY: z.string({ error: 'a secret of at least 16 characters' }).min(16),
});

/** Reads the environment, then `.env` in the working directory for variables that are unset. */
export function readConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const result = schema.safeParse(process.env);
  if (!result.success) {
    const settings = result.error.issues.map(({ path, message }) => `${path.join()} to ${message}`);
    throw new SetupError(`In the environment or server/.env, set ${settings.join('; ')}`);
  }
  return result.data;
}
