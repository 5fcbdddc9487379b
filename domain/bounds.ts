import type { Coordinates } from './meal';

export type LngLat = [lng: number, lat: number];
export type Bounds = { west: number; south: number; east: number; north: number };

/** In degrees: a few streets, for when the map shows one spot. */
const STREET_SPAN = 0.006;
const MERCATOR_LIMIT = 85;
const TILE_POINTS = 256;

export const WORLD: Bounds = { west: -170, south: -50, east: 170, north: 70 };

export function boundsOf(places: readonly LngLat[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lng, lat] of places) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** By default it is far wider than tall, so that the map's width sets the zoom. */
export function frameAround(
  { lat, lng }: Coordinates,
  width = STREET_SPAN,
  height = width / 10,
): Bounds {
  const onMap = (degrees: number) => Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, degrees));
  const half = Math.min(width, 359) / 2;
  return {
    west: lng - half,
    east: lng + half,
    south: onMap(lat - height / 2),
    north: onMap(lat + height / 2),
  };
}

/** Shows all of the bounds, with room for the pins at their edges. */
export function frameFitting(
  { west, south, east, north }: Bounds,
  leastSpan = STREET_SPAN,
): Bounds {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return frameAround(
    centre,
    Math.max((east - west) * 1.3, leastSpan),
    Math.max((north - south) * 1.4, leastSpan),
  );
}

export const zoomOf = ({ west, east }: Bounds, mapWidth: number) =>
  Math.log2((360 * mapWidth) / TILE_POINTS / (east - west));
