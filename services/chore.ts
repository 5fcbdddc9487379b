import { tryAgainLater } from './try-again-later';

/**
 * Background work that never overlaps itself. Calls made during a run share one more run, so
 * the returned promise always covers what was there to do at the time of the call.
 */
export function createChore(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;

  return () => {
    if (waiting) return last;
    waiting = true;
    last = last.then(() => {
      waiting = false;
      return work().catch(tryAgainLater);
    });
    return last;
  };
}
