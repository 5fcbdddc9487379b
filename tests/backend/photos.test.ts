import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';

import { MAX_PHOTO_BYTES } from '@/domain/wire';

import { assertRefused, created, newUser, onBothStores } from './client';
import { keyOf, meal, tinyJpeg, tombstone } from './samples';

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);
const picture = (width, height) =>
  sharp(Buffer.alloc(width * height * 3, keyOf('pixels') + '~'), {
    raw: { width, height, channels: 3 },
  });

onBothStores('photos', (backend) => {
  test('a photo sent twice is stored once, and comes back unchanged and uncached', async () => {
    const user = await newUser(backend);
    const jpeg = await picture(1600, 1200).jpeg({ progressive: true }).toBuffer();
    const keys = await Promise.all([user.upload(jpeg), user.upload(jpeg)]);

    assert.deepEqual(keys, [keyOf(jpeg), keyOf(jpeg)]);
    assert.deepEqual(await backend.photoKeys(user.userId), [keyOf(jpeg)]);
    const { body, headers } = await user.send('GET', `/photos/${keys[0]}`);
    assert.ok(jpeg.equals(body));
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  test('only a complete JPEG within the limits is taken', async () => {
    const user = await newUser(backend);
    const send = (body) =>
      user.send('POST', '/photos', { body, headers: { 'content-type': 'image/jpeg' } });
    const jpeg = await picture(320, 240).jpeg().toBuffer();

    for (const body of [
      Buffer.alloc(0),
      await picture(8, 8).png().toBuffer(),
      Buffer.concat([jpeg.subarray(0, 3), Buffer.from('<html>')]),
      jpeg.subarray(0, -20),
      Buffer.concat([jpeg.subarray(0, -200), jpeg.subarray(-2)]),
    ]) {
      assertRefused(await send(body), 415, 'not_jpeg');
    }
    assertRefused(await send(await picture(4097, 8).jpeg().toBuffer()), 413, 'too_large');
    assertRefused(await send(Buffer.alloc(MAX_PHOTO_BYTES + 1)), 413, 'too_large');
    assert.deepEqual(await backend.photoKeys(user.userId), []);
  });

  test("another user's photo can be neither read, used nor removed", async () => {
    const [owner, other] = [await newUser(backend), await newUser(backend)];
    const jpeg = await tinyJpeg();
    const entry = meal(await owner.upload(jpeg));
    await owner.pushOne(entry);

    assertRefused(await other.send('GET', `/photos/${keyOf(jpeg)}`), 404, 'not_found');
    const sideways = `/photos/..%2F${owner.userId}%2F${keyOf(jpeg)}`;
    assertRefused(await other.send('GET', sideways), 400, 'bad_request');
    assert.equal((await other.pushOne(entry)).reason, 'photo_missing');
    await other.upload(jpeg);
    await other.push([created(entry), created(tombstone(entry.id))]);
    assert.deepEqual(await backend.photoKeys(owner.userId), [keyOf(jpeg)]);
  });

  test('a replaced photo is removed', async () => {
    const user = await newUser(backend);
    const { entry, version } = await user.addMeal();
    const photoRemoteKey = await user.upload();
    await user.pushOne({ ...entry, photoRemoteKey }, version);
    assert.deepEqual(await backend.photoKeys(user.userId), [photoRemoteKey]);
  });

  test('a shared photo goes only with the last entry that uses it', async () => {
    const user = await newUser(backend);
    const key = await user.upload();
    const [first, second] = [meal(key), meal(key)];
    await user.push([created(first), created(second)]);

    await user.pushOne(tombstone(first.id));
    assert.deepEqual(await backend.photoKeys(user.userId), [key]);
    await user.pushOne(tombstone(second.id));
    assert.deepEqual(await backend.photoKeys(user.userId), []);
  });

  test('a delete spares a photo that was just uploaded for another entry', async () => {
    const user = await newUser(backend);
    const jpeg = await tinyJpeg();
    const first = meal(await user.upload(jpeg));
    await user.pushOne(first);

    const second = meal(await user.upload(jpeg));
    await user.pushOne(tombstone(first.id));
    assert.equal((await user.pushOne(second)).status, 'accepted');
  });

  test('an upload that no entry claims is swept after a day', async () => {
    const user = await newUser(backend);
    const jpeg = await tinyJpeg();
    await user.pushOne(meal(await user.upload(jpeg)));
    await user.upload(jpeg);
    await user.upload();

    await backend.sweep(inHours(23));
    assert.equal((await backend.photoKeys(user.userId)).length, 2);
    await backend.sweep(inHours(25));
    assert.deepEqual(await backend.photoKeys(user.userId), [keyOf(jpeg)]);
  });
});
