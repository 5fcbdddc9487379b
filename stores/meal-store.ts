import { sql, type Updateable } from 'kysely';

import type { Device } from '@/device/device';
import { wallClock, type Moment } from '@/domain/local-time';
import {
  GUEST_LIMIT,
  mealTypeAt,
  stampAfter,
  type Coordinates,
  type MealEntry,
  type MealPhoto,
} from '@/domain/meal';
import type { MealDetails } from '@/domain/meal-schema';
import { mealPhoto } from '@/domain/photo';
import { searchTextOf } from '@/domain/search';

import type { Database } from './database';
import type { DiaryEvents } from './diary-events';
import {
  ENTRY_COLUMNS,
  findMeal,
  liveMeals,
  nextRevision,
  toEntry,
  toFlag,
  updateLiveMeal,
} from './meal-rows';
import type { Schema } from './schema';

type NewMeal = {
  photo: MealPhoto;
  moment: Moment;
  /** The photo's own place, or `here` if a fix from this phone may follow. */
  place: Coordinates | 'here' | null;
};

type Columns = Updateable<Schema['meals']>;
type Change = (entry: MealEntry, trx: Database) => Columns | null | Promise<Columns | null>;

const guestMeals = (db: Database) => liveMeals(db).where('ownerId', 'is', null);

/** Stops counting at the limit, so that the save costs the same in any diary. */
const guestPlacesLeft = (db: Database) =>
  sql<number>`${GUEST_LIMIT} - (select count(*) from ${guestMeals(db).select('ownerId').limit(GUEST_LIMIT)})`;

const signedInUser = (db: Database) => db.selectFrom('account').select('userId');

function placeColumns(place: NewMeal['place']): Columns {
  if (place === 'here') return { awaiting: 'fix' };
  return place ? { ...place, locationSource: 'auto', awaiting: 'name' } : {};
}

/** The columns that an edit really changes, or null if it changes nothing. */
function editedColumns(entry: MealEntry, edit: Partial<MealDetails>): Columns | null {
  const differing = Object.entries(edit).filter(
    ([key, value]) => entry[key as keyof MealDetails] !== value,
  );
  if (differing.length === 0) return null;

  const { wouldEatAgain, ...changes }: Partial<MealDetails> = Object.fromEntries(differing);
  const edited = { ...entry, ...changes };
  const columns: Columns = { ...changes, searchText: searchTextOf(edited) };
  if (wouldEatAgain !== undefined) columns.wouldEatAgain = toFlag(wouldEatAgain);
  if ('lat' in changes || 'lng' in changes) {
    columns.awaiting = edited.lat !== null && edited.placeName === null ? 'name' : null;
  } else if ('placeName' in changes) {
    columns.awaiting = null;
    // So that sync can tell a typed name from one that the app looked up.
    if (entry.locationSource === 'auto') columns.locationSource = 'manual';
  }
  return columns;
}

/** What a person does to the diary: adding, editing and deleting meals. */
export function createMealStore(
  db: Database,
  events: DiaryEvents,
  { clock, newId }: Pick<Device, 'clock' | 'newId'>,
) {
  /** Stamps and writes a change. Gives the meal as it now stands, or null if it is gone. */
  async function change(id: string, columnsFor: Change) {
    const { entry, written } = await db.transaction().execute(async (trx) => {
      const before = await findMeal(trx, id);
      const columns = before && (await columnsFor(before, trx));
      if (!columns) return { entry: before, written: false };
      const updatedAt = stampAfter(before.updatedAt, clock.now());
      const row = await updateLiveMeal(trx, id)
        .set({ ...columns, updatedAt, revision: nextRevision() })
        .returning(ENTRY_COLUMNS)
        .executeTakeFirstOrThrow();
      return { entry: toEntry(row), written: true };
    });
    if (written) events.written();
    return entry;
  }

  return {
    find: (id: string) => findMeal(db, id),

    async guestCount(): Promise<number> {
      const query = guestMeals(db).select((eb) => eb.fn.countAll<number>().as('count'));
      return (await query.executeTakeFirstOrThrow()).count;
    },

    async placesLeft(): Promise<number> {
      const { userId, places } = await db
        .selectNoFrom([signedInUser(db).as('userId'), guestPlacesLeft(db).as('places')])
        .executeTakeFirstOrThrow();
      return userId === null ? places : Infinity;
    },

    /** Null if a guest's diary is full. One statement checks and adds, so nothing can race it. */
    async add({ photo, moment, place }: NewMeal): Promise<MealEntry | null> {
      const now = new Date(clock.now()).toISOString();
      const values = {
        ...photo,
        ...moment,
        ...placeColumns(place),
        id: newId(),
        ownerId: signedInUser(db),
        mealType: mealTypeAt(wallClock(moment).getUTCHours()),
        wouldEatAgain: toFlag(false),
        searchText: '',
        createdAt: now,
        updatedAt: now,
      };
      const row = await db
        .insertInto('meals')
        .columns(Object.keys(values) as (keyof typeof values)[])
        .expression(
          sql`select ${sql.join(Object.values(values))}
              where exists ${signedInUser(db)} or ${guestPlacesLeft(db)} > 0`,
        )
        .returning(ENTRY_COLUMNS)
        .executeTakeFirst();
      if (!row) return null;
      events.written();
      return toEntry(row);
    },

    edit: (id: string, edit: Partial<MealDetails>) =>
      change(id, (entry) => editedColumns(entry, edit)),

    replacePhoto: (id: string, photo: MealPhoto) =>
      change(id, () => ({ ...photo, photoRemoteKey: null })),

    /** Puts back the photo that lost a clash, if the meal still keeps one. */
    restorePhoto: (id: string) =>
      change(id, async (_entry, trx) => {
        const meal = liveMeals(trx).select('lostPhotoId').where('id', '=', id);
        const { lostPhotoId } = await meal.executeTakeFirstOrThrow();
        if (!lostPhotoId) return null;
        return { ...mealPhoto(lostPhotoId, 'ready'), photoRemoteKey: null, lostPhotoId: null };
      }),

    /** A guest's meal goes at once. An account's stays, hidden, until the server has heard. */
    async remove(id: string): Promise<void> {
      const erase = db.deleteFrom('meals').where('id', '=', id).where('ownerId', 'is', null);
      if (await erase.returning('id').executeTakeFirst()) events.changed();
      else await change(id, () => ({ deletedAt: new Date(clock.now()).toISOString() }));
    },
  };
}

export type MealStore = ReturnType<typeof createMealStore>;
