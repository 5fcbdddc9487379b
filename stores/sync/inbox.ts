import { sql } from 'kysely';

import type { MealVersion } from '@/domain/sync-merge';
import { isTombstone, type ServerChange, type Tombstone } from '@/domain/wire';

import type { Database } from '../database';
import type { DiaryEvents } from '../diary-events';
import { holdBack, takeUnblocked } from './held-back';
import { newRow, SETTLED_COLUMNS, settledRow, type Held, type Row } from './settled-row';
import { toVersion } from './sync-rows';

/** Where in the server's history some changes came from. Only a pull has a `pulledVersion`. */
type Position = { checkpoint: string | null; pulledVersion?: number };

const TAKE_NEW_VALUES = Object.fromEntries(
  SETTLED_COLUMNS.filter((column) => column !== 'id').map((column) => [
    column,
    sql.ref(`excluded.${column}`),
  ]),
);

async function bury(trx: Database, tombstones: Tombstone[]) {
  if (tombstones.length === 0) return;
  const ids = tombstones.map(({ id }) => id);
  await trx.deleteFrom('meals').where('id', 'in', ids).execute();
  await trx.insertInto('tombstones').orIgnore().values(tombstones).execute();
}

async function addMeals(trx: Database, meals: Held[], newId: () => string) {
  if (meals.length === 0) return;
  const ids = meals.map(({ entry }) => entry.id);
  const buried = await trx.selectFrom('tombstones').selectAll().where('id', 'in', ids).execute();
  const deletedAt = new Map(buried.map((tombstone) => [tombstone.id, tombstone.deletedAt]));
  const rows = meals.map((held) => newRow(held, newId(), deletedAt.get(held.entry.id) ?? null));
  await trx.insertInto('meals').values(rows).execute();
}

async function earlierVersions(trx: Database, ids: string[]): Promise<MealVersion[]> {
  const query = trx.selectFrom('sharedVersions').selectAll().where('id', 'in', ids);
  return (await query.orderBy('id').orderBy('updatedAt').execute()).map(toVersion);
}

/** Only a push has the server check that it holds the photo too, which a restored one may not. */
const photoIsUnconfirmed = (local: Row, settled: Row) =>
  local.serverVersion === 0 && settled.photoState === 'ready';

async function mergeMeals(
  trx: Database,
  pairs: { local: Row; held: Held }[],
  pulled: boolean,
  newId: () => string,
) {
  if (pairs.length === 0) return;
  const ids = pairs.map(({ local }) => local.id);
  const earlier = await earlierVersions(trx, ids);
  const settled = pairs.map(({ local, held }) => {
    const versions = earlier.filter(({ id }) => id === local.id);
    const { row, shared } = settledRow(local, versions, held, newId);
    const resend = pulled && photoIsUnconfirmed(local, row);
    return { row: resend ? { ...row, syncedRevision: 0 } : row, shared };
  });

  await trx
    .insertInto('meals')
    .values(settled.map(({ row }) => row))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(TAKE_NEW_VALUES))
    .execute();
  if (earlier.length > 0) {
    const outdated = settled.flatMap(({ row, shared }) => (shared ? row.id : []));
    await trx.deleteFrom('sharedVersions').where('id', 'in', outdated).execute();
  }
  const bases = settled.flatMap(({ shared }) => shared ?? []);
  if (bases.length > 0) await trx.insertInto('sharedVersions').values(bases).execute();
}

/** Takes in what the server holds, whether a pull or the answer to a push brought word of it. */
export function createInbox(db: Database, events: DiaryEvents, newId: () => string) {
  /** Says whether any of the changes was news. */
  async function write(trx: Database, ownerId: string, changes: ServerChange[], pulled: boolean) {
    const ids = changes.map(({ entry }) => entry.id);
    const query = trx.selectFrom('meals').select(SETTLED_COLUMNS).where('id', 'in', ids);
    const locals = new Map((await query.execute()).map((row) => [row.id, row]));

    const blocked: ServerChange[] = [];
    const deleted: Tombstone[] = [];
    const added: Held[] = [];
    const pairs: { local: Row; held: Held }[] = [];
    for (const { version, entry } of changes) {
      const local = locals.get(entry.id);
      if (local?.ownerId === null) {
        blocked.push({ version, entry });
        continue;
      }
      if (isTombstone(entry)) {
        deleted.push(entry);
        continue;
      }
      const held = { ownerId, serverVersion: version, entry };
      const seenBefore = pulled && local?.serverVersion === version;
      if (!local) added.push(held);
      else if (!local.deletedAt && !seenBefore) pairs.push({ local, held });
    }

    await holdBack(trx, blocked);
    await bury(trx, deleted);
    await addMeals(trx, added, newId);
    await mergeMeals(trx, pairs, pulled, newId);
    return deleted.length + added.length + pairs.length > 0;
  }

  return {
    async receiveHeldBack(userId: string) {
      const changed = await db.transaction().execute(async (trx) => {
        const changes = await takeUnblocked(trx);
        return changes.length > 0 && write(trx, userId, changes, true);
      });
      if (changed) events.changed();
    },

    /** Commits the changes together with their position, unless the account has left the phone. */
    async receive(userId: string, changes: ServerChange[], position: Position) {
      const changed = await db.transaction().execute(async (trx) => {
        const account = trx.updateTable('account').set(position).where('userId', '=', userId);
        if (!(await account.returning('userId').executeTakeFirst())) return false;
        return write(trx, userId, changes, 'pulledVersion' in position);
      });
      if (changed) events.changed();
    },
  };
}
