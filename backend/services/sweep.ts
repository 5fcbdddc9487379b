import { DAY_MS } from '@/domain/local-time';

import type { Parts } from './parts';
import { removeUnusedPhotos } from './photos';

const SWEEP_INTERVAL_MS = 10 * 60_000;
// Ends the sessions of lost phones, and of sign-outs that never reached the server.
const UNUSED_SESSION_MS = 180 * DAY_MS;

/** Removes unfinished sign-ins, unused sessions, and uploads that no entry claimed. */
export async function sweep(parts: Parts, now: Date): Promise<void> {
  await parts.store.deleteExpiredSignIns(now);
  await parts.store.deleteSessionsUnusedSince(new Date(now.getTime() - UNUSED_SESSION_MS));
  for (const userId of await parts.store.listUsersWithDuePhotos(now)) {
    await removeUnusedPhotos(parts, userId, now);
  }
}

/** Gives a function that stops the sweeping, and waits for a sweep that is under way. */
export function keepSweeping(parts: Parts): () => Promise<void> {
  let running = Promise.resolve();
  const timer = setInterval(() => {
    running = running
      .then(() => sweep(parts, new Date()))
      .catch((err: unknown) => parts.log.error({ err }, 'A sweep failed'));
  }, SWEEP_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await running;
  };
}
