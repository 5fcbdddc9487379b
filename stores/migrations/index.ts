import { sql, type Migration } from 'kysely';

import { diary } from './001-diary';

const running = (statements: string[]): Migration => ({
  async up(db) {
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});

/** A released migration never changes; add another. */
export const migrations = { '001-diary': running(diary) };
