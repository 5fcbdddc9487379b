import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inBatches } from '@/domain/sync-batches';
import { ApiError, createApi } from '@/services/api-client';

import { meal, minute } from '../backend/samples';
import {
  killedAt,
  newLogin,
  NOTHING_LEFT,
  onNext,
  phaseOf,
  photoOf,
  sync,
  timesCalled,
  withBackend,
} from './sync-app';

const world = withBackend();

async function userWithMeals(count) {
  const login = newLogin();
  const api = createApi(world.backend.url).session(await world.backend.signIn(login));
  const key = await api.uploadPhoto(photoOf('rice'));
  const entries = Array.from({ length: count }, (_, at) => meal(key, { capturedAt: minute(at) }));
  for (const batch of inBatches(entries)) {
    const changes = batch.map((entry) => ({ baseVersion: 0, entry }));
    await api.push({ checkpoint: null, changes });
  }
  return { login, entries };
}

async function withoutPhotos(login) {
  const app = await world.guest();
  app.phone.setOnline(false);
  app.phone.network = (name, call) =>
    name === 'downloadPhoto' ? Promise.reject(new ApiError(null)) : call();
  await app.signInAs(login);
  return app;
}

const cursorOf = ({ phone }) =>
  JSON.parse(phone.keyValues.get('syncCursor') ?? '{}').lastServerVersion ?? 0;

test('a new phone has every row, page by page, before any photo', async () => {
  const { login, entries } = await userWithMeals(1050);
  const b = await withoutPhotos(login);
  const shown = [];
  b.events.on('changed', () => shown.push(b.ids().length));
  await sync(b);

  assert.equal(timesCalled(b, 'pull'), 3);
  assert.deepEqual(shown, [100, 200, 300, 400, 500, 600, 700, 800, 900, 1000, 1050]);
  assert.deepEqual(await b.sync.counts(), { ...NOTHING_LEFT, photosToFetch: 1050 });
  const found = await b.meals.find(entries[0].id);
  assert.deepEqual(found, { ...found, ...entries[0], photoState: 'remote', syncState: 'synced' });
});

test('the cursor never gets ahead of the rows, wherever a kill lands', async () => {
  const { login } = await userWithMeals(510);
  for (let [step, killed] = [0, true]; killed; step += 3) {
    const b = await withoutPhotos(login);
    killed = await killedAt(step, b, b.sync.now);
    assert.ok(cursorOf(b) <= b.ids().length);
    await sync(await b.restart());
    assert.equal(b.ids().length, 510);
    world.discardPhones();
  }
});

test('a cursor that outlives its database skips nothing', async () => {
  const { b, id, login } = await world.pair();
  const reinstalled = await world.guest();
  reinstalled.phone.keyValues.set('syncCursor', b.phone.keyValues.get('syncCursor'));
  assert.equal(cursorOf(reinstalled), 1);
  await reinstalled.signInAs(login);
  await sync(reinstalled);
  assert.equal(reinstalled.photo(id), 'rice');
});

test('a garbled cursor costs a pull from the start, and no edit', async () => {
  const { a, b, id } = await world.pair();
  await b.meals.edit(id, { note: 'salty' });
  b.phone.keyValues.set('syncCursor', '{"user');
  await sync(b, a);
  assert.deepEqual([a.row(id).note, b.row(id).syncState], ['salty', 'synced']);
});

test('photos on screen come first, then the newest, until all are here', async () => {
  const { a, b } = await world.pair();
  const ids = await a.addMeals(9);
  await sync(a);
  const ages = new Map(ids.map((id, index) => [a.row(id).photoRemoteKey, index]));
  const order = [];
  b.phone.network = (name, call, [key]) => {
    if (name === 'downloadPhoto' && order.push(ages.get(key)) === 1) {
      b.sync.prioritise(ids.slice(0, 2));
    }
    return call();
  };
  await sync(b);

  assert.deepEqual(order, [8, 7, 6, 1, 0, 5, 4, 3, 2]);
  assert.deepEqual(ids.map(b.photo), ids.map(a.photo));
});

test('an edit goes up while photos are still coming down', async () => {
  const { a, b, id } = await world.pair();
  await a.addMeal();
  await sync(a);
  let unsynced;
  onNext(b, 'downloadPhoto', async (call) => {
    await b.meals.edit(id, { note: 'salty' });
    unsynced = await b.account.unsyncedAfterLastSync();
    return call();
  });
  await sync(b);
  assert.equal(unsynced, 0);
});

const BAD_DOWNLOADS = {
  missing: () => Promise.reject(new ApiError(404)),
  'cut short': async (call) => (await call()).slice(0, -9),
};
for (const [kind, download] of Object.entries(BAD_DOWNLOADS)) {
  test(`a photo that is ${kind} fails alone, and is tried again`, async () => {
    const { a, b } = await world.pair();
    await a.addMeals(5);
    onNext(b, 'downloadPhoto', download);
    await sync(a, b);
    assert.deepEqual(await b.sync.counts(), { pending: 0, failed: 1, photosToFetch: 1 });
    await sync(b);
    assert.deepEqual(await b.sync.counts(), NOTHING_LEFT);
  });
}

test('a full disk stops the downloads, and they go on once there is room', async () => {
  const { a, b } = await world.pair();
  await a.addMeals(9);
  b.phone.calls = [];
  onNext(b, 'downloadPhoto', (call) => call().finally(() => (b.phone.diskFull = true)));
  await sync(a, b);
  assert.deepEqual([phaseOf(b), timesCalled(b, 'downloadPhoto')], ['failed', 3]);

  b.phone.diskFull = false;
  await sync(b);
  assert.deepEqual(b.ids().map(b.photo), a.ids().map(a.photo));
});

test('an idle sync is one request, and writes no row', async () => {
  const { b } = await world.pair();
  const writes = () => b.phone.sqlite.prepare('select total_changes() as count').get().count;
  const before = writes();
  b.phone.calls = [];
  await sync(b);
  assert.deepEqual([b.phone.calls, writes()], [['pull'], before]);
});

test('no statement of a sync reads the whole diary', async () => {
  const { a, b, id } = await world.pair();
  b.sync.prioritise((await a.addMeals(5)).slice(0, 1));
  await a.meals.edit(id, { rating: 1 });
  await b.meals.edit(id, { note: 'salty' });
  await b.addMeal();
  const { sqlite } = b.phone;
  const [prepare, steps] = [sqlite.prepare, new Set()];
  sqlite.prepare = (sql) => {
    const statement = prepare(sql);
    const explained = (method) => (parameters) => {
      for (const step of prepare(`explain query plan ${sql}`).all(parameters))
        steps.add(step.detail);
      return statement[method](parameters);
    };
    return { reader: statement.reader, all: explained('all'), run: explained('run') };
  };
  await sync(a, b);

  const reads = [...steps].filter((step) => /^(SCAN|SEARCH) (meals|shared|tomb)/.test(step));
  const isNarrow = (step) => /\(id=\?\)|INDEX meals(To|That)/.test(step);
  assert.ok(reads.length > 5);
  assert.deepEqual(
    reads.filter((step) => !isNarrow(step)),
    [],
  );
});
