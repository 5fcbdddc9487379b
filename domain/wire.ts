import * as z from 'zod/mini';

import { PROVIDERS } from './account';
import { instantSchema, mealDetailsSchema } from './meal-schema';

export const MAX_PUSH_CHANGES = 500;
export const MAX_PULL_CHANGES = 500;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

const entryId = z.uuid().check(z.toLowerCase());
const version = z.int().check(z.gte(0));

/** The SHA-256 of the JPEG in hex, so that sending a photo twice stores it once. */
export const photoKeySchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));

/**
 * An opaque mark of the newest point in a user's history; null before the first push. A phone
 * sends the last one it got. A server restored from a backup won't know it, and answers 409.
 */
export const checkpointSchema = z.nullable(z.string().check(z.regex(/^[\w.-]{1,64}$/)));

export const wireEntrySchema = z.extend(mealDetailsSchema, {
  id: entryId,
  photoRemoteKey: photoKeySchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type WireEntry = z.infer<typeof wireEntrySchema>;

const tombstoneSchema = z.object({ id: entryId, deletedAt: instantSchema });
export type Tombstone = z.infer<typeof tombstoneSchema>;

const recordSchema = z.union([tombstoneSchema, wireEntrySchema]);

export const isTombstone = (entry: WireEntry | Tombstone): entry is Tombstone =>
  'deletedAt' in entry;

const serverChangeSchema = z.object({ version, entry: recordSchema });
export type ServerChange = z.infer<typeof serverChangeSchema>;

/** `baseVersion` is the server version that the change was made on, or 0 for a new entry. */
export const pushedChangeSchema = z.object({ baseVersion: version, entry: recordSchema });
export type PushedChange = z.infer<typeof pushedChangeSchema>;

/** `POST /sync/push`. The server checks each change alone, so a bad one blocks no other. */
export type PushRequest = { checkpoint: string | null; changes: PushedChange[] };

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted'), id: entryId, version }),
  // The server holds something that the phone has not seen, or something newer.
  z.object({ status: z.literal('stale'), id: entryId, current: serverChangeSchema }),
  z.object({ status: z.literal('rejected'), reason: z.enum(['invalid', 'photo_missing']) }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** One result for each change, in the same order. */
export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  checkpoint: checkpointSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** `GET /sync/pull?since=N&checkpoint=C`. `cursor` is the next `since`. */
export const pullReplySchema = z.object({
  changes: z.array(serverChangeSchema),
  cursor: version,
  hasMore: z.boolean(),
  checkpoint: checkpointSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

/** The same, leaving its changes to be checked a few at a time. */
export const uncheckedPageSchema = z.extend(pullReplySchema, { changes: z.array(z.unknown()) });

/** `POST /photos`, whose body is the JPEG itself. */
export const photoReplySchema = z.object({ key: photoKeySchema });

/** `POST /auth/apple` and `POST /auth/google`. `DELETE /auth/session` signs out. */
export const signInRequestSchema = z.object({
  idToken: z.string().check(z.minLength(1), z.maxLength(8192)),
  codeVerifier: z.string().check(z.regex(/^[\w.~-]{43,128}$/)),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInReplySchema = z.object({
  token: z.string(),
  userId: z.string(),
  provider: z.enum(PROVIDERS),
  displayName: z.nullable(z.string()),
  email: z.nullable(z.string()),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** `GET /geo/reverse?lat=&lng=&lang=`. A null name is final. */
export const placeReplySchema = z.object({ name: z.nullable(z.string()) });

/** Every refusal's body. A 429 also carries `Retry-After`, in seconds. */
export type ErrorReply = {
  error:
    | 'bad_request'
    | 'unauthorized'
    | 'not_found'
    | 'history_changed'
    | 'too_large'
    | 'not_jpeg'
    | 'rate_limited'
    | 'unavailable';
  message: string;
};
