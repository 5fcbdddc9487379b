import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';

import { ApiError, createApi } from '@/services/api-client';

import { killedAt, newLogin, nextTurn, onNext, sync, until, withBackend } from './sync-app';

const world = withBackend();
const SIGNED_OUT = { outcome: 'signedOut' };

const signOut = async ({ account }) => account.signOut(await account.unsyncedAfterLastSync());
const cutNetwork = (app) => (app.phone.network = () => Promise.reject(new ApiError(null)));

function assertNothingLeft({ phone, account, settings, sync: { state } }) {
  const tables = phone.sqlite
    .prepare(`select name from sqlite_schema where type = 'table' and name not like 'kysely%'`)
    .all();
  for (const { name } of tables) {
    assert.deepEqual(phone.sqlite.prepare(`select * from ${name}`).all(), [], name);
  }
  assert.deepEqual([...phone.files.keys(), ...phone.secrets.keys()], []);
  assert.deepEqual([...phone.keyValues.keys()], ['settings']);
  assert.equal(settings.state.getState().lastSyncAt, null);
  assert.deepEqual(account.state.getState(), { loaded: true, account: null, expired: false });
  assert.deepEqual(state.getState(), { phase: 'idle', progress: null });
}

describe('signing out', () => {
  test('sends a meal just shot, revokes the token, and leaves nothing', async () => {
    const { a, b } = await world.pair();
    const api = createApi(world.backend.url).session(JSON.parse(a.phone.secrets.get('session')));
    const steps = [];
    a.phone.onStep = (step) => steps.push(step);
    a.account.onErased(() => steps.push('told'));
    const id = await a.shoot('noodles');

    assert.equal(await a.account.unsyncedAfterLastSync(), 0);
    assert.deepEqual(await a.account.signOut(0), SIGNED_OUT);

    assertNothingLeft(a);
    assert.ok(steps.includes('after clear image caches') && steps.includes('told'));
    await until(() =>
      api.pull(0, null).then(
        () => false,
        ({ status }) => status === 401,
      ),
    );
    await sync(b);
    assert.equal(b.photo(id), 'noodles');
  });

  test('leaves no text in the database or its log, and keeps guest meals', async (t) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'bapsnap-'));
    t.after(() => rmSync(folder, { recursive: true }));
    const a = await world.guest({ databasePath: path.join(folder, 'diary.db') });
    const isOnDisk = (text) =>
      readdirSync(folder).some((file) => readFileSync(path.join(folder, file)).includes(text));
    const [kept, login] = [await a.addMeal('toast'), newLogin()];
    await a.signInAs(login);
    const ids = await a.addMeals(30);
    for (const id of ids) await a.meals.edit(id, { note: 'a secret recipe '.repeat(20) });
    const traces = [login, 'secret recipe', ...ids];
    assert.ok(traces.every(isOnDisk));

    await signOut(a);

    assert.deepEqual(traces.filter(isOnDisk), []);
    assert.deepEqual([a.ids(), a.photo(kept), a.phone.files.size], [[kept], 'toast', 2]);
  });

  test('works offline, and says how many changes would be lost', async () => {
    const { a, id } = await world.pair();
    cutNetwork(a);
    await a.meals.remove(id);
    await a.addMeal();

    assert.equal(await a.account.unsyncedAfterLastSync(), 2);
    assert.deepEqual(await a.account.signOut(1), { outcome: 'moreUnsynced', unsynced: 2 });
    assert.deepEqual(await a.account.signOut(2), SIGNED_OUT);
    assertNothingLeft(a);
  });

  test('counts the values of an open conflict, which no other phone has', async () => {
    const { a, b, id } = await world.pair();
    await a.meals.edit(id, { note: 'sweet' });
    await b.meals.edit(id, { note: 'sour' });
    await sync(b);
    assert.equal(await a.account.unsyncedAfterLastSync(), 1);
  });

  test('counts every meal once its last sync has met a 401', async () => {
    const { a, b, id } = await world.pair();
    await b.account.deleteAccount();
    assert.equal(await a.account.unsyncedAfterLastSync(), 1);
    assert.deepEqual(await a.account.signOut(0), { outcome: 'moreUnsynced', unsynced: 1 });
    assert.equal(a.photo(id), 'rice');
  });

  test('asks again after a save or an edit, even if the count is the same', async () => {
    const a = await world.signedIn();
    cutNetwork(a);
    await a.addMeal();
    assert.equal(await a.account.unsyncedAfterLastSync(), 1);
    a.phone.mendNetwork();
    await sync(a);

    const id = await a.addMeal();
    assert.deepEqual(await a.account.signOut(1), { outcome: 'moreUnsynced', unsynced: 1 });
    await a.meals.edit(id, { note: 'salty' });
    assert.deepEqual(await a.account.signOut(1), { outcome: 'moreUnsynced', unsynced: 1 });
    await sync(a);
    assert.equal(a.row(id).syncState, 'synced');
  });

  for (const request of ['pull', 'push', 'downloadPhoto']) {
    test(`drops a reply to ${request} that comes later`, async () => {
      const { a, b, id } = await world.pair();
      await b.addMeal();
      await sync(b);
      await a.meals.edit(id, { note: 'salty' });
      await a.account.signOut(0);
      let leaving;
      onNext(a, request, async (call) => {
        const reply = await call();
        leaving = a.account.signOut(1);
        await nextTurn();
        return reply;
      });
      await sync(a);

      assert.deepEqual(await leaving, SIGNED_OUT);
      assertNothingLeft(a);
    });
  }

  test('is all or nothing, wherever a kill lands', async () => {
    const endings = new Set();
    for (let [step, killed] = [0, true]; killed; step += 1) {
      const { b, id } = await world.pair();
      let told = false;
      b.account.onErased(() => (told = true));
      killed = await killedAt(step, b, () => b.account.signOut(0));
      const again = b.relaunch();
      again.account.onErased(() => (told = true));
      await again.started;

      const { account, expired } = again.account.state.getState();
      endings.add(account ? 'stayed' : 'left');
      assert.equal(told, !account);
      if (account) assert.deepEqual([expired, again.photo(id)], [false, 'rice']);
      else assertNothingLeft(again);
    }
    assert.equal(endings.size, 2);
  });

  test('finishes at the next launch if a file could not be removed', async () => {
    const { a } = await world.pair();
    a.phone.onStep = (step) => assert.notEqual(step, 'before remove file');
    assert.deepEqual([await signOut(a), a.phone.files.size], [SIGNED_OUT, 2]);
    a.phone.onStep = () => {};
    assertNothingLeft(await a.restart());
  });
});

