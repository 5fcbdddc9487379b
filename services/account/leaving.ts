import pTimeout from 'p-timeout';

import type { SyncStores } from '@/stores/sync';

import { hasStatus, type Api } from '../api-client';
import type { Core } from '../core';
import type { SyncEngine } from '../sync';
import { createLossNotice } from './loss-notice';
import type { Session } from './session';

const LAST_SYNC_MS = 5000;

export type SignOutResult =
  { outcome: 'signedOut' } | { outcome: 'moreUnsynced'; unsynced: number };
export type DeleteResult = 'deleted' | 'unreachable' | 'expired';

type Parts = { core: Core; api: Api; stores: SyncStores; engine: SyncEngine; session: Session };

/** The two ways in which a person takes their account off the phone. */
export function createLeaving({ core, api, stores, engine, session }: Parts) {
  const notice = createLossNotice();

  return {
    /** Tries one quick sync, and gives the number of changes that signing out would then lose. */
    async unsyncedAfterLastSync(): Promise<number> {
      // A meal just shot can't be sent until it is resized.
      const lastSync = core.tidy().then(engine.syncMeals);
      await pTimeout(lastSync, { milliseconds: LAST_SYNC_MS, message: false });
      return notice.announce(await stores.accounts.unsyncedChanges());
    },

    /** Drops only changes that were in the last count, whether it or the call above gave it. */
    signOut: (agreedLoss: number) =>
      session.inTurn(async (): Promise<SignOutResult> => {
        const mayLose = (changes: string[]) =>
          notice.covers(changes) && changes.length <= agreedLoss;
        if (await session.close(mayLose)) return { outcome: 'signedOut' };
        return { outcome: 'moreUnsynced', unsynced: notice.count() };
      }),

    deleteAccount: () =>
      session.inTurn(async (): Promise<DeleteResult> => {
        const token = session.token();
        if (!token) return 'expired';
        try {
          await api.session({ token }).deleteAccount();
        } catch (error) {
          if (!hasStatus(error, 401)) return 'unreachable';
          await session.expire();
          return 'expired';
        }
        await session.close(() => true);
        return 'deleted';
      }),
  };
}
