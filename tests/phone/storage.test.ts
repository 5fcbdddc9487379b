import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { caches, documents, filesUnder, phone, writeFile } from './native/phone';
import { inspect } from './native/pictures';
import {
  device,
  finishPhotos,
  kill,
  launch,
  nativeViews,
  onAndroid,
  openFirstMeal,
  photoOf,
  pick,
  setAppState,
  storedMeals,
  storedPhotoFiles,
  tap,
} from './phone-app';

beforeEach(() => launch());

describe('the library', () => {
  test('gives each photo its own time and place, from this platform’s tags', async () => {
    await tap('Open diary');
    await tap('Settings');
    await tap('Auto location');
    await tap('Camera');
    await pick(
      {
        exif: { DateTimeOriginal: '2025:07:09 20:15:00', OffsetTimeOriginal: '-03:00' },
        place: { lat: -34.6, lng: -58.38 },
      },
      { exif: { DateTimeOriginal: '2025:08:01 08:00:00' }, place: { lat: 0, lng: 0 } },
      {},
    );
    expect(storedMeals()).toMatchObject([
      { capturedAt: '2025-07-09T23:15:00.000Z', mealType: 'dinner', lat: -34.6, lng: -58.38 },
      { capturedAt: '2025-07-31T23:00:00.000Z', mealType: 'breakfast', lat: null },
      { capturedAt: expect.stringMatching(/^2026-03-02T03:30/), mealType: 'lunch', lat: null },
    ]);
    expect(phone.fixes).toEqual([]);
  });

  // sharp has no HEVC, so AVIF stands in for HEIC: the same container, another codec.
  test('turns a HEIF file into a JPEG, and enlarges nothing', async () => {
    await pick({ format: 'avif', width: 120, height: 160 });
    expect(await photoOf(storedMeals()[0])).toEqual({
      format: 'jpeg',
      width: 120,
      height: 160,
      upright: true,
      hasExif: false,
    });
  });

  test('reports what it can’t read, saves the rest and leaves nothing behind', async () => {
    await pick({ unreadable: true }, { damaged: true }, { turned: true });
    expect(screen.getByText(/^1 of 3 photos saved\. 2 photos couldn’t be read/)).toBeOnTheScreen();
    expect(await photoOf(storedMeals()[0])).toMatchObject({ height: 800, upright: true });
    expect(storedPhotoFiles()).toHaveLength(2);
    expect(filesUnder(caches())).toEqual([]);
    expect(phone.bitmaps.held.size).toBe(0);
    await expect(device.files.discard('')).resolves.toBeUndefined();
  });

  test('always opens with a limit, and not at all for a full diary', async () => {
    await pick(...Array(51).fill({ width: 8, height: 8 }));
    expect(storedMeals()).toHaveLength(50);
    await pick({});
    expect(screen.getByText('Your guest diary is full')).toBeOnTheScreen();
    expect(phone.picker.launches).toMatchObject([{ selectionLimit: 50, mediaTypes: ['images'] }]);
  });

  test.each(['Take a new photo', 'Choose from library'])(
    '"%s" replaces a photo under a new name',
    async (source) => {
      await pick({});
      const [before] = storedMeals();
      await openFirstMeal();
      await tap('Replace photo');
      phone.picker.chosen = [{ width: 400, height: 300 }];
      await tap(source);
      const [after] = storedMeals();
      expect(after.photoLocalUri).not.toBe(before.photoLocalUri);
      expect(await photoOf(after)).toMatchObject({ width: 400 });
      expect(storedPhotoFiles()).toHaveLength(2);
    },
  );

  onAndroid('saves, once, a pick that outlived its activity', async () => {
    phone.picker.pending = [{}];
    await launch();
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await launch();
    expect(storedMeals()).toHaveLength(1);
  });

  test('a huge photo is shrunk as it is decoded, and stays in no cache', async () => {
    await pick({ width: 4800, height: 6400, turned: true });
    expect(await photoOf(storedMeals()[0])).toMatchObject({ width: 1200, upright: true });
    expect(phone.bitmaps).toEqual({ longestEdge: 3200, held: new Set(), cachedOnDisk: [] });
  });
});

