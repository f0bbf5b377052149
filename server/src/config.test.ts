import { afterEach, expect, it, vi } from 'vitest';

import { readConfig, serverConfigSchema } from './config.js';

afterEach(() => vi.unstubAllEnvs());

it('applies the default address when HOST and PORT are blank', () => {
  vi.stubEnv('HOST', '');
  vi.stubEnv('PORT', ' ');

  const config = readConfig(serverConfigSchema.pick({ HOST: true, PORT: true }));

  expect(config).toEqual({ HOST: '127.0.0.1', PORT: 4000 });
});
