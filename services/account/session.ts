import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Account } from '@/domain/account';
import type { SignInReply } from '@/domain/wire';
import type { SyncStores } from '@/stores/sync';
import type { Credentials } from '@/stores/sync/token-store';

import type { Api } from '../api-client';
import type { Core } from '../core';
import type { SyncEngine } from '../sync';
import { tryAgainLater } from '../try-again-later';
import { createEraser } from './eraser';

type AccountState = { loaded: boolean; account: Account | null; expired: boolean };

/** Keeps the account's row, its token and its syncing in step. Call each change inside `inTurn`. */
export function createSession(core: Core, api: Api, stores: SyncStores, engine: SyncEngine) {
  const { accounts, tokens } = stores;
  const state = createStore<AccountState>(() => ({ loaded: false, account: null, expired: false }));
  const eraser = createEraser(core, stores);
  const turn = new Mutex();
  let current: Credentials | null = null;

  const inTurn = <Result>(change: () => Promise<Result>) => turn.runExclusive(change);

  /** Offline it fails, and leaves the server with the hash of a token that nobody holds. */
  function revoke(token: string) {
    const signingOut = api.session({ token }).signOut();
    signingOut.catch(() => {});
  }

  function startSyncing() {
    const credentials = current;
    if (!credentials) return;
    engine.begin(credentials, () => void inTurn(async () => current === credentials && expire()));
  }

  async function dropToken() {
    current = null;
    await engine.end();
    await tokens.remove().catch(tryAgainLater);
  }

  async function expire() {
    await dropToken();
    state.setState({ expired: true });
  }

  return {
    state,
    inTurn,
    revoke,
    expire,
    onErased: eraser.onErased,
    token: () => current?.token,

    async restore() {
      const [account, stored] = await Promise.all([
        accounts.find(),
        tokens.read().catch(() => null),
      ]);
      current = stored?.userId === account?.userId ? stored : null;
      state.setState({ loaded: true, account, expired: account !== null && current === null });
      // The keychain outlives an uninstall, and a sign-out may have been cut short.
      if (stored && !current) {
        revoke(stored.token);
        await dropToken();
      }
      await eraser.finish().catch(tryAgainLater);
      startSyncing();
    },

    /** For a guest, or for the account that is already here. */
    async open({ token, ...profile }: SignInReply) {
      const account = { ...profile, signedInAt: new Date(core.device.clock.now()).toISOString() };
      const credentials = { userId: account.userId, token };
      await tokens.save(credentials);
      await accounts.save(account);
      await engine.end();
      if (current) revoke(current.token);
      current = credentials;
      state.setState({ account, expired: false });
      startSyncing();
    },

    /** Takes the account off the phone, unless its unsynced changes may not be lost. */
    async close(mayLose: (changes: string[]) => boolean): Promise<boolean> {
      if (!(await accounts.remove(state.getState(), mayLose))) return false;
      if (current) revoke(current.token);
      await dropToken();
      state.setState({ account: null, expired: false });
      core.stores.events.changed();
      await eraser.finish().catch(tryAgainLater);
      return true;
    },
  };
}

export type Session = ReturnType<typeof createSession>;
