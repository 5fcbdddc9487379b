import { spawn } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Location } from '@/dev/backend/storage';

import { writeBoundaryFile } from './boundary-file';

const PROJECT = path.resolve(__dirname, '../..');

/** A complete set of settings, with the files that they name written into the folder. */
export function productionSettings(folder: string, location: Location): Record<string, string> {
  const keyFile = path.join(folder, 'apple.p8');
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return {
    DATABASE_URL: location.databaseUrl,
    PHOTO_DIR: location.photoDir,
    BOUNDARY_FILE: writeBoundaryFile(folder),
    PUBLIC_URL: 'https://api.example.test/',
    GRANT_SECRET: 'thirty-two characters or so, at least',
    GOOGLE_CLIENT_ID: 'google-client',
    GOOGLE_CLIENT_SECRET: 'google-secret',
    APPLE_SERVICES_ID: 'apple-client',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE: keyFile,
    API_PORT: '0',
  };
}

/** Runs the production entry in the folder, with these settings in its `.env` and no others. */
export function runProduction(folder: string, settings: Record<string, string>) {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path.join(folder, '.env'), lines.join(''));
  const child = spawn(
    process.execPath,
    ['--import', pathToFileURL(require.resolve('tsx')).href, path.join(PROJECT, 'backend/main.ts')],
    {
      cwd: folder,
      env: { NODE_ENV: 'production', TSX_TSCONFIG_PATH: path.join(PROJECT, 'tsconfig.json') },
    },
  );

  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, errors }));
  const address = new Promise<string>((resolve) =>
    child.stdout.on('data', function findAddress(text) {
      const url = /listening at (http:[^"]+)/.exec(String(text))?.[1];
      if (!url) return;
      child.stdout.off('data', findAddress).resume();
      resolve(url);
    }),
  );

  return {
    pid: child.pid,
    ended,
    listening: () => Promise.race([address, ended.then(() => Promise.reject(new Error(errors)))]),
    stop() {
      child.kill('SIGTERM');
      return ended;
    },
  };
}
