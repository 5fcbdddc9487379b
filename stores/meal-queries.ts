import { sql, type SqlBool } from 'kysely';

import type { MealEntry } from '@/domain/meal';
import type { MealFilter, Sort } from '@/domain/meal-query';
import { MAX_SEARCH_LENGTH, searchTerms, type SearchTerm } from '@/domain/search';

import type { Database } from './database';
import { ENTRY_COLUMNS, toEntry, type liveMeals } from './meal-rows';
import type { Schema } from './schema';

/** The sort key of a page's last row. */
export type PageCursor = [rank: string | number, capturedAt: string, id: string];
export type MealPage = { entries: MealEntry[]; next: PageCursor | null };

function matches({ literal, globs }: SearchTerm) {
  const contains = sql<SqlBool>`instr(searchText, ${literal}) > 0`;
  if (globs.length === 0) return contains;
  const endings = globs.map((glob) => sql`searchText glob ${glob}`);
  return sql<SqlBool>`${contains} and (${sql.join(endings, sql` or `)})`;
}

function filtered(db: Database, { search, mealTypes, wouldEatAgain }: MealFilter) {
  if (search.length > MAX_SEARCH_LENGTH) throw new RangeError('The search is too long');
  const terms = searchTerms(search);
  // A search reads every row, and the table's own order is the quickest way through them.
  const table = sql<Schema['meals']>`(select * from meals not indexed)`.as('meals');
  let query = (
    db.selectFrom(terms.length > 0 ? table : 'meals') as ReturnType<typeof liveMeals>
  ).where('deletedAt', 'is', null);
  for (const term of terms) query = query.where(matches(term));
  if (mealTypes.length > 0) query = query.where('mealType', 'in', mealTypes);
  return wouldEatAgain ? query.where('wouldEatAgain', '=', 1) : query;
}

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
      const rank = sort === 'newest' || sort === 'oldest' ? 'localDay' : (`${sort}Rank` as const);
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
  };
}

export type MealQueries = ReturnType<typeof createMealQueries>;
