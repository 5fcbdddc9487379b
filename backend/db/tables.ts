import type { Generated } from 'kysely';

import type { Attempt, EntryRow, User } from './store';

export type Tables = {
  users: User & { version: Generated<number>; checkpoint: string | null };
  sessions: {
    tokenHash: string;
    userId: string;
    createdAt: Generated<Date>;
    usedAt: Generated<Date>;
  };
  signInAttempts: Attempt;
  signInTickets: { idTokenHash: string; expiresAt: Date };
  entries: EntryRow & { userId: string };
  checkpoints: { userId: string; checkpoint: string };
  loosePhotos: { userId: string; key: string; dueAt: Date };
};

export const USER_COLUMNS = ['id', 'provider', 'displayName', 'email', 'sealedGrant'] as const;
