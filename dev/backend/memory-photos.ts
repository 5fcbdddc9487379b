import type { PhotoFiles } from '@/backend/db/photo-files';

export type MemoryPhotos = PhotoFiles & {
  keys(userId: string): string[];
  /** Takes a backup, and gives the function that restores it. */
  snapshot(): () => void;
};

export function createMemoryPhotos(): MemoryPhotos {
  let files = new Map<string, Buffer>();
  const name = (userId: string, key = '') => `${userId}/${key}`;
  const keys = (userId: string) =>
    [...files.keys()]
      .filter((file) => file.startsWith(name(userId)))
      .map((file) => file.slice(name(userId).length));

  return {
    keys,
    read: async (userId, key) => files.get(name(userId, key)),
    has: async (userId, key) => files.has(name(userId, key)),

    async write(userId, key, jpeg) {
      files.set(name(userId, key), jpeg);
    },

    async remove(userId, key) {
      files.delete(name(userId, key));
    },

    async removeAll(userId) {
      for (const key of keys(userId)) files.delete(name(userId, key));
    },

    snapshot() {
      const backup = new Map(files);
      return () => {
        files = new Map(backup);
      };
    },
  };
}
