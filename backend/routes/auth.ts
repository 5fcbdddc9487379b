import formBody from '@fastify/formbody';
import * as z from 'zod/mini';

import { closeSession, deleteAccount } from '@/backend/services/accounts';
import { nameFromApple } from '@/backend/services/identity/apple';
import { finishSignIn, returnToApp, startSignIn } from '@/backend/services/sign-in';
import { PROVIDERS } from '@/domain/account';
import { signInRequestSchema } from '@/domain/wire';

import { checked } from './input';
import { bearerToken, open, signedIn, type Routes } from './options';

const printable = z.string().check(z.regex(/^[ -~]{1,2048}$/));

const startSchema = z.object({
  redirect_uri: printable,
  state: printable,
  code_challenge: z.string().check(z.regex(/^[\w-]{43}$/)),
  code_challenge_method: z.literal('S256'),
});

const callbackSchema = z.object({
  state: printable,
  code: z.optional(z.string()),
  error: z.optional(z.string()),
});
const appleCallbackSchema = z.extend(callbackSchema, { user: z.optional(z.string()) });

export const authRoutes: Routes = async (app, { parts, rates }) => {
  await app.register(formBody);

  for (const provider of PROVIDERS) {
    app.get(`/auth/${provider}/start`, open(rates.signIn), async (request, reply) => {
      const query = checked(startSchema, request.query);
      const providerPage = await startSignIn(parts, {
        provider,
        returnUrl: query.redirect_uri,
        appState: query.state,
        challenge: query.code_challenge,
      });
      return reply.redirect(providerPage, 303);
    });

    app.post(`/auth/${provider}`, open(rates.signIn), async (request) =>
      finishSignIn(parts, provider, checked(signInRequestSchema, request.body)),
    );
  }

  app.get('/auth/google/callback', open(rates.signIn), async (request, reply) => {
    const callback = checked(callbackSchema, request.query);
    return reply.redirect(await returnToApp(parts, 'google', callback), 303);
  });

  app.post('/auth/apple/callback', open(rates.signIn), async (request, reply) => {
    const { user, ...callback } = checked(appleCallbackSchema, request.body);
    const name = user && nameFromApple(user);
    return reply.redirect(await returnToApp(parts, 'apple', { ...callback, name }), 303);
  });

  app.delete('/auth/session', signedIn(parts, rates.signIn), async (request, reply) => {
    await closeSession(parts, bearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/account', signedIn(parts, rates.signIn), async (request, reply) => {
    await deleteAccount(parts, request.userId);
    return reply.code(204).send();
  });
};
