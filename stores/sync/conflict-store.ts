import type { LostValues } from '@/domain/sync-merge';

import type { Database } from '../database';
import type { DiaryEvents } from '../diary-events';
import { liveMeals, updateLiveMeal } from '../meal-rows';
import type { MealStore } from '../meal-store';
import { toLostValues } from './sync-rows';

const NOTHING_LOST = { lostValues: null, lostPhotoId: null };

/** The values and the photo that lost a clash, which only the phone that found the clash keeps. */
export function createConflictStore(db: Database, events: DiaryEvents, meals: MealStore) {
  async function stored(id: string) {
    const meal = liveMeals(db).select(['lostValues', 'lostPhotoId']).where('id', '=', id);
    return (await meal.executeTakeFirst()) ?? NOTHING_LOST;
  }

  return {
    async find(id: string): Promise<(LostValues & { photo?: true }) | null> {
      const { lostValues, lostPhotoId } = await stored(id);
      const values = toLostValues(lostValues);
      return lostPhotoId ? { photo: true, ...values } : values;
    },

    /** Puts the values back as a new edit. Those of a clash that comes meanwhile are kept. */
    async restore(id: string) {
      const { lostValues, lostPhotoId } = await stored(id);
      if (lostPhotoId) await meals.restorePhoto(id);
      const values = toLostValues(lostValues);
      if (!values) return;
      await meals.edit(id, values);
      await updateLiveMeal(db, id)
        .where('lostValues', '=', lostValues)
        .set({ lostValues: null })
        .execute();
      events.changed();
    },

    async dismiss(id: string) {
      await updateLiveMeal(db, id).set(NOTHING_LOST).execute();
      events.changed();
    },
  };
}
