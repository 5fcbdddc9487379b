import fc from 'fast-check';

import { readField, writeField } from '@/domain/typed-fields';

test.each([
  ['proteinG', '12,5', 12.5],
  ['proteinG', '12.5', 12.5],
  ['proteinG', '１２．５', 12.5],
  ['proteinG', '0,125', 0.125],
  ['proteinG', '.5', 0.5],
  ['proteinG', '12.', 12],
  ['proteinG', '1000', 1000],
  ['sodiumMg', '1,200', 1200],
  ['sodiumMg', '１，２００', 1200],
  ['sodiumMg', '50,000', 50_000],
  ['calories', ' 650\u3000', 650],
  ['calories', '\u00a0650.0', 650],
  ['calories', '0', 0],
  ['calories', '  ', null],
  ['title', ' 김치찌개 '.normalize('NFD'), '김치찌개'],
  ['title', '밥'.repeat(80).normalize('NFD'), '밥'.repeat(80)],
  ['title', 'Beef\r\npho', 'Beef pho'],
  ['note', 'two\nlines\0', 'two\nlines'],
])('%s typed as %j is %j', (field, typed, value) => {
  expect(readField(field, typed)).toEqual({ value });
});

test.each([
  ['proteinG', '-5', 'negative'],
  ['proteinG', '−5', 'negative'],
  ['proteinG', '1000.1', 'tooBig'],
  ['proteinG', '1,000', 'ambiguous'],
  ['proteinG', '12,500', 'ambiguous'],
  ['sodiumMg', '1.200', 'ambiguous'],
  ['sodiumMg', '50001', 'tooBig'],
  ['calories', '1.000', 'ambiguous'],
  ['calories', '1,00', 'ambiguous'],
  ['calories', '1,0000', 'ambiguous'],
  ['calories', '10,001', 'tooBig'],
  ['calories', '12,5', 'notWhole'],
  ['calories', '9'.repeat(400), 'tooBig'],
  ...['1e3', 'abc', '0x10', '5²', '½', '1 2', '1,2,3', '1.2.3', '.', '12g', 'Infinity'].map(
    (typed) => ['calories', typed, 'notANumber'],
  ),
  ['title', 'a'.repeat(81), 'tooLong'],
  ['note', 'a'.repeat(2001), 'tooLong'],
])('%s refuses input %#', (field, typed, problem) => {
  expect(readField(field, typed)).toEqual({ problem });
});

test('a backspace on a stored thousand makes a hundred', () => {
  expect(readField('calories', writeField(1000).slice(0, -1))).toEqual({ value: 100 });
});

test('a stored number reads back as itself', () => {
  const stored = fc.oneof(
    fc.tuple(fc.constant('sodiumMg'), fc.nat(50_000)),
    fc.tuple(
      fc.constant('fatG'),
      fc.nat(1e9).map((n) => n / 1e6),
    ),
  );
  const readsBack = ([field, value]) =>
    expect(readField(field, writeField(value))).toEqual({ value });
  fc.assert(fc.property(stored, readsBack), { seed: 2, numRuns: 500 });
});
