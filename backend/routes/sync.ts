import * as z from 'zod/mini';

import { Refusal } from '@/backend/services/refusal';
import { pull, push } from '@/backend/services/sync';
import { checkpointSchema, MAX_PUSH_CHANGES, pushedChangeSchema } from '@/domain/wire';

import { checked } from './input';
import { signedIn, type Routes } from './options';

/** Holds a full batch in which every character of every text needs a six-byte escape. */
const MAX_PUSH_BYTES = 8 * 1024 * 1024;

const pushSchema = z.object({
  checkpoint: z.optional(checkpointSchema),
  changes: z.custom<unknown[]>(Array.isArray),
});

const changeSchema = z.compile(pushedChangeSchema);

const pullSchema = z.object({
  since: z.pipe(z.string().check(z.regex(/^\d{1,15}$/)), z.transform(Number)),
  checkpoint: z.optional(z.union([checkpointSchema, z.literal('')])),
});

export const syncRoutes: Routes = async (app, { parts, rates }) => {
  app.post(
    '/sync/push',
    { ...signedIn(parts, rates.sync), bodyLimit: MAX_PUSH_BYTES },
    async (request) => {
      const { checkpoint, changes } = checked(pushSchema, request.body);
      if (changes.length > MAX_PUSH_CHANGES) {
        throw new Refusal('too_large', `A push may hold at most ${MAX_PUSH_CHANGES} changes.`);
      }
      const parsed = changes.map((change) => changeSchema.safeParse(change).data);
      return push(parts, request.userId, parsed, checkpoint);
    },
  );

  app.get('/sync/pull', signedIn(parts, rates.sync), async (request, reply) => {
    const { since, checkpoint } = checked(pullSchema, request.query);
    const { rows, ...page } = await pull(parts, request.userId, since, checkpoint);
    // Entries are stored as the JSON that goes out, so a page is joined and never parsed.
    const changes = rows.map((row) => `{"version":${row.version},"entry":${row.body}}`);
    reply.type('application/json; charset=utf-8');
    return Buffer.from(`{"changes":[${changes.join(',')}],${JSON.stringify(page).slice(1)}`);
  });
};
