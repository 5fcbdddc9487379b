import { DAY_MS, MINUTE_MS, momentAtOffset, wallClock, type Moment } from '@/domain/local-time';
import type { MealType } from '@/domain/meal';
import type { MealDetails } from '@/domain/meal-schema';

import { dishAt, DISHES } from './dishes';
import { seededRandom } from './random';

const SITTINGS: [hour: number, type: MealType][] = [
  [19, 'dinner'],
  [15, 'snack'],
  [12, 'lunch'],
  [8, 'breakfast'],
];
const TREATS = ['snack', 'dessert', 'drink'] as const;
const NOTES = [
  'Crisp at the edges. Ask for extra sauce.',
  'A little salty, but worth the queue.',
  '국물이 진하고 양도 넉넉했다.',
  '반찬으로 나온 김치찌개가 더 맛있었다.',
];
const PLACES = [
  { lat: 37.5446, lng: 127.0559, placeName: 'Seongsu-dong, Seongdong-gu' },
  { lat: 37.5551, lng: 126.9215, placeName: 'Seogyo-dong, Mapo-gu' },
  { lat: 37.5826, lng: 126.9831, placeName: 'Gahoe-dong, Jongno-gu' },
  { lat: 37.5006, lng: 127.0364, placeName: 'Yeoksam-dong, Gangnam-gu' },
];

/** Four meals a day, from `now` backwards, with details left out as people leave them out. */
export function* sampleMeals(
  now: Moment,
  seed: number,
): Generator<{ dish: number; details: MealDetails }, never> {
  const random = seededRandom(seed);
  const upTo = (most: number) => Math.floor(random() * most);
  const oneOf = <T>(options: readonly T[]) => options[upTo(options.length)] as T;
  const maybe = <T>(chance: number, value: T) => (random() < chance ? value : null);
  const nearby = (degrees: number) => Number((degrees + (random() - random()) / 50).toFixed(6));

  for (let day = Math.floor(wallClock(now).getTime() / DAY_MS); ; day -= 1) {
    for (const [hour, type] of SITTINGS) {
      const wall = new Date(day * DAY_MS + (hour * 60 + upTo(60)) * MINUTE_MS);
      if (wall > wallClock(now)) continue;
      const dish = upTo(DISHES.length);
      const macros = random() < 0.3 ? 1 : 0;
      const place = oneOf(PLACES);
      const details = {
        ...momentAtOffset(wall, now.utcOffsetMin),
        mealType: type === 'snack' ? oneOf(TREATS) : type,
        title: maybe(0.75, oneOf(dishAt(dish).titles)),
        note: maybe(0.4, oneOf(NOTES)),
        rating: maybe(0.65, 2 + upTo(4)),
        wouldEatAgain: random() < 0.3,
        calories: maybe(0.6, 200 + 10 * upTo(70)),
        proteinG: maybe(macros, 5 + upTo(35)),
        carbsG: maybe(macros, 20 + upTo(70)),
        fatG: maybe(macros, 3 + upTo(30)),
        fiberG: null,
        sugarG: null,
        sodiumMg: maybe(macros / 4, 10 * upTo(200)),
        lat: nearby(place.lat),
        lng: nearby(place.lng),
        placeName: place.placeName,
        locationSource: 'auto' as const,
      };
      yield { dish, details };
    }
  }
}
