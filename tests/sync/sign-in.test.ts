import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PROVIDERS } from '@/domain/account';
import { GUEST_LIMIT } from '@/domain/meal';

import { backToApp, consent } from '../backend/browser';
import { killedAt, newLogin, sync, until, withBackend } from './sync-app';

const world = withBackend();
const GUEST = { loaded: true, account: null, expired: false };

async function throughProviderPages(startUrl) {
  const [, url, provider] = /^(.*)\/auth\/(\w+)\/start$/.exec(startUrl);
  return (await backToApp(await consent(url, provider, 'one@example.test'))).json;
}

async function expire(app) {
  world.backend.faults.set('unauthorized');
  await sync(app);
  await until(() => app.account.state.getState().expired);
  world.backend.faults.clear();
}

for (const provider of PROVIDERS) {
  test(`signing in with ${provider} lasts, with the token in the secure store alone`, async () => {
    const app = await world.guest();
    app.phone.authorize = throughProviderPages;
    assert.deepEqual(await app.account.signIn(provider), { outcome: 'signedIn' });
    await until(() => app.settings.state.getState().lastSyncAt);

    const { account, expired } = (await app.restart()).account.state.getState();
    assert.deepEqual(
      [account.provider, account.email, expired],
      [provider, 'one@example.test', false],
    );
    const { token } = JSON.parse(app.phone.secrets.get('session'));
    const elsewhere = [app.phone.sqlite.serialize(), ...app.phone.keyValues.values()];
    assert.ok(!elsewhere.some((stored) => stored.includes(token)));
  });
}

const ENDINGS = [
  ['cancelled', 'backing out', async () => null],
  ['failed', "the provider's error", () => Promise.reject(new Error('server_error'))],
  ['failed', 'a refused token', async () => ({ idToken: 'junk', codeVerifier: 'v'.repeat(43) })],
  [
    'unreachable',
    'a failing server',
    (url) => throughProviderPages(url).finally(() => world.backend.faults.set('fail')),
  ],
];
for (const [outcome, cause, authorize] of ENDINGS) {
  test(`${cause} gives "${outcome}" and changes nothing`, async () => {
    const app = await world.guest();
    await app.addMeal();
    const before = app.phone.sqlite.serialize();
    app.phone.authorize = authorize;

    assert.deepEqual(await app.account.signIn('google'), { outcome });
    assert.deepEqual([app.account.state.getState(), app.phone.secrets.size], [GUEST, 0]);
    assert.ok(before.equals(app.phone.sqlite.serialize()));
  });
}

test('signing in lifts the limit, and guest meals go up only when the user says so', async () => {
  const [a, login] = [await world.guest(), newLogin()];
  await a.addMeals(GUEST_LIMIT);
  assert.equal(await a.shoot(), undefined);
  await a.signInAs(login);
  const id = await a.addMeal();
  await sync(a);
  const b = await world.signedIn(login);
  assert.deepEqual(b.ids(), [id]);

  await a.account.uploadGuestMeals();
  await until(() => a.rows().every((row) => row.syncState === 'synced'));
  await sync(b);
  assert.deepEqual(b.ids().map(b.photo), a.ids().map(a.photo));
});

test('a kill at any step of a sign-in leaves a guest or a working session', async () => {
  for (let [step, killed] = [0, true]; killed; step += 1) {
    const app = await world.guest();
    killed = await killedAt(step, app, () => app.signInAs(newLogin()));
    const { account, expired } = (await app.restart()).account.state.getState();
    assert.deepEqual([expired, app.phone.secrets.size], [false, account ? 1 : 0]);
  }
});

test('a token that outlived the app is discarded', async () => {
  const [a, reinstalled] = [await world.signedIn(), await world.guest()];
  reinstalled.phone.secrets.set('session', a.phone.secrets.get('session'));
  const { account, phone } = await reinstalled.restart();
  assert.deepEqual([account.state.getState(), phone.secrets.size], [GUEST, 0]);
});

test('an account restored to a phone without its token has expired', async () => {
  const { a, id } = await world.pair();
  a.phone.secrets.clear();
  const restored = await a.restart();
  assert.deepEqual([restored.account.state.getState().expired, restored.ids()], [true, [id]]);
});

test('a 401 stops sync but not the diary, and signing in again sends what waited', async () => {
  const { a, b, id, login } = await world.pair();
  await expire(a);
  a.phone.calls = [];
  const again = await a.restart();
  await again.addMeals(GUEST_LIMIT + 1);
  await sync(again);
  assert.deepEqual([again.phone.calls, again.photo(id)], [[], 'rice']);
  assert.equal(again.account.state.getState().expired, true);

  assert.deepEqual(await again.signInAs(login), { outcome: 'signedIn' });
  await sync(again, b);
  assert.deepEqual(
    [again.account.state.getState().expired, b.ids().length],
    [false, GUEST_LIMIT + 2],
  );
});

describe('another account that signs in after a 401', () => {
  async function withUnsyncedMeal() {
    const [{ a }, other] = [await world.pair(), await world.pair()];
    await expire(a);
    await a.addMeal();
    return { a, other, asked: await a.signInAs(other.login) };
  }

  test("neither sees nor uploads the first one's meals", async () => {
    const { a, other, asked } = await withUnsyncedMeal();
    assert.deepEqual([asked.outcome, asked.unsynced, a.ids().length], ['otherAccount', 2, 2]);

    assert.deepEqual(await asked.confirm(), { outcome: 'signedIn' });
    asked.decline();
    await sync(a, other.b);
    assert.deepEqual([a.ids(), other.b.ids(), a.phone.files.size], [[other.id], [other.id], 2]);
  });

  test('changes nothing if the user declines', async () => {
    const { a, asked } = await withUnsyncedMeal();
    const before = a.account.state.getState();
    asked.decline();
    assert.deepEqual(await asked.confirm(), { outcome: 'cancelled' });
    assert.deepEqual((await a.restart()).account.state.getState(), before);
    assert.deepEqual([a.ids().length, a.phone.calls.at(-1)], [2, 'signOut']);
  });

  test('asks again if a meal was saved meanwhile', async () => {
    const { a, asked } = await withUnsyncedMeal();
    await a.addMeal();
    const again = await asked.confirm();
    assert.deepEqual([again.outcome, again.unsynced, a.ids().length], ['otherAccount', 3, 3]);
    assert.deepEqual(await again.confirm(), { outcome: 'signedIn' });
  });

  test('asks even if everything was synced, since the server may have lost it', async () => {
    const { a } = await world.pair();
    await expire(a);
    const asked = await a.signInAs(newLogin());
    assert.deepEqual([asked.outcome, asked.unsynced, a.ids().length], ['otherAccount', 1, 1]);
  });
});
