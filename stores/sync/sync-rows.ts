import { sql, type SqlBool } from 'kysely';

import { VERSION_FIELDS, type LostValues, type MealVersion } from '@/domain/sync-merge';

import { toFlag, withBooleans } from '../meal-rows';
import type { Schema } from '../schema';

// Each spells out its partial index's condition, which is how SQLite knows that it may use it.
export const isPending = sql<SqlBool>`ownerId is not null and revision > syncedRevision`;
export const lacksPhoto = sql<SqlBool>`deletedAt is null and photoState = 'remote'`;

type VersionRow = Schema['sharedVersions'];

export const toVersion: (row: VersionRow) => MealVersion = withBooleans;

export function fromVersion(version: MealVersion): VersionRow {
  const fields = Object.fromEntries(VERSION_FIELDS.map((field) => [field, version[field]]));
  return { ...(fields as MealVersion), wouldEatAgain: toFlag(version.wouldEatAgain) };
}

export const toLostValues = (json: string | null): LostValues | null => JSON.parse(json ?? 'null');
