import type * as z from 'zod/mini';

import { Refusal } from '@/backend/services/refusal';

/** The checked input, or a 400 that names the fields at fault and repeats none of their values. */
export function checked<Schema extends z.ZodMiniType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = new Set(result.error.issues.map((issue) => issue.path.join('.') || 'body'));
  throw new Refusal('bad_request', `Missing or not valid: ${[...fields].join(', ')}.`);
}
