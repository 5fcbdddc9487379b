import * as z from 'zod/mini';

import {
  MAX_RATING,
  MEAL_TYPES,
  NOTE_MAX_LENGTH,
  NUTRIENTS,
  PLACE_NAME_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  type Nutrient,
} from './meal';

/** UTC with milliseconds, as `toISOString` writes it, so that stamps compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

const text = (max: number) => z.nullable(z.string().check(z.maxLength(max)));

function amount(nutrient: Nutrient) {
  const { max, whole } = NUTRIENTS[nutrient];
  return z.nullable((whole ? z.int() : z.number()).check(z.gte(0), z.lte(max)));
}

/** What a person can say about a meal. The form, the wire and the backend all check it here. */
export const mealDetailsSchema = z.object({
  capturedAt: instantSchema,
  /** Minutes east of UTC where the meal was taken, so its day and time never shift after travel. */
  utcOffsetMin: z.int().check(z.gte(-18 * 60), z.lte(18 * 60)),
  mealType: z.enum(MEAL_TYPES),
  title: text(TITLE_MAX_LENGTH),
  note: text(NOTE_MAX_LENGTH),
  rating: z.nullable(z.int().check(z.gte(1), z.lte(MAX_RATING))),
  wouldEatAgain: z.boolean(),
  calories: amount('calories'),
  proteinG: amount('proteinG'),
  carbsG: amount('carbsG'),
  fatG: amount('fatG'),
  fiberG: amount('fiberG'),
  sugarG: amount('sugarG'),
  sodiumMg: amount('sodiumMg'),
  lat: z.nullable(latitudeSchema),
  lng: z.nullable(longitudeSchema),
  placeName: text(PLACE_NAME_MAX_LENGTH),
  locationSource: z.nullable(z.enum(['auto', 'manual'])),
});

export type MealDetails = z.infer<typeof mealDetailsSchema>;
