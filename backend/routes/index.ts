import rateLimit from '@fastify/rate-limit';

import { Refusal } from '@/backend/services/refusal';
import { keepSweeping } from '@/backend/services/sweep';

import { authRoutes } from './auth';
import type { Routes } from './options';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { syncRoutes } from './sync';

/** The whole API, to be registered on the server from `createServer`. */
export const api: Routes = async (app, { parts, rates }) => {
  app.decorateRequest('userId', '');
  app.addHook('onClose', keepSweeping(parts));

  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('rate_limited', `Too many requests. Try again in ${after}.`),
  });

  app.get('/health', async () => {
    await parts.store.ping().catch((cause: unknown) => {
      throw new Refusal('unavailable', 'The database is not answering.', { cause });
    });
    return { status: 'ok' };
  });

  for (const routes of [authRoutes, syncRoutes, photoRoutes, placeRoutes]) {
    app.register(routes, { parts, rates });
  }
};
