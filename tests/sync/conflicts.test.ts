import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@/domain/local-time';
import { ApiError } from '@/services/api-client';

import { keyOf, NO_PLACE, onNext, pinAt, SEONGSU, sync, withBackend } from './sync-app';

const world = withBackend();

function assertHold(apps, id, values) {
  for (const app of apps) assert.deepEqual(app.row(id), { ...app.row(id), ...values });
}
const assertSettled = (apps, id, values) =>
  assertHold(apps, id, { ...values, syncState: 'synced' });

const loseNextPushReply = (app) =>
  onNext(app, 'push', (call) => call().then(() => Promise.reject(new ApiError(null))));

/** A's note, then B's later rating, neither of them synced. */
async function clash() {
  const { a, b, id } = await world.pair();
  await a.meals.edit(id, { note: '매콤한 맛' });
  b.phone.now += 60_000;
  await b.meals.edit(id, { rating: 5 });
  return { a, b, id };
}

async function withUnnamedPlace(source) {
  const { a, b, id } = await world.pair(source === 'manual' ? pinAt(SEONGSU.lat, SEONGSU.lng) : {});
  await a.places.applyFix(id, SEONGSU);
  await sync(a, b);
  return { a, b, id };
}

describe('a clash', () => {
  for (const finder of ['loser', 'winner']) {
    test(`found by the ${finder} syncs the later edit, and keeps the other there`, async () => {
      const { a, b, id } = await clash();
      const [first, second] = finder === 'loser' ? [b, a] : [a, b];
      await sync(first, second, first);

      assertHold([a, b], id, { note: null, rating: 5 });
      assert.deepEqual([first.row(id).syncState, second.row(id).syncState], ['synced', 'conflict']);
      assert.deepEqual(await second.conflicts.find(id), { note: '매콤한 맛' });
    });
  }

  test('that comes between the pull and the push is settled in the same sync', async () => {
    const { a, b, id } = await clash();
    onNext(b, 'push', (call) => sync(a).then(call));
    await sync(b, a);

    assertHold([a, b], id, { note: null, rating: 5 });
    assert.deepEqual(await b.conflicts.find(id), { note: '매콤한 맛' });
  });

  test("is restored on every phone, beside the winner's other values", async () => {
    const { a, b, id } = await clash();
    await sync(b, a);
    await a.conflicts.restore(id);
    await sync(a, b);
    assertSettled([a, b], id, { note: '매콤한 맛', rating: 5, searchText: '매콤한맛' });
  });

  test('is dismissed with no change to the meal', async () => {
    const { a, b, id } = await clash();
    await sync(b, a);
    await a.conflicts.dismiss(id);
    assert.equal(await a.conflicts.find(id), null);
    assertSettled([a, b], id, { note: null, rating: 5 });
  });

  test('adds to the values of one that is still open', async () => {
    const { a, b, id } = await clash();
    await sync(b, a);
    await a.meals.edit(id, { calories: 650 });
    b.phone.now += 60_000;
    await b.meals.edit(id, { rating: 4 });
    await sync(b, a);
    assert.deepEqual(await a.conflicts.find(id), { note: '매콤한 맛', calories: 650 });
  });

  test('of equal stamps goes to the edit that reached the server first', async () => {
    const { a, b, id } = await world.pair();
    b.phone.now = a.phone.now += 1000;
    await a.meals.edit(id, { note: 'first' });
    await b.meals.edit(id, { note: 'second' });
    await sync(a, b, a);

    assertHold([a, b], id, { note: 'first' });
    assert.deepEqual(await b.conflicts.find(id), { note: 'second' });
  });
});

describe('it is no clash', () => {
  test('to edit again after a lost reply', async () => {
    const { a, b, id } = await world.pair();
    await a.meals.edit(id, { note: 'sal' });
    loseNextPushReply(a);
    await sync(a);
    await a.meals.edit(id, { note: 'salty' });
    await sync(a, b);
    assertSettled([a, b], id, { note: 'salty' });
  });

  test('for another phone to add to an edit whose reply was lost', async () => {
    const { a, b, id } = await world.pair();
    await a.meals.edit(id, { note: 'salty' });
    loseNextPushReply(a);
    await sync(a, b);
    await b.meals.edit(id, { rating: 2 });
    await sync(b, a);
    assertSettled([a, b], id, { note: 'salty', rating: 2 });
  });

  test('to edit what a phone with a fast clock wrote', async () => {
    const { a, b, id } = await world.pair();
    a.phone.now += 365 * DAY_MS;
    await a.meals.edit(id, { note: 'from next year' });
    await sync(a, b);
    await b.meals.edit(id, { note: 'from today' });
    await sync(b, a);
    assertSettled([a, b], id, { note: 'from today' });
  });
});

