import type { LostValues } from '@/domain/sync-merge';

import type { Database } from '../database';
import type { DiaryEvents } from '../diary-events';
import { liveMeals, updateLiveMeal } from '../meal-rows';
import type { MealStore } from '../meal-store';
import { toLostValues } from './sync-rows';

/** The values that lost a clash, which only the phone that found the clash keeps. */
export function createConflictStore(db: Database, events: DiaryEvents, meals: MealStore) {
  async function stored(id: string) {
    const meal = liveMeals(db).select('lostValues').where('id', '=', id);
    return (await meal.executeTakeFirst())?.lostValues ?? null;
  }

  const forget = (id: string) => updateLiveMeal(db, id).set({ lostValues: null });

  return {
    find: async (id: string): Promise<LostValues | null> => toLostValues(await stored(id)),

    /** Puts the values back as a new edit. Those of a clash that comes meanwhile are kept. */
    async restore(id: string) {
      const json = await stored(id);
      const values = toLostValues(json);
      if (!values) return;
      await meals.edit(id, values);
      await forget(id).where('lostValues', '=', json).execute();
      events.changed();
    },

    async dismiss(id: string) {
      await forget(id).execute();
      events.changed();
    },
  };
}
