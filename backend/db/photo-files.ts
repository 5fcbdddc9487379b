import { access, accessSync, constants } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Where JPEGs are kept. Callers pass only checked user IDs and keys. */
export interface PhotoFiles {
  write(userId: string, key: string, jpeg: Buffer): Promise<void>;
  read(userId: string, key: string): Promise<Buffer | undefined>;
  has(userId: string, key: string): Promise<boolean>;
  remove(userId: string, key: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}

/** Keeps each photo at `<root>/<user>/<key>.jpg`, readable by this system account alone. */
export async function openPhotoFolder(root: string): Promise<PhotoFiles> {
  const folder = (userId: string) => path.join(root, userId);
  const file = (userId: string, key: string) => path.join(root, userId, `${key}.jpg`);
  await mkdir(root, { recursive: true, mode: 0o700 });
  accessSync(root, constants.W_OK);

  return {
    async write(userId, key, jpeg) {
      await mkdir(folder(userId), { recursive: true, mode: 0o700 });
      await writeFileAtomic(file(userId, key), jpeg, { mode: 0o600 });
    },

    read: (userId, key) =>
      readFile(file(userId, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),

    // A push asks this 500 times, and the callback form costs far less than the promise one.
    has: (userId, key) =>
      new Promise((resolve, reject) =>
        access(file(userId, key), (error) =>
          error && error.code !== 'ENOENT' ? reject(error) : resolve(!error),
        ),
      ),

    remove: (userId, key) => rm(file(userId, key), { force: true }),

    removeAll: (userId) => rm(folder(userId), { recursive: true, force: true }),
  };
}
