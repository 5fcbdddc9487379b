import { sql, type SqlBool } from 'kysely';

import type { LngLat } from '@/domain/bounds';
import type { MealEntry } from '@/domain/meal';
import { isByDate, type MealFilter, type Sort } from '@/domain/meal-query';
import { isSearchTooLong, searchTerms, type SearchTerm } from '@/domain/search';

import type { Database } from './database';
import { ENTRY_COLUMNS, toEntry, liveMeals } from './meal-rows';
import type { Schema } from './schema';

/** The sort key of a page's last row. */
export type PageCursor = [rank: string | number, capturedAt: string, id: string];
type MealPage = { entries: MealEntry[]; next: PageCursor | null };

function matches({ literal, globs }: SearchTerm) {
  const contains = sql<SqlBool>`instr(searchText, ${literal}) > 0`;
  if (globs.length === 0) return contains;
  const endings = globs.map((glob) => sql`searchText glob ${glob}`);
  return sql<SqlBool>`${contains} and (${sql.join(endings, sql` or `)})`;
}

function filtered(db: Database, { search, mealTypes, wouldEatAgain, place }: MealFilter) {
  if (isSearchTooLong(search)) return liveMeals(db).where(sql<SqlBool>`false`);
  const terms = searchTerms(search);
  // A search reads every row, and the table's own order is the quickest way through them.
  const table = sql<Schema['meals']>`(select * from meals not indexed)`.as('meals');
  let query = (
    db.selectFrom(terms.length > 0 ? table : 'meals') as ReturnType<typeof liveMeals>
  ).where('deletedAt', 'is', null);
  for (const term of terms) query = query.where(matches(term));
  if (mealTypes.length > 0) query = query.where('mealType', 'in', mealTypes);
  if (place) query = query.where('lat', 'is not', null).where('lng', 'is not', null);
  if (place && place !== 'any') {
    const { west, south, east, north } = place;
    query = query.where((eb) => eb.between('lat', south, north).and(eb.between('lng', west, east)));
  }
  return wouldEatAgain ? query.where('wouldEatAgain', '=', 1) : query;
}

// SQLite prints integers several times faster than decimals.
const millionths = (column: string) => sql`cast(round(${sql.ref(column)} * 1e6) as integer)`;

/** Search, filter, sort and paging, all done by SQLite. */
export function createMealQueries(db: Database) {
  return {
    async page(
      filter: MealFilter,
      sort: Sort,
      size: number,
      after: PageCursor | null = null,
    ): Promise<MealPage> {
      // Each rank column puts missing values last when read from high to low.
      const rank = isByDate(sort) ? 'localDay' : (`${sort}Rank` as const);
      const direction = sort === 'oldest' ? 'asc' : 'desc';
      let query = filtered(db, filter)
        .select([...ENTRY_COLUMNS, sql.ref<string | number>(rank).as('rank')])
        .orderBy(rank, direction)
        .orderBy('capturedAt', direction)
        .orderBy('id', direction)
        .limit(size);
      if (after) {
        const key = sql`(${sql.ref(rank)}, capturedAt, id)`;
        query = query.where(key, direction === 'asc' ? '>' : '<', sql`(${sql.join(after)})`);
      }
      const rows = await query.execute();
      const last = rows[size - 1];
      return {
        entries: rows.map(({ rank: _rank, ...row }) => toEntry(row)),
        next: last ? [last.rank, last.capturedAt, last.id] : null,
      };
    },

    /** The last one added, whenever it was eaten. */
    async latest(filter: MealFilter): Promise<MealEntry | null> {
      const newest = filtered(db, filter).select(ENTRY_COLUMNS).orderBy('createdAt', 'desc');
      const row = await newest.limit(1).executeTakeFirst();
      return row ? toEntry(row) : null;
    },

    /** Where each matching meal was. One JSON value crosses the bridge far faster than rows do. */
    async places(filter: MealFilter): Promise<LngLat[]> {
      const { json } = await filtered(db, { ...filter, place: 'any' })
        .select(
          sql<string>`json_group_array(json_array(${millionths('lng')}, ${millionths('lat')}))`.as(
            'json',
          ),
        )
        .executeTakeFirstOrThrow();
      return (JSON.parse(json) as LngLat[]).map(([lng, lat]) => [lng / 1e6, lat / 1e6]);
    },
  };
}
