import { clock } from '@/device/clock';
import type { Files } from '@/device/files';
import type { SqlConnection } from '@/device/sqlite';
import { momentIn } from '@/domain/local-time';
import { mealPhoto, photoPaths, thumbnailSize, type Size } from '@/domain/photo';
import { searchTextOf } from '@/domain/search';
import { createDatabase } from '@/stores/database';
import { toFlag } from '@/stores/meal-rows';

import { photographDish } from './dish-photos';
import { DISHES } from './dishes';
import { sampleMeals } from './sample-meals';
import { samplePhotoId, sharedSamplePath } from './sample-photos';

const MAX_SAMPLE = 100_000;
const ROWS_PER_INSERT = 200;
const PHOTO_SIZE = { width: 1200, height: 1600 };

async function writePhotos(files: Files, dish: number) {
  async function write(path: string, { width, height }: Size) {
    const jpeg = await photographDish(dish, width, height);
    await files.write(sharedSamplePath(path), new Uint8Array(await jpeg.arrayBuffer()));
  }
  const { photo, thumbnail } = photoPaths(samplePhotoId(dish, 0));
  await write(photo, PHOTO_SIZE);
  await write(thumbnail, thumbnailSize(PHOTO_SIZE));
}

/** Gives an empty diary some guest meals. */
export async function fillEmptyDiary(connection: SqlConnection, files: Files, size: number) {
  const db = createDatabase(async () => connection);
  if (await db.selectFrom('meals').select('id').limit(1).executeTakeFirst()) return;
  await Promise.all(DISHES.map((_, dish) => writePhotos(files, dish)));

  const meals = sampleMeals(momentIn(clock.timeZone(), clock.now()), size);
  function row(index: number) {
    const { dish, details } = meals.next().value;
    return {
      ...details,
      ...mealPhoto(samplePhotoId(dish, index), 'ready'),
      id: crypto.randomUUID(),
      wouldEatAgain: toFlag(details.wouldEatAgain),
      searchText: searchTextOf(details),
      createdAt: details.capturedAt,
      updatedAt: details.capturedAt,
    };
  }

  const total = Math.min(Math.floor(size), MAX_SAMPLE);
  await db.transaction().execute(async (trx) => {
    for (let done = 0; done < total; done += ROWS_PER_INSERT) {
      const length = Math.min(ROWS_PER_INSERT, total - done);
      await trx
        .insertInto('meals')
        .values(Array.from({ length }, (_, i) => row(done + i)))
        .execute();
    }
  });
}
