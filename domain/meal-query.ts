import type { Bounds } from './bounds';
import { localDay } from './local-time';
import { MEAL_TYPES, type MealEntry, type MealType } from './meal';

export const SORTS = [
  'newest',
  'oldest',
  'caloriesHigh',
  'caloriesLow',
  'ratingHigh',
  'ratingLow',
] as const;
export type Sort = (typeof SORTS)[number];

export const isByDate = (sort: Sort) => sort === 'newest' || sort === 'oldest';

export type MealFilter = {
  search: string;
  mealTypes: readonly MealType[];
  wouldEatAgain: boolean;
  /** Only meals that have a place: any at all, or one inside these bounds. */
  place?: 'any' | Bounds;
};

export const NO_FILTER: MealFilter = { search: '', mealTypes: [], wouldEatAgain: false };
export const GO_TO_FILTER: MealFilter = { ...NO_FILTER, wouldEatAgain: true };
export const LOCATED_FILTER: MealFilter = { ...NO_FILTER, place: 'any' };

export const togglingMealType = (filter: MealFilter, toggled: MealType): MealFilter => ({
  ...filter,
  mealTypes: MEAL_TYPES.filter((type) => filter.mealTypes.includes(type) !== (type === toggled)),
});

/** Whether the user has narrowed the list beyond the filter that the screen starts with. */
export const isNarrowed = (filter: MealFilter, preset: MealFilter) =>
  filter.search.trim() !== '' ||
  filter.mealTypes.length > 0 ||
  filter.wouldEatAgain !== preset.wouldEatAgain;

/** Puts each day's date before its meals. They must be in date order already. */
export function withDays(entries: readonly MealEntry[]): (string | MealEntry)[] {
  const days = entries.map(localDay);
  return entries.flatMap((entry, i) =>
    days[i] === days[i - 1] ? entry : [localDay(entry), entry],
  );
}
