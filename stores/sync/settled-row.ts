import type { Selectable } from 'kysely';

import { mealPhoto } from '@/domain/photo';
import { searchTextOf } from '@/domain/search';
import {
  isSameVersion,
  merge,
  missingFrom,
  VERSION_FIELDS,
  type MealVersion,
} from '@/domain/sync-merge';
import { PLACE_FIELDS } from '@/domain/sync-place';
import type { WireEntry } from '@/domain/wire';

import type { Schema } from '../schema';
import { fromVersion, toLostValues, toVersion } from './sync-rows';

export const SETTLED_COLUMNS = [
  ...VERSION_FIELDS,
  'ownerId',
  'deletedAt',
  'searchText',
  'photoId',
  'photoState',
  'photoLocalUri',
  'awaiting',
  'revision',
  'syncedRevision',
  'sharedRevision',
  'serverVersion',
  'syncFailure',
  'lostValues',
  'lostPhotoId',
] as const;

export type Row = Pick<Selectable<Schema['meals']>, (typeof SETTLED_COLUMNS)[number]>;

/** What the server holds of a meal. */
export type Held = { ownerId: string; serverVersion: number; entry: WireEntry };

const versionColumns = (version: MealVersion) => ({
  ...fromVersion(version),
  searchText: searchTextOf(version),
});

/** The phone that took the fix may never be back to name it. */
const awaitedBy = ({ locationSource, placeName }: MealVersion) =>
  locationSource === 'auto' && placeName === null ? 'name' : null;

/** A meal that is new to this phone. One that it knows to be deleted goes back as a delete. */
export function newRow({ entry, ...held }: Held, photoId: string, deletedAt: string | null): Row {
  return {
    ...versionColumns(entry),
    ...mealPhoto(photoId, 'remote'),
    ...held,
    deletedAt,
    awaiting: awaitedBy(entry),
    revision: 1,
    syncedRevision: deletedAt ? 0 : 1,
    sharedRevision: 1,
    syncFailure: null,
    lostValues: null,
    lostPhotoId: null,
  };
}

type Settled = {
  row: Row;
  /** Takes the place of the meal's rows in `sharedVersions`. Without it, they stay. */
  shared?: Schema['sharedVersions'][];
};

/** A meal merged with the server's. It stays pending for as long as the two differ. */
export function settledRow(
  local: Row,
  earlier: MealVersion[],
  { entry, ...held }: Held,
  newId: () => string,
): Settled {
  const mine = toVersion(local);
  const shared = local.sharedRevision === local.revision ? [...earlier, mine] : earlier;
  const outcome = merge(mine, entry, shared);
  if (!outcome) return { row: { ...local, ...held, syncedRevision: 0 } };

  const { merged, myPhotoLost } = outcome;
  const takesTheirPhoto = merged.photoRemoteKey !== mine.photoRemoteKey;
  const keepsMyPlace = PLACE_FIELDS.every((field) => merged[field] === mine[field]);
  const agreed = isSameVersion(merged, entry);
  const lost = missingFrom(merged, { ...toLostValues(local.lostValues), ...outcome.lost });
  const row: Row = {
    ...local,
    ...versionColumns(merged),
    ...(takesTheirPhoto && mealPhoto(newId(), 'remote')),
    ...(myPhotoLost && local.photoState === 'ready' && { lostPhotoId: local.photoId }),
    ...held,
    awaiting: keepsMyPlace ? local.awaiting : awaitedBy(merged),
    syncedRevision: agreed ? local.revision : 0,
    sharedRevision: agreed ? local.revision : 0,
    syncFailure: null,
    lostValues: lost && JSON.stringify(lost),
  };
  if (agreed) return { row, shared: [] };
  // A restored server may yet get one of the later versions back, from a phone that pulled it.
  const later = shared.filter(({ updatedAt }) => updatedAt >= entry.updatedAt);
  // Beside their old key, the photo just taken over would pass for this phone's own change.
  const { photoRemoteKey } = merged;
  const sent = takesTheirPhoto ? later.map((version) => ({ ...version, photoRemoteKey })) : later;
  return { row, shared: [entry, ...sent].map(fromVersion) };
}
