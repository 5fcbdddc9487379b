import type { SyncStores } from '@/stores/sync';
import type { Credentials } from '@/stores/sync/token-store';

import { hasStatus, type Api } from '../api-client';
import type { Core } from '../core';
import { fetchPhotos } from './fetch-photos';
import { createJob, type Phase } from './job';
import type { Link, Progress } from './link';
import { createPace } from './pace';
import { forgetHistory, pull } from './pull';
import { push } from './push';

export type SyncStatus = {
  phase: Phase;
  progress: (Progress & { kind: 'sending' | 'fetching' }) | null;
};

type Options = Credentials & {
  onScreen(): string[];
  onStatus(status: SyncStatus): void;
  onUnauthorized(): void;
};

/** One session's syncing. Meals and photo downloads are separate jobs, so neither waits long. */
export function connect(core: Core, api: Api, stores: SyncStores, options: Options) {
  const { userId, token } = options;
  const ending = new AbortController();
  const { signal } = ending;

  async function giveWay() {
    await core.rightOfWay.giveWay();
    if (signal.aborted) throw new Error('The session has ended');
  }
  const sessionApi = api.session({ token, signal, giveWay });
  const session = { core, stores, userId, giveWay, api: sessionApi };
  const link: Link = { ...session, pace: createPace(), madeHeadway: () => meals.renewRetries() };
  const photoLink: Link = {
    ...session,
    pace: createPace(),
    madeHeadway: () => photos.renewRetries(),
  };

  async function exchange(report: (progress: Progress) => void) {
    await giveWay();
    await pull(link);
    await giveWay();
    photos.start();
    await push(link, report);
    await giveWay();
    const lastSyncAt = new Date(core.device.clock.now()).toISOString();
    await core.stores.settings.update({ lastSyncAt });
  }

  async function syncMeals(report: (progress: Progress) => void) {
    try {
      await exchange(report);
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      await forgetHistory(link);
      await exchange(report);
    }
  }

  function mayRetry() {
    const { foreground, online } = core.presence.state.getState();
    return foreground && online;
  }

  const meals = createJob(syncMeals, mayRetry);
  const photos = createJob((report) => fetchPhotos(photoLink, options.onScreen, report), mayRetry);

  function publish() {
    if (signal.aborted) return;
    const [sending, fetching] = [meals.state.getState(), photos.state.getState()];
    const either = (phase: Phase) => sending.phase === phase || fetching.phase === phase;
    options.onStatus({
      phase: (['syncing', 'failed'] as const).find(either) ?? 'idle',
      progress:
        (sending.progress && { kind: 'sending', ...sending.progress }) ??
        (fetching.progress && { kind: 'fetching', ...fetching.progress }),
    });
    if (hasStatus(sending.error, 401) || hasStatus(fetching.error, 401)) options.onUnauthorized();
  }
  meals.state.subscribe(publish);
  photos.state.subscribe(publish);

  return {
    syncMeals() {
      meals.start();
      return meals.finished();
    },

    photosFetched: photos.finished,

    /** Once this resolves, the session writes nothing more. */
    async close() {
      ending.abort();
      meals.cancelRetries();
      photos.cancelRetries();
      await meals.finished();
      await photos.finished();
    },
  };
}

export type Connection = ReturnType<typeof connect>;
