import { Mutex } from 'async-mutex';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { SqlConnection } from '@/device/sqlite';

class TransactionalAdapter extends SqliteAdapter {
  // Kysely assumes otherwise, which would let a kill leave half a migration.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** One connection behind one queue, since overlapping transactions would corrupt each other. */
function createDriver(open: () => Promise<SqlConnection>): Driver {
  const queue = new Mutex();
  let sqlite: SqlConnection;
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({ rows: await sqlite.query(sql, parameters) }),
    streamQuery() {
      throw new Error('The diary reads in pages, and does not stream');
    },
  };
  const run = async (sql: string) => void (await connection.executeQuery(CompiledQuery.raw(sql)));

  return {
    async init() {
      sqlite = await open();
    },
    acquireConnection: () => queue.acquire().then(() => connection),
    releaseConnection: async () => queue.release(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // A full database has rolled itself back, and this second error would hide the first.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => sqlite.close(),
  };
}

/** It reports no count of changed rows: ask with `returning`. */
export const sqliteDialect = (open: () => Promise<SqlConnection>): Dialect => ({
  createAdapter: () => new TransactionalAdapter(),
  createDriver: () => createDriver(open),
  createIntrospector: (db) => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
});
