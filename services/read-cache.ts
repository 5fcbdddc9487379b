import { QueryClient } from '@tanstack/query-core';

import type { DiaryEvents } from '@/stores/diary-events';

import { createChore } from './chore';

export const mealKey = (id: string) => ['meal', id];

/** The `meta` of a query that a change to the diary leaves alone. */
export const NOT_FROM_THE_DIARY = {};

/** What screens have read from the diary. It is fresh until the diary changes. */
export function createReadCache(events: DiaryEvents) {
  const client = new QueryClient({
    defaultOptions: {
      // These are local, and would otherwise pause offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  events.on(
    'changed',
    createChore(() =>
      client.invalidateQueries({ predicate: (query) => query.meta !== NOT_FROM_THE_DIARY }),
    ),
  );
  return client;
}
