import * as z from 'zod/mini';

import { latitudeSchema, longitudeSchema } from '@/domain/meal-schema';
import { LANGUAGES } from '@/domain/settings';

import { checked } from './input';
import { open, type Routes } from './options';

// Number() alone would read a blank as 0, and "0x10" as 16.
const decimal = z.pipe(
  z.string().check(z.regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i)),
  z.transform(Number),
);

const querySchema = z.object({
  lat: z.pipe(decimal, latitudeSchema),
  lng: z.pipe(decimal, longitudeSchema),
  lang: z.optional(z.enum(LANGUAGES)),
});

export const placeRoutes: Routes = async (app, { parts, rates }) => {
  app.get('/geo/reverse', open(rates.places), async (request) => {
    const { lang = 'en', ...point } = checked(querySchema, request.query);
    return { name: await parts.namePlace(point, lang) };
  });
};
