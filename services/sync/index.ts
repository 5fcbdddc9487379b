import debounce from 'debounce';
import { createStore } from 'zustand/vanilla';

import { ROWS_PER_STEP } from '@/domain/sync-batches';
import type { SyncStores } from '@/stores/sync';
import type { Credentials } from '@/stores/sync/token-store';

import type { Api } from '../api-client';
import type { Core } from '../core';
import { connect, type Connection, type SyncStatus } from './connection';

const QUIET_AFTER_WRITE_MS = 5000;
const AT_REST: SyncStatus = { phase: 'idle', progress: null };

/** Decides when to sync. Without a session, it does nothing. */
export function createSyncEngine(core: Core, api: Api, stores: SyncStores) {
  const { presence } = core;
  const state = createStore<SyncStatus>(() => AT_REST);
  let connection: Connection | null = null;
  let onScreen: string[] = [];

  /** Resolves when this attempt is over, photos included. It never rejects: `state` tells. */
  async function now() {
    await connection?.syncMeals();
    await connection?.photosFetched();
  }

  function nowIfOnline() {
    if (presence.state.getState().online) void now();
  }

  return {
    sync: {
      state,
      now,
      counts: stores.backlog.counts,
      /** Names the meals on screen, whose photos are fetched before any other. */
      prioritise(mealIds: string[]) {
        onScreen = mealIds.slice(0, ROWS_PER_STEP);
      },
    },

    watchTriggers() {
      const soon = debounce(nowIfOnline, QUIET_AFTER_WRITE_MS);
      core.stores.events.on('written', () => connection && soon());
      presence.onForeground(nowIfOnline);
      presence.onOnline(nowIfOnline);
    },

    /** Starts a session's first sync. Any session before it must have ended. */
    begin({ userId, token }: Credentials, onUnauthorized: () => void) {
      connection = connect(core, api, stores, {
        userId,
        token,
        onScreen: () => onScreen,
        onStatus: state.setState,
        onUnauthorized,
      });
      nowIfOnline();
    },

    syncMeals: async () => connection?.syncMeals(),

    async end() {
      const closing = connection?.close();
      connection = null;
      state.setState(AT_REST);
      await closing;
    },
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
