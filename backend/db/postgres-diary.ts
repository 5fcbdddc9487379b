import { sql, type Kysely, type Transaction } from 'kysely';

import type { LockedDiary } from './store';
import { USER_COLUMNS, type Tables } from './tables';

/** An array sent as lines, which spares escaping each item. JSON, IDs and keys hold no newline. */
const lines = (items: (string | number | null)[]) =>
  sql`string_to_array(${items.join('\n')}, chr(10), '')`;

export async function hasCheckpoint(db: Kysely<Tables>, userId: string, checkpoint: string) {
  const row = await db
    .selectFrom('checkpoints')
    .select('checkpoint')
    .where('userId', '=', userId)
    .where('checkpoint', '=', checkpoint)
    .executeTakeFirst();
  return row !== undefined;
}

export const selectHead = (db: Kysely<Tables>, userId: string) =>
  db.selectFrom('users').select(['version', 'checkpoint']).where('id', '=', userId);

/** The lock is the user's row, which also holds the counter, so versions commit in order. */
export async function lockDiary(
  db: Transaction<Tables>,
  userId: string,
): Promise<LockedDiary | undefined> {
  const head = await selectHead(db, userId).forNoKeyUpdate().executeTakeFirst();
  if (!head) return undefined;

  return {
    head,

    hasCheckpoint: (checkpoint) => hasCheckpoint(db, userId, checkpoint),

    async replaceCheckpoints(checkpoint) {
      await db.deleteFrom('checkpoints').where('userId', '=', userId).execute();
      await db.insertInto('checkpoints').values({ userId, checkpoint }).execute();
      await db.updateTable('users').set({ checkpoint }).where('id', '=', userId).execute();
    },

    // One probe for each ID. Given a list, the planner scans any diary that it believes is small.
    findEntries: (ids) =>
      db
        .selectFrom(
          sql<{ id: string }>`unnest(${lines(ids)}::uuid[])`.as<'wanted'>(sql`wanted(id)`),
        )
        .crossJoinLateral(({ selectFrom }) =>
          selectFrom('entries')
            .select(['entries.id', 'version', 'photoKey', 'body'])
            .where('userId', '=', userId)
            .whereRef('entries.id', '=', 'wanted.id')
            .limit(1)
            .as('found'),
        )
        .selectAll('found')
        .execute(),

    async append(rows, next) {
      await db
        .with('moved', (query) => query.updateTable('users').set(next).where('id', '=', userId))
        .with('issued', (query) =>
          query.insertInto('checkpoints').values({ userId, checkpoint: next.checkpoint }),
        )
        .insertInto('entries')
        .columns(['userId', 'id', 'version', 'photoKey', 'body'])
        .expression(
          sql`select ${userId}::uuid, * from unnest(
            ${lines(rows.map((row) => row.id))}::uuid[],
            ${lines(rows.map((row) => row.version))}::bigint[],
            ${lines(rows.map((row) => row.photoKey))},
            ${lines(rows.map((row) => row.body))})`,
        )
        .onConflict((conflict) =>
          conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
            version: ref('excluded.version'),
            photoKey: ref('excluded.photoKey'),
            body: ref('excluded.body'),
          })),
        )
        .execute();
    },

    async markLoose(keys, dueAt) {
      await db
        .insertInto('loosePhotos')
        .columns(['userId', 'dueAt', 'key'])
        .expression(sql`select ${userId}::uuid, ${dueAt}::timestamptz, unnest(${lines(keys)})`)
        .onConflict((conflict) =>
          conflict
            .columns(['userId', 'key'])
            .doUpdateSet({ dueAt: sql`greatest(loose_photos.due_at, excluded.due_at)` }),
        )
        .execute();
    },

    async unmarkLoose(keys) {
      await db
        .deleteFrom('loosePhotos')
        .where('userId', '=', userId)
        .where('key', '=', sql<string>`any(${lines(keys)})`)
        .execute();
    },

    async takeUnusedPhotos(now) {
      const rows = await db
        .with('due', (query) =>
          query
            .deleteFrom('loosePhotos')
            .where('userId', '=', userId)
            .where('dueAt', '<=', now)
            .returning('key'),
        )
        .selectFrom('due')
        .select('key')
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('entries')
                .select('id')
                .where('userId', '=', userId)
                .whereRef('photoKey', '=', 'due.key'),
            ),
          ),
        )
        .execute();
      return rows.map((row) => row.key);
    },

    async deleteUser() {
      // The transaction stays open while a whole diary's files are removed.
      await sql`set local idle_in_transaction_session_timeout = '15min'`.execute(db);
      return db
        .deleteFrom('users')
        .where('id', '=', userId)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
    },
  };
}
