import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ApiError } from '@/services/api-client';

import { onNext, SEONGSU, sync, withBackend } from './sync-app';

const world = withBackend();

test('a fix whose push failed can be restored after an edit that never saw it', async () => {
  const { a, b, id } = await world.pair();
  await a.places.applyFix(id, SEONGSU);
  onNext(a, 'push', () => Promise.reject(new ApiError(503)));
  await sync(a);
  await b.meals.edit(id, { note: 'Crisp' });
  await sync(b, a);
  assert.deepEqual(await a.conflicts.find(id), {
    ...SEONGSU,
    locationSource: 'auto',
    placeName: null,
  });

  await a.conflicts.restore(id);
  await sync(a, b);
  assert.deepEqual([b.row(id).lat, b.row(id).note], [SEONGSU.lat, 'Crisp']);
});

/** B had the meal before its fix, and C gets both at once. */
async function withUnnamedFix() {
  const { a, b, id, login } = await world.pair();
  await a.places.applyFix(id, SEONGSU);
  await sync(a, b);
  return { b, c: await world.signedIn(login), id };
}

test('a fix that its phone never named is named by another', async () => {
  const { b, c, id } = await withUnnamedFix();
  await b.places.applyName(await b.places.nextUnnamed(), 'Seongsu');
  await c.places.applyName(await c.places.nextUnnamed(), '성수동');
  await sync(b, c);
  for (const app of [b, c]) {
    assert.deepEqual([app.row(id).placeName, app.row(id).syncState], ['Seongsu', 'synced']);
  }
});

test('a place with no name is looked up once a phone, and changes nothing on the server', async () => {
  const { b, c, id } = await withUnnamedFix();
  const { serverVersion } = b.row(id);
  for (const app of [b, c]) await app.places.applyName(await app.places.nextUnnamed(), null);
  await sync(b, c, b);
  assert.equal(b.row(id).serverVersion, serverVersion);

  await b.meals.edit(id, { note: 'At sea' });
  await sync(b, c);
  for (const app of [b, c]) assert.equal(await app.places.nextUnnamed(), undefined);
});
