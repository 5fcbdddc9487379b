import { Migrator, type Kysely } from 'kysely';

import * as initial from './migrations/001-initial';
import * as sessionUse from './migrations/002-session-use';
import type { Tables } from './tables';

const MIGRATIONS = { '001-initial': initial, '002-session-use': sessionUse };

/** Safe to run from several instances at once: the migrator takes a database lock. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
