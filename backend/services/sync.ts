import type { ChangeRow, LockedDiary } from '@/backend/db/store';
import {
  isTombstone,
  MAX_PULL_CHANGES,
  type PullReply,
  type PushedChange,
  type PushReply,
} from '@/domain/wire';

import type { Parts } from './parts';
import { removeUnusedPhotos } from './photos';
import { planPush } from './push-rules';
import { Refusal, signedOut } from './refusal';
import { randomToken } from './secrets';

type Checkpoint = string | null | undefined;

const historyChanged = () =>
  new Refusal('history_changed', 'The server no longer has that history. Sync again from 0.');

async function checkHistory(diary: Pick<LockedDiary, 'head' | 'hasCheckpoint'>, seen: Checkpoint) {
  if (!seen || seen === diary.head.checkpoint) return;
  if (!(await diary.hasCheckpoint(seen))) throw historyChanged();
}

export async function pull(
  { store }: Parts,
  userId: string,
  since: number,
  seen: Checkpoint,
): Promise<Omit<PullReply, 'changes'> & { rows: ChangeRow[] }> {
  const head = await store.findHead(userId);
  if (!head) throw signedOut();
  if (since > head.version) throw historyChanged();
  await checkHistory({ head, hasCheckpoint: (mark) => store.hasCheckpoint(userId, mark) }, seen);

  // Each query covers a bounded span of versions, so no query plan can sort a whole diary for one
  // page. The last span ends at the head, so no row is newer than this reply's checkpoint.
  const rows: ChangeRow[] = [];
  let cursor = since;
  for (
    let span = MAX_PULL_CHANGES;
    cursor < head.version && rows.length < MAX_PULL_CHANGES;
    span *= 4
  ) {
    const upTo = Math.min(cursor + span, head.version);
    rows.push(...(await store.listChanges(userId, cursor, upTo, MAX_PULL_CHANGES - rows.length)));
    cursor = rows[MAX_PULL_CHANGES - 1]?.version ?? upTo;
  }
  return { rows, cursor, hasMore: cursor < head.version, checkpoint: head.checkpoint };
}

/** Asks the files themselves, since the folder may have been restored apart from the database. */
async function findPhotos({ photos }: Parts, userId: string, entries: PushedChange['entry'][]) {
  const keys = entries.flatMap((entry) => (isTombstone(entry) ? [] : entry.photoRemoteKey));
  const present = await Promise.all(keys.map((key) => photos.has(userId, key)));
  return new Set(keys.filter((_, index) => present[index]));
}

export async function push(
  parts: Parts,
  userId: string,
  changes: (PushedChange | undefined)[],
  seen: Checkpoint,
): Promise<PushReply> {
  const entries = changes.flatMap((change) => change?.entry ?? []);
  const now = new Date();

  const done = await parts.store.withDiary(userId, async (diary) => {
    await checkHistory(diary, seen);
    const [rows, photosPresent] = await Promise.all([
      diary.findEntries(entries.map((entry) => entry.id)),
      findPhotos(parts, userId, entries),
    ]);
    const plan = planPush(changes, { version: diary.head.version, rows, photosPresent });

    let { checkpoint } = diary.head;
    if (plan.rows.length > 0) {
      checkpoint = randomToken(16);
      await diary.append(plan.rows, { version: plan.version, checkpoint });
    }
    if (plan.claimed.length > 0) await diary.unmarkLoose(plan.claimed);
    if (plan.released.length > 0) await diary.markLoose(plan.released, now);
    return { plan, checkpoint };
  });
  if (!done) throw signedOut();

  // Only after the commit: a rollback could not bring a file back.
  if (done.plan.released.length > 0) await removeUnusedPhotos(parts, userId, now);
  return { results: done.plan.results, checkpoint: done.checkpoint };
}
