import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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
