import type { FastifyPluginAsync, FastifyRequest, RouteShorthandOptions } from 'fastify';

import { userOfSession } from '@/backend/services/accounts';
import type { Parts } from '@/backend/services/parts';
import { signedOut } from '@/backend/services/refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that use `signedIn`. */
    userId: string;
  }
}

/** Requests a minute, on each route of a kind. */
export const DEFAULT_RATES = { signIn: 120, places: 600, sync: 600, photos: 12_000 };
export type Rates = typeof DEFAULT_RATES;

export type Routes = FastifyPluginAsync<{ parts: Parts; rates: Rates }>;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return token;
}

/** A route that anyone may call, limited by address. */
export const open = (max: number): RouteShorthandOptions => ({ config: { rateLimit: { max } } });

/** A route that needs a session, limited by user. Both are checked before the body is read. */
export const signedIn = (parts: Parts, max: number): RouteShorthandOptions => ({
  async onRequest(request) {
    request.userId = await userOfSession(parts, bearerToken(request));
  },
  config: { rateLimit: { max, keyGenerator: (request) => request.userId } },
});
