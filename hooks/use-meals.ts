import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { NO_FILTER, type MealFilter, type Sort } from '@/domain/meal-query';
import { mealKey } from '@/services/read-cache';
import type { PageCursor } from '@/stores/meal-queries';

const PAGE_SIZE = 40;

export function useMealPages(filter: MealFilter, sort: Sort) {
  const { queries } = useServices().stores;
  return useInfiniteQuery({
    queryKey: ['pages', filter, sort],
    queryFn: async ({ pageParam }) => ({
      filter,
      sort,
      ...(await queries.page(filter, sort, PAGE_SIZE, pageParam)),
    }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    // A list that is out of sight catches up on return, and costs the shutter nothing.
    enabled: useIsFocused(),
  });
}

/** Undefined while it loads, and null if there is none. */
export function useLatestMeal(filter = NO_FILTER) {
  const { queries } = useServices().stores;
  return useQuery({
    queryKey: ['latest', filter],
    queryFn: () => queries.latest(filter),
  }).data;
}

/** A meal with its unsaved edits. Read together, so that an edit never blinks out as it is saved. */
export function useMeal(id: string) {
  const { drafts, stores } = useServices();
  const edit = useStore(drafts.state, (all) => all[id]?.edit);
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: mealKey(id),
    queryFn: () => stores.meals.find(id),
    // Not kept, so that a form never opens on stale values.
    gcTime: 0,
  });
  return { entry: data && { ...data, ...edit }, isPending, isError, refetch };
}

export function useGuestCount() {
  const { meals } = useServices().stores;
  return useQuery({ queryKey: ['guestCount'], queryFn: () => meals.guestCount() }).data;
}
