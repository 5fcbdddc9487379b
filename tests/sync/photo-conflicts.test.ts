import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@/domain/local-time';
import { ApiError } from '@/services/api-client';

import { keyOf, NOTHING_LEFT, onNext, sync, withBackend } from './sync-app';

const world = withBackend();

test("a photo taken over in a clash is not mistaken for this phone's own", async () => {
  const { a, b, id } = await world.pair();
  a.phone.now += DAY_MS;
  await a.meals.edit(id, { note: 'Crisp' });
  await b.replacePhoto(id, 'second');
  onNext(a, 'push', async (call) => {
    await sync(b);
    onNext(a, 'push', () => Promise.reject(new ApiError(503)));
    return call();
  });
  await sync(a);
  await b.replacePhoto(id, 'third');
  await sync(b, a, b);

  for (const app of [a, b]) {
    const { note, syncState } = app.row(id);
    assert.deepEqual([app.photo(id), note, syncState], ['third', 'Crisp', 'synced']);
    assert.deepEqual(await app.sync.counts(), NOTHING_LEFT);
  }
});

describe("a phone's own photo that loses to another", () => {
  async function withLostPhoto() {
    const { a, b, id, login } = await world.pair();
    await a.replacePhoto(id, 'earlier');
    b.phone.now += DAY_MS;
    await b.replacePhoto(id, 'later');
    await sync(b, a);
    await a.core.tidy();
    return { a, b, id, login };
  }

  test('is a conflict, and is restored on every phone', async () => {
    const { a, b, id, login } = await withLostPhoto();
    assert.deepEqual([a.photo(id), a.row(id).syncState], ['later', 'conflict']);
    assert.deepEqual(await a.conflicts.find(id), { photo: true });
    assert.equal(await a.account.unsyncedAfterLastSync(), 1);

    await a.conflicts.restore(id);
    await sync(a, b);
    await a.core.tidy();
    assert.deepEqual([a.photo(id), b.photo(id), a.phone.files.size], ['earlier', 'earlier', 2]);
    assert.equal(await a.conflicts.find(id), null);
    assert.deepEqual((await world.held(login)).photos, [keyOf('earlier')]);
  });

  const ENDINGS = [
    ['a dismissal', 2, ({ a, id }) => a.conflicts.dismiss(id)],
    ['a delete', 0, ({ a, id }) => a.meals.remove(id)],
    ["another phone's delete", 0, ({ a, b, id }) => b.meals.remove(id).then(() => sync(b, a))],
    ['a sign-out', 0, async ({ a }) => a.account.signOut(await a.account.unsyncedAfterLastSync())],
  ];
  for (const [ending, filesLeft, end] of ENDINGS) {
    test(`keeps its files until ${ending}`, async () => {
      const clash = await withLostPhoto();
      assert.equal(clash.a.phone.files.size, 4);
      await end(clash);
      await clash.a.core.tidy();
      assert.equal(clash.a.phone.files.size, filesLeft);
    });
  }
});
