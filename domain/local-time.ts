import type { MealDetails } from './meal-schema';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** An instant, and the UTC offset of the place where it happened. */
export type Moment = Pick<MealDetails, 'capturedAt' | 'utcOffsetMin'>;

const zoneClocks = new Map<string, Intl.DateTimeFormat>();

function zoneClock(timeZone: string): Intl.DateTimeFormat {
  const clock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  zoneClocks.set(timeZone, clock);
  return clock;
}

/** Takes the zone by name, because Hermes's own `Date` keeps a stale zone after travel. */
export function momentIn(timeZone: string, epochMs: number): Moment {
  const parts = zoneClock(timeZone).formatToParts(epochMs);
  const read = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  const hour = read('hour') % 24; // some systems call midnight 24
  const wallMs = Date.UTC(read('year'), read('month') - 1, read('day'), hour, read('minute'));
  return {
    capturedAt: new Date(epochMs).toISOString(),
    utcOffsetMin: wallMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS),
  };
}

/** A date whose UTC fields read as the clock on the wall did. */
export function wallClock({ capturedAt, utcOffsetMin }: Moment): Date {
  return new Date(Date.parse(capturedAt) + utcOffsetMin * MINUTE_MS);
}

export function momentAtOffset(wall: Date, utcOffsetMin: number): Moment {
  const capturedAt = new Date(wall.getTime() - utcOffsetMin * MINUTE_MS).toISOString();
  return { capturedAt, utcOffsetMin };
}

/** The moment at which a zone's clocks read `wall`, under that day's daylight saving. */
export function momentAtWallClock(wall: Date, timeZone: string): Moment {
  const nearby = momentIn(timeZone, wall.getTime()).utcOffsetMin;
  return momentAtOffset(wall, momentIn(timeZone, wall.getTime() - nearby * MINUTE_MS).utcOffsetMin);
}

const dayOf = (date: Date) => date.toISOString().slice(0, 10);

/** `YYYY-MM-DD` where the moment happened. */
export const localDay = (moment: Moment) => dayOf(wallClock(moment));

export const dayBefore = (day: string) => dayOf(new Date(Date.parse(day) - DAY_MS));
