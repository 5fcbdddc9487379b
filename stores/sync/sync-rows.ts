import { sql, type SqlBool } from 'kysely';

import type { LostValues, MealVersion } from '@/domain/sync-merge';

import type { Schema } from '../schema';

// Each spells out its partial index's condition, which is how SQLite knows that it may use it.
export const isPending = sql<SqlBool>`ownerId is not null and revision > syncedRevision`;
export const lacksPhoto = sql<SqlBool>`deletedAt is null and photoState = 'remote'`;

export const toVersion = (row: Omit<Schema['sharedVersions'], 'revision'>): MealVersion => ({
  ...row,
  wouldEatAgain: row.wouldEatAgain === 1,
});

export const toLostValues = (json: string | null): LostValues | null => JSON.parse(json ?? 'null');