describe('deleting the account', () => {
  test('empties the server and this phone, and ends the sessions of other phones', async () => {
    const { a, b, login } = await world.pair();
    assert.equal(await a.account.deleteAccount(), 'deleted');

    assertNothingLeft(a);
    await sync(b);
    await until(() => b.account.state.getState().expired);
    assert.deepEqual(await world.held(login), { entries: [], photos: [] });
  });

  for (const finder of ['the retry', 'a sync']) {
    test(`with a lost reply ends at the retry, when ${finder} meets the 401`, async () => {
      const { a } = await world.pair();
      world.backend.faults.set('lose-reply');
      assert.equal(await a.account.deleteAccount(), 'unanswered');
      world.backend.faults.clear();
      if (finder === 'a sync') await sync(a);

      assert.equal(await a.account.deleteAccount(), 'deleted');
      assertNothingLeft(a);
    });
  }

  test('takes no 401 for a deletion after a try offline, or in an earlier session', async () => {
    const { a, id, login } = await world.pair();
    cutNetwork(a);
    assert.equal(await a.account.deleteAccount(), 'unanswered');
    await a.signInAs(login);
    a.phone.setOnline(false);
    assert.equal(await a.account.deleteAccount(), 'unreachable');

    a.phone.mendNetwork();
    world.backend.faults.set('unauthorized');
    assert.deepEqual([await a.account.deleteAccount(), a.photo(id)], ['expired', 'rice']);
  });

  for (const [fault, result] of Object.entries({ fail: 'unreachable', unauthorized: 'expired' })) {
    test(`removes nothing when it gives "${result}"`, async () => {
      const { a, id, login } = await world.pair();
      world.backend.faults.set(fault);
      assert.equal(await a.account.deleteAccount(), result);
      world.backend.faults.clear();

      assert.equal(a.account.state.getState().expired, result === 'expired');
      assert.deepEqual([a.photo(id), (await world.held(login)).entries.length], ['rice', 1]);
    });
  }
});
