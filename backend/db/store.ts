import type { Provider } from '@/domain/account';

export type User = {
  id: string;
  provider: Provider;
  displayName: string | null;
  email: string | null;
  /** The provider's refresh token, encrypted. It is kept only to revoke the grant. */
  sealedGrant: string | null;
};

/** A sign-in that is away at the provider. */
export type Attempt = {
  state: string;
  provider: Provider;
  challenge: string;
  appState: string;
  returnUrl: string;
  expiresAt: Date;
};

/** The newest point in a user's history. */
export type Head = { version: number; checkpoint: string | null };

export type EntryRow = {
  id: string;
  version: number;
  /** Null on a tombstone. */
  photoKey: string | null;
  /** The entry or tombstone as JSON, whose escapes carry the text that PostgreSQL refuses (NUL). */
  body: string;
};

export type ChangeRow = Pick<EntryRow, 'version' | 'body'>;

/** One user's data, inside a transaction that holds that user's lock. */
export interface LockedDiary {
  readonly head: Head;
  hasCheckpoint(checkpoint: string): Promise<boolean>;
  /** Makes this the head's checkpoint, and the only one known. */
  replaceCheckpoints(checkpoint: string): Promise<void>;
  findEntries(ids: string[]): Promise<EntryRow[]>;
  /** Writes the rows, whose IDs must differ, and moves the head. */
  append(rows: EntryRow[], head: Head & { checkpoint: string }): Promise<void>;

  /** Marks photos as perhaps unused, to be checked at `dueAt` or at their mark's date if later. */
  markLoose(keys: string[], dueAt: Date): Promise<void>;
  unmarkLoose(keys: string[]): Promise<void>;
  /** Drops the marks that are due, and returns those of their keys that no entry uses. */
  takeUnusedPhotos(now: Date): Promise<string[]>;

  /** Removes the user with their sessions and diary. */
  deleteUser(): Promise<User>;
}

/** What the services keep. It holds no rules. */
export interface Store {
  ping(): Promise<void>;
  close(): Promise<void>;

  addAttempt(attempt: Attempt): Promise<void>;
  takeAttempt(provider: Provider, state: string, now: Date): Promise<Attempt | undefined>;
  /** A ticket lets one identity token be traded for one session. */
  addTicket(idTokenHash: string, expiresAt: Date): Promise<void>;
  takeTicket(idTokenHash: string, now: Date): Promise<boolean>;
  deleteExpiredSignIns(now: Date): Promise<void>;

  /** Creates or updates the user. A null never replaces a stored value. */
  saveUser(user: User): Promise<User>;
  /** Saves the user too, in one step that an account deletion can't come between. */
  addSession(tokenHash: string, user: User): Promise<User>;
  /** Also notes, to within a day, that the session is in use. */
  findSessionUser(tokenHash: string, now: Date): Promise<string | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteSessionsUnusedSince(date: Date): Promise<void>;

  findHead(userId: string): Promise<Head | undefined>;
  hasCheckpoint(userId: string, checkpoint: string): Promise<boolean>;
  /** The oldest rows with `after < version <= upTo`, in order. */
  listChanges(userId: string, after: number, upTo: number, limit: number): Promise<ChangeRow[]>;
  listUsersWithDuePhotos(now: Date): Promise<string[]>;

  /**
   * Runs the work alone among this user's writers, on every instance.
   * Without such a user it runs nothing and gives undefined.
   */
  withDiary<T>(userId: string, work: (diary: LockedDiary) => Promise<T>): Promise<T | undefined>;
}
