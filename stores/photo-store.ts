import type { PhotoState } from '@/domain/meal';
import { mealPhoto } from '@/domain/photo';

import type { Database } from './database';
import type { DiaryEvents } from './diary-events';
import { liveMeals, updateLiveMeal } from './meal-rows';

/** A meal's photo, as it was when some work on it began. */
export type PhotoRef = { id: string; photoId: string };

/** The database's record of which photo files should exist. */
export function createPhotoStore(db: Database, events: DiaryEvents) {
  return {
    /** Meals that still show the camera's own file, newest first. */
    originals: () =>
      liveMeals(db)
        .select(['id', 'photoId', 'photoLocalUri'])
        .where('photoState', '=', 'original')
        .orderBy('capturedAt', 'desc')
        .execute(),

    /** Null once the meal is deleted or its photo replaced. */
    async stateOf({ id, photoId }: PhotoRef): Promise<PhotoState | null> {
      const meal = liveMeals(db).where('id', '=', id).where('photoId', '=', photoId);
      return (await meal.select('photoState').executeTakeFirst())?.photoState ?? null;
    },

    async markReady({ id, photoId }: PhotoRef) {
      const meal = await updateLiveMeal(db, id)
        .where('photoId', '=', photoId)
        .set({ ...mealPhoto(photoId, 'ready'), syncFailure: null })
        .returning('photoRemoteKey')
        .executeTakeFirst();
      if (meal?.photoRemoteKey === null) events.written();
      else events.changed();
    },

    /** Tells only the first time, since each change has the darkroom try the photo again. */
    async markUnreadable({ id, photoId }: PhotoRef) {
      const marked = await updateLiveMeal(db, id)
        .where('photoId', '=', photoId)
        .where('ownerId', 'is not', null)
        .where('syncFailure', 'is', null)
        .set({ syncFailure: 'send' })
        .returning('id')
        .executeTakeFirst();
      if (marked) events.changed();
    },

    /** Called before files are written for a meal that isn't there yet, so a kill strands none. */
    async markLoose(photoId: string) {
      await db.insertInto('loosePhotos').values({ photoId }).execute();
    },

    async loose(limit: number): Promise<string[]> {
      const rows = await db.selectFrom('loosePhotos').select('photoId').limit(limit).execute();
      return rows.map((row) => row.photoId);
    },

    async forget(photoIds: string[]) {
      await db.deleteFrom('loosePhotos').where('photoId', 'in', photoIds).execute();
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;
