import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSeeds } from './simulation';
import { keyOf, killedAt, newLogin, NOTHING_LEFT, SEONGSU, sync, withBackend } from './sync-app';

const world = withBackend();

async function syncWithPushFault(app, fault) {
  world.backend.faults.set(({ path }) => (path === '/sync/push' ? fault : null));
  await sync(app);
  world.backend.faults.clear();
}

test('a restored server empties no phone, and gets back meals, edits, photos and deletes', async () => {
  const { a, b, id, login } = await world.pair({ note: 'old' });
  const doomed = await a.addMeal();
  await sync(a);
  const backup = world.backend.snapshot();
  const later = await a.addMeal('noodles');
  await a.meals.edit(id, { note: 'new' });
  await a.replacePhoto(id, 'better rice');
  await a.meals.remove(doomed);
  await sync(a, b);
  await b.meals.edit(id, { rating: 5 });

  await backup.restore();
  await sync(a, b, a);

  for (const app of [a, b, await world.signedIn(login)]) {
    assert.deepEqual(app.ids(), [id, later].sort());
    assert.deepEqual([app.photo(id), app.photo(later)], ['better rice', 'noodles']);
    const { note, rating, syncState } = app.row(id);
    assert.deepEqual([note, rating, syncState], ['new', 5, 'synced']);
  }
});

test('a phone notices a restore after the versions have climbed past its cursor again', async () => {
  const { a, login } = await world.pair();
  const backup = world.backend.snapshot();
  await a.addMeal();
  await sync(a, a);
  await backup.restore();
  const c = await world.signedIn(login);
  await c.addMeals(3);

  await sync(c, a, c);

  assert.equal(a.ids().length, 5);
  assert.deepEqual(c.ids(), a.ids());
});

test("a phone's own edit is no clash when another phone sends it back", async () => {
  const { a, b, id } = await world.pair();
  const backup = world.backend.snapshot();
  await a.addMeal();
  await sync(a);
  await a.meals.edit(id, { note: 'sal' });
  await syncWithPushFault(a, 'lose-reply');
  await sync(b);
  await a.meals.edit(id, { note: 'salty' });

  await backup.restore();
  await syncWithPushFault(a, 'fail');
  await sync(b, a, b);

  assert.deepEqual([a.row(id).syncState, b.row(id).note], ['synced', 'salty']);
});

test('a fix that the server lost is not taken for a removed location', async () => {
  const { a, id } = await world.pair();
  const backup = world.backend.snapshot();
  await a.places.applyFix(id, SEONGSU);
  await sync(a);
  await a.meals.edit(id, { rating: 5 });

  await backup.restore();
  await sync(a);

  assert.deepEqual([a.row(id).lat, a.row(id).syncState], [SEONGSU.lat, 'synced']);
});

test('a backup from before the account began costs a sign-in, and no meal', async () => {
  const [backup, login] = [world.backend.snapshot(), newLogin()];
  const a = await world.signedIn(login);
  const id = await a.addMeal('rice');
  await sync(a);
  await backup.restore();
  await sync(a);

  await a.signInAs(login);
  await sync(a);

  assert.equal((await world.signedIn(login)).photo(id), 'rice');
});

test('a photo folder that is older than the database gets its missing photos', async () => {
  const photoBackup = world.backend.snapshot();
  const { a, login } = await world.pair();
  const databaseBackup = world.backend.snapshot();
  await a.addMeal('noodles');
  await sync(a);
  await databaseBackup.restore('database');
  await photoBackup.restore('photos');

  await sync(a);

  assert.deepEqual((await world.held(login)).photos, [keyOf('rice'), keyOf('noodles')].sort());
});

test('a kill at any step of the recovery loses nothing', async () => {
  for (let [step, killed] = [0, true]; killed; step += 1) {
    const login = newLogin();
    const a = await world.signedIn(login);
    const backup = world.backend.snapshot();
    const id = await a.addMeal('rice');
    await sync(a);
    await backup.restore();

    killed = await killedAt(step, a, a.sync.now);
    const again = await a.restart();
    await sync(again);

    const { entries, photos } = await world.held(login);
    assert.deepEqual([entries.map((entry) => entry.id), photos], [[id], [keyOf('rice')]]);
    assert.deepEqual(await again.sync.counts(), NOTHING_LEFT);
  }
});

test('three phones end equal when the server also keeps being restored', (t) =>
  runSeeds(t, world, { seeds: 50, restores: true }));
