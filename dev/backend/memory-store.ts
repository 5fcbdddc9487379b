import { Mutex } from 'async-mutex';

import type { Attempt, EntryRow, Head, LockedDiary, Store, User } from '@/backend/db/store';

type Diary = {
  user: User;
  head: Head;
  entries: Map<string, EntryRow>;
  checkpoints: Set<string>;
  /** When each loose photo is due, in milliseconds. */
  loose: Map<string, number>;
};

export type MemoryStore = Store & {
  /** Takes a backup, and gives the function that restores it. */
  snapshot(): () => Promise<void>;
};

export function createMemoryStore(): MemoryStore {
  const lock = new Mutex();
  let data = {
    diaries: new Map<string, Diary>(),
    sessions: new Map<string, { userId: string; usedAt: Date }>(),
    attempts: new Map<string, Attempt>(),
    tickets: new Map<string, Date>(),
  };

  /** Writes wait in `commits` until the work has succeeded, as in a transaction. */
  const lockedDiary = (diary: Diary, commits: (() => void)[]): LockedDiary => ({
    head: diary.head,
    hasCheckpoint: async (checkpoint) => diary.checkpoints.has(checkpoint),
    findEntries: async (ids) => ids.flatMap((id) => diary.entries.get(id) ?? []),

    async replaceCheckpoints(checkpoint) {
      commits.push(() => {
        diary.head = { ...diary.head, checkpoint };
        diary.checkpoints = new Set([checkpoint]);
      });
    },

    async append(rows, head) {
      commits.push(() => {
        for (const row of rows) diary.entries.set(row.id, row);
        diary.head = head;
        diary.checkpoints.add(head.checkpoint);
      });
    },

    async markLoose(keys, dueAt) {
      commits.push(() => {
        for (const key of keys) diary.loose.set(key, Math.max(diary.loose.get(key) ?? 0, +dueAt));
      });
    },

    async unmarkLoose(keys) {
      commits.push(() => keys.forEach((key) => diary.loose.delete(key)));
    },

    async takeUnusedPhotos(now) {
      const due = [...diary.loose].filter(([, dueAt]) => dueAt <= +now).map(([key]) => key);
      await this.unmarkLoose(due);
      const used = new Set([...diary.entries.values()].map((row) => row.photoKey));
      return due.filter((key) => !used.has(key));
    },

    async deleteUser() {
      commits.push(() => {
        data.diaries.delete(diary.user.id);
        deleteWhere(data.sessions, ({ userId }) => userId === diary.user.id);
      });
      return diary.user;
    },
  });

  return {
    async ping() {},
    async close() {},

    snapshot() {
      const backup = structuredClone(data);
      return () =>
        lock.runExclusive(() => {
          data = structuredClone(backup);
        });
    },

    async addAttempt(attempt) {
      data.attempts.set(attempt.state, attempt);
    },

    async takeAttempt(provider, state, now) {
      const attempt = data.attempts.get(state);
      if (attempt?.provider !== provider || attempt.expiresAt <= now) return undefined;
      data.attempts.delete(state);
      return attempt;
    },

    async addTicket(idTokenHash, expiresAt) {
      data.tickets.set(idTokenHash, expiresAt);
    },

    async takeTicket(idTokenHash, now) {
      const expiresAt = data.tickets.get(idTokenHash);
      return expiresAt !== undefined && expiresAt > now && data.tickets.delete(idTokenHash);
    },

    async deleteExpiredSignIns(now) {
      deleteWhere(data.attempts, (attempt) => attempt.expiresAt <= now);
      deleteWhere(data.tickets, (expiresAt) => expiresAt <= now);
    },

    async saveUser(user) {
      const diary: Diary = data.diaries.get(user.id) ?? {
        user,
        head: { version: 0, checkpoint: null },
        entries: new Map(),
        checkpoints: new Set(),
        loose: new Map(),
      };
      diary.user = {
        ...user,
        displayName: user.displayName ?? diary.user.displayName,
        email: user.email ?? diary.user.email,
        sealedGrant: user.sealedGrant ?? diary.user.sealedGrant,
      };
      data.diaries.set(user.id, diary);
      return diary.user;
    },

    addSession(tokenHash, user) {
      data.sessions.set(tokenHash, { userId: user.id, usedAt: new Date() });
      return this.saveUser(user);
    },

    async findSessionUser(tokenHash, now) {
      const session = data.sessions.get(tokenHash);
      if (session) session.usedAt = now;
      return session?.userId;
    },

    async deleteSession(tokenHash) {
      data.sessions.delete(tokenHash);
    },

    async deleteSessionsUnusedSince(date) {
      deleteWhere(data.sessions, ({ usedAt }) => usedAt < date);
    },

    findHead: async (userId) => data.diaries.get(userId)?.head,

    hasCheckpoint: async (userId, checkpoint) =>
      data.diaries.get(userId)?.checkpoints.has(checkpoint) ?? false,

    listChanges: async (userId, after, upTo, limit) =>
      [...(data.diaries.get(userId)?.entries.values() ?? [])]
        .filter((row) => row.version > after && row.version <= upTo)
        .sort((a, b) => a.version - b.version)
        .slice(0, limit),

    listUsersWithDuePhotos: async (now) =>
      [...data.diaries.values()]
        .filter((diary) => [...diary.loose.values()].some((dueAt) => dueAt <= +now))
        .map((diary) => diary.user.id),

    withDiary: (userId, work) =>
      lock.runExclusive(async () => {
        const diary = data.diaries.get(userId);
        if (!diary) return undefined;
        const commits: (() => void)[] = [];
        const result = await work(lockedDiary(diary, commits));
        commits.forEach((commit) => commit());
        return result;
      }),
  };
}

function deleteWhere<Value>(map: Map<string, Value>, matches: (value: Value) => boolean) {
  for (const [key, value] of map) if (matches(value)) map.delete(key);
}