for (const order of ['before', 'after']) {
  const inOrder = (a, b) => (order === 'before' ? sync(a, b, a) : sync(b, a, b));

  describe(`synced ${order} another phone's edit`, () => {
    test('a fix and its name join that edit', async () => {
      const { a, b, id } = await world.pair();
      await b.meals.edit(id, { note: 'Crisp' });
      a.phone.now += DAY_MS;
      await a.places.applyFix(id, SEONGSU);
      await a.places.applyName({ id, ...SEONGSU }, 'Seongsu');
      await inOrder(a, b);
      assertSettled([a, b], id, { ...SEONGSU, note: 'Crisp', searchText: 'crisp\nseongsu' });
    });

    test('a fix gives way to a pin, and awaits no name', async () => {
      const { a, b, id } = await world.pair();
      await b.meals.edit(id, pinAt(35, 129));
      await a.places.applyFix(id, SEONGSU);
      await inOrder(a, b);
      assertSettled([a, b], id, pinAt(35, 129));
      assert.equal(a.row(id).awaiting, null);
    });

    test('a name does not bring back a removed location', async () => {
      const { a, b, id } = await withUnnamedPlace('auto');
      await b.meals.edit(id, NO_PLACE);
      await a.places.applyName({ id, ...SEONGSU }, 'Seongsu');
      await inOrder(a, b);
      assertSettled([a, b], id, NO_PLACE);
    });

    test('a typed place name beats one that the app looked up', async () => {
      const { a, b, id } = await withUnnamedPlace('auto');
      await b.meals.edit(id, { placeName: "Mum's" });
      await a.places.applyName({ id, ...SEONGSU }, 'Seongsu');
      await inOrder(a, b);
      assertSettled([a, b], id, { placeName: "Mum's" });
    });

    for (const source of ['auto', 'manual']) {
      test(`a name typed for an unnamed ${source} place can be restored if it loses`, async () => {
        const { a, b, id } = await withUnnamedPlace(source);
        await b.meals.edit(id, { placeName: "Mum's" });
        await a.places.applyName({ id, ...SEONGSU }, 'Seongsu');
        a.phone.now += DAY_MS;
        await a.meals.edit(id, { rating: 5 });
        await inOrder(a, b);
        await (order === 'before' ? b : a).conflicts.restore(id);
        await sync(a, b, a);
        assertSettled([a, b], id, { placeName: "Mum's", rating: 5 });
      });
    }

    test('a new photo stays, though that edit is later', async () => {
      const { a, b, id, login } = await world.pair();
      await a.replacePhoto(id, 'better rice');
      b.phone.now += DAY_MS;
      await b.meals.edit(id, { note: 'Crisp' });
      await inOrder(a, b);

      assertSettled([a, b], id, { note: 'Crisp' });
      assert.deepEqual([a.photo(id), b.photo(id)], ['better rice', 'better rice']);
      assert.deepEqual((await world.held(login)).photos, [keyOf('better rice')]);
    });

    test('a new photo gives way to a later new photo', async () => {
      const { a, b, id, login } = await world.pair();
      await a.replacePhoto(id, 'earlier');
      b.phone.now += DAY_MS;
      await b.replacePhoto(id, 'later');
      await inOrder(a, b);

      assert.deepEqual([a.photo(id), b.photo(id)], ['later', 'later']);
      assert.deepEqual((await world.held(login)).photos, [keyOf('later')]);
    });

    test('a delete is final, though that edit is 90 days later', async () => {
      const { a, b, id, login } = await world.pair();
      await a.meals.remove(id);
      b.phone.now += 90 * DAY_MS;
      await b.meals.edit(id, { note: 'Still here?' });
      await inOrder(a, b);

      for (const app of [a, b]) {
        await app.core.tidy();
        assert.deepEqual([app.rows(), app.phone.files.size], [[], 0]);
      }
      const { entries, photos } = await world.held(login);
      assert.deepEqual([entries.map(Object.keys), photos], [[['id', 'deletedAt']], []]);
    });
  });
}
