import { NO_FILTER } from '@/domain/meal-query';
import { NO_LOCATION } from '@/domain/place';
import { createFakePlaceNamer } from '@/dev/stand-ins/place-namer';
import { startNamingPlaces } from '@/services/place-names';

import { launchApp, settle } from '../support/capture-app';

jest.useFakeTimers({ advanceTimers: 1 });

const SEONGSU = { lat: 37.5446, lng: 127.0559 };
const PIN = { lat: 1, lng: 2, locationSource: 'manual' };

/** A meal just shot, whose fix arrives when the test says. */
async function shootWithSlowFix() {
  const app = launchApp();
  let answer;
  app.phone.locate = () => new Promise((resolve) => (answer = resolve));
  await app.tagger.enable();
  const meal = await app.addMeal();
  await settle();
  async function deliverFix() {
    answer(SEONGSU);
    await settle();
    return app.meals.find(meal.id);
  }
  return { ...app, meal, deliverFix };
}

describe('auto location', () => {
  test('is off until the user agrees, and then tags the meal that led to the offer', async () => {
    const { phone, tagger, addMeal, meals } = launchApp();
    const locate = jest.spyOn(phone, 'locate');
    const { id } = await addMeal();
    await settle();
    expect([tagger.offering.getState(), locate.mock.calls]).toEqual([true, []]);

    await tagger.enable();
    await settle();
    expect(await meals.find(id)).toMatchObject({ ...SEONGSU, locationSource: 'auto' });
  });

  test('stays off if the system refuses', async () => {
    const { phone, tagger, settings } = launchApp();
    phone.locationAllowed = false;
    expect([await tagger.enable(), settings.state.getState().autoLocation]).toEqual([false, false]);
  });
});

describe('a late fix', () => {
  test('keeps an edit, and its stamp', async () => {
    const { meals, meal, deliverFix } = await shootWithSlowFix();
    const { updatedAt } = await meals.edit(meal.id, { note: 'salty' });
    expect(await deliverFix()).toMatchObject({ ...SEONGSU, note: 'salty', updatedAt });
  });

  test('keeps a pin set by hand', async () => {
    const { meals, meal, deliverFix } = await shootWithSlowFix();
    await meals.edit(meal.id, PIN);
    expect(await deliverFix()).toMatchObject(PIN);
  });

  test('leaves a removed location removed', async () => {
    const { meals, meal, deliverFix } = await shootWithSlowFix();
    await meals.edit(meal.id, PIN);
    await meals.edit(meal.id, NO_LOCATION);
    expect(await deliverFix()).toMatchObject(NO_LOCATION);
  });

  test('does not revive a deleted meal', async () => {
    const { meals, meal, deliverFix } = await shootWithSlowFix();
    await meals.remove(meal.id);
    expect(await deliverFix()).toBeNull();
  });

  test('is dropped after ten seconds', async () => {
    const { deliverFix } = await shootWithSlowFix();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await deliverFix()).toMatchObject(NO_LOCATION);
  });

  test('is dropped if the phone slept in a pocket meanwhile', async () => {
    const { phone, deliverFix } = await shootWithSlowFix();
    phone.now += 3_600_000;
    expect(await deliverFix()).toMatchObject(NO_LOCATION);
  });
});

describe('place names', () => {
  async function withNamer(name) {
    const app = launchApp();
    const namer = createFakePlaceNamer(name);
    await startNamingPlaces(app.core, namer, () => 'en');
    const nameAfter = async (ms, { id }) => {
      await jest.advanceTimersByTimeAsync(ms);
      return (await app.meals.find(id)).placeName;
    };
    return { ...app, namer, nameAfter };
  }

  test('wait for the network, and can then be searched', async () => {
    const { phone, addMeal, nameAfter, queries } = await withNamer('Seongsu-dong');
    phone.setOnline(false);
    const meal = await addMeal(PIN);
    expect(await nameAfter(60_000, meal)).toBeNull();
    phone.setOnline(true);
    expect(await nameAfter(200, meal)).toBe('Seongsu-dong');
    expect(
      (await queries.page({ ...NO_FILTER, search: 'seongsu' }, 'newest', 9)).entries,
    ).toHaveLength(1);
  });

  test('are asked for again after a failure, unprompted', async () => {
    const { addMeal, namer, nameAfter } = await withNamer('Seongsu-dong');
    namer.failing = true;
    const meal = await addMeal(PIN);
    expect(await nameAfter(1000, meal)).toBeNull();
    namer.failing = false;
    expect(await nameAfter(60_000, meal)).toBe('Seongsu-dong');
  });

  test('are asked for once where there is none', async () => {
    const { addMeal, namer, nameAfter } = await withNamer(null);
    await nameAfter(600_000, await addMeal(PIN));
    expect(namer.asked).toEqual([{ lat: 1, lng: 2 }]);
  });

  test('never replace a name typed during the look-up', async () => {
    const { addMeal, meals, namer, nameAfter } = await withNamer('Seongsu-dong');
    const meal = await addMeal(PIN);
    await jest.advanceTimersByTimeAsync(20);
    await meals.edit(meal.id, { placeName: 'Somunnan' });
    expect([namer.asked.length, await nameAfter(1000, meal)]).toEqual([1, 'Somunnan']);
  });
});
