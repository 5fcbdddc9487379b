import fc from 'fast-check';

import { frameAround } from '@/domain/bounds';
import { createPins, MAX_PINS } from '@/domain/pins';
import { pinnedAt } from '@/domain/place';

const HOME = [127.0559, 37.5446];
const WIDTH = 390;
const holds = ({ west, south, east, north }, [lng, lat]) =>
  west <= lng && lng <= east && south <= lat && lat <= north;

test('the first frame holds every meal, however far apart', () => {
  const places = [HOME, [-73.9614, 40.7141], [138.6, -34.9]];
  const pins = createPins(places);
  expect(places.every((place) => holds(pins.frame, place))).toBe(true);
  expect(pins.within(pins.frame, WIDTH)).toHaveLength(3);
});

test('a map that cannot show both sides of the Pacific opens around the latest meal', () => {
  const [losAngeles, portland] = [
    [-118.2, 34],
    [-122.7, 45.5],
  ];
  const { frame } = createPins([HOME, losAngeles, portland], 60, losAngeles[0]);
  expect([HOME, losAngeles, portland].map((place) => holds(frame, place))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a cluster zooms until it splits, and meals at one spot open as a list', () => {
  const cafe = [127.0579, 37.5446];
  const pins = createPins([HOME, HOME, [HOME[0] + 0.0001, HOME[1]], cafe]);
  const [all] = pins.within(frameAround({ lat: 37.5, lng: 127 }, 2, 2), WIDTH);
  expect(all.count).toBe(4);

  const split = pins.within(all.action().zoomTo, WIDTH);
  expect(split.map((pin) => pin.count).sort()).toEqual([1, 3]);
  const { spot } = split.find((pin) => pin.count === 3).action();
  expect([holds(spot, HOME), holds(spot, cafe)]).toEqual([true, false]);
});

test('tapping clusters always ends at a spot', () => {
  const scale = fc.constantFrom(1e-6, 1e-5, 1e-3, 0.04);
  const offsets = fc.array(fc.tuple(fc.nat(999), fc.nat(999)), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const endsAtASpot = (step, points) => {
    const pins = createPins(points.map(([x, y]) => [HOME[0] + x * step, HOME[1] + y * step]));
    let action = { zoomTo: pins.frame };
    for (let taps = 0; action.zoomTo && taps < 12; taps += 1) {
      action = pins
        .within(action.zoomTo, WIDTH)
        .sort((a, b) => b.count - a.count)[0]
        .action();
    }
    expect(action).toHaveProperty('spot');
  };
  fc.assert(fc.property(scale, offsets, endsAtASpot), { seed: 4 });
});

test('a large screen full of meals gets no more pins than the limit', () => {
  const pins = createPins(
    Array.from({ length: 10_000 }, (_, i) => [127 + (i % 100) / 100, 37 + i / 10_000]),
  );
  expect(pins.within(pins.frame, 4000)).toHaveLength(MAX_PINS);
});

test('a nudged pin keeps its name, and a moved one gets a new name and a real longitude', () => {
  const meal = { lat: 37.5446, lng: 127.0559 };
  expect(pinnedAt(meal, { lat: 37.5449, lng: 127.0559 })).not.toHaveProperty('placeName');
  expect(pinnedAt(meal, { lat: 40.7, lng: 286 })).toEqual({
    lat: 40.7,
    lng: -74,
    locationSource: 'manual',
    placeName: null,
  });
});
