import { sql } from 'kysely';

import type { Database } from '../database';

/** The database's part in clearing up after a removed account. */
export const createErasureStore = (db: Database) => ({
  isDue: async () => (await db.selectFrom('erasures').select('id').execute()).length > 0,

  /** Copies of deleted rows outlast them in half-empty pages and in the write-ahead log. */
  async scrubDatabase() {
    await sql`vacuum`.execute(db);
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  },

  async markDone() {
    await db.deleteFrom('erasures').execute();
  },
});
