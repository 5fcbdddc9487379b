import assert from 'node:assert/strict';
import { test } from 'node:test';

import { newLogin, sync, withBackend } from './sync-app';

const world = withBackend();

function sameIds() {
  let count = 0;
  return { newId: () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}` };
}

/** Two phones with the same guest meal, which only the first has uploaded. */
async function withRestoredGuest() {
  const [first, restored] = [await world.guest(sameIds()), await world.guest(sameIds())];
  restored.phone.now = first.phone.now;
  const [id, login] = [await first.addMeal('rice'), newLogin()];
  assert.equal(await restored.addMeal('rice'), id);
  await first.signInAs(login);
  await first.account.uploadGuestMeals();
  await first.meals.edit(id, { rating: 5 });
  await sync(first);
  await restored.signInAs(login);
  return { first, restored, id };
}

test("a guest's copy of a synced meal is neither uploaded nor removed with the account", async () => {
  const { first, restored, id } = await withRestoredGuest();
  restored.phone.now += 60_000;
  await restored.meals.edit(id, { note: 'private' });
  await sync(restored, first);
  assert.deepEqual([restored.row(id).syncState, first.row(id).note], ['local', null]);

  await first.meals.remove(id);
  await sync(first, restored);
  await restored.account.signOut(0);
  assert.deepEqual([restored.row(id).note, restored.photo(id)], ['private', 'rice']);
  assert.deepEqual(restored.phone.sqlite.prepare('select * from heldBack').all(), []);
});

for (const moment of ['before', 'after']) {
  test(`accepted ${moment} the first pull, the two become one meal`, async () => {
    const { first, restored, id } = await withRestoredGuest();
    if (moment === 'after') await sync(restored);
    await restored.account.uploadGuestMeals();
    await sync(restored, first);
    for (const app of [first, restored]) {
      const { rating, syncState } = app.row(id);
      assert.deepEqual([app.ids(), app.photo(id), rating, syncState], [[id], 'rice', 5, 'synced']);
    }
  });
}

test("deleting the guest's copy lets the account's through", async () => {
  const { restored, id } = await withRestoredGuest();
  await sync(restored);
  await restored.meals.remove(id);
  await sync(restored);
  assert.deepEqual([restored.row(id).rating, restored.photo(id)], [5, 'rice']);
});
