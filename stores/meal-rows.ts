import { sql, type Selectable } from 'kysely';

import type { MealEntry } from '@/domain/meal';

import type { Database } from './database';
import type { Schema } from './schema';

export const ENTRY_COLUMNS = [
  'id',
  'ownerId',
  'photoId',
  'photoState',
  'photoLocalUri',
  'photoRemoteKey',
  'capturedAt',
  'utcOffsetMin',
  'mealType',
  'title',
  'note',
  'rating',
  'wouldEatAgain',
  'calories',
  'proteinG',
  'carbsG',
  'fatG',
  'fiberG',
  'sugarG',
  'sodiumMg',
  'lat',
  'lng',
  'placeName',
  'locationSource',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'syncState',
] as const;

type EntryRow = Pick<Selectable<Schema['meals']>, (typeof ENTRY_COLUMNS)[number]>;

/** SQLite has no booleans. */
export const toFlag = (value: boolean): 0 | 1 => (value ? 1 : 0);

export const withBooleans = <Row extends { wouldEatAgain: 0 | 1 }>(
  row: Row,
): Omit<Row, 'wouldEatAgain'> & { wouldEatAgain: boolean } => ({
  ...row,
  wouldEatAgain: row.wouldEatAgain === 1,
});

export const toEntry: (row: EntryRow) => MealEntry = withBooleans;

export const liveMeals = (db: Database) => db.selectFrom('meals').where('deletedAt', 'is', null);

export const updateLiveMeal = (db: Database, id: string) =>
  db.updateTable('meals').where('id', '=', id).where('deletedAt', 'is', null);

export const nextRevision = () => sql<number>`revision + 1`;

export async function findMeal(db: Database, id: string): Promise<MealEntry | null> {
  const row = await liveMeals(db).select(ENTRY_COLUMNS).where('id', '=', id).executeTakeFirst();
  return row ? toEntry(row) : null;
}
