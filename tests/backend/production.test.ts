import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { readSettings, SETTING_NAMES } from '@/backend/settings';

import { startQuery } from './browser';
import { assertRefused, call, suiteBackend } from './client';
import { productionSettings, runProduction } from './production-process';
import { tinyJpeg } from './samples';

describe('the production entry', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'bapsnap-production-'));
  const beside = suiteBackend({ store: 'postgres' });
  let settings;
  before(() => (settings = productionSettings(folder, beside.location)));
  after(() => rmSync(folder, { recursive: true }));

  test('names every missing setting at once', async () => {
    const { code, errors } = await runProduction(folder, { PHOTO_DIR: 'photos' }).ended;
    assert.equal(code, 1);
    assert.equal(errors.match(/ is missing/g).length, 10);
    assert.match(errors, /DATABASE_URL is missing\n {2}BOUNDARY_FILE is missing/);
  });

  test('names a wrong setting, and does not show its value', () => {
    for (const name of [
      'DATABASE_URL',
      'BOUNDARY_FILE',
      'PUBLIC_URL',
      'GRANT_SECRET',
      'APPLE_KEY_FILE',
      'APP_RETURN_URL',
      'API_PORT',
      'TRUST_PROXY',
      'LOG_LEVEL',
      'RATE_SYNC',
    ]) {
      assert.throws(
        () => readSettings({ ...settings, [name]: 'hunter2' }),
        ({ message }) => message.includes(name) && !message.includes('hunter2'),
      );
    }
  });

  test('refuses a public address that is not https', () => {
    const plain = { ...settings, PUBLIC_URL: 'http://api.example.test' };
    assert.throws(() => readSettings(plain), /PUBLIC_URL must be an https address/);
  });

  test('refuses a boundary file that it cannot read', async () => {
    const wrong = { ...settings, BOUNDARY_FILE: settings.APPLE_KEY_FILE };
    const { code, errors } = await runProduction(folder, wrong).ended;
    assert.equal(code, 1);
    assert.match(errors, /BOUNDARY_FILE can't be used/);
  });

  test('has each setting in .env.example and the docs', () => {
    for (const file of ['.env.example', 'docs/backend.md']) {
      const text = readFileSync(path.resolve(__dirname, '../..', file), 'utf8');
      assert.deepEqual(
        SETTING_NAMES.filter((name) => !text.includes(name)),
        [],
      );
    }
  });

  test('knows only the real providers, and finishes its requests when told to stop', async (t) => {
    const backend = runProduction(folder, settings);
    t.after(() => backend.stop());
    const url = await backend.listening();
    const get = (route) => call(url, 'GET', route);

    assert.deepEqual((await get('/health')).body, { status: 'ok' });
    const place = await get('/geo/reverse?lat=37.5446&lng=127.0559&lang=ko');
    assert.deepEqual(place.body, { name: '성동구 성수동' });

    for (const [provider, origin] of [
      ['apple', 'https://appleid.apple.com'],
      ['google', 'https://accounts.google.com'],
    ]) {
      const { headers } = await get(`/auth/${provider}/start?${startQuery().query}`);
      const page = new URL(headers.get('location'));
      assert.equal(page.origin, origin);
      assert.equal(
        page.searchParams.get('redirect_uri'),
        `https://api.example.test/auth/${provider}/callback`,
      );
    }
    const toLocalhost = startQuery({ redirect_uri: 'http://localhost:8081/' }).query;
    assertRefused(await get(`/auth/google/start?${toLocalhost}`), 400, 'bad_request');
    assertRefused(await get('/test-identity/google/keys'), 404, 'not_found');

    const upload = http.request(`${url}/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${(await beside.signIn()).token}`, expect: '100-continue' },
      agent: new http.Agent({ keepAlive: true }),
    });
    await once(upload, 'continue');
    const stopped = backend.stop();
    while (await get('/health').catch(() => false));
    const [reply] = await once(upload.end(await tinyJpeg()), 'response');
    assert.equal(reply.resume().statusCode, 200);
    assert.deepEqual(await stopped, { code: 0, errors: '' });
  });
});
