import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import { documents, IOS, phone } from './phone';

const connections = new Set();
const cursors = new Set();

export function closeDatabases() {
  cursors.forEach((cursor) => cursor.return());
  connections.forEach((connection) => connection.close());
  [cursors, connections].forEach((set) => set.clear());
}

class NativeDatabase {
  constructor(file) {
    this.connection = new Sqlite(file);
    connections.add(this.connection);
  }
  async initAsync() {}
  async closeAsync() {
    this.connection.close();
  }
  async prepareAsync(statement, sql) {
    // A killed app gets no more answers.
    if (!connections.has(this.connection)) await new Promise(() => {});
    statement.prepared = this.connection.prepare(sql);
  }
}

// iOS binds every number as a double, and Android a whole one as an integer.
const bound = (value) => (!IOS && Number.isInteger(value) ? BigInt(value) : value);

/** Follows SQLiteModule.swift and .kt: `run` takes one step, and `getAll` takes the rest. */
class NativeStatement {
  // As in SQLite, a step past the end runs the statement again.
  step() {
    if (!this.prepared.reader) return void this.prepared.run(this.parameters);
    if (!cursors.has(this.cursor)) {
      this.cursor = this.prepared.raw().iterate(this.parameters);
      cursors.add(this.cursor);
    }
    const { done, value } = this.cursor.next();
    if (done) cursors.delete(this.cursor);
    return value;
  }
  async runAsync(_database, parameters) {
    if (phone.databaseFull && !this.prepared.readonly) throw new Error('database or disk is full');
    this.parameters = Object.values(parameters).map(bound);
    return { firstRowValues: this.step() ?? [] };
  }
  async getAllAsync() {
    const rows = [];
    for (let row = this.step(); row; row = this.step()) rows.push(row);
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map((column) => column.name);
  }
  async finalizeAsync() {
    if (cursors.delete(this.cursor)) this.cursor.return();
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return documents('SQLite');
  },
  ensureDatabasePathExistsAsync: async (file) =>
    fs.mkdirSync(path.dirname(file), { recursive: true }),
};
