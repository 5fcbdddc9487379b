import { finishedFiles, launchApp, storedFiles, storedMeals } from '../support/capture-app';
import { readSketch, sketch } from '../support/test-phone';

const ADELAIDE = {
  GPSLatitude: 34.9,
  GPSLatitudeRef: 'S',
  GPSLongitude: 138.6,
  GPSLongitudeRef: 'E',
};

test('each photo keeps its own time, and one with none is from now', async () => {
  const { phone, importer } = launchApp();
  phone.pick(sketch('wine'), {
    exif: { DateTimeOriginal: '2019:02:03 21:58:36', OffsetTimeOriginal: '+01:00' },
  });
  phone.pick(sketch('toast'));
  const steps = [];
  importer.progress.subscribe((progress) => steps.push(progress));

  expect((await importer.addFromLibrary()).saved).toMatchObject([
    { capturedAt: '2019-02-03T20:58:36.000Z', utcOffsetMin: 60, mealType: 'dinner' },
    { capturedAt: new Date(phone.now).toISOString(), utcOffsetMin: 540, mealType: 'lunch' },
  ]);
  expect(steps).toEqual([{ done: 0, total: 2 }, { done: 1, total: 2 }, null]);
});

test.each([
  [true, -34.9],
  [false, null],
])(
  'with auto location %p, a photo’s latitude is %p, and never the phone’s',
  async (autoLocation, lat) => {
    const { phone, core, importer, settings } = launchApp();
    await settings.update({ autoLocation });
    phone.pick(sketch('abroad'), { exif: ADELAIDE });
    phone.pick(sketch('nowhere'));
    await importer.addFromLibrary();
    await core.tidy();
    expect(new Set(storedMeals(phone).map((meal) => meal.lat))).toEqual(new Set([lat, null]));
  },
);

test('bad photos are each reported, the rest are saved, and no file is left over', async () => {
  const { phone, importer } = launchApp();
  let decodes = 0;
  phone.onStep = (name) => (decodes += name === 'before decode');
  phone.pick(sketch('heavy'), { bytes: 100_000_001 });
  phone.pick(sketch('vast'), { width: 20_000, height: 12_501 });
  phone.pick(new Uint8Array(20));
  phone.pick(sketch('fine'));

  const { saved, refused } = await importer.addFromLibrary();
  expect([saved.length, refused, decodes]).toEqual([1, ['tooLarge', 'tooLarge', 'unreadable'], 2]);
  expect(storedFiles(phone)).toEqual(finishedFiles(phone));
});

test.each([
  [48, 5, 2, ['limit', 'limit', 'limit']],
  [0, 51, 50, ['tooMany']],
])('a guest with %i meals who picks %i gets %i', async (meals, picked, savedCount, reasons) => {
  const { phone, addMeals, importer } = launchApp();
  await addMeals(meals);
  for (let i = 0; i < picked; i += 1) phone.pick(sketch(i));
  const { saved, refused } = await importer.addFromLibrary();
  expect([saved.length, refused, phone.temporary.size]).toEqual([savedCount, reasons, 0]);
});

test('a meal has its old photo or its new one, wherever a kill meets the replacement', async () => {
  const outcomes = new Set();
  for (let at = 0, killed = true; killed; at += 1) {
    const { phone, core, addMeal, importer, killed: death } = launchApp();
    const { id } = await addMeal();
    await core.tidy();
    let steps = 0;
    phone.onStep = () => steps++ === at && phone.kill();
    phone.pick(sketch('noodles'));
    await Promise.race([importer.replacePhoto(id, 'library').then(core.tidy), death]);
    killed = steps > at;

    phone.onStep = () => {};
    const next = launchApp(phone).core;
    await next.open().then(next.tidy);
    outcomes.add(readSketch(phone.files.get(storedMeals(phone)[0].photoLocalUri)).subject);
    expect(storedFiles(phone)).toEqual(finishedFiles(phone));
  }
  expect([...outcomes]).toEqual(['rice', 'noodles']);
});

test('a replacement that Android interrupted still replaces, and adds no meal', async () => {
  const { phone, core, addMeal, importer } = launchApp();
  const { id } = await addMeal();
  core.device.photoPicker.fromLibrary = () => new Promise(() => {});
  void importer.replacePhoto(id, 'library');
  phone.pick(sketch('noodles'));
  await importer.resumeInterrupted();
  const subjects = storedMeals(phone).map(
    (meal) => readSketch(phone.files.get(meal.photoLocalUri)).subject,
  );
  expect(subjects).toEqual(['noodles']);
});
