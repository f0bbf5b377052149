import { z } from 'zod';

import { serverConfigSchema } from '../src/config.js';
import { DEV_PARTNER_API_KEY } from './credentials.js';

export const devConfigSchema = serverConfigSchema.extend({
  PARTNER_API_KEY: z.string().default(DEV_PARTNER_API_KEY),
  GUIDE_SIMULATOR: z.enum(['on', 'off'], 'on or off').default('on'),
});
