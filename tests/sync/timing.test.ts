import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';

import { ApiError } from '@/services/api-client';

import {
  nextTurn,
  NOTHING_LEFT,
  onNext,
  phaseOf,
  sync,
  timesCalled,
  until,
  withBackend,
} from './sync-app';

const world = withBackend();

beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() }));
afterEach(() => mock.timers.reset());

/** Moves the clock on, and gives the number of syncs that this or `cause` sets off. */
async function syncsIn(app, milliseconds, cause = () => {}) {
  app.phone.calls = [];
  cause();
  await nextTurn();
  mock.timers.tick(milliseconds);
  await nextTurn();
  await until(() => phaseOf(app) !== 'syncing');
  return timesCalled(app, 'pull');
}

test('edits sync once they have stopped for five seconds', async () => {
  const a = await world.signedIn();
  const id = await a.addMeal();
  assert.equal(await syncsIn(a, 4999), 0);
  await a.meals.edit(id, { note: 'salty' });
  assert.equal(await syncsIn(a, 4999), 0);
  assert.equal(await syncsIn(a, 1), 1);
  assert.equal(a.row(id).syncState, 'synced');
  assert.equal(await syncsIn(a, 60_000), 0);
});

test('a launch and a return to the app each sync', async () => {
  const { a, b } = await world.pair();
  const id = await a.addMeal('noodles');
  await sync(a);
  const again = await b.restart();
  await until(() => again.row(id)?.photoState === 'ready');

  assert.equal(await syncsIn(again, 0, () => b.phone.setForeground(false)), 0);
  assert.equal(await syncsIn(again, 0, () => b.phone.setForeground(true)), 1);
});

test('offline, a meal and its note wait as pending until the network returns', async () => {
  const a = await world.signedIn();
  a.phone.setOnline(false);
  await a.addMeal('rice', { note: 'On the plane' });
  assert.equal(await syncsIn(a, 60_000), 0);
  assert.deepEqual([phaseOf(a), await a.sync.counts()], ['idle', { ...NOTHING_LEFT, pending: 1 }]);

  assert.equal(await syncsIn(a, 0, () => a.phone.setOnline(true)), 1);
  assert.deepEqual(await a.sync.counts(), NOTHING_LEFT);
});

test('a guest sends nothing', async () => {
  const guest = await world.guest();
  await guest.addMeal();
  assert.equal(await syncsIn(guest, 60_000, guest.sync.now), 0);
  assert.deepEqual(await guest.sync.counts(), NOTHING_LEFT);
});

test('5xx is retried with backoff, and then at the next trigger', async () => {
  const a = await world.signedIn();
  const id = await a.addMeal();
  world.backend.faults.set('fail');
  assert.equal(await syncsIn(a, 5000), 1);
  for (const seconds of [1, 2, 4, 8, 16, 32]) {
    assert.deepEqual([await syncsIn(a, seconds * 1000 - 1), await syncsIn(a, 1)], [0, 1]);
  }
  assert.equal(await syncsIn(a, 600_000), 0);
  assert.deepEqual([phaseOf(a), a.row(id).syncState], ['failed', 'pending']);

  world.backend.faults.clear();
  await sync(a);
  assert.deepEqual([phaseOf(a), a.row(id).syncState], ['idle', 'synced']);
});

test('"Sync now" takes the place of a waiting retry', async () => {
  const a = await world.signedIn();
  onNext(a, 'pull', () => Promise.reject(new ApiError(503)));
  await sync(a);
  assert.equal(await syncsIn(a, 0, a.sync.now), 1);
  assert.equal(await syncsIn(a, 60_000), 0);
});

test('a 429 is retried when the server says', async () => {
  const a = await world.signedIn();
  onNext(a, 'pull', () => Promise.reject(new ApiError(429, 42_000)));
  await sync(a);
  assert.deepEqual([await syncsIn(a, 41_999), await syncsIn(a, 1), phaseOf(a)], [0, 1, 'idle']);
});

test('429s use up none of the retries', async () => {
  const a = await world.signedIn();
  const errors = [...Array(8).fill(new ApiError(429, 1000)), new ApiError(503)];
  a.phone.network = (_name, call) => (errors.length > 0 ? Promise.reject(errors.shift()) : call());
  await sync(a);
  for (let retry = 0; retry < 9; retry += 1) assert.equal(await syncsIn(a, 1000), 1);
  assert.equal(phaseOf(a), 'idle');
});

/** A phone with unsent meals, and no sync due. */
async function withBacklog(count) {
  const a = await world.signedIn();
  a.phone.setOnline(false);
  await a.addMeals(count);
  await syncsIn(a, 5000);
  return a;
}

test('a long sync that gets further each time is retried to its end', async () => {
  const a = await withBacklog(24);
  let uploads = 0;
  a.phone.network = (name, call) =>
    name === 'uploadPhoto' && (uploads += 1) % 3 === 0 ? Promise.reject(new ApiError(503)) : call();
  await syncsIn(a, 0, () => a.phone.setOnline(true));
  for (let retry = 0; retry < 11; retry += 1) assert.equal(await syncsIn(a, 1000), 1);
  assert.deepEqual(await a.sync.counts(), NOTHING_LEFT);
});

test('a meal that fails at each try renews no retries', async () => {
  const a = await withBacklog(4);
  for (const { photoLocalUri } of a.rows().slice(0, 3)) a.phone.files.delete(photoLocalUri);
  world.backend.faults.set(({ path }) => (path === '/photos' ? 'fail' : null));
  await syncsIn(a, 0, () => a.phone.setOnline(true));
  for (const syncs of [1, 1, 1, 1, 1, 1, 0]) assert.equal(await syncsIn(a, 60_000), syncs);
});

for (const request of ['pull', 'uploadPhoto', 'push', 'downloadPhoto']) {
  test(`the reply to ${request} waits for a shot that is under way`, async () => {
    const { a, b } = await world.pair();
    await a.addMeal();
    const app = request === 'pull' || request === 'downloadPhoto' ? (await sync(a), b) : a;
    const steps = [];
    let endShot;
    onNext(app, request, async (call) => {
      const reply = call();
      await nextTurn();
      app.core.rightOfWay.take(new Promise((resolve) => (endShot = resolve)));
      app.phone.onStep = (step) => steps.push(step);
      return reply;
    });
    const syncing = app.sync.now();
    await until(() => endShot);
    // Time for many replies to come.
    await world.pair();
    assert.deepEqual(steps, []);

    endShot();
    await nextTurn();
    mock.timers.tick(1);
    await syncing;
    assert.deepEqual(await app.sync.counts(), NOTHING_LEFT);
  });
}
