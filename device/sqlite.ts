import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

export type SqlConnection = {
  /** Runs one statement and gives its rows. Calls must not overlap. */
  query<Row>(sql: string, parameters: readonly unknown[]): Promise<Row[]>;
  close(): Promise<void>;
};

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('diary.db');
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => database.closeAsync(),
  };
}
