import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { PROVIDERS } from '@/domain/account';
import { signInReplySchema } from '@/domain/wire';

import { backToApp, consent, signInByBrowser, startQuery } from './browser';
import { assertRefused, call, newLogin, newUser, onBothStores, phone } from './client';

onBothStores('sign-in', (backend) => {
  afterEach(() => Object.assign(backend.identity, { claims: undefined, down: false }));

  for (const provider of PROVIDERS) {
    const finish = (json) => call(backend.url, 'POST', `/auth/${provider}`, { json });
    const visit = async (email, query) =>
      backToApp(await consent(backend.url, provider, email, query));

    test(`${provider}: each sign-in is a new session in one account, name included`, async () => {
      const first = await signInByBrowser(backend.url, provider, 'one@example.test');
      const second = await signInByBrowser(backend.url, provider, 'one@example.test');

      assert.deepEqual(signInReplySchema.parse(second), {
        token: second.token,
        userId: first.userId,
        provider,
        displayName: 'Tester One',
        email: 'one@example.test',
      });
      assert.notEqual(second.token, first.token);
      await phone(backend.url, first).addMeal();
      assert.equal((await phone(backend.url, second).pull()).changes.length, 1);
    });

    test(`${provider}: cancelling returns to the app with its state`, async () => {
      const { address } = await visit(undefined, { state: 'a&b=#c' });
      assert.equal(address, 'bapsnap://sign-in?error=access_denied&state=a%26b%3D%23c');
    });

    test(`${provider}: a token works once, and only with its verifier`, async () => {
      const { json } = await visit(newLogin());
      assertRefused(await finish({ ...json, codeVerifier: 'x'.repeat(43) }), 401, 'unauthorized');
      const replies = await Promise.all([finish(json), finish(json), finish(json)]);
      assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 401, 401]);
    });

    test(`${provider}: a wrong issuer, audience, expiry or nonce fails`, async () => {
      for (const claims of [
        { iss: 'https://elsewhere.test' },
        { aud: 'another-app' },
        { exp: Math.floor(Date.now() / 1000) - 120 },
        { exp: undefined },
        { nonce: 'another' },
        { sub: undefined },
      ]) {
        backend.identity.claims = claims;
        const { address } = await visit(newLogin());
        assert.equal(address, 'bapsnap://sign-in?error=server_error&state=app-state');
      }
    });

    test(`${provider}: a token that the provider did not sign fails`, async () => {
      const { json } = await visit(newLogin());
      const claims = decodeJwt(json.idToken);
      const signedByAnother = await new SignJWT(claims)
        .setProtectedHeader(decodeProtectedHeader(json.idToken))
        .sign((await generateKeyPair('RS256')).privateKey);

      for (const idToken of [signedByAnother, new UnsecuredJWT(claims).encode(), 'junk']) {
        const reply = await finish({ ...json, idToken });
        assertRefused(reply, 401, 'unauthorized');
        assert.match(reply.body.message, /signature/);
      }
    });

    test(`${provider}: a callback works once, and reports a provider that is down`, async () => {
      const answer = await consent(backend.url, provider, newLogin());
      backend.identity.down = true;
      assert.match((await backToApp(answer)).address, /error=server_error/);
      assertRefused(await answer.callBack(), 400, 'bad_request');
    });
  }

  test('a sign-in starts only with PKCE and an allowed return address', async () => {
    for (const fault of [
      { redirect_uri: 'https://elsewhere.test/' },
      { redirect_uri: 'bapsnap://sign-in/more' },
      { redirect_uri: 'http://localhost.elsewhere.test/' },
      { redirect_uri: 'http://localhost:1@elsewhere.test/' },
      { code_challenge_method: 'plain' },
      { code_challenge: '' },
      { state: '\0' },
    ]) {
      const reply = await call(backend.url, 'GET', `/auth/google/start?${startQuery(fault).query}`);
      assertRefused(reply, 400, 'bad_request');
    }
  });

  test('each step expires after ten minutes', async (t) => {
    backend.identity.claims = { exp: Math.floor(Date.now() / 1000) + 3600 };
    const away = await consent(backend.url, 'google', newLogin());
    const { json } = await backToApp(await consent(backend.url, 'google', newLogin()));

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 11 * 60_000 });
    assertRefused(await away.callBack(), 400, 'bad_request');
    assertRefused(await call(backend.url, 'POST', '/auth/google', { json }), 401, 'unauthorized');
  });

  test("one provider's token or email opens no account of the other", async () => {
    const email = newLogin();
    const { json } = await backToApp(await consent(backend.url, 'google', email));
    assertRefused(await call(backend.url, 'POST', '/auth/apple', { json }), 401, 'unauthorized');

    const google = await signInByBrowser(backend.url, 'google', email);
    assert.notEqual((await signInByBrowser(backend.url, 'apple', email)).userId, google.userId);
  });

  test('Apple is asked for its scopes with %20', async () => {
    const reply = await call(backend.url, 'GET', `/auth/apple/start?${startQuery().query}`);
    assert.match(reply.headers.get('location'), /scope=name%20email&response_mode=form_post/);
  });

  test("Apple's one-time name is kept as clean text, even if the app misses it", async () => {
    for (const [user, expected] of [
      [JSON.stringify({ name: { firstName: 'A\0da', lastName: '<b>' } }), 'Ada <b>'],
      [JSON.stringify({ name: { firstName: '민지', lastName: '김' } }), '김민지'],
      [JSON.stringify({ name: { firstName: 'Ada' } }), 'Ada'],
      ['{not json', null],
    ]) {
      const email = newLogin();
      const answer = await consent(backend.url, 'apple', email);
      answer.fields.set('user', user);
      await backToApp(answer);
      assert.equal((await signInByBrowser(backend.url, 'apple', email)).displayName, expected);
    }
  });

  test("signing out ends that session on every route, and no other device's", async () => {
    const leaving = await newUser(backend);
    const staying = phone(backend.url, await backend.signIn(leaving.email));
    const { entry } = await leaving.addMeal();
    const headers = { 'content-type': 'application/json' };
    assert.equal((await leaving.send('DELETE', '/auth/session', { headers })).status, 204);

    for (const token of [leaving.token, 'made-up', undefined]) {
      for (const route of [
        ['GET', '/sync/pull?since=0'],
        ['POST', '/sync/push'],
        ['POST', '/photos'],
        ['GET', `/photos/${entry.photoRemoteKey}`],
        ['DELETE', '/auth/session'],
        ['DELETE', '/account'],
      ]) {
        assertRefused(await call(backend.url, ...route, { token }), 401, 'unauthorized');
      }
    }
    assert.equal((await staying.pull()).changes.length, 1);
  });

  test('deleting an account removes its meals, photos, sessions and Apple grant', async () => {
    const email = newLogin();
    const user = phone(backend.url, await signInByBrowser(backend.url, 'apple', email));
    const otherDevice = phone(backend.url, await backend.signIn(email, 'apple'));
    const bystander = await newUser(backend);
    await Promise.all([user.addMeal(), user.upload(), bystander.addMeal()]);

    assert.equal((await user.send('DELETE', '/account')).status, 204);
    assert.deepEqual(await backend.photoKeys(user.userId), []);
    assert.deepEqual(backend.identity.revoked, [email]);
    const again = phone(backend.url, await backend.signIn(email, 'apple'));
    assert.deepEqual((await again.pull()).changes, []);
    assertRefused(await otherDevice.send('GET', '/sync/pull?since=0'), 401, 'unauthorized');
    assert.equal((await bystander.pull()).changes.length, 1);
    assert.equal((await backend.photoKeys(bystander.userId)).length, 1);
  });

  test('an account is deleted even while Apple is down', async () => {
    const user = phone(backend.url, await signInByBrowser(backend.url, 'apple', newLogin()));
    await user.addMeal();
    backend.identity.down = true;
    assert.equal((await user.send('DELETE', '/account')).status, 204);
    assert.deepEqual(await backend.photoKeys(user.userId), []);
  });
});
