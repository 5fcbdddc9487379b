import { assemble, disassemble } from 'es-hangul';

import type { MealDetails } from './meal-schema';

export const MAX_SEARCH_LENGTH = 200;
export const isSearchTooLong = (query: string) => query.length > MAX_SEARCH_LENGTH;

const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;
const SYLLABLES_PER_INITIAL = 21 * 28;

/** One spelling for text that differs only in case, accents, width, quotes or composition. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\0\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFC');
}

/** The column that search scans. Korean spacing varies by writer, so it is left out. */
export function searchTextOf(meal: Pick<MealDetails, 'title' | 'note' | 'placeName'>): string {
  return [meal.title, meal.note, meal.placeName]
    .flatMap((text) => (text ? fold(text).replace(/([가-힣]) +(?=[가-힣])/g, '$1') : []))
    .join('\n');
}

/** The text must contain `literal` and, if there are any `globs`, match one of them. */
export type SearchTerm = { literal: string; globs: string[] };

function syllablesStartingAs(letter: string): string[] {
  const initial = letter.normalize('NFKD').charCodeAt(0) - FIRST_INITIAL;
  const first = FIRST_SYLLABLE + initial * SYLLABLES_PER_INITIAL;
  return Array.from({ length: SYLLABLES_PER_INITIAL }, (_, i) => String.fromCharCode(first + i));
}

const rangeOf = (syllables: string[]) => `[${syllables[0]}-${syllables[syllables.length - 1]}]`;

/** What a half-typed letter may become: `ㅊ` any of 차…칳; `찍` itself, or 찌 and then 가…깋. */
function completions(letter: string): string[] {
  const related = syllablesStartingAs(letter);
  if (!related.includes(letter)) return [letter, rangeOf(related)];

  const keys = disassemble(letter);
  const longer = rangeOf(related.filter((syllable) => disassemble(syllable).startsWith(keys)));
  if (!/[ㄱ-ㅎ]$/.test(keys)) return [longer];
  return [longer, assemble([...keys.slice(0, -1)]) + rangeOf(syllablesStartingAs(keys.slice(-1)))];
}

/** Every word is required. The last may end in a Korean syllable that is still being typed. */
export function searchTerms(query: string): SearchTerm[] {
  // Twelve-key Korean keyboards show dots on the way to a vowel.
  const words = fold(query)
    .replace(/[\u119e\u11a2]+$/, '')
    .split(/\s+/);
  return words.flatMap((word, index) => {
    if (word === '') return [];
    const unfinished = index === words.length - 1 && /[가-힣\u1100-\u1112]$/.test(word);
    if (!unfinished) return { literal: word, globs: [] };

    const literal = word.slice(0, -1);
    const stem = literal.replace(/[*?[]/g, '[$&]');
    return { literal, globs: completions(word.slice(-1)).map((end) => `*${stem}${end}*`) };
  });
}
