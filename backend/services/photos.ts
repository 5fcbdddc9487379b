import sharp from 'sharp';

import type { Parts } from './parts';
import { Refusal, signedOut } from './refusal';
import { sha256 } from './secrets';

const MAX_PHOTO_EDGE = 4096;
/** How long an upload waits for the push that uses it. */
const UPLOAD_GRACE_MS = 24 * 60 * 60_000;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Each photo is decoded once, so a cache would only keep it in memory.
sharp.cache(false);

function refuseAsNotJpeg(): never {
  throw new Refusal('not_jpeg', 'The photo is not a complete JPEG.');
}

async function checkJpeg(bytes: Buffer): Promise<void> {
  // First, so that no other format's decoder ever sees an upload.
  if (!JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) refuseAsNotJpeg();

  const image = sharp(bytes, { failOn: 'warning' });
  const { width, height } = await image.metadata().catch(refuseAsNotJpeg);
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    throw new Refusal('too_large', `A photo may be at most ${MAX_PHOTO_EDGE} px on a side.`);
  }
  // A JPEG decodes from the top, so its last row can be had only if all the rest is sound.
  await image
    .extract({ left: 0, top: height - 1, width, height: 1 })
    .raw()
    .toBuffer()
    .catch(refuseAsNotJpeg);
}

export async function savePhoto({ store, photos }: Parts, userId: string, jpeg: Buffer) {
  await checkJpeg(jpeg);
  const key = sha256(jpeg);
  // Files change only under the user's lock, so a push never accepts one that is being removed.
  const saved = await store.withDiary(userId, async (diary) => {
    await diary.markLoose([key], new Date(Date.now() + UPLOAD_GRACE_MS));
    await photos.write(userId, key, jpeg);
    return key;
  });
  if (!saved) throw signedOut();
  return saved;
}

/** Never fails its caller: the marks outlast a failure, so the next sweep tries again. */
export async function removeUnusedPhotos(parts: Parts, userId: string, now: Date): Promise<void> {
  try {
    await parts.store.withDiary(userId, async (diary) => {
      // One at a time, so that none is still under way if a failure gives up the lock.
      for (const key of await diary.takeUnusedPhotos(now)) await parts.photos.remove(userId, key);
    });
  } catch (err) {
    parts.log.error({ err }, 'Unused photos could not be removed');
  }
}
