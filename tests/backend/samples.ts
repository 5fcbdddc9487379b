import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';

import type { Tombstone, WireEntry } from '@/domain/wire';

/** A real 8×8 JPEG. The same seed gives the same bytes, and another seed others. */
export function tinyJpeg(seed: string | number = randomUUID()): Promise<Buffer> {
  const pixels = createHash('sha512').update(String(seed)).digest();
  return sharp(pixels, { raw: { width: 8, height: 8, channels: 1 } })
    .jpeg()
    .toBuffer();
}

export const keyOf = (bytes: Buffer | string) => createHash('sha256').update(bytes).digest('hex');

export const minute = (count: number) => new Date(Date.UTC(2027, 0, 1, 0, count)).toISOString();

export const meal = (photoRemoteKey: string, details: Partial<WireEntry> = {}): WireEntry => ({
  id: randomUUID(),
  photoRemoteKey,
  capturedAt: minute(0),
  createdAt: minute(0),
  updatedAt: minute(0),
  utcOffsetMin: 540,
  mealType: 'lunch',
  title: '김치찌개',
  note: 'Sour and deep, with plenty of tofu. Ask for the rolled omelette next time.',
  rating: 4,
  wouldEatAgain: true,
  calories: 650,
  proteinG: 32.5,
  carbsG: null,
  fatG: null,
  fiberG: null,
  sugarG: null,
  sodiumMg: 1900,
  lat: 37.5446,
  lng: 127.0559,
  placeName: '성동구 성수동',
  locationSource: 'auto',
  ...details,
});

export const tombstone = (id: string, deletedAt = minute(1)): Tombstone => ({ id, deletedAt });
