import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

import { createApi } from '@/services/api-client';

import { keyOf, newLogin, nextTurn, photoOf, until, withBackend } from './sync-app';

const world = withBackend({ rates: { sync: 2 } });
const newSession = async () =>
  createApi(world.backend.url).session(await world.backend.signIn(newLogin()));

test('a request is given up after 15 seconds', async (t) => {
  const api = await newSession();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let [arrived, failure] = [false, null];
  world.backend.faults.set(() => ((arrived = true), { delayMs: 60_000 }));
  api.pull(0, null).catch((error) => (failure = error));
  await until(() => arrived);

  t.mock.timers.tick(14_999);
  await nextTurn();
  assert.equal(failure, null);
  t.mock.timers.tick(1);
  await until(() => failure);
  assert.equal(failure.status, null);
});

test('a 429 says how long to wait', async () => {
  const api = await newSession();
  await Promise.all([api.pull(0, null), api.pull(0, null)]);
  await assert.rejects(
    api.pull(0, null),
    (error) => error.status === 429 && error.retryAfterMs >= 1000,
  );
});

test('an error holds no token', async () => {
  const api = createApi(world.backend.url).session({ token: 'not-for-logs' });
  const error = await api.pull(0, null).catch((caught) => caught);
  assert.equal(error.status, 401);
  assert.doesNotMatch(inspect(error, { depth: null }), /not-for-logs/);
});

test('a photo goes up and comes down byte for byte, even from the middle of a buffer', async () => {
  const api = await newSession();
  const key = await api.uploadPhoto(new Uint8Array([1, 2, ...photoOf('rice'), 3]).subarray(2, -1));
  assert.equal(key, keyOf('rice'));
  assert.deepEqual(await api.downloadPhoto(key), photoOf('rice'));
});

test('a place is named with no session, and a failure is not taken for no name', async () => {
  const api = createApi(`${world.backend.url}/`);
  assert.match(await api.placeName({ lat: 51.5136, lng: -0.1365 }, 'en'), /Soho/);
  assert.equal(await api.placeName({ lat: 0, lng: -140 }, 'ko'), null);
  world.backend.faults.set('fail');
  await assert.rejects(api.placeName({ lat: 0, lng: -140 }, 'en'), { status: 503 });
});
