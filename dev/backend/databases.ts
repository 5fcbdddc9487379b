import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

class NoPostgres extends Error {
  constructor(reason: string) {
    super(
      `PostgreSQL can't be used (${reason}). Set DATABASE_URL to a server where you may create ` +
        'databases, such as postgres://user:password@127.0.0.1:5432/postgres.',
    );
  }
}

async function run(url: string, statement: string, values: string[] = []) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string) {
  // Linux packages and containers make a `postgres` role; on a Mac it is named after the user.
  const servers = process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : ['postgres', userInfo().username].map(
        (role) => `postgres://${encodeURIComponent(role)}@127.0.0.1:5432/postgres`,
      );

  const reasons = new Set<string>();
  for (const server of servers) {
    try {
      const { rowCount } = await run(server, 'select from pg_database where datname = $1', [name]);
      if (!rowCount) await run(server, `create database ${escapeIdentifier(name)}`);
      const url = new URL(server);
      url.pathname = name;
      return {
        url: url.href,
        async drop() {
          await run(server, `drop database ${escapeIdentifier(name)} with (force)`);
        },
      };
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      reasons.add(message || String(code));
    }
  }
  throw new NoPostgres([...reasons].join('; '));
}

export const createThrowawayDatabase = () =>
  ensureDatabase(`bapsnap_test_${randomBytes(6).toString('hex')}`);
