import { DAY_MS, momentAtOffset, momentAtWallClock, type Moment } from './local-time';
import type { Coordinates } from './meal';

export type Exif = Readonly<Record<string, unknown>>;

// Cameras whose clock was never set write 1970 or 1980.
const EARLIEST_YEAR = 1981;

function wallClockOf(value: unknown): Date | null {
  const match = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(String(value).trim());
  if (!match) return null;
  const iso = `${match[1]}-${match[2]}-${match[3]}T${match[4]}.000Z`;
  const wall = new Date(iso);
  // 30 February parses, but as another day.
  return wall.getUTCFullYear() >= EARLIEST_YEAR && wall.toISOString() === iso ? wall : null;
}

function offsetOf(value: unknown): number | null {
  const match = /^([+-])(0\d|1[0-4]):([0-5]\d)/.exec(String(value).trim());
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return match[1] === '-' && minutes > 0 ? -minutes : minutes;
}

/** When the photo was taken, or null if it doesn't say or says nonsense. */
export function exifMoment(exif: Exif, timeZone: string, nowMs: number): Moment | null {
  const wall = wallClockOf(exif.DateTimeOriginal);
  if (!wall) return null;
  const offset = offsetOf(exif.OffsetTimeOriginal);
  const moment = offset === null ? momentAtWallClock(wall, timeZone) : momentAtOffset(wall, offset);
  // A photo from further east can look up to a day ahead.
  return Date.parse(moment.capturedAt) > nowMs + DAY_MS ? null : moment;
}

// iOS gives the size and a hemisphere; Android gives a signed value, and the hemisphere too.
function degrees(value: unknown, hemisphere: unknown, max: number): number | null {
  if (typeof value !== 'number' || !(Math.abs(value) <= max)) return null;
  if (typeof hemisphere !== 'string' || !/^[NESW]/i.test(hemisphere)) return value;
  return /^[SW]/i.test(hemisphere) ? -Math.abs(value) : Math.abs(value);
}

/** Where the photo was taken. Android's picker blanks the place to 0,0. */
export function exifPlace(exif: Exif): Coordinates | null {
  const lat = degrees(exif.GPSLatitude, exif.GPSLatitudeRef, 90);
  const lng = degrees(exif.GPSLongitude, exif.GPSLongitudeRef, 180);
  return lat === null || lng === null || (lat === 0 && lng === 0) ? null : { lat, lng };
}
