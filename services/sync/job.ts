import { QueryClient } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';

import { ApiError, hasStatus, isUnreachable } from '../api-client';
import { createChore } from '../chore';
import { tryAgainLater } from '../try-again-later';
import type { Progress } from './link';

const MAX_RETRIES = 6;
const FIRST_RETRY_MS = 1000;

export type Phase = 'idle' | 'syncing' | 'failed';
type JobState = { phase: Phase; progress: Progress | null; error: unknown };

const backoff = (retries: number) => FIRST_RETRY_MS * 2 ** Math.min(retries, MAX_RETRIES);

/** Work with the server that never overlaps itself, and is retried with backoff if it fails. */
export function createJob(
  work: (report: (progress: Progress) => void) => Promise<void>,
  mayRetry: () => boolean,
) {
  const state = createStore<JobState>(() => ({ phase: 'idle', progress: null, error: null }));
  // Its own client, since the screens' one is cleared and refetched at their will.
  const client = new QueryClient();
  let latest = Promise.resolve();
  // Since the last headway. A rate limit only slows a long sync down, so it is not counted.
  let failures = 0;

  const isWorthRetrying = (error: unknown) => isUnreachable(error) && failures <= MAX_RETRIES;

  const retryDelay = (retries: number, error: unknown) =>
    (error instanceof ApiError && error.retryAfterMs) ||
    backoff(hasStatus(error, 429) ? retries : failures - 1);

  const attempt = createChore(async () => {
    state.setState({ phase: 'syncing', error: null });
    try {
      await work((progress) => state.setState({ progress }));
      state.setState({ phase: 'idle', progress: null });
    } catch (error) {
      if (!hasStatus(error, 429)) failures += 1;
      state.setState({ phase: 'failed', progress: null, error });
    }
  });

  async function queryFn() {
    await (latest = attempt());
    const { phase, error } = state.getState();
    if (phase === 'failed') throw error;
    return null;
  }

  return {
    state,

    /** Tries at once, in place of any retry that is waiting. */
    start() {
      failures = 0;
      client.clear();
      client
        .query({
          queryKey: ['sync'],
          queryFn,
          retry: (_retries, error) => mayRetry() && isWorthRetrying(error),
          retryDelay,
          networkMode: 'always',
          gcTime: Infinity,
        })
        .catch(tryAgainLater);
    },

    renewRetries() {
      failures = 0;
    },

    /** Waits for the attempts begun so far, but not for their retries. Never rejects. */
    finished: () => latest,
    cancelRetries: () => client.clear(),
  };
}
