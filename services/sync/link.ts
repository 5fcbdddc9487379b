import type { SyncStores } from '@/stores/sync';

import type { SessionApi } from '../api-client';
import type { Core } from '../core';
import type { Pace } from './pace';

/** What each part of a job works with, for as long as one session lasts. */
export type Link = {
  core: Core;
  stores: SyncStores;
  api: SessionApi;
  userId: string;
  pace: Pace;
  /** Says that something is done for good, which gives the job all its retries again. */
  madeHeadway(): void;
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
