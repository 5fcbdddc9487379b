import assert from 'node:assert/strict';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { after, before, describe } from 'node:test';

import { startDevBackend } from '@/dev/backend/start';
import { photoReplySchema, pullReplySchema, pushReplySchema } from '@/domain/wire';

import { meal, tinyJpeg } from './samples';

export async function call(url, method, path, { token, json, body, headers } = {}) {
  const response = await fetch(url + path, {
    method,
    redirect: 'manual',
    body: json === undefined ? body : JSON.stringify(json),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

export function assertRefused(reply, status, error) {
  assert.deepEqual([reply.status, reply.body.error], [status, error]);
  assert.equal(typeof reply.body.message, 'string');
}

/** A signed-in phone. Its helpers expect success, and check replies against the wire format. */
export function phone(url, session) {
  const send = (method, path, options) =>
    call(url, method, path, { token: session.token, ...options });

  async function expect(schema, ...request) {
    const reply = await send(...request);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    schema.parse(reply.body);
    return reply.body;
  }

  const self = {
    ...session,
    send,
    async upload(jpeg) {
      const options = {
        body: jpeg ?? (await tinyJpeg()),
        headers: { 'content-type': 'image/jpeg' },
      };
      return (await expect(photoReplySchema, 'POST', '/photos', options)).key;
    },
    push: (changes, checkpoint) =>
      expect(pushReplySchema, 'POST', '/sync/push', { json: { changes, checkpoint } }),
    pushOne: async (entry, baseVersion = 0) =>
      (await self.push([{ baseVersion, entry }])).results[0],
    pull: (since = 0, checkpoint = '') =>
      expect(pullReplySchema, 'GET', `/sync/pull?since=${since}&checkpoint=${checkpoint ?? ''}`),
    async addMeal(details) {
      const entry = meal(await self.upload(), details);
      const { status, version } = await self.pushOne(entry);
      assert.equal(status, 'accepted');
      return { entry, version };
    },
  };
  return self;
}

export const newLogin = () => `${randomUUID()}@example.test`;
export const newUser = async (backend) => phone(backend.url, await backend.signIn(newLogin()));
export const created = (entry) => ({ baseVersion: 0, entry });

/** Starts a backend for the enclosing suite. The object is filled in before its first test. */
export function suiteBackend(options) {
  const backend = {};
  before(async () => Object.assign(backend, await startDevBackend(options)));
  after(() => backend.close?.());
  return backend;
}

export function onBothStores(name, suite, options) {
  for (const store of ['memory', 'postgres']) {
    describe(`${name} (${store})`, () => suite(suiteBackend({ store, ...options })));
  }
}

export function startQuery(overrides) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: 'bapsnap',
    response_type: 'code',
    redirect_uri: 'bapsnap://sign-in',
    state: 'app-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return { codeVerifier, query };
}

/** Does what the browser does up to the provider's answer. No email means Cancel. */
export async function consent(url, provider, email, overrides) {
  const { codeVerifier, query } = startQuery(overrides);
  const start = await call(url, 'GET', `/auth/${provider}/start?${query}`);
  const answer = await call(start.headers.get('location'), 'POST', '', {
    body: new URLSearchParams(email ? { email } : { cancel: '' }),
  });

  const unescape = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  const inputs = [...answer.body.toString().matchAll(/hidden" name="(\w+)" value="([^"]*)"/g)];
  const fields =
    provider === 'apple'
      ? new URLSearchParams(inputs.map(([, name, value]) => [name, unescape(value)]))
      : new URL(answer.headers.get('location')).searchParams;

  const callBack = () =>
    provider === 'apple'
      ? call(url, 'POST', '/auth/apple/callback', { body: fields })
      : call(url, 'GET', `/auth/google/callback?${fields}`);
  return { codeVerifier, fields, callBack };
}

/** Goes on from a consent to the address that reopens the app. */
export async function backToApp({ codeVerifier, callBack }) {
  const reply = await callBack();
  assert.equal(reply.status, 303);
  const address = reply.headers.get('location');
  return {
    address,
    json: { idToken: new URL(address).searchParams.get('id_token'), codeVerifier },
  };
}

export async function signInByBrowser(url, provider, email) {
  const { json } = await backToApp(await consent(url, provider, email));
  const reply = await call(url, 'POST', `/auth/${provider}`, { json });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return reply.body;
}
