import closeWithGrace from 'close-with-grace';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ensureDatabase } from './databases';
import { startDevBackend } from './start';
import type { StoreChoice } from './storage';

const PROJECT = path.resolve(__dirname, '../..');

async function chooseStore(): Promise<StoreChoice> {
  try {
    const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('bapsnap_dev')).url;
    return { databaseUrl, photoDir: path.join(PROJECT, 'dev/data/photos') };
  } catch {
    console.log('No DATABASE_URL and no usable local PostgreSQL: synced meals are kept in memory.');
    return 'memory';
  }
}

function findBoundaryFile(): string | undefined {
  const folder = path.resolve(PROJECT, '../shared/geo');
  const files = existsSync(folder) ? readdirSync(folder).sort() : [];
  const newest = files.findLast((file) => file.endsWith('.parquet'));
  return newest && path.join(folder, newest);
}

async function main() {
  const backend = await startDevBackend({
    port: Number(process.env.API_PORT || 8787),
    store: await chooseStore(),
    boundaryFile: process.env.BOUNDARY_FILE || findBoundaryFile(),
    log: { level: 'warn' },
  });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await backend.close();
  });
  console.log(`The dev backend is at ${backend.url}`);
}

main().catch((error: Error) => {
  console.error(`The dev backend did not start: ${error.message}`);
  process.exit(1);
});
