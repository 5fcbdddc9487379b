import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startDevBackend } from '@/dev/backend/start';

import { backToApp, consent } from './browser';
import { call, phone } from './client';

test('logs name routes, and hold no tokens, notes, coordinates or addresses', async (t) => {
  let logged = '';
  const log = { level: 'info', stream: { write: (line) => (logged += line) } };
  const backend = await startDevBackend({ store: 'memory', log });
  t.after(() => backend.close());
  const { url } = backend;
  const secrets = ['bapsnap://', 'redirect_uri', 'example.test', 'PRIVATE', '37.5446', '127.0559'];

  for (const provider of ['apple', 'google']) {
    const answer = await consent(url, provider, 'one@example.test');
    const { json } = await backToApp(answer);
    const user = phone(url, (await call(url, 'POST', `/auth/${provider}`, { json })).body);
    secrets.push(...answer.fields.values(), json.idToken, json.codeVerifier, user.token);

    await user.addMeal({ note: 'PRIVATE' });
    await user.pull();
    const headers = { 'content-type': 'application/json' };
    await user.send('POST', '/sync/push', { body: '{"note": PRIVATE', headers });
  }
  for (const path of ['/geo/reverse', '/geo/revers', '/geo/%zz']) {
    await call(url, 'GET', `${path}?lat=37.5446&lng=127.0559`);
  }
  backend.identity.claims = { aud: 'another-app' };
  await backToApp(await consent(url, 'google', 'two@example.test'));
  backend.faults.set('fail');
  await call(url, 'GET', '/geo/reverse?lat=37.5446&lng=127.0559');

  assert.match(logged, /"route":"\/geo\/reverse"/);
  assert.match(logged, /not valid \(aud\)/);
  const withoutTimes = logged.replace(/"responseTime":[\d.]+/g, '');
  assert.deepEqual(
    secrets.filter((secret) => withoutTimes.includes(secret)),
    [],
  );
});
