import type { Provider } from '@/domain/account';
import type { SignInReply } from '@/domain/wire';

import { isUnreachable, type Api } from '../api-client';
import type { Core } from '../core';
import { createLossNotice } from './loss-notice';
import type { Session } from './session';

export type SignInResult =
  | { outcome: 'signedIn' | 'cancelled' | 'unreachable' | 'failed' }
  /** The phone holds changes of another account, which going on would drop. */
  | {
      outcome: 'otherAccount';
      unsynced: number;
      confirm(): Promise<SignInResult>;
      decline(): void;
    };

export function createSignIn({ device, presence }: Core, api: Api, session: Session) {
  function admit(reply: SignInReply): Promise<SignInResult> {
    const notice = createLossNotice();
    let result: SignInResult | null = null;

    function turnAway(outcome: 'cancelled' | 'failed') {
      session.revoke(reply.token);
      return (result = { outcome });
    }

    async function enter(): Promise<SignInResult> {
      const { account } = session.state.getState();
      if (account && account.userId !== reply.userId && !(await session.close(notice.covers))) {
        return { outcome: 'otherAccount', unsynced: notice.count(), confirm, decline };
      }
      await session.open(reply);
      return (result = { outcome: 'signedIn' });
    }

    // The first answer stands, since a sheet may also decline as it closes after a confirmation.
    const confirm = () =>
      session.inTurn(async () => result ?? enter().catch(() => turnAway('failed')));
    const decline = () => void session.inTurn(async () => result ?? turnAway('cancelled'));

    return confirm();
  }

  /** Never rejects. */
  return async function signIn(provider: Provider): Promise<SignInResult> {
    try {
      const startUrl = api.signInUrl(provider);
      const proof = await presence.errand(() => device.signInBrowser.authorize(startUrl));
      return proof ? await admit(await api.signIn(provider, proof)) : { outcome: 'cancelled' };
    } catch (error) {
      return { outcome: isUnreachable(error) ? 'unreachable' : 'failed' };
    }
  };
}
