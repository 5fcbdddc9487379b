import { photoPaths } from '@/domain/photo';
import { ROWS_PER_STEP, UPLOADS_PER_PUSH } from '@/domain/sync-batches';
import type { ServerChange } from '@/domain/wire';
import type { PhotoRef } from '@/stores/photo-store';

import { hasStatus } from '../api-client';
import { countProgress, type Link, type Progress } from './link';

// Merging an answer takes twice as long as adding a pulled row.
const EDITS_PER_PUSH = ROWS_PER_STEP / 2;
// A meal that other devices keep changing waits for the next sync after this many.
const PUSHES_PER_MEAL = 4;

const idsOf = (meals: PhotoRef[]) => meals.map(({ id }) => id);

/** Null if this one photo can't be sent: its file is gone, or the server refuses it. */
async function keyAfterUpload({ core, api }: Link, { photoId }: PhotoRef) {
  const jpeg = await core.device.files.read(photoPaths(photoId).photo).catch(() => null);
  try {
    return jpeg && (await api.uploadPhoto(jpeg));
  } catch (error) {
    if (hasStatus(error, 400, 413, 415)) return null;
    throw error;
  }
}

/** Gives the IDs of the meals whose photo the server now has. */
async function upload(link: Link, meals: PhotoRef[], advance?: (finished: number) => void) {
  const uploaded: string[] = [];
  async function uploadOne(meal: PhotoRef) {
    const key = await keyAfterUpload(link, meal);
    if (!key) return;
    await link.stores.outbox.setPhotoKey(meal, key);
    uploaded.push(meal.id);
    link.madeHeadway();
  }
  for (const waiting = [...meals]; waiting.length > 0;) {
    const batch = waiting.splice(0, link.pace.batchSize());
    await link.giveWay();
    await link.pace.finish(batch.map(uploadOne));
    advance?.(batch.length);
  }
  return uploaded;
}

/** Pushes once and stores the answers. Gives the IDs that were not accepted, by cause. */
async function pushOnce({ stores, api, userId, giveWay, madeHeadway }: Link, ids: string[]) {
  const refused = { stale: [] as string[], invalid: [] as string[], photo_missing: [] as string[] };
  await giveWay();
  const changes = await stores.outbox.take(ids);
  if (changes.length === 0) return refused;

  const reply = await api.push({ checkpoint: await stores.position.checkpoint(), changes });
  const held: ServerChange[] = [];
  for (const [index, { entry }] of changes.entries()) {
    const result = reply.results[index];
    if (!result) throw new Error('The server left a change unanswered');
    if (result.status === 'accepted') {
      held.push({ version: result.version, entry });
    } else if (result.status === 'stale') {
      held.push(result.current);
      refused.stale.push(entry.id);
    } else {
      refused[result.reason].push(entry.id);
    }
  }
  await stores.inbox.receive(userId, held, { checkpoint: reply.checkpoint });
  if (reply.results.some(({ status }) => status === 'accepted')) madeHeadway();
  return refused;
}

const failAllBut = ({ stores }: Link, ids: string[], succeeded: string[]) =>
  stores.backlog.markFailed(
    ids.filter((id) => !succeeded.includes(id)),
    'send',
  );

/** Pushes again the meals that win a clash, and those whose photo had to be uploaded anew. */
async function deliver(link: Link, meals: string[]) {
  let ids = meals;
  for (let pushes = 0; pushes < PUSHES_PER_MEAL && ids.length > 0; pushes += 1) {
    const { stale, invalid, photo_missing: photoless } = await pushOnce(link, ids);
    const here = photoless.length > 0 ? await link.stores.outbox.withPhotoHere(photoless) : [];
    const uploaded = await upload(link, here);
    await failAllBut(link, [...invalid, ...photoless], uploaded);
    ids = [...stale, ...uploaded];
  }
}

/** Sends each pending meal. Edits and deletes go first, so that no slow upload holds them up. */
export async function push(link: Link, report: (progress: Progress) => void) {
  const { backlog, outbox } = link.stores;
  const { pending } = await backlog.counts();
  if (pending === 0) return;
  const advance = countProgress(pending, report);

  async function eachPage(
    list: typeof outbox.toPush,
    size: number,
    send: (meals: PhotoRef[]) => Promise<void>,
  ) {
    for (let afterId: string | undefined = ''; afterId !== undefined;) {
      const meals = await list(afterId, size);
      await send(meals);
      afterId = meals[size - 1]?.id;
    }
  }

  await eachPage(outbox.toPush, EDITS_PER_PUSH, async (meals) => {
    await deliver(link, idsOf(meals));
    advance(meals.length);
  });
  await eachPage(outbox.toUpload, UPLOADS_PER_PUSH, async (meals) => {
    const uploaded = await upload(link, meals, advance);
    await failAllBut(link, idsOf(meals), uploaded);
    await deliver(link, uploaded);
  });
}
