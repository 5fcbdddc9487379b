import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';

import { DAY_MS } from '@/domain/local-time';

import { migrate } from './migrate';
import { hasCheckpoint, lockDiary, selectHead } from './postgres-diary';
import type { Store, User } from './store';
import { USER_COLUMNS, type Tables } from './tables';

// Behind a lock that a stuck instance holds, one user's requests would take every connection.
const TIMEOUTS_MS = { lock_timeout: 5000, idle_in_transaction_session_timeout: 60_000 };

function connect(config: PoolConfig, onLostConnection: (error: Error) => void): Kysely<Tables> {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ ...config, connectionTimeoutMillis: 10_000, types: parsers });
  // Unheard, either event would end the process. The pool repeats an idle connection's error.
  pool.on('connect', (client) => client.on('error', onLostConnection));
  pool.on('error', () => {});
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

const saveUser = (db: Kysely<Tables>, user: User) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ fn }) => ({
        displayName: fn.coalesce('excluded.displayName', 'users.displayName'),
        email: fn.coalesce('excluded.email', 'users.email'),
        sealedGrant: fn.coalesce('excluded.sealedGrant', 'users.sealedGrant'),
      })),
    )
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();

/** Connects, and brings the schema up to date. */
export async function openPostgresStore(
  url: string,
  onLostConnection: (error: Error) => void,
): Promise<Store> {
  // With no timeouts, since it may have to wait for another instance's migration.
  const migrating = connect({ connectionString: url }, onLostConnection);
  await migrate(migrating).finally(() => migrating.destroy());
  const db = connect({ connectionString: url, ...TIMEOUTS_MS }, onLostConnection);

  return {
    async ping() {
      await sql`select 1`.execute(db);
    },

    close: () => db.destroy(),

    async addAttempt(attempt) {
      await db.insertInto('signInAttempts').values(attempt).execute();
    },

    takeAttempt: (provider, state, now) =>
      db
        .deleteFrom('signInAttempts')
        .where('state', '=', state)
        .where('provider', '=', provider)
        .where('expiresAt', '>', now)
        .returningAll()
        .executeTakeFirst(),

    async addTicket(idTokenHash, expiresAt) {
      await db
        .insertInto('signInTickets')
        .values({ idTokenHash, expiresAt })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async takeTicket(idTokenHash, now) {
      const { numDeletedRows } = await db
        .deleteFrom('signInTickets')
        .where('idTokenHash', '=', idTokenHash)
        .where('expiresAt', '>', now)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async deleteExpiredSignIns(now) {
      await db.deleteFrom('signInAttempts').where('expiresAt', '<=', now).execute();
      await db.deleteFrom('signInTickets').where('expiresAt', '<=', now).execute();
    },

    saveUser: (user) => saveUser(db, user),

    addSession: (tokenHash, user) =>
      db.transaction().execute(async (transaction) => {
        const saved = await saveUser(transaction, user);
        await transaction.insertInto('sessions').values({ tokenHash, userId: user.id }).execute();
        return saved;
      }),

    async findSessionUser(tokenHash, now) {
      const session = await db
        .selectFrom('sessions')
        .select(['userId', 'usedAt'])
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      if (session && now.getTime() - session.usedAt.getTime() > DAY_MS) {
        await db
          .updateTable('sessions')
          .set({ usedAt: now })
          .where('tokenHash', '=', tokenHash)
          .execute();
      }
      return session?.userId;
    },

    async deleteSession(tokenHash) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async deleteSessionsUnusedSince(date) {
      await db.deleteFrom('sessions').where('usedAt', '<', date).execute();
    },

    findHead: (userId) => selectHead(db, userId).executeTakeFirst(),

    hasCheckpoint: (userId, checkpoint) => hasCheckpoint(db, userId, checkpoint),

    listChanges: (userId, after, upTo, limit) =>
      db
        .selectFrom('entries')
        .select(['version', 'body'])
        .where('userId', '=', userId)
        .where('version', '>', after)
        .where('version', '<=', upTo)
        .orderBy('version')
        .limit(limit)
        .execute(),

    async listUsersWithDuePhotos(now) {
      const rows = await db
        .selectFrom('loosePhotos')
        .select('userId')
        .distinct()
        .where('dueAt', '<=', now)
        .execute();
      return rows.map((row) => row.userId);
    },

    withDiary: (userId, work) =>
      db.transaction().execute(async (transaction) => {
        const diary = await lockDiary(transaction, userId);
        return diary && work(diary);
      }),
  };
}
