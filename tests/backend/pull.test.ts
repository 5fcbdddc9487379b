import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_PULL_CHANGES } from '@/domain/wire';

import { assertRefused, created, newUser, onBothStores } from './client';
import { meal, tombstone } from './samples';

onBothStores('pull', (backend) => {
  test('a new diary is empty, with no checkpoint', async () => {
    const user = await newUser(backend);
    assert.deepEqual(await user.pull(), {
      changes: [],
      cursor: 0,
      hasMore: false,
      checkpoint: null,
    });
    assert.deepEqual(await user.push([], null), { results: [], checkpoint: null });
  });

  test('pages hold every change once, in order', async () => {
    const user = await newUser(backend);
    const deletes = (length) => Array.from({ length }, () => created(tombstone(randomUUID())));
    await user.push(deletes(MAX_PULL_CHANGES));
    assert.equal((await user.pull()).hasMore, false);
    const { checkpoint } = await user.push(deletes(3));

    const first = await user.pull();
    const second = await user.pull(first.cursor, first.checkpoint);
    assert.deepEqual([first.hasMore, second.hasMore], [true, false]);
    assert.deepEqual(
      [...first.changes, ...second.changes].map((change) => change.version),
      Array.from({ length: MAX_PULL_CHANGES + 3 }, (_, index) => index + 1),
    );
    assert.deepEqual(await user.pull(second.cursor, checkpoint), { ...second, changes: [] });
  });

  test('pages are full even where edits have left gaps in the versions', async () => {
    const user = await newUser(backend);
    const key = await user.upload();
    const meals = Array.from({ length: MAX_PULL_CHANGES }, () => meal(key));
    await user.push(meals.map(created));
    await user.push(meals.slice(2).map(({ id }) => created(tombstone(id))));
    const last = await user.addMeal();

    const first = await user.pull();
    assert.deepEqual(
      first.changes.map(({ entry }) => entry.id),
      meals.map(({ id }) => id),
    );
    assert.deepEqual((await user.pull(first.cursor)).changes, [last]);
  });

  test('each change gives a new checkpoint, and earlier ones stay good', async () => {
    const user = await newUser(backend);
    const first = await user.push([created(tombstone(randomUUID()))]);
    const second = await user.push([created(tombstone(randomUUID()))], first.checkpoint);

    assert.notEqual(second.checkpoint, first.checkpoint);
    assert.equal((await user.pull(1, first.checkpoint)).checkpoint, second.checkpoint);
    assert.equal((await user.push([], first.checkpoint)).checkpoint, second.checkpoint);
  });

  test('a checkpoint or cursor from another history gets 409, and writes nothing', async () => {
    const [user, other] = [await newUser(backend), await newUser(backend)];
    const changes = [created(tombstone(randomUUID()))];
    const { checkpoint } = await other.push(changes);

    for (const request of [
      ['GET', `/sync/pull?since=0&checkpoint=${checkpoint}`],
      ['POST', '/sync/push', { json: { checkpoint, changes } }],
      ['GET', '/sync/pull?since=1'],
    ]) {
      assertRefused(await user.send(...request), 409, 'history_changed');
    }
  });

  test('a bad cursor gets a 400 that names it', async () => {
    const user = await newUser(backend);
    for (const since of ['', '-1', '1.5', 'abc', '9'.repeat(30)]) {
      const reply = await user.send('GET', `/sync/pull?since=${since}`);
      assertRefused(reply, 400, 'bad_request');
      assert.match(reply.body.message, /since/);
    }
  });
});
