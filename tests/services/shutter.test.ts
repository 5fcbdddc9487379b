import { finishedFiles, launchApp, settle, storedFiles, storedMeals } from '../support/capture-app';
import { createTestPhone, readSketch, sketch } from '../support/test-phone';

jest.useFakeTimers({ advanceTimers: 1 });

const never = () => new Promise(() => {});

test('a meal is saved with the camera’s own file, and resized afterwards', async () => {
  const { phone, core, shoot } = launchApp(createTestPhone(), { afterglowMs: 1000 });
  const { entry } = await shoot();
  expect(entry).toMatchObject({
    mealType: 'lunch',
    utcOffsetMin: 540,
    syncState: 'local',
    ownerId: null,
  });
  expect(storedFiles(phone)).toEqual([`originals/${entry.photoId}.jpg`]);

  await jest.advanceTimersByTimeAsync(1000);
  await core.tidy();
  expect(storedFiles(phone)).toEqual(finishedFiles(phone));
  expect(readSketch(phone.files.get(storedMeals(phone)[0].photoLocalUri))).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('the shutter waits for neither a stuck resize nor a stuck fix', async () => {
  const { phone, shoot, tagger } = launchApp(createTestPhone({ codec: { size: never } }));
  phone.locate = never;
  await tagger.enable();
  await shoot();
  await jest.advanceTimersByTimeAsync(50);
  expect((await shoot()).outcome).toBe('saved');
});

test('a tap while the sensor is busy takes no photo', async () => {
  const { phone, shoot, shutter } = launchApp();
  const first = shoot();
  expect(shutter.state.getState().busy).toBe(true);
  expect(await shoot()).toEqual({ outcome: 'busy' });
  await first;
  expect([storedMeals(phone).length, shutter.state.getState()]).toEqual([
    1,
    { busy: false, exposures: 1 },
  ]);
});

test('at 49 entries, five taps at once make one entry and meet the limit', async () => {
  const { phone, addMeals, shoot, meals } = launchApp();
  await addMeals(49);
  const shots = await Promise.all([1, 2, 3, 4, 5].map(shoot));
  expect(shots.map((shot) => shot.outcome)).toEqual(['saved', 'limit', 'limit', 'limit', 'limit']);
  expect(storedMeals(phone)).toHaveLength(50);

  await meals.remove(shots[0].entry.id);
  expect((await shoot()).outcome).toBe('saved');
});

test('the sensor fires at the tap, but not for a full diary', async () => {
  const { shutter, addMeals } = launchApp();
  const sensor = { takePhoto: jest.fn().mockRejectedValue(new Error('No file')) };
  const shot = shutter.press(sensor);
  expect(sensor.takePhoto).toHaveBeenCalledTimes(1);
  await shot;

  await addMeals(50);
  await settle();
  expect(await shutter.press(sensor)).toEqual({ outcome: 'limit' });
  expect(sensor.takePhoto).toHaveBeenCalledTimes(1);
});

test('a shot and an import racing for the last place make one entry and leave no file', async () => {
  const { phone, core, addMeals, shoot, importer } = launchApp();
  await addMeals(49);
  phone.pick(sketch('picked'));
  await Promise.all([importer.addFromLibrary(), shoot()]);
  await core.tidy();
  expect(storedMeals(phone)).toHaveLength(50);
  expect(storedFiles(phone)).toEqual(finishedFiles(phone));
});

test.each(['take photo', 'finish file', 'sql insert'])(
  'full storage at "%s" leaves no entry and no file',
  async (step) => {
    const { phone, core, shoot } = launchApp();
    await core.open();
    phone.onStep = (name) => (phone.diskFull ||= name === `before ${step}`);
    expect(await shoot()).toEqual({ outcome: 'failed' });
    expect([storedMeals(phone), storedFiles(phone)]).toEqual([[], []]);
  },
);

test('a database that is really full fails the save, and works again once there is room', async () => {
  const { phone, core, shoot } = launchApp();
  await core.open();
  phone.sqlite.pragma('max_page_count = 1');
  let saved = 0;
  while ((await shoot()).outcome === 'saved') saved += 1;
  expect(saved).toBeLessThan(50);

  phone.sqlite.pragma('max_page_count = 10000');
  await shoot();
  await core.tidy();
  expect(storedMeals(phone)).toHaveLength(saved + 1);
  expect(storedFiles(phone)).toEqual(finishedFiles(phone));
});

test('a shot that never answers frees the shutter after ten seconds', async () => {
  const { shutter, shoot } = launchApp();
  const shot = shutter.press({ takePhoto: never });
  await settle();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await shot).toEqual({ outcome: 'unanswered' });
  expect((await shoot()).outcome).toBe('saved');
});

test('clean-up leaves the file of a save that has no row yet', async () => {
  const { phone, core, meals } = launchApp();
  const moment = { capturedAt: '2026-03-02T03:30:00.000Z', utcOffsetMin: 0 };
  const entry = await core.darkroom.keepOriginal(
    phone.addTemporary(sketch('rice')),
    async (photo) => {
      await core.darkroom.sweep();
      return meals.add({ photo, moment, place: null });
    },
  );
  expect(phone.files.has(entry.photoLocalUri)).toBe(true);
});

test.each([
  [
    'cannot be read',
    (phone) => (phone.onStep = (name) => expect(name).not.toBe('before sql pragma')),
    (phone) => (phone.onStep = () => {}),
  ],
  [
    'is from a newer app',
    (phone) => phone.sqlite.exec(`insert into kysely_migration values ('999', '2999')`),
    (phone) => phone.sqlite.exec(`delete from kysely_migration where name = '999'`),
  ],
])(
  'a database that %s is left alone, with every file, until a retry works',
  async (_, damage, repair) => {
    const { phone, shoot } = launchApp(createTestPhone(), { afterglowMs: 1000 });
    await shoot();
    phone.addTemporary(sketch('left over'));
    const before = storedFiles(phone);

    damage(phone);
    const { core } = launchApp(phone);
    await expect(core.open()).rejects.toThrow();
    await core.tidy();
    expect(storedFiles(phone)).toEqual(before);

    repair(phone);
    await core.open();
    expect(storedMeals(phone)).toHaveLength(1);
  },
);

test('a camera file that cannot be resized is kept, and holds up no other', async () => {
  const { phone, core, shutter, shoot } = launchApp();
  await shoot();
  await shutter.press({
    takePhoto: async () => ((phone.now += 1), phone.addTemporary(new Uint8Array(9))),
  });
  await core.tidy();
  expect(
    storedMeals(phone)
      .map((meal) => meal.photoState)
      .sort(),
  ).toEqual(['original', 'ready']);
  expect(storedMeals(phone).every((meal) => phone.files.has(meal.photoLocalUri))).toBe(true);
});

test('a change of time zone applies to the next shot', async () => {
  const { phone, shoot } = launchApp();
  await shoot();
  phone.timeZone = 'America/Los_Angeles';
  await shoot();
  expect(storedMeals(phone).map((meal) => [meal.localDay, meal.mealType])).toEqual([
    ['2026-03-02', 'lunch'],
    ['2026-03-01', 'dinner'],
  ]);
});
