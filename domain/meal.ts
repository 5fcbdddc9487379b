import type { MealDetails } from './meal-schema';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack', 'dessert', 'drink'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const GUEST_LIMIT = 50;
export const TITLE_MAX_LENGTH = 80;
export const NOTE_MAX_LENGTH = 2000;
export const PLACE_NAME_MAX_LENGTH = 120;
export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = RATINGS.length;

export const NUTRIENTS = {
  calories: { unit: 'kcal', max: 10_000, whole: true },
  proteinG: { unit: 'g', max: 1000, whole: false },
  carbsG: { unit: 'g', max: 1000, whole: false },
  fatG: { unit: 'g', max: 1000, whole: false },
  fiberG: { unit: 'g', max: 1000, whole: false },
  sugarG: { unit: 'g', max: 1000, whole: false },
  sodiumMg: { unit: 'mg', max: 50_000, whole: true },
} as const;
export type Nutrient = keyof typeof NUTRIENTS;

export type Coordinates = { lat: number; lng: number };

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/**
 * `original`: the camera's own file, still to be resized. `ready`: the 1600 px photo and its
 * thumbnail. `remote`: another device's photo, still to be fetched.
 */
export type PhotoState = 'original' | 'ready' | 'remote';

export type MealPhoto = {
  /** Names the photo's files. A replacement gets a new one, so no cache shows the old picture. */
  photoId: string;
  photoState: PhotoState;
  /** Relative to the app's storage, because iOS moves that folder on update. */
  photoLocalUri: string;
};

export type MealEntry = MealDetails &
  MealPhoto & {
    id: string;
    ownerId: string | null;
    photoRemoteKey: string | null;
    createdAt: string;
    updatedAt: string;
    deletedAt: string | null;
    syncState: SyncState;
  };

export function mealTypeAt(localHour: number): MealType {
  if (localHour >= 5 && localHour < 11) return 'breakfast';
  if (localHour >= 11 && localHour < 16) return 'lunch';
  if (localHour >= 16 && localHour < 22) return 'dinner';
  return 'snack';
}

/** An edit is stamped later than the version it was made on, so a fast clock can't win for ever. */
export function stampAfter(previous: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previous) + 1)).toISOString();
}
