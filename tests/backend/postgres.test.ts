import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { Client } from 'pg';

import { startDevBackend } from '@/dev/backend/start';
import { createThrowawayLocation } from '@/dev/backend/storage';

import { signInByBrowser } from './browser';
import { assertRefused, call, created, newLogin, newUser, phone } from './client';
import { keyOf, meal, tinyJpeg, tombstone } from './samples';

describe('two instances on one database and folder', () => {
  const logged = [];
  let location, instances, database;

  before(async () => {
    location = await createThrowawayLocation();
    const log = { level: 'trace', stream: { write: (line) => logged.push(line) } };
    // Together, so that both find the database unmigrated.
    instances = await Promise.all([0, 1].map(() => startDevBackend({ store: location, log })));
    database = new Client(location.databaseUrl);
    await database.connect();
  });

  after(async () => {
    await database?.end();
    await Promise.all(instances?.map((instance) => instance.close()) ?? []);
    await location?.remove();
  });

  async function twoPhones() {
    const session = await instances[0].signIn(newLogin());
    return instances.map((instance) => phone(instance.url, session));
  }

  test('a phone that pulls during concurrent pushes misses nothing', async () => {
    const phones = await twoPhones();
    const key = await phones[0].upload();
    const entries = Array.from({ length: 60 }, () => meal(key));
    let pushing = true;
    const pushes = Promise.all(entries.map((entry, index) => phones[index % 2].pushOne(entry)));
    const pushed = pushes.finally(() => (pushing = false));

    const seen = [];
    for (let page = { cursor: 0 }, last = false; !last;) {
      last = !pushing;
      page = await phones[seen.length % 2].pull(page.cursor, page.checkpoint);
      seen.push(...page.changes.map((change) => change.entry.id));
    }
    await pushed;
    assert.deepEqual(seen.sort(), entries.map((entry) => entry.id).sort());
  });

  test('a push that races a delete is accepted only with its file in place', async () => {
    const [first, second] = await twoPhones();
    for (let round = 0; round < 25; round++) {
      const { entry } = await first.addMeal();
      const key = entry.photoRemoteKey;
      const [, result] = await Promise.all([
        first.pushOne(tombstone(entry.id)),
        second.pushOne(meal(key)),
      ]);
      const { status } = await first.send('GET', `/photos/${key}`);
      assert.equal(status, result.status === 'accepted' ? 200 : 404);
    }
  });

  test('uploads that race an account deletion leave no file', async () => {
    const [first, second] = await twoPhones();
    const jpegs = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(tinyJpeg));
    const uploads = jpegs.map((body) => first.send('POST', '/photos', { body }));
    await uploads[0];
    await second.send('DELETE', '/account');

    for (const { status } of await Promise.all(uploads)) assert.ok([200, 401].includes(status));
    assert.deepEqual(await instances[0].photoKeys(first.userId), []);
  });

  test('a sign-in that races an account deletion does not fail', async () => {
    for (let round = 0; round < 10; round++) {
      const user = await newUser(instances[0]);
      let deleted;
      const deleting = user.send('DELETE', '/account').then((reply) => (deleted = reply));
      while (!deleted) await instances[1].signIn(user.email);
      assert.equal((await deleting).status, 204);
    }
  });

  test('an entry whose file is gone is refused until the photo is uploaded again', async () => {
    const [user] = await twoPhones();
    const jpeg = await tinyJpeg();
    const entry = meal(await user.upload(jpeg));
    await user.pushOne(entry);
    await rm(path.join(location.photoDir, user.userId), { recursive: true });

    assertRefused(await user.send('GET', `/photos/${keyOf(jpeg)}`), 404, 'not_found');
    assert.equal((await user.pushOne(entry)).reason, 'photo_missing');
    assert.equal((await user.pushOne({ ...entry, rating: 1 }, 1)).reason, 'photo_missing');
    await user.upload(jpeg);
    assert.equal((await user.pushOne(entry)).version, 1);
    assert.deepEqual((await user.send('GET', `/photos/${keyOf(jpeg)}`)).body, jpeg);
  });

  test('tokens are stored hashed or encrypted, and deletion leaves no row', async () => {
    const { url } = instances[0];
    const user = phone(url, await signInByBrowser(url, 'apple', newLogin()));
    await Promise.all([user.addMeal(), user.upload()]);
    const dump = async () =>
      (await database.query(`select schema_to_xml('public', true, false, '') as all`)).rows[0].all;

    const stored = await dump();
    assert.ok(stored.includes(keyOf(user.token)) && !stored.includes(user.token));
    assert.match(stored, /<sealed_grant>eyJ[\w-]+\.\.[\w-]+\.[\w-]+\.[\w-]+</);
    await user.send('DELETE', '/account');
    assert.doesNotMatch(await dump(), new RegExp(`${user.userId}|${user.email}`));
  });

  test("a failed push changes nothing, and its log holds none of the row's text", async () => {
    const [user] = await twoPhones();
    const { entry } = await user.addMeal();
    await database.query(`alter table entries add constraint picky check (body !~ 'PRIVATE')`);
    const refused = meal(await user.upload(), { note: 'PRIVATE' });
    const json = { changes: [created(tombstone(entry.id)), created(refused)] };

    assertRefused(await user.send('POST', '/sync/push', { json }), 500, 'unavailable');
    assert.deepEqual((await user.pull()).changes, [{ version: 1, entry }]);
    assert.equal((await user.send('GET', `/photos/${entry.photoRemoteKey}`)).status, 200);
    assert.match(logged.join(''), /picky/);
    assert.doesNotMatch(logged.join(''), /PRIVATE|capturedAt/);
  });

  test('a deletion that fails after removing the files has every phone start over', async () => {
    const [user] = await twoPhones();
    const { entry } = await user.addMeal();
    const { cursor, checkpoint } = await user.pull();
    await database.query('create table pins (id uuid references users initially deferred)');
    await database.query('insert into pins values ($1)', [user.userId]);

    assertRefused(await user.send('DELETE', '/account'), 500, 'unavailable');
    const next = `/sync/pull?since=${cursor}&checkpoint=${checkpoint}`;
    assertRefused(await user.send('GET', next), 409, 'history_changed');
    const { results } = await user.push([created(entry)], (await user.pull()).checkpoint);
    assert.equal(results[0].reason, 'photo_missing');
  });

  test(
    "pushes behind a stuck instance's lock give their connections back",
    { timeout: 30_000 },
    async (t) => {
      const [[user], [other]] = [await twoPhones(), await twoPhones()];
      const json = { changes: [created(meal(await user.upload()))] };
      await database.query('begin');
      t.after(() => database.query('rollback'));
      await database.query('select from users where id = $1 for update', [user.userId]);

      const pushes = Array.from({ length: 10 }, () => user.send('POST', '/sync/push', { json }));
      for (const reply of await Promise.all(pushes)) assertRefused(reply, 500, 'unavailable');
      await other.addMeal();
    },
  );

  test('lost database connections are replaced', async () => {
    await database.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    for (const { url } of instances) assert.equal((await call(url, 'GET', '/health')).status, 200);
  });
});
