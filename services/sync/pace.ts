import { isUnanswered } from '../api-client';

// A photo crosses the bridge as base64, so only a few are in memory at a time.
const PHOTOS_AT_ONCE = 3;
// Enough that trying several again costs a slow link little, and one drop slows no fast one long.
const SINGLES_AFTER_SILENCE = 50;

/** How many photos move at once in one direction. Sharing a slow link, they would all time out. */
export function createPace() {
  let singlesLeft = 0;

  return {
    batchSize: () => (singlesLeft > 0 ? 1 : PHOTOS_AT_ONCE),

    /** Like `Promise.all`, but a failure leaves none of the others still running. */
    async finish(transfers: Promise<void>[]) {
      const ends = await Promise.allSettled(transfers);
      const silent = ends.some((end) => end.status === 'rejected' && isUnanswered(end.reason));
      singlesLeft = silent ? SINGLES_AFTER_SILENCE : singlesLeft - transfers.length;
      await Promise.all(transfers);
    },
  };
}

export type Pace = ReturnType<typeof createPace>;
