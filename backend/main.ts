import closeWithGrace from 'close-with-grace';
import { existsSync } from 'node:fs';

import { openPhotoFolder } from '@/backend/db/photo-files';
import { openPostgresStore } from '@/backend/db/postgres-store';
import { api } from '@/backend/routes';
import { appleProvider } from '@/backend/services/identity/apple';
import { googleProvider } from '@/backend/services/identity/google';
import { loadPlaceNamer } from '@/backend/services/places';

import { createServer } from './server';
import { readSettings } from './settings';

const SHUTDOWN_GRACE_MS = 20_000;

const blame = (setting: string) => (error: NodeJS.ErrnoException) => {
  throw new Error(`${setting} can't be used: ${error.message || error.code}`);
};

async function main() {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = readSettings(process.env);
  const app = createServer({
    log: { level: settings.LOG_LEVEL },
    trustProxy: settings.TRUST_PROXY,
  });

  const photos = await openPhotoFolder(settings.PHOTO_DIR).catch(blame('PHOTO_DIR'));
  const store = await openPostgresStore(settings.DATABASE_URL, (err) =>
    app.log.warn({ err }, 'A database connection was lost'),
  ).catch(blame('DATABASE_URL'));
  const namePlace = await loadPlaceNamer(settings.BOUNDARY_FILE).catch(blame('BOUNDARY_FILE'));

  await app.register(api, {
    parts: {
      store,
      photos,
      namePlace,
      providers: {
        apple: appleProvider({
          servicesId: settings.APPLE_SERVICES_ID,
          teamId: settings.APPLE_TEAM_ID,
          keyId: settings.APPLE_KEY_ID,
          privateKey: settings.APPLE_KEY_FILE,
        }),
        google: googleProvider({
          clientId: settings.GOOGLE_CLIENT_ID,
          clientSecret: settings.GOOGLE_CLIENT_SECRET,
        }),
      },
      publicUrl: settings.PUBLIC_URL,
      allowsReturnUrl: (url) => url === settings.APP_RETURN_URL,
      grantSecret: settings.GRANT_SECRET,
      log: app.log,
    },
    rates: {
      signIn: settings.RATE_SIGN_IN,
      places: settings.RATE_PLACES,
      sync: settings.RATE_SYNC,
      photos: settings.RATE_PHOTOS,
    },
  });

  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'The backend is stopping after an error');
    await app.close();
    await store.close();
  });
  await app.listen({ host: settings.API_HOST, port: settings.API_PORT });
}

main().catch((error: Error) => {
  console.error(`The backend did not start: ${error.message}`);
  process.exit(1);
});
