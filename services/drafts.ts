import type { QueryClient } from '@tanstack/query-core';
import debounce from 'debounce';
import { createStore } from 'zustand/vanilla';

import type { MealDetails } from '@/domain/meal-schema';

import { createChore } from './chore';
import type { Core } from './core';
import { mealKey } from './read-cache';

const AUTOSAVE_MS = 500;

type Edit = Partial<MealDetails>;
type Draft = { edit: Edit; failed: boolean };

/** Edits on their way to the diary. One that can't be saved stays here, and is tried again. */
export function createDrafts({ stores, presence }: Core, readCache: QueryClient) {
  const state = createStore<Record<string, Draft>>(() => ({}));

  function drop(id: string, isDone: (field: keyof Edit, value: unknown) => boolean) {
    const { [id]: draft, ...others } = state.getState();
    const rest = Object.entries(draft?.edit ?? {}).filter(
      ([field, value]) => !isDone(field as keyof Edit, value),
    );
    if (draft && rest.length > 0)
      state.setState({ [id]: { ...draft, edit: Object.fromEntries(rest) } });
    else state.setState(others, true);
  }

  function mark(id: string, failed: boolean) {
    const draft = state.getState()[id];
    if (draft) state.setState({ [id]: { ...draft, failed } });
  }

  const flush = createChore(async () => {
    for (const [id, { edit }] of Object.entries(state.getState())) {
      try {
        // Cached before the draft goes, so that the form never sees the old value in between.
        readCache.setQueryData(mealKey(id), await stores.meals.edit(id, edit));
        mark(id, false);
        drop(id, (field, value) => edit[field] === value);
      } catch {
        mark(id, true);
      }
    }
  });
  const flushWhenIdle = debounce(flush, AUTOSAVE_MS);
  presence.onBackground(flush);
  presence.onForeground(flush);

  return {
    state,

    stage(id: string, edit: Edit) {
      const draft = state.getState()[id];
      state.setState({ [id]: { failed: false, ...draft, edit: { ...draft?.edit, ...edit } } });
      void flushWhenIdle();
    },

    /** Leaves a field at its stored value. */
    withdraw: (id: string, withdrawn: keyof Edit) => drop(id, (field) => field === withdrawn),

    /** Saves at once. Rejects if this meal's edit could not be saved. */
    async save(id: string) {
      await flush();
      if (state.getState()[id]?.failed) throw new Error('The edit could not be saved');
    },
  };
}
