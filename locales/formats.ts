import { wallClock, type Moment } from '@/domain/local-time';
import { once } from '@/domain/once';
import type { Language } from '@/domain/settings';

export const NO_BREAK_SPACE = '\u00a0';

function createFormats(locale: string) {
  // Wall-clock dates carry their local time in their UTC fields.
  const dates = (options: Intl.DateTimeFormatOptions) =>
    once(() => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

  /** Adds the year when it isn't the year of `today`. */
  function days(length: 'long' | 'short') {
    const options = { weekday: length, month: length, day: 'numeric' } as const;
    const [thisYear, otherYear] = [dates(options), dates({ ...options, year: 'numeric' })];
    return (date: Date, today: string) =>
      (today.startsWith(`${date.getUTCFullYear()}-`) ? thisYear : otherYear)().format(date);
  }

  const [longDay, shortDay] = [days('long'), days('short')];
  const times = dates({ hour: 'numeric', minute: '2-digit' });
  const numbers = once(() => new Intl.NumberFormat(locale));
  const time = (moment: Moment) => times().format(wallClock(moment)).replace(' ', NO_BREAK_SPACE);

  return {
    time,
    day: (day: string, today: string) => longDay(new Date(day), today),
    dayAndTime: (moment: Moment, today: string) =>
      `${shortDay(wallClock(moment), today)} · ${time(moment)}`,
    number: (value: number) => numbers().format(value),
  };
}

export const FORMATS = { en: createFormats('en-US'), ko: createFormats('ko-KR') } satisfies Record<
  Language,
  unknown
>;
