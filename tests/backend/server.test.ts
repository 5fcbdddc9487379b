import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startDevBackend } from '@/dev/backend/start';

import { backToApp, consent } from './browser';
import { assertRefused, call, created, newUser, phone } from './client';
import { keyOf, meal, tinyJpeg } from './samples';

async function start(t, options) {
  const backend = await startDevBackend({ store: 'memory', ...options });
  t.after(() => backend.close());
  return backend;
}

describe('rate limits', () => {
  test('count each user apart, and say when to come back', async (t) => {
    const backend = await start(t, { rates: { sync: 2 } });
    const [busy, other] = [await newUser(backend), await newUser(backend)];
    await busy.pull();
    await busy.pull();

    const reply = await busy.send('GET', '/sync/pull?since=0');
    assertRefused(reply, 429, 'rate_limited');
    assert.ok(Number(reply.headers.get('retry-after')) > 0);
    await other.pull();
  });

  test('believe a forwarded address only from a trusted proxy', async (t) => {
    for (const [trustProxy, second] of [
      [undefined, 429],
      ['127.0.0.1', 400],
    ]) {
      const { url } = await start(t, { rates: { places: 1 }, trustProxy });
      const from = async (address) =>
        (await call(url, 'GET', '/geo/reverse', { headers: { 'x-forwarded-for': address } }))
          .status;
      assert.deepEqual(
        [await from('192.0.2.1'), await from('192.0.2.2'), await from('192.0.2.1')],
        [400, second, 429],
      );
    }
  });
});

describe('after a restore', () => {
  test('an older database refuses newer checkpoints, even at the same version', async (t) => {
    const backend = await start(t);
    const user = await newUser(backend);
    const backup = backend.snapshot();
    await user.addMeal();
    const { cursor, checkpoint } = await user.pull();

    await backup.restore();
    assert.equal((await user.addMeal()).version, cursor);
    const reply = await user.send('GET', `/sync/pull?since=${cursor}&checkpoint=${checkpoint}`);
    assertRefused(reply, 409, 'history_changed');
  });

  test('an account that the backup lacks gets its old ID', async (t) => {
    const backend = await start(t);
    const backup = backend.snapshot();
    const user = await newUser(backend);

    await backup.restore();
    assertRefused(await user.send('GET', '/sync/pull?since=0'), 401, 'unauthorized');
    assert.equal((await backend.signIn(user.email)).userId, user.userId);
  });
});

describe('the dev backend', () => {
  test('can fail or answer 401, doing no work', async (t) => {
    const backend = await start(t);
    const user = await newUser(backend);
    const json = { changes: [created(meal(await user.upload()))] };

    backend.faults.set('fail');
    assertRefused(await user.send('POST', '/sync/push', { json }), 503, 'unavailable');
    backend.faults.set(({ path }) => (path === '/sync/push' ? 'unauthorized' : null));
    assertRefused(await user.send('POST', '/sync/push', { json }), 401, 'unauthorized');
    assert.deepEqual((await user.pull()).changes, []);
  });

  test('can lose a reply after doing the work', async (t) => {
    const backend = await start(t);
    const user = await newUser(backend);
    const jpeg = await tinyJpeg();
    const entry = meal(keyOf(jpeg));

    backend.faults.set('lose-reply');
    await assert.rejects(user.upload(jpeg), TypeError);
    await assert.rejects(user.pushOne(entry), TypeError);
    backend.faults.clear();
    assert.deepEqual((await user.pull()).changes, [{ version: 1, entry }]);
  });

  test('can delay past a timeout, and still close at once', async (t) => {
    const backend = await start(t);
    backend.faults.set({ delayMs: 3_600_000 });
    const reply = fetch(`${backend.url}/health`, { signal: AbortSignal.timeout(100) });
    await assert.rejects(reply, { name: 'TimeoutError' });
  });

  test('lets in a browser app on this computer, and no other site', async (t) => {
    const backend = await start(t);
    const redirect_uri = 'http://localhost:8081/?sample=3';
    const { address, json } = await backToApp(
      await consent(backend.url, 'google', 'two@example.test', { redirect_uri }),
    );
    assert.ok(address.startsWith(`${redirect_uri}&id_token=`));
    const user = phone(
      backend.url,
      (await call(backend.url, 'POST', '/auth/google', { json })).body,
    );
    assert.equal(user.userId, (await backend.signIn('two@example.test')).userId);

    backend.faults.set('fail');
    const from = async (origin) =>
      (await user.send('GET', '/health', { headers: { origin } })).headers;
    const local = await from('http://localhost:8081');
    assert.equal(local.get('access-control-allow-origin'), 'http://localhost:8081');
    assert.equal(local.get('access-control-expose-headers'), 'Retry-After');
    assert.equal((await from('https://elsewhere.test')).get('access-control-allow-origin'), null);
  });
});
