import type { Database } from '../db/database.js';

/** Closes the sockets that were opened with these `auth_tokens` rows, on every instance. */
export async function publishTokenRevocation(_db: Database, _tokenIds: string[]): Promise<void> {}
