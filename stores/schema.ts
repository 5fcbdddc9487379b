import type { Generated, GeneratedAlways } from 'kysely';

import type { Account } from '@/domain/account';
import type { MealEntry, SyncState } from '@/domain/meal';
import type { Sort } from '@/domain/meal-query';
import type { MealVersion } from '@/domain/sync-merge';
import type { Tombstone } from '@/domain/wire';

type MealsTable = Omit<MealEntry, 'wouldEatAgain' | 'syncState'> &
  Record<`${Exclude<Sort, 'newest' | 'oldest'>}Rank`, GeneratedAlways<number>> & {
    wouldEatAgain: 0 | 1;
    syncState: GeneratedAlways<SyncState>;
    localDay: GeneratedAlways<string>;
    searchText: string;
    /** The automatic location write that the meal still accepts. A person's own choice ends it. */
    awaiting: 'fix' | 'name' | null;
    /** Counts this phone's writes, automatic ones too. Past `syncedRevision`, the meal is pending. */
    revision: Generated<number>;
    syncedRevision: Generated<number>;
    /** The last revision that came from the server or was sent to it, answered or not. */
    sharedRevision: Generated<number>;
    /** The server version that the meal builds on, or 0 if the server may not have it. */
    serverVersion: Generated<number>;
    syncFailure: 'send' | 'fetch' | null;
    /** JSON of the values that lost a clash between devices. */
    lostValues: string | null;
    /** This phone's own photo that lost a clash. Its files stay for as long as this names it. */
    lostPhotoId: string | null;
  };

export type Schema = {
  meals: MealsTable;
  /** Photos that no meal uses, whose files are still to be removed. Triggers keep it. */
  loosePhotos: { photoId: string };
  /** At most one row: the phone holds one account's meals, and a guest's. */
  account: Account & {
    checkpoint: string | null;
    /** How far this database has pulled. The stored cursor is never believed beyond it. */
    pulledVersion: Generated<number>;
  };
  /** Has a row from an account's removal until its files and caches are gone too. */
  erasures: { id: Generated<number> };
  /** Confirmed deletes, so that a server restored from a backup can't bring a meal back. */
  tombstones: Tombstone;
  /** JSON of the server's changes whose ID a guest meal holds, until that meal is gone. */
  heldBack: { id: string; change: string };
  /** The earlier versions of a pending meal that the server may hold. Triggers keep it. */
  sharedVersions: Omit<MealVersion, 'wouldEatAgain'> & { wouldEatAgain: 0 | 1 };
};
