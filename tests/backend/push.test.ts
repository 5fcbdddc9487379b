import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_PUSH_CHANGES } from '@/domain/wire';

import { assertRefused, created, newUser, onBothStores } from './client';
import { keyOf, meal, minute, tombstone } from './samples';

onBothStores('push', (backend) => {
  test('an edit of the stored version is accepted, also with an equal stamp', async () => {
    const user = await newUser(backend);
    const { entry } = await user.addMeal();
    const named = { ...entry, placeName: 'Home' };
    const edited = { ...named, rating: 5, updatedAt: minute(5) };

    assert.deepEqual(await user.pushOne(named, 1), {
      status: 'accepted',
      id: entry.id,
      version: 2,
    });
    assert.equal((await user.pushOne(edited, 2)).version, 3);
    assert.deepEqual((await user.pull()).changes, [{ version: 3, entry: edited }]);
  });

  test('an edit of another version, or with an older stamp, is stale', async () => {
    const user = await newUser(backend);
    const { entry, version } = await user.addMeal({ updatedAt: minute(5) });
    const stale = { status: 'stale', id: entry.id, current: { version, entry } };

    assert.deepEqual(await user.pushOne({ ...entry, updatedAt: minute(9) }, 0), stale);
    assert.deepEqual(await user.pushOne({ ...entry, updatedAt: minute(9) }, 2), stale);
    assert.deepEqual(await user.pushOne({ ...entry, updatedAt: minute(4) }, 1), stale);
    assert.deepEqual(await user.pushOne({ ...entry, photoRemoteKey: keyOf('gone') }, 0), stale);
  });

  test('an entry that the server lacks is accepted whatever its base version', async () => {
    const user = await newUser(backend);
    assert.equal((await user.pushOne(meal(await user.upload()), 77)).version, 1);
  });

  test('a repeated push changes nothing, in whatever order its fields come', async () => {
    const user = await newUser(backend);
    const entry = meal(await user.upload());
    const first = await user.push([created(entry)]);
    const reordered = Object.fromEntries(Object.entries(entry).reverse());

    assert.deepEqual(
      await user.push([created({ ...reordered, id: entry.id.toUpperCase() })]),
      first,
    );
  });

  test('a delete beats any edit, keeps no content, and is final', async () => {
    const user = await newUser(backend);
    const { entry } = await user.addMeal({ updatedAt: minute(50) });
    const current = { version: 2, entry: tombstone(entry.id) };

    assert.equal((await user.pushOne({ ...entry, ...current.entry }, 0)).version, 2);
    assert.deepEqual(await user.pushOne({ ...entry, updatedAt: minute(90 * 24 * 60) }, 2), {
      status: 'stale',
      id: entry.id,
      current,
    });
    assert.equal((await user.pushOne(tombstone(entry.id, minute(7)))).version, 2);
    assert.deepEqual((await user.pull()).changes, [current]);
  });

  test('a delete that arrives before its entry is final too', async () => {
    const user = await newUser(backend);
    const entry = meal(await user.upload());
    await user.pushOne(tombstone(entry.id));
    assert.equal((await user.pushOne(entry)).status, 'stale');
  });

  test('a bad change blocks no other', async () => {
    const user = await newUser(backend);
    const key = await user.upload();
    const { results } = await user.push([
      created(meal(key, { proteinG: -5 })),
      null,
      created(meal(keyOf('never uploaded'))),
      created(meal(key)),
    ]);
    assert.deepEqual(
      results.map((result) => result.reason ?? result.status),
      ['invalid', 'invalid', 'photo_missing', 'accepted'],
    );
  });

  test('changes to one ID in a batch are settled in order', async () => {
    const user = await newUser(backend);
    const entry = meal(await user.upload());
    const { results } = await user.push(
      [entry, entry, { ...entry, rating: 1 }, tombstone(entry.id), entry].map(created),
    );
    assert.deepEqual(
      results.map((result) => result.version ?? result.status),
      [1, 1, 'stale', 2, 'stale'],
    );
    assert.deepEqual((await user.pull()).changes, [{ version: 2, entry: tombstone(entry.id) }]);
    assert.deepEqual(await backend.photoKeys(user.userId), []);
  });

  test('text and numbers come back exactly as sent', async () => {
    const user = await newUser(backend);
    const { entry } = await user.addMeal({
      title: ' 한글 '.normalize('NFD'),
      note: 'NUL \0 lone \ud83c \n\r\u2028 \\u0000 "__proto__": \'; drop table entries; -- 🍜',
      placeName: '',
      fatG: 0.1 + 0.2,
      lat: 1e-7,
    });
    assert.deepEqual((await user.pull()).changes[0].entry, entry);
  });

  test('the largest valid batch fits, and more is refused', async () => {
    const user = await newUser(backend);
    const key = await user.upload();
    const longest = {
      title: '\0'.repeat(80),
      note: '\0'.repeat(2000),
      placeName: '\0'.repeat(120),
    };
    const batch = (length, details) => Array.from({ length }, () => created(meal(key, details)));

    const { results } = await user.push(batch(MAX_PUSH_CHANGES, longest));
    assert.equal(results.at(-1).version, MAX_PUSH_CHANGES);
    const json = { changes: batch(MAX_PUSH_CHANGES + 1) };
    assertRefused(await user.send('POST', '/sync/push', { json }), 413, 'too_large');
  });

  test('of several edits made on one version at once, exactly one wins', async () => {
    const user = await newUser(backend);
    const { entry } = await user.addMeal();
    const results = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((calories) => user.pushOne({ ...entry, calories }, 1)),
    );
    assert.equal(results.filter((result) => result.status === 'accepted').length, 1);
  });

  test("another user's entry can be neither read, overwritten nor deleted", async () => {
    const [owner, other] = [await newUser(backend), await newUser(backend)];
    const { entry } = await owner.addMeal();

    assert.deepEqual((await other.pull()).changes, []);
    await other.addMeal({ id: entry.id, title: 'Mine now', updatedAt: minute(9) });
    await other.pushOne(tombstone(entry.id), 1);
    assert.deepEqual((await owner.pull()).changes, [{ version: 1, entry }]);
  });
});
