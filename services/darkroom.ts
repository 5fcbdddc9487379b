import { Mutex } from 'async-mutex';

import type { Device } from '@/device/device';
import type { PickedPhoto } from '@/device/photo-picker';
import type { MealEntry, MealPhoto } from '@/domain/meal';
import { isHuge, mealPhoto, ORIGINALS_FOLDER, photoPaths } from '@/domain/photo';
import type { PhotoRef, PhotoStore } from '@/stores/photo-store';

import { createPhotoPrinter, UnreadablePhotoError } from './photo-printer';
import type { RightOfWay } from './right-of-way';
import { tryAgainLater } from './try-again-later';

/** Commits the row that uses a stored photo. Null means that no meal took it. */
type Claim = (photo: MealPhoto) => Promise<MealEntry | null>;

const SWEEP_BATCH = 100;

/**
 * The only writer and remover of photo files. Files always come before the row that uses them,
 * and go after it. All but the camera's save take turns, so one bitmap is in memory at a time
 * and a sweep never meets a half-made photo.
 */
export function createDarkroom(
  device: Pick<Device, 'files' | 'images' | 'newId'>,
  photos: PhotoStore,
  rightOfWay: RightOfWay,
) {
  const { files, newId } = device;
  const printer = createPhotoPrinter(device, rightOfWay);
  const turn = new Mutex();
  const beingSaved = new Set<string>();

  async function removeStrayOriginals() {
    // In this order, a save that ends meanwhile is seen either in progress or by its row.
    const settled = (await files.list(ORIGINALS_FOLDER)).filter((path) => !beingSaved.has(path));
    const used = new Set((await photos.originals()).map((meal) => meal.photoLocalUri));
    for (const path of settled) if (!used.has(path)) await files.remove(path);
  }

  async function removeLooseBatch(): Promise<number> {
    const photoIds = await photos.loose(SWEEP_BATCH);
    if (photoIds.length === 0) return 0;
    const paths = photoIds.flatMap((photoId) => Object.values(photoPaths(photoId)));
    await Promise.all(paths.map((path) => files.remove(path)));
    await photos.forget(photoIds);
    return photoIds.length;
  }

  /** Removes the files that no meal uses. It costs the same in any size of diary. */
  async function sweep() {
    while ((await turn.runExclusive(removeLooseBatch)) === SWEEP_BATCH);
    await removeStrayOriginals();
  }

  async function orSweep(saving: Promise<MealEntry | null>) {
    const entry = await saving.catch(() => null);
    if (!entry) await sweep().catch(tryAgainLater);
    return saving;
  }

  async function finish(meal: PhotoRef) {
    if ((await photos.stateOf(meal)) !== 'original') return;
    const { original } = photoPaths(meal.photoId);
    try {
      await printer.fromSource(meal.photoId, files.uri(original));
    } catch (error) {
      if (error instanceof UnreadablePhotoError) await photos.markUnreadable(meal);
      throw error;
    }
    await photos.markReady(meal);
    await files.remove(original);
  }

  return {
    sweep,

    /** The camera's path: keeps its file as it is, and waits for nothing else. */
    keepOriginal(temporaryUri: string, claim: Claim) {
      const photo = mealPhoto(newId(), 'original');
      beingSaved.add(photo.photoLocalUri);
      return orSweep(
        files
          .keep(temporaryUri, photo.photoLocalUri)
          .then(() => claim(photo))
          .finally(() => beingSaved.delete(photo.photoLocalUri)),
      );
    },

    /** Resizes every kept original. One that fails stays as it is, for the next call. */
    async finishOriginals() {
      for (const meal of await photos.originals()) {
        await turn.runExclusive(() => finish(meal)).catch(tryAgainLater);
      }
    },

    /** The picker's path: the file may be anything, so it is finished before a meal uses it. */
    develop(picked: PickedPhoto, claim: Claim) {
      const photo = mealPhoto(newId(), 'ready');
      return orSweep(
        turn.runExclusive(async () => {
          await photos.markLoose(photo.photoId);
          await printer.fromSource(photo.photoId, picked.uri, { huge: isHuge(picked) });
          return claim(photo);
        }),
      );
    },

    /** Stores a fetched photo, unless its meal has stopped waiting for it. */
    storeFetched: (meal: PhotoRef, jpeg: Uint8Array<ArrayBuffer>) =>
      turn.runExclusive(async () => {
        if ((await photos.stateOf(meal)) !== 'remote') return;
        await printer.fromFinished(meal.photoId, jpeg);
        await photos.markReady(meal);
      }),
  };
}
