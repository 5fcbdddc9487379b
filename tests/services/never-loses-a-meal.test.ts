import fc from 'fast-check';

import { finishedFiles, launchApp, storedFiles, storedMeals } from '../support/capture-app';
import { createTestPhone, readSketch, sketch } from '../support/test-phone';

// A killed app's timers must not outlive the test.
jest.useFakeTimers({ advanceTimers: 1 });

const FAULTS = {
  kill: (phone) => phone.kill(),
  'full disk': (phone) => (phone.diskFull = true),
};

// Each gives the meal if the user was told that it is saved.
const SAVES = {
  camera: async (app, subject) => (await app.shoot(subject)).entry,
  async library(app, subject) {
    app.phone.pick(sketch(subject));
    return (await app.importer.addFromLibrary()).saved[0];
  },
};

/** Launches, saves and tidies, with a fault at the nth step. Gives the steps that were reached. */
async function saveWithFault(phone, { save, fault, at, subject }, saved) {
  const steps = [];
  phone.diskFull = false;
  phone.onStep = (name) => steps.push(name) === at + 1 && FAULTS[fault](phone);
  const app = launchApp(phone);
  const session = async () => {
    await app.core.open();
    const entry = await SAVES[save](app, subject);
    if (entry) saved.set(entry.id, subject);
    await app.core.tidy();
  };
  await Promise.race([session().catch(() => expect(phone.diskFull).toBe(true)), app.killed]);
  phone.kill();
  return steps;
}

function expectEveryMealWhole(phone, saved) {
  const shown = storedMeals(phone).map((meal) => [
    meal.id,
    readSketch(phone.files.get(meal.photoLocalUri)).subject,
  ]);
  expect(shown).toEqual(expect.arrayContaining([...saved]));
}

async function expectTidyAfterLaunch(phone, saved) {
  phone.diskFull = false;
  phone.onStep = () => {};
  const { core } = launchApp(phone);
  await core.open();
  await core.tidy();
  expectEveryMealWhole(phone, saved);
  expect(storedFiles(phone)).toEqual(finishedFiles(phone));
  for (const [path, bytes] of phone.files) {
    expect(readSketch(bytes).width).toBe(path.startsWith('photos/') ? 1600 : 360);
  }
}

describe.each(Object.keys(SAVES))('the first save from the %s', (save) => {
  test.each(Object.keys(FAULTS))('survives a %s at every step', async (fault) => {
    const reached = new Set();
    for (let at = 0; ; at += 1) {
      const [phone, saved] = [createTestPhone(), new Map()];
      const steps = await saveWithFault(phone, { save, fault, at, subject: 'rice' }, saved);
      await expectTidyAfterLaunch(phone, saved);
      if (fault === 'full disk') expect(storedMeals(phone)).toHaveLength(saved.size);
      if (at >= steps.length) break;
      reached.add(steps[at]);
    }
    for (const step of ['sql create', 'finish file', 'sql insert', 'encode', 'read file']) {
      expect([...reached]).toEqual(expect.arrayContaining([`before ${step}`, `after ${step}`]));
    }
  });
});

test('no saved meal is lost in over 1,000 saves that each meet a kill or a full disk', async () => {
  const attempt = fc.record({
    save: fc.constantFrom('camera', 'camera', 'camera', 'library'),
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    at: fc.noBias(fc.nat(85)),
  });
  let faulted = 0;
  let confirmed = 0;

  // Faults pile up on one phone, so they also strike the recovery from earlier ones.
  const lifeOfAPhone = async (attempts) => {
    const [phone, saved] = [createTestPhone(), new Map()];
    await expectTidyAfterLaunch(phone, saved);
    for (const [subject, plan] of attempts.entries()) {
      const steps = await saveWithFault(phone, { ...plan, subject }, saved);
      if (plan.at < steps.length) faulted += 1;
      expectEveryMealWhole(phone, saved);
    }
    await expectTidyAfterLaunch(phone, saved);
    confirmed += saved.size;
  };
  await fc.assert(
    fc.asyncProperty(fc.array(attempt, { minLength: 40, maxLength: 40 }), lifeOfAPhone),
    { seed: 20260302, numRuns: 35 },
  );

  expect(faulted).toBeGreaterThan(1000);
  expect(confirmed).toBeGreaterThan(500);
}, 120_000);
