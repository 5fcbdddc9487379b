import pTimeout from 'p-timeout';

import type { Account } from '@/domain/account';
import type { SyncStores } from '@/stores/sync';

import { hasStatus, isUnanswered, type Api } from '../api-client';
import type { Core } from '../core';
import type { SyncEngine } from '../sync';
import { createLossNotice } from './loss-notice';
import type { Session } from './session';

const LAST_SYNC_MS = 5000;

type SignOutResult = { outcome: 'signedOut' } | { outcome: 'moreUnsynced'; unsynced: number };
/** After `unanswered`, the account may or may not be there. */
type DeleteResult = 'deleted' | 'unanswered' | 'unreachable' | 'expired';

type Parts = { core: Core; api: Api; stores: SyncStores; engine: SyncEngine; session: Session };

/** The two ways in which a person takes their account off the phone. */
export function createLeaving({ core, api, stores, engine, session }: Parts) {
  const notice = createLossNotice();
  // Each sign-in makes a new object, so the doubt ends with its session.
  let perhapsDeleted: Account | null = null;

  async function askToDelete(): Promise<DeleteResult> {
    const token = session.token();
    if (!token) return 'expired';
    const { online } = core.presence.state.getState();
    try {
      await api.session({ token }).deleteAccount();
      return 'deleted';
    } catch (error) {
      if (hasStatus(error, 401)) return 'expired';
      return online && isUnanswered(error) ? 'unanswered' : 'unreachable';
    }
  }

  return {
    /** Tries one quick sync, and gives the number of changes that signing out would then lose. */
    async unsyncedAfterLastSync(): Promise<number> {
      // A meal just shot can't be sent until it is resized.
      const lastSync = core.tidy().then(engine.syncMeals);
      await pTimeout(lastSync, { milliseconds: LAST_SYNC_MS, message: false });
      // In turn, so that a 401 from that sync has expired the session first.
      return session.inTurn(async () =>
        notice.announce(await stores.accounts.unsyncedChanges(session.state.getState())),
      );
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
        const { account } = session.state.getState();
        if (!account) return 'expired';
        const answer = await askToDelete();
        const result = answer === 'expired' && account === perhapsDeleted ? 'deleted' : answer;
        if (result === 'unanswered') perhapsDeleted = account;
        if (result === 'expired') await session.expire();
        if (result === 'deleted') await session.close(() => true);
        return result;
      }),
  };
}
