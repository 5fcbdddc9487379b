import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_RATES } from '@/backend/routes/options';
import { UPLOADS_PER_PUSH } from '@/domain/sync-batches';
import { ApiError } from '@/services/api-client';

import {
  keyOf,
  newLogin,
  nextTurn,
  NOTHING_LEFT,
  onNext,
  phaseOf,
  sync,
  timesCalled,
  withBackend,
} from './sync-app';

const world = withBackend();

test('a sync pulls before it pushes, and notes its time', async () => {
  const a = await world.signedIn();
  const id = await a.addMeal();
  assert.equal(a.row(id).syncState, 'pending');
  a.phone.calls = [];
  await sync(a);

  assert.deepEqual(a.phone.calls, ['pull', 'uploadPhoto', 'push']);
  assert.equal(a.row(id).syncState, 'synced');
  assert.equal(a.settings.state.getState().lastSyncAt, new Date(a.phone.now).toISOString());
});

test("a first sync of 10,000 meals fits in one minute's rates", async () => {
  const a = await world.signedIn();
  const { length } = await a.addMeals(2 * UPLOADS_PER_PUSH);
  await sync(a);
  const forAll = (request) => Math.ceil((timesCalled(a, request) * 10_000) / length);
  assert.deepEqual([forAll('push'), forAll('uploadPhoto')], [417, 10_000]);
  assert.ok(forAll('push') <= DEFAULT_RATES.sync && forAll('uploadPhoto') <= DEFAULT_RATES.photos);
});

test('an edit made during a push stays pending', async () => {
  const { a, b, id } = await world.pair();
  await a.meals.edit(id, { note: 'sal' });
  onNext(a, 'push', (call) => a.meals.edit(id, { note: 'salty' }).then(call));
  await sync(a, b);
  assert.deepEqual(
    [a.row(id).note, a.row(id).syncState, b.row(id).note],
    ['salty', 'pending', 'sal'],
  );

  await sync(a, b);
  assert.deepEqual([a.row(id).syncState, b.row(id).note], ['synced', 'salty']);
});

test("a photo replaced during an upload doesn't get the old photo's key", async () => {
  const { a, b } = await world.pair();
  const id = await a.addMeal('blurred');
  onNext(a, 'uploadPhoto', (call) => a.replacePhoto(id, 'sharp').then(call));
  await sync(a, a, b);
  assert.equal(b.photo(id), 'sharp');
});

for (const route of ['/photos', '/sync/push']) {
  test(`a lost reply from ${route} and a retry give one entry and one photo`, async () => {
    const login = newLogin();
    const a = await world.signedIn(login);
    const id = await a.addMeal('rice');
    world.backend.faults.set(({ path }) => (path === route ? 'lose-reply' : null));
    await sync(a);
    assert.deepEqual([phaseOf(a), a.row(id).syncState], ['failed', 'pending']);

    world.backend.faults.clear();
    await sync(a);
    const { entries, photos } = await world.held(login);
    assert.deepEqual([entries.length, photos, a.row(id).syncState], [1, [keyOf('rice')], 'synced']);
  });
}

test('a bad entry, a missing file and a refused photo block no other, and are counted', async () => {
  const login = newLogin();
  const a = await world.signedIn(login);
  const [bad, fileless, garbled, good] = await a.addMeals(4);
  a.phone.sqlite.prepare('update meals set rating = 9 where id = ?').run(bad);
  a.phone.files.delete(a.row(fileless).photoLocalUri);
  a.phone.files.set(a.row(garbled).photoLocalUri, new Uint8Array(9));
  await sync(a);

  assert.deepEqual((await world.signedIn(login)).ids(), [good]);
  assert.deepEqual(await a.sync.counts(), { pending: 3, failed: 3, photosToFetch: 0 });

  await a.meals.edit(bad, { rating: 3 });
  await a.replacePhoto(fileless, 'found');
  await a.meals.remove(garbled);
  await sync(a);
  assert.deepEqual(await a.sync.counts(), NOTHING_LEFT);
});

test('a photo that the server has swept is uploaded again', async () => {
  const { a, b } = await world.pair();
  const id = await a.addMeal('noodles');
  onNext(a, 'push', (call) => world.sweepUploads().then(call));
  await sync(a, b);
  assert.equal(b.photo(id), 'noodles');
});

test("a meal waits for its finished photo, and the camera's own file is never sent", async () => {
  const login = newLogin();
  const a = await world.signedIn(login);
  a.phone.onStep = (step) => assert.notEqual(step, 'before decode');
  const id = await a.shoot('rice');
  await sync(a);
  assert.deepEqual([a.row(id).photoState, timesCalled(a, 'uploadPhoto')], ['original', 0]);
  assert.deepEqual(await a.sync.counts(), { ...NOTHING_LEFT, pending: 1, failed: 1 });

  a.phone.onStep = () => {};
  await a.core.tidy();
  assert.deepEqual(await a.sync.counts(), { ...NOTHING_LEFT, pending: 1 });
  await sync(a);
  assert.deepEqual((await world.held(login)).photos, [keyOf('rice')]);
});

test('a meal whose camera file is gone counts as failed', async () => {
  const a = await world.signedIn();
  const id = await a.shoot('rice');
  a.phone.files.delete(a.row(id).photoLocalUri);
  await a.core.tidy();
  assert.deepEqual(await a.sync.counts(), { ...NOTHING_LEFT, pending: 1, failed: 1 });
});

test('photos that time out together move one at a time', async () => {
  const { a, b } = await world.pair();
  await a.addMeals(7);
  for (const app of [a, b]) {
    let moving = 0;
    app.phone.network = async (name, call) => {
      if (!name.endsWith('Photo')) return call();
      moving += 1;
      await nextTurn();
      const crowded = moving > 1;
      const reply = await call().finally(() => (moving -= 1));
      if (crowded) throw new ApiError(null);
      return reply;
    };
    await sync(app);
    assert.equal(phaseOf(app), 'failed');
    await sync(app);
    assert.deepEqual([await app.sync.counts(), app.ids().length], [NOTHING_LEFT, 8]);
  }
});

test('the status counts the meals sent and the photos fetched', async () => {
  const { a, b } = await world.pair();
  await a.addMeals(7);
  for (const [kind, app] of Object.entries({ sending: a, fetching: b })) {
    const seen = new Set();
    app.sync.state.subscribe(({ phase, progress }) => {
      if (progress) seen.add(`${phase} ${progress.kind} ${progress.done}/${progress.total}`);
    });
    await sync(app);
    assert.deepEqual(
      [...seen],
      [0, 3, 6, 7].map((done) => `syncing ${kind} ${done}/7`),
    );
    assert.deepEqual(app.sync.state.getState(), { phase: 'idle', progress: null });
  }
});
