import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database';
import type { DiaryEvents } from '../diary-events';
import type { PhotoRef } from '../photo-store';
import { isPending, lacksPhoto } from './sync-rows';

/** A meal that failed is also counted as pending, or as a photo to fetch. */
type SyncCounts = { pending: number; failed: number; photosToFetch: number };
export type RemotePhoto = PhotoRef & { photoRemoteKey: string; capturedAt: string };

const hasFailed = sql<SqlBool>`syncFailure in ('send', 'fetch')
  and iif(syncFailure = 'send', ${isPending}, ${lacksPhoto})`;

/** What sync has left to do, and what it could not do. */
export function createBacklog(db: Database, events: DiaryEvents) {
  const count = (condition: Expression<SqlBool>) =>
    sql<number>`(select count(*) from meals where ${condition})`;

  const remotePhotos = db
    .selectFrom('meals')
    .select(['id', 'photoId', 'photoRemoteKey', 'capturedAt'])
    .orderBy('capturedAt', 'desc')
    .orderBy('id', 'desc')
    .$narrowType<RemotePhoto>();

  return {
    counts: (): Promise<SyncCounts> =>
      db
        .selectNoFrom([
          count(isPending).as('pending'),
          count(hasFailed).as('failed'),
          count(lacksPhoto).as('photosToFetch'),
        ])
        .executeTakeFirstOrThrow(),

    /** Newest first. */
    photosToFetch(after: RemotePhoto | undefined, size: number): Promise<RemotePhoto[]> {
      const page = remotePhotos.where(lacksPhoto).limit(size);
      if (!after) return page.execute();
      const key = sql`(${after.capturedAt}, ${after.id})`;
      return page.where(sql`(capturedAt, id)`, '<', key).execute();
    },

    // The plus has SQLite look up these few IDs, not walk the index of every missing photo.
    photosToFetchAmong: (ids: string[]): Promise<RemotePhoto[]> =>
      remotePhotos
        .where('id', 'in', ids)
        .where(sql<SqlBool>`+(${lacksPhoto})`)
        .execute(),

    async markFailed(ids: string[], syncFailure: 'send' | 'fetch') {
      if (ids.length === 0) return;
      await db.updateTable('meals').set({ syncFailure }).where('id', 'in', ids).execute();
      events.changed();
    },
  };
}
