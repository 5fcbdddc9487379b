import { sql, type SqlBool } from 'kysely';

import { VERSION_FIELDS } from '@/domain/sync-merge';
import type { PushedChange, WireEntry } from '@/domain/wire';

import type { Database } from '../database';
import { updateLiveMeal } from '../meal-rows';
import type { PhotoRef } from '../photo-store';
import { isPending, toVersion } from './sync-rows';

const canBePushed = sql<SqlBool>`(deletedAt is not null or photoRemoteKey is not null)`;
const hasFinishedPhoto = sql<SqlBool>`deletedAt is null and photoState = 'ready'`;

/** The meals that the server has still to hear of. Lists go by ID, from the one after `afterId`. */
export function createOutbox(db: Database) {
  const pending = db.selectFrom('meals').select(['id', 'photoId']).where(isPending);
  const page = (afterId: string, size: number) =>
    pending.where('id', '>', afterId).orderBy('id').limit(size);

  return {
    toPush: (afterId: string, size: number) => page(afterId, size).where(canBePushed).execute(),

    toUpload: (afterId: string, size: number) =>
      page(afterId, size).where(hasFinishedPhoto).where('photoRemoteKey', 'is', null).execute(),

    withPhotoHere: (ids: string[]) =>
      pending.where('id', 'in', ids).where(hasFinishedPhoto).execute(),

    async setPhotoKey({ id, photoId }: PhotoRef, photoRemoteKey: string) {
      await updateLiveMeal(db, id).where('photoId', '=', photoId).set({ photoRemoteKey }).execute();
    },

    /** Notes what it hands out, since the server may take a change and its answer never come. */
    async take(ids: string[]): Promise<PushedChange[]> {
      const rows = await db
        .updateTable('meals')
        .set({ sharedRevision: sql.ref('revision') })
        .where('id', 'in', ids)
        .where(isPending)
        .where(canBePushed)
        .returning([...VERSION_FIELDS, 'deletedAt', 'serverVersion'])
        .execute();
      return rows.map(({ deletedAt, serverVersion, ...row }) => ({
        baseVersion: serverVersion,
        entry: deletedAt ? { id: row.id, deletedAt } : (toVersion(row) as WireEntry),
      }));
    },

    /** Makes a page of the account's meals pending, as if the server had never confirmed them. */
    async unconfirm(afterId: string, size: number): Promise<{ id: string }[]> {
      const meals = db
        .selectFrom('meals')
        .select('id')
        .where('ownerId', 'is not', null)
        .where('id', '>', afterId)
        .orderBy('id')
        .limit(size);
      const found = await meals.execute();
      const ids = found.map(({ id }) => id);
      const unconfirmed = { serverVersion: 0, syncedRevision: 0 };
      await db.updateTable('meals').set(unconfirmed).where('id', 'in', ids).execute();
      return found;
    },
  };
}
