import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openPhotoFolder, type PhotoFiles } from '@/backend/db/photo-files';
import { openPostgresStore } from '@/backend/db/postgres-store';
import type { Store } from '@/backend/db/store';

import { createThrowawayDatabase } from './databases';
import { createMemoryPhotos } from './memory-photos';
import { createMemoryStore } from './memory-store';

export type Location = { databaseUrl: string; photoDir: string };

/** `postgres` is a new database and folder, removed on close. A `Location` is left as it is. */
export type StoreChoice = 'memory' | 'postgres' | Location;

export type Backup = { restore(only?: 'database' | 'photos'): Promise<void> };

type Storage = {
  store: Store;
  photos: PhotoFiles;
  location?: Location;
  photoKeys(userId: string): Promise<string[]>;
  snapshot(): Backup;
  close(): Promise<void>;
};

export async function createThrowawayLocation(): Promise<Location & { remove(): Promise<void> }> {
  const database = await createThrowawayDatabase();
  const photoDir = await mkdtemp(path.join(tmpdir(), 'bapsnap-photos-'));
  return {
    databaseUrl: database.url,
    photoDir,
    async remove() {
      await Promise.all([database.drop(), rm(photoDir, { recursive: true, force: true })]);
    },
  };
}

function inMemory(): Storage {
  const store = createMemoryStore();
  const photos = createMemoryPhotos();
  return {
    store,
    photos,
    photoKeys: async (userId) => photos.keys(userId).sort(),
    snapshot() {
      const restoreDatabase = store.snapshot();
      const restorePhotos = photos.snapshot();
      return {
        async restore(only) {
          if (only !== 'photos') await restoreDatabase();
          if (only !== 'database') restorePhotos();
        },
      };
    },
    close: store.close,
  };
}

async function onDisk(location: Location, afterClose?: () => Promise<void>): Promise<Storage> {
  const store = await openPostgresStore(location.databaseUrl, () => {});
  return {
    store,
    photos: await openPhotoFolder(location.photoDir),
    location,
    async photoKeys(userId) {
      const folder = path.join(location.photoDir, userId);
      const files = existsSync(folder) ? await readdir(folder) : [];
      return files.map((file) => path.basename(file, '.jpg')).sort();
    },
    snapshot() {
      throw new Error('Only the memory store takes snapshots');
    },
    async close() {
      await store.close();
      await afterClose?.();
    },
  };
}

export async function openStorage(choice: StoreChoice): Promise<Storage> {
  if (choice === 'memory') return inMemory();
  if (choice !== 'postgres') return onDisk(choice);
  const { remove, ...location } = await createThrowawayLocation();
  return onDisk(location, remove);
}
