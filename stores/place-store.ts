import type { Coordinates } from '@/domain/meal';
import { searchTextOf } from '@/domain/search';

import type { Database } from './database';
import type { DiaryEvents } from './diary-events';
import { findMeal, liveMeals, nextRevision, updateLiveMeal } from './meal-rows';

/**
 * The location writes that the app makes unasked. Each lands only if the meal is still waiting
 * for it, and leaves `updatedAt` alone, so that it never beats a person's edit.
 */
export function createPlaceStore(db: Database, events: DiaryEvents) {
  return {
    async applyFix(id: string, { lat, lng }: Coordinates) {
      await updateLiveMeal(db, id)
        .where('awaiting', '=', 'fix')
        .set({ lat, lng, locationSource: 'auto', awaiting: 'name', revision: nextRevision() })
        .execute();
      events.written();
    },

    nextUnnamed: () =>
      liveMeals(db)
        .select(['id', 'lat', 'lng'])
        .where('awaiting', '=', 'name')
        .orderBy('capturedAt', 'desc')
        .limit(1)
        .$narrowType<Coordinates>()
        .executeTakeFirst(),

    async applyName({ id, lat, lng }: Coordinates & { id: string }, placeName: string | null) {
      await db.transaction().execute(async (trx) => {
        const meal = await findMeal(trx, id);
        if (meal?.lat !== lat || meal.lng !== lng) return;
        const searchText = searchTextOf({ ...meal, placeName });
        const named = placeName !== null && { placeName, searchText, revision: nextRevision() };
        await updateLiveMeal(trx, id)
          .where('awaiting', '=', 'name')
          .set({ ...named, awaiting: null })
          .execute();
      });
      events.written();
    },
  };
}
