import type { Generated, GeneratedAlways } from 'kysely';

import type { Account } from '@/domain/account';
import type { MealEntry, SyncState } from '@/domain/meal';
import type { Sort } from '@/domain/meal-query';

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
    /** JSON of the values that lost a clash between devices. */
    lostValues: string | null;
  };

export type Schema = {
  meals: MealsTable;
  /** Photos that no meal uses, whose files are still to be removed. Triggers keep it. */
  loosePhotos: { photoId: string };
  /** At most one row: the phone holds one account's meals, and a guest's. */
  account: Account;
};
