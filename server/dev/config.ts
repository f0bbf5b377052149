import { z } from 'zod';

import { serverConfigSchema } from '../src/config.js';
import { DEV_PARTNER_API_KEY } from './credentials.js';

/** End-to-end tests send all their requests from one address. */
const DEV_REQUESTS_PER_MINUTE = 100_000;

const { shape } = serverConfigSchema;

/** The fake services supply the omitted settings, so development never reaches a real one. */
export const devConfigSchema = serverConfigSchema
  .omit({ PAYMENT_API_URL: true, PAYMENT_API_KEY: true, SMTP_URL: true })
  .extend({
    LOG_LEVEL: shape.LOG_LEVEL.default('warn'),
    PARTNER_API_KEY: z.string().default(DEV_PARTNER_API_KEY),
    PHOTO_DIRECTORY: shape.PHOTO_DIRECTORY.default('.data/photos'),
    USER_REQUESTS_PER_MINUTE: shape.USER_REQUESTS_PER_MINUTE.default(DEV_REQUESTS_PER_MINUTE),
    AUTH_REQUESTS_PER_MINUTE: shape.AUTH_REQUESTS_PER_MINUTE.default(DEV_REQUESTS_PER_MINUTE),
    GUIDE_SIMULATOR: z.enum(['on', 'off'], 'on or off').default('on'),
  });

export type DevConfig = z.output<typeof devConfigSchema>;
