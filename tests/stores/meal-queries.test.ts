import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';

import { NO_FILTER, SORTS } from '@/domain/meal-query';

import { launchApp } from '../support/capture-app';

describe('search', () => {
  const { addMeal, queries } = launchApp();
  const found = async (search, filter) =>
    (await queries.page({ ...NO_FILTER, search, ...filter }, 'oldest', 50)).entries.map(
      (meal) => meal.title,
    );

  beforeAll(async () => {
    await addMeal({
      title: 'stew',
      note: '김치찌개를 먹었다',
      mealType: 'dinner',
      wouldEatAgain: true,
    });
    await addMeal({ title: 'CAFÉ', placeName: 'Joe’s "Corner"', mealType: 'drink' });
    await addMeal({
      title: 'nfd',
      note: '닭갈비 과일 떡볶이'.normalize('NFD'),
      mealType: 'dinner',
    });
    await addMeal({ title: 'cocoa', note: '70% a_b [특]가*격', mealType: 'dessert' });
    await addMeal({ title: 'soup hot', note: '700 axb 바비큐' });
  });

  test.each([
    ...[
      '찌개',
      '김치 찌개',
      '김치찌개',
      '김치찌개'.normalize('NFD'),
      '김ㅊ',
      '김치찍',
      '김치찍ㆍ',
    ].map((query) => [query, ['stew']]),
    ...['cafe', 'café', 'ＣＡＦＥ', "joe's", '"corner"', 'corner cafe'].map((query) => [
      query,
      ['CAFÉ'],
    ]),
    ['닭갈비', ['nfd']],
    ['닭갈비과일', ['nfd']],
    ['70%', ['cocoa']],
    ['a_b', ['cocoa']],
    ['[특]가*격', ['cocoa']],
    ['밥 ', []],
    ['pho', []],
    ['cafe stew', []],
    ["' or 1=1 --", []],
    ['a '.repeat(5000), []],
  ])('case %#', async (query, titles) => {
    expect(await found(query)).toEqual(titles);
  });

  test.each([
    ['김치찌개', 'stew'],
    ['닭갈비', 'nfd'],
    ['과일', 'nfd'],
    ['떡볶이', 'nfd'],
    ['바비큐', 'soup hot'],
  ])('finds %s after every keystroke', async (word, title) => {
    const keys = [...disassemble(word)];
    for (let typed = 1; typed <= keys.length; typed += 1) {
      expect(await found(assemble(keys.slice(0, typed)))).toContain(title);
    }
  });

  test('meal types combine by OR, and everything else by AND', async () => {
    expect(await found('', { mealTypes: ['dinner', 'drink'] })).toEqual(['stew', 'CAFÉ', 'nfd']);
    expect(await found('', { mealTypes: ['dinner'], wouldEatAgain: true })).toEqual(['stew']);
    expect(await found('70', { mealTypes: ['dessert'] })).toEqual(['cocoa']);
  });
});

test('every sort pages through each meal once, with missing values last and ties newest first', async () => {
  const { addMeal, queries } = launchApp();
  const details = fc.record({
    calories: fc.constantFrom(null, 0, 300, 800),
    rating: fc.constantFrom(null, 1, 5),
    capturedAt: fc.nat(1e9).map((ms) => new Date(Date.UTC(2026, 0) + ms).toISOString()),
  });
  const meals = [];
  for (const meal of fc.sample(fc.noBias(details), { seed: 3, numRuns: 45 }))
    meals.push(await addMeal(meal));

  const newest = (a, b) => b.capturedAt.localeCompare(a.capturedAt);
  const by = (field, sign) => (a, b) =>
    (a[field] === null) - (b[field] === null) || sign * (a[field] - b[field]) || newest(a, b);
  const orders = {
    newest,
    oldest: (a, b) => newest(b, a),
    caloriesHigh: by('calories', -1),
    caloriesLow: by('calories', 1),
    ratingHigh: by('rating', -1),
    ratingLow: by('rating', 1),
  };
  for (const sort of SORTS) {
    const listed = [];
    let page = { next: null };
    do {
      page = await queries.page(NO_FILTER, sort, 7, page.next);
      listed.push(...page.entries.map((meal) => meal.id));
    } while (page.next);
    expect(listed).toEqual(meals.sort(orders[sort]).map((meal) => meal.id));
  }
});

test('each day stays together when a flight crosses the date line', async () => {
  const { addMeal, queries } = launchApp();
  await addMeal({ title: 'Seoul 1st', capturedAt: '2026-03-01T10:00:00.000Z', utcOffsetMin: 540 });
  await addMeal({ title: 'Seoul 2nd', capturedAt: '2026-03-01T16:00:00.000Z', utcOffsetMin: 540 });
  await addMeal({ title: 'LA 1st', capturedAt: '2026-03-02T05:00:00.000Z', utcOffsetMin: -480 });
  const { entries } = await queries.page(NO_FILTER, 'newest', 9);
  expect(entries.map((meal) => meal.title)).toEqual(['Seoul 2nd', 'LA 1st', 'Seoul 1st']);
  expect((await queries.latest(NO_FILTER)).title).toBe('LA 1st');
});
