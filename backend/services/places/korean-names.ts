import { romanize } from 'es-hangul';

import type { Language } from '@/domain/settings';

/** The name that people use: the administrative 성수2가3동 is 성수동. */
function everydayName(neighbourhood: string): string {
  return (
    neighbourhood
      // Numbered blocks of a street go by the street: 종로5·6가동.
      .replace(/(?<=로)[\d·]+가동$/, '')
      // 제 marks an ordinal in 상일제1동, but belongs to the two-syllable name in 홍제1동.
      .replace(/(?<=..)제(?=\d)/, '')
      .replace(/\d+([·,.]\d+)*가?/g, '')
  );
}

const BEFORE_A_VOWEL: Record<string, string> = { k: 'g', p: 'b', l: 'r' };

/**
 * es-hangul spells everyday speech, which drops an h (묵호 as "muko") and adds an n (안양 as
 * "annyang"). Place names do neither, so a word is cut before each ㅎ and each silent ㅇ.
 */
function romanisedWord(word: string): string {
  const spelt = word
    .split(/(?=[아-잏하-힣])/)
    .map((part) => romanize(part))
    .join(' ')
    .replace(/[kpl](?= [^h])/g, (letter) => BEFORE_A_VOWEL[letter] ?? letter)
    .replaceAll(' ', '');
  return spelt.charAt(0).toUpperCase() + spelt.slice(1);
}

/** The unit follows a hyphen, and no sound changes across it: 삼죽면 is Samjuk-myeon. */
function romanised(name: string): string {
  const [, stem = name, unit] = /^(.+)([시군구읍면동])$/.exec(name) ?? [];
  return stem.split('·').map(romanisedWord).join('·') + (unit ? `-${romanize(unit)}` : '');
}

export function koreanPlaceNames(
  district: string,
  neighbourhood: string,
): Record<Language, string> {
  // The data runs a city and its district together: 성남시분당구.
  const districts = district.replace(/^(\S{2,}?시)(\S+구)$/, '$1 $2').split(' ');
  const parts = [...districts, everydayName(neighbourhood)];
  return { ko: parts.join(' '), en: parts.map(romanised).reverse().join(', ') };
}
