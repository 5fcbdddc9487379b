import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { consent, startQuery } from './browser';
import { created, newLogin, newUser, onBothStores } from './client';
import { meal, minute, tinyJpeg, tombstone } from './samples';

const seed = 20270107;
const rates = { signIn: 1e6, places: 1e6, sync: 1e6 };

const AWKWARD = ['\0', '\ud800', '\udfff', '\n', '\\', '"', "'", '%', '{', '../', '한', '🍜', '-1'];
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD) }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '0', '1e400', 'NaN', 'null', '__proto__', '0000-01-01T00:00:00.000Z'),
);
const anything = fc.oneof(text, fc.jsonValue({ maxDepth: 2 }), fc.maxSafeInteger());

/** A valid input with one field replaced, which gets further than random bytes do. */
const spoilt = (valid, values = anything) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(valid), 'extra'), values)
    .map(([field, value]) => ({ ...valid, [field]: value }));

const get = (path, valid) =>
  spoilt(valid, text).map((query) => ['GET', `${path}?${new URLSearchParams(query)}`]);
const post = (path, bodies) => bodies.map((json) => ['POST', path, { json }]);

function requests(entry, jpeg) {
  const change = fc.oneof(
    spoilt(entry).map(created),
    spoilt(created(entry)),
    spoilt(tombstone(meal('').id)).map(created),
  );
  return fc.oneof(
    get('/auth/apple/start', Object.fromEntries(startQuery().query)),
    get('/auth/google/callback', { state: 'state', code: 'code', error: '' }),
    get('/sync/pull', { since: '0', checkpoint: '' }),
    get('/geo/reverse', { lat: '37.5', lng: '127', lang: 'ko' }),
    post('/auth/google', spoilt({ idToken: 'a.b.c', codeVerifier: 'v'.repeat(43) })),
    post('/auth/apple/callback', spoilt({ state: 'state', code: 'code', user: '{}' })),
    post('/sync/push', spoilt({ checkpoint: null, changes: [] })),
    post('/sync/push', fc.record({ changes: fc.array(change, { minLength: 1 }) })),
    text.map((key) => ['GET', `/photos/x${key}`]),
    fc
      .tuple(fc.nat(jpeg.length - 1), fc.nat(255))
      .map(([at, byte]) => ['POST', '/photos', { body: new Uint8Array(jpeg).with(at, byte) }]),
    fc.tuple(
      fc.constantFrom('POST', 'PUT'),
      fc.constantFrom('/sync/push', '/photos', '/auth/apple', '/auth/apple/callback', '/%'),
      fc.record({
        body: fc.oneof(
          fc.uint8Array(),
          fc.json(),
          fc.constant('['.repeat(8000) + ']'.repeat(8000)),
        ),
        headers: fc.record({
          'content-type': fc.constantFrom(
            'application/json',
            'application/x-www-form-urlencoded',
            'image/jpeg',
            'text/plain',
            ';;',
          ),
        }),
      }),
    ),
  );
}

onBothStores(
  'any input',
  (backend) => {
    test('gets no 5xx, and no reply that may be cached', async () => {
      const user = await newUser(backend);
      const jpeg = await tinyJpeg(seed);
      const property = fc.asyncProperty(
        requests(meal(await user.upload(jpeg)), jpeg),
        async (request) => {
          const { status, headers, body } = await user.send(...request);
          assert.ok(status < 500, `answered ${status}`);
          assert.equal(headers.get('cache-control'), 'no-store');
          if (status >= 400) assert.deepEqual(Object.keys(body), ['error', 'message']);
        },
      );
      await fc.assert(property, { seed, numRuns: 400 });
    });

    test("in Apple's callback leads back to the app", async () => {
      const name = fc.record({ name: fc.record({ firstName: anything, lastName: text }) });
      const property = fc.asyncProperty(fc.oneof(name, anything), async (user) => {
        const { fields, callBack } = await consent(backend.url, 'apple', newLogin());
        fields.set('user', JSON.stringify(user));
        assert.match((await callBack()).headers.get('location'), /id_token=/);
      });
      await fc.assert(property, { seed, numRuns: 25 });
    });

    test('leaves exactly the photo files that live entries use', async () => {
      const jpegs = await Promise.all([0, 1, 2].map(tinyJpeg));
      const ids = jpegs.map(() => meal('').id);
      const step = fc.record({ id: fc.constantFrom(...ids), photo: fc.nat(3), base: fc.nat(4) });

      const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
        const user = await newUser(backend);
        await Promise.all(
          steps.map(async ({ id, photo, base }, index) => {
            const entry = jpegs[photo]
              ? meal(await user.upload(jpegs[photo]), { id, updatedAt: minute(index) })
              : tombstone(id);
            await user.pushOne(entry, base);
          }),
        );
        await backend.sweep(new Date(Date.now() + 25 * 3_600_000));
        const used = (await user.pull()).changes.flatMap(({ entry }) => entry.photoRemoteKey ?? []);
        assert.deepEqual(await backend.photoKeys(user.userId), [...new Set(used)].sort());
      });
      await fc.assert(property, { seed, numRuns: 10 });
    });
  },
  { rates },
);
