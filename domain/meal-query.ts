import type { MealType } from './meal';

export const SORTS = [
  'newest',
  'oldest',
  'caloriesHigh',
  'caloriesLow',
  'ratingHigh',
  'ratingLow',
] as const;
export type Sort = (typeof SORTS)[number];

export type MealFilter = { search: string; mealTypes: readonly MealType[]; wouldEatAgain: boolean };

export const NO_FILTER: MealFilter = { search: '', mealTypes: [], wouldEatAgain: false };

/** Whether the user has narrowed the list beyond the filter that the screen starts with. */
export const isNarrowed = (filter: MealFilter, preset: MealFilter) =>
  filter.search.trim() !== '' ||
  filter.mealTypes.length > 0 ||
  filter.wouldEatAgain !== preset.wouldEatAgain;
