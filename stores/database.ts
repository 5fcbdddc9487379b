import { Kysely, Migrator } from 'kysely';

import type { SqlConnection } from '@/device/sqlite';

import { migrations } from './migrations';
import type { Schema } from './schema';
import { sqliteDialect } from './sqlite-dialect';

export type Database = Kysely<Schema>;

const PRAGMAS = [
  'journal_mode = wal',
  // "Saved" must outlast a flat battery.
  'synchronous = full',
  // Deleted meals and signed-out accounts leave no text in the file.
  'secure_delete = on',
];

async function prepare(connection: SqlConnection) {
  for (const pragma of PRAGMAS) await connection.query(`pragma ${pragma}`, []);
  const { error } = await new Migrator({
    db: new Kysely({ dialect: sqliteDialect(async () => connection) }),
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}

/** The first query opens and migrates the file. If that fails, the next query tries again. */
export function createDatabase(open: () => Promise<SqlConnection>): Database {
  return new Kysely({
    dialect: sqliteDialect(async () => {
      const connection = await open();
      try {
        await prepare(connection);
        return connection;
      } catch (error) {
        await connection.close();
        throw error;
      }
    }),
  });
}
