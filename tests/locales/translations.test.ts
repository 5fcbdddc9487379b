import { en } from '@/locales/en';
import { FORMATS } from '@/locales/formats';
import { ko } from '@/locales/ko';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const slotsOf = (text) => [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]).sort();

test('every Korean text fills the same slots as its English one', () => {
  // English may leave the count out of a singular.
  const slots = (tree) =>
    Object.fromEntries(
      flatten(tree)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, slotsOf(text)]),
    );
  expect(slots(ko)).toEqual(slots(en));
});

test('only a unit and the name of English are left without Hangul', () => {
  const untranslated = flatten(ko).filter(([, text]) => !/[가-힣]/.test(text));
  expect(untranslated.map(([key]) => key)).toEqual([
    'nutrientAtAGlance.calories',
    'settings.languages.en',
  ]);
});

test('dates follow the language, and show the year only when it is another', () => {
  expect(FORMATS.en.day('2026-03-02', '2026-12-31')).toBe('Monday, March 2');
  expect(FORMATS.en.day('2026-03-02', '2027-01-01')).toBe('Monday, March 2, 2026');
  expect(FORMATS.ko.day('2026-03-02', '2027-01-01')).toBe('2026년 3월 2일 월요일');
});
