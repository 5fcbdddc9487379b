import fc from 'fast-check';

import { exifMoment, exifPlace } from '@/domain/exif';
import { dayBefore, localDay, momentAtWallClock, momentIn, wallClock } from '@/domain/local-time';
import { mealTypeAt, stampAfter } from '@/domain/meal';

test('the meal type follows the local hour', () => {
  const initials = Array.from({ length: 24 }, (_, hour) => mealTypeAt(hour)[0]).join('');
  expect(initials).toBe('sssssbbbbbblllllddddddss');
});

test.each([
  ['Asia/Seoul', '2026-03-01T15:00:00Z', 540, '2026-03-02'],
  ['America/Los_Angeles', '2026-03-02T07:59:59Z', -480, '2026-03-01'],
  ['Asia/Kathmandu', '2026-06-01T18:15:00Z', 345, '2026-06-02'],
  ['Europe/Berlin', '2026-03-29T22:30:00Z', 120, '2026-03-30'],
])('in %s, %s has offset %i and falls on %s', (zone, instant, offset, day) => {
  const moment = momentIn(zone, Date.parse(instant));
  expect([moment.utcOffsetMin, localDay(moment)]).toEqual([offset, day]);
});

test('the day after the clocks go forward still has a yesterday', () => {
  const dayOf = (instant) => localDay(momentIn('Europe/Berlin', Date.parse(instant)));
  expect(dayBefore(dayOf('2026-03-30T00:30+02:00'))).toBe(dayOf('2026-03-29T12:00+02:00'));
});

test('a wall-clock time gets the offset that its zone had then', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe');
  const roundTrips = (zone, minutes) => {
    const wall = wallClock(momentIn(zone, Date.UTC(2020, 0) + minutes * 60_000));
    const moment = momentAtWallClock(wall, zone);
    expect(momentIn(zone, Date.parse(moment.capturedAt))).toEqual(moment);
  };
  fc.assert(fc.property(zones, fc.nat(3_000_000), roundTrips), { seed: 1, numRuns: 500 });
});

test('an edit is stamped after the version it was made on, even by a slow clock', () => {
  expect(stampAfter('2030-01-01T00:00:00.000Z', 0)).toBe('2030-01-01T00:00:00.001Z');
});

describe("a photo's own time", () => {
  const read = (DateTimeOriginal, OffsetTimeOriginal) =>
    exifMoment({ DateTimeOriginal, OffsetTimeOriginal }, 'Europe/Berlin', Date.UTC(2026, 0, 10));

  test('keeps its offset', () => {
    expect(read('2023:03:23 10:19:38', '-07:00')).toEqual({
      capturedAt: '2023-03-23T17:19:38.000Z',
      utcOffsetMin: -420,
    });
  });

  test.each([undefined, '   :  ', '+99:00'])(
    'with offset %p is local time on that date',
    (offset) => {
      expect(read('2018:07:07 17:03:19\0', offset)).toEqual({
        capturedAt: '2018-07-07T15:03:19.000Z',
        utcOffsetMin: 120,
      });
    },
  );

  test.each([
    undefined,
    17,
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '2023:02:30 12:00:00',
    '2023:01:01 25:00:00',
    '1970:01:01 00:00:00',
    '2099:01:01 12:00:00',
  ])('is unknown for %p', (date) => expect(read(date)).toBeNull());
});

test.each([
  ['iOS, south-west', [34.6, 'S', 58.4, 'W'], { lat: -34.6, lng: -58.4 }],
  ['Android, south-west', [-34.6, 'S', -58.4, 'W'], { lat: -34.6, lng: -58.4 }],
  ['no hemispheres', [-34.6, undefined, 58.4, undefined], { lat: -34.6, lng: 58.4 }],
  ['the equator', [0, 'N', 32.5, 'E'], { lat: 0, lng: 32.5 }],
  ['0,0', [0, 'N', 0, 'E'], null],
  ['blank', [NaN, '', '', ''], null],
  ['off the globe', [91, 'N', 10, 'E'], null],
])(
  "a photo's own place: %s",
  (_, [GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef], place) => {
    expect(exifPlace({ GPSLatitude, GPSLatitudeRef, GPSLongitude, GPSLongitudeRef })).toEqual(
      place,
    );
  },
);
