import type { KeyValues } from '@/device/key-values';

import type { Database } from '../database';

const KEY = 'syncCursor';

type SyncCursor = { userId: string; lastServerVersion: number };

/** How far into the server's history this phone has come. */
export function createPositionStore(db: Database, keyValues: KeyValues) {
  const committed = () =>
    db.selectFrom('account').select(['checkpoint', 'pulledVersion']).executeTakeFirstOrThrow();

  // An unreadable cursor costs no more than a pull from the start.
  const storedCursor = (): Promise<SyncCursor | null> =>
    keyValues
      .getItem(KEY)
      .then((json) => JSON.parse(json ?? 'null'))
      .catch(() => null);

  return {
    checkpoint: async () => (await committed()).checkpoint,

    /** The two storages can be lost or restored apart, so the one that is further back counts. */
    async cursor(userId: string): Promise<number> {
      const [stored, { pulledVersion }] = await Promise.all([storedCursor(), committed()]);
      return stored?.userId === userId ? Math.min(stored.lastServerVersion, pulledVersion) : 0;
    },

    saveCursor: (cursor: SyncCursor) => keyValues.setItem(KEY, JSON.stringify(cursor)),
    removeCursor: () => keyValues.removeItem(KEY),

    async rewind() {
      await db.deleteFrom('heldBack').execute();
      await db.updateTable('account').set({ checkpoint: null, pulledVersion: 0 }).execute();
    },
  };
}