describe('files', () => {
  test('the original stays while its resized copy fails or is cut short', async () => {
    await tap('Take photo');
    phone.diskFull = true;
    await finishPhotos();
    expect(storedMeals()).toMatchObject([{ photoState: 'original' }]);
    expect(await photoOf(storedMeals()[0])).toMatchObject({ width: 2000 });
    expect(phone.bitmaps.held.size).toBe(0);

    phone.diskFull = false;
    await setAppState('background');
    await setAppState('active');
    await finishPhotos();
    expect(await photoOf(storedMeals()[0])).toMatchObject({ height: 1600, upright: true });
    expect(storedPhotoFiles()).toHaveLength(2);
  });

  test('a meal outlives a kill, a purged cache and a moved container', async () => {
    await tap('Take photo');
    kill();
    fs.rmSync(caches(), { recursive: true });
    const moved = path.join(phone.disk, 'after an update');
    fs.renameSync(phone.container, moved);
    phone.container = moved;

    await launch();
    const [thumbnail] = nativeViews('ViewManagerAdapter_ExpoImage')[0].props.source;
    expect(await inspect(fileURLToPath(thumbnail.uri))).toMatchObject({
      width: 270,
      upright: true,
    });
    expect(await photoOf(storedMeals()[0])).toMatchObject({ height: 1600 });
  });

  test('a launch removes what the photo libraries left in the cache, and no more', async () => {
    for (const folder of ['Camera', 'ImageManipulator', 'ImagePicker', 'Other']) {
      writeFile(caches(folder, 'left.jpg'), 'left', Date.now() - 1000);
    }
    await launch();
    expect(filesUnder(caches())).toEqual(['Other/left.jpg']);
  });

  test('written bytes read back, and removing a file twice is no error', async () => {
    const { files } = device;
    await files.write('photos/one.jpg', new Uint8Array([1, 2, 3, 4]).subarray(1, 3));
    expect([...(await files.read('photos/one.jpg'))]).toEqual([2, 3]);
    expect(await files.list('photos')).toEqual(['photos/one.jpg']);
    await files.remove('photos/one.jpg');
    await files.remove('photos/one.jpg');
    expect(await files.list('photos')).toEqual([]);
  });
});

describe('the database', () => {
  test('runs a write with `returning` once, and commits it', async () => {
    const [writer, reader] = [await device.openDatabase(), await device.openDatabase()];
    const write = async (sql) => (await writer.query(sql, [])).map((row) => row.n);
    await write('create table counts (n integer)');
    expect(await write('insert into counts values (1)')).toEqual([]);
    expect(await write('insert into counts values (2), (3) returning n')).toEqual([2, 3]);
    expect(await write('update counts set n = n * 10 where n > 2 returning n')).toEqual([30]);
    expect(await write('update counts set n = 0 where n = 99 returning n')).toEqual([]);
    expect(await write('delete from counts where n = 2 returning n')).toEqual([2]);
    expect(await reader.query('select n from counts', [])).toEqual([{ n: 1 }, { n: 30 }]);
  });

  test('that won’t open shows an error with Retry, and nothing is wiped', async () => {
    await tap('Take photo');
    kill();
    const file = documents('SQLite', 'diary.db');
    const [healthy, photos] = [fs.readFileSync(file), storedPhotoFiles()];
    const damaged = Buffer.from(healthy).fill(0, 0, 16);
    fs.writeFileSync(file, damaged);

    await launch();
    await tap('Retry');
    expect(screen.getByText('Couldn’t open your diary')).toBeOnTheScreen();
    expect(damaged.equals(fs.readFileSync(file))).toBe(true);
    expect(storedPhotoFiles()).toEqual(photos);

    fs.writeFileSync(file, healthy);
    await tap('Retry');
    await tap('Open diary');
    expect(screen.getByTestId('meal-row')).toBeOnTheScreen();
  });
});
