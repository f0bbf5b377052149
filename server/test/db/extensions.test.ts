import { expect, it, vi } from 'vitest';

import { migrateDatabase } from '../../src/db/migrate.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

vi.mock('../../src/db/extensions.js', () => ({ REQUIRED_EXTENSIONS: ['postgis', 'absent'] }));

const { db } = await setUpTestDatabase();

it('names a required extension that the database server lacks', async () => {
  await expect(migrateDatabase(db)).rejects.toThrow(/^Install these extensions .*: absent\.$/);
});
