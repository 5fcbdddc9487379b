import type { SyncStores } from '@/stores/sync';

import type { SessionApi } from '../api-client';
import type { Core } from '../core';

/** A photo crosses the bridge as base64, so only a few are in memory at a time. */
export const PHOTOS_AT_ONCE = 3;

/** What each part of a sync works with, for as long as one session lasts. */
export type Link = {
  core: Core;
  stores: SyncStores;
  api: SessionApi;
  userId: string;
  /** Waits for the shutter. Rejects once the session has ended, which drops any late reply. */
  giveWay(): Promise<void>;
};

export type Progress = { done: number; total: number };

/** Gives the function that counts finished items. More may turn up than there were at first. */
export function countProgress(total: number, report: (progress: Progress) => void) {
  let done = 0;
  report({ done, total });
  return (finished: number) => {
    done += finished;
    report({ done, total: Math.max(done, total) });
  };
}

/** Like `Promise.all`, but a failure leaves none of the others still running. */
export async function allFinished<Result>(work: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(work);
  return Promise.all(work);
}
