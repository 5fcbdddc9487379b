import { createSyncStores } from '@/stores/sync';

import type { Api } from '../api-client';
import type { Core } from '../core';
import { createSyncEngine } from '../sync';
import { createLeaving } from './leaving';
import { createSession } from './session';
import { createSignIn } from './sign-in';

export type { SignInResult } from './sign-in';

/** Everything that an account adds to a guest's diary. */
export function createAccountServices(core: Core, api: Api) {
  const stores = createSyncStores(core.device, core.stores);
  const engine = createSyncEngine(core, api, stores);
  const session = createSession(core, api, stores, engine);

  return {
    account: {
      state: session.state,
      onErased: session.onErased,
      signIn: createSignIn(core, api, session),
      ...createLeaving({ core, api, stores, engine, session }),

      /** Resolves once the meals are the account's. Sending them goes on from there. */
      async uploadGuestMeals() {
        await stores.accounts.adoptGuestMeals();
        void engine.sync.now();
      },
    },
    sync: engine.sync,
    conflicts: stores.conflicts,

    /** Call it after the database has opened, and again only if it fails. It waits for no request. */
    async start() {
      await session.inTurn(session.restore);
      engine.watchTriggers();
    },
  };
}
