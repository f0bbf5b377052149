import { expect, it } from 'vitest';

import { isTransientDatabaseError } from './transientErrors.js';

function createError(code: string) {
  return Object.assign(new Error('query failed'), { code });
}

it.each(['ENOTFOUND', 'EAI_AGAIN', 'ENETUNREACH'])('treats %s as transient', (code) => {
  expect(isTransientDatabaseError(createError(code))).toBe(true);
});

it('treats a unique violation as permanent', () => {
  expect(isTransientDatabaseError(createError('23505'))).toBe(false);
});
