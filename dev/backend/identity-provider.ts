import formBody from '@fastify/formbody';
import type { FastifyPluginAsync } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import * as z from 'zod/mini';

import { checked } from '@/backend/routes/input';
import { randomToken } from '@/backend/services/secrets';
import type { Provider } from '@/domain/account';

import { CLIENT_IDS, isKnownClient, issuerPath } from './identity-clients';
import { consentPage, formPostPage } from './identity-pages';

/** What a test can see and change at the provider. */
export type IdentityControls = {
  /** The logins whose Apple grant was revoked. */
  revoked: string[];
  /** Replaces claims in the tokens that it issues. */
  claims?: JWTPayload;
  /** Makes it answer 503. */
  down?: boolean;
};

type Form = { Body: Record<string, string | undefined> | undefined };

const KEY_ID = randomToken(8);
let keyPair: ReturnType<typeof generateKeyPair> | undefined;
const signingKeys = () => (keyPair ??= generateKeyPair('RS256'));

/** `one@example.test` is "Tester One". */
export function testProfile(email: string) {
  const firstName = 'Tester';
  const lastName = email.replace(/@.*/, '').replace(/^./, (letter) => letter.toUpperCase());
  return { sub: `test-${email}`, email, firstName, lastName, name: `${firstName} ${lastName}` };
}

/** A small OpenID provider that behaves as Apple's or Google's is documented to. */
export const identityProvider: FastifyPluginAsync<{
  provider: Provider;
  url: string;
  controls: IdentityControls;
}> = async (app, { provider, url, controls }) => {
  const path = issuerPath(provider);
  const issuer = url + path;
  const callbackUrl = `${url}/auth/${provider}/callback`;
  const isApple = provider === 'apple';
  const codes = new Map<string, { email: string; nonce: string }>();
  const refreshTokens = new Map<string, string>();
  const consented = new Set<string>();

  const authorizeSchema = z.object({
    client_id: z.literal(CLIENT_IDS[provider]),
    redirect_uri: z.literal(callbackUrl),
    response_type: z.literal('code'),
    response_mode: isApple ? z.literal('form_post') : z.optional(z.literal('query')),
    state: z.string(),
    nonce: z.string(),
  });

  function answerFor(email: string | undefined, nonce: string): Record<string, string> {
    if (!email) return { error: isApple ? 'user_cancelled_authorize' : 'access_denied' };
    const code = randomToken();
    codes.set(code, { email, nonce });
    if (!isApple || consented.has(email)) return { code };
    consented.add(email);
    const { firstName, lastName } = testProfile(email);
    return { code, user: JSON.stringify({ name: { firstName, lastName }, email }) };
  }

  async function idTokenFor(email: string, nonce: string) {
    const { sub, name } = testProfile(email);
    const iat = Math.floor(Date.now() / 1000);
    const claims = { iss: issuer, aud: CLIENT_IDS[provider], iat, exp: iat + 600, sub, nonce };
    return new SignJWT({ ...claims, email, ...(!isApple && { name }), ...controls.claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign((await signingKeys()).privateKey);
  }

  await app.register(formBody);
  app.addHook('onRequest', async (_request, reply) => {
    if (controls.down) return reply.code(503).send({ error: 'temporarily_unavailable' });
  });

  app.get(`${path}/authorize`, async (request, reply) => {
    checked(authorizeSchema, request.query);
    return reply.type('text/html').send(consentPage(provider));
  });

  app.post<Form>(`${path}/authorize`, async (request, reply) => {
    const { state, nonce } = checked(authorizeSchema, request.query);
    const fields = { ...answerFor(request.body?.email, nonce), state };
    return isApple
      ? reply.type('text/html').send(formPostPage(callbackUrl, fields))
      : reply.redirect(`${callbackUrl}?${new URLSearchParams(fields)}`, 303);
  });

  app.get(`${path}/keys`, async () => {
    const key = await exportJWK((await signingKeys()).publicKey);
    return { keys: [{ ...key, kid: KEY_ID, alg: 'RS256', use: 'sig' }] };
  });

  app.register(async (clientsOnly) => {
    clientsOnly.addHook<Form>('preHandler', async ({ body = {} }, reply) => {
      if (await isKnownClient(provider, issuer, body)) return;
      return reply.code(400).send({ error: 'invalid_client' });
    });

    clientsOnly.post<Form>(`${path}/token`, async ({ body = {} }, reply) => {
      const { code = '', grant_type: type, redirect_uri: redirect } = body;
      const login = codes.get(code);
      codes.delete(code);
      if (!login || type !== 'authorization_code' || redirect !== callbackUrl) {
        return reply.code(400).send({ error: 'invalid_grant' });
      }
      const refreshToken = isApple ? randomToken() : undefined;
      if (refreshToken) refreshTokens.set(refreshToken, login.email);
      return {
        token_type: 'Bearer',
        access_token: randomToken(),
        refresh_token: refreshToken,
        id_token: await idTokenFor(login.email, login.nonce),
      };
    });

    clientsOnly.post<Form>(`${path}/revoke`, async ({ body }, reply) => {
      const email = refreshTokens.get(body?.token ?? '');
      if (email && consented.delete(email)) controls.revoked.push(email);
      return reply.send();
    });
  });
};
