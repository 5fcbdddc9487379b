import Supercluster from 'supercluster';

import { boundsOf, frameFitting, zoomOf, type Bounds, type LngLat } from './bounds';
import type { Coordinates } from './meal';

export const MAX_PINS = 200;
const CLUSTER_RADIUS = 64;
const CLOSEST_ZOOM = 18;
// About 70 m: fixes at one table scatter that much. Anything wider splits by the closest zoom.
const SAME_SPOT_DEGREES = 0.0007;
// Places are rounded to this on their way from the database.
const ROUNDING_DEGREES = 1e-6;

/** What a tap on a pin leads to: a closer view, or the meals at that spot. */
type PinAction = { zoomTo: Bounds } | { spot: Bounds };
export type Pin = Coordinates & { key: string; count: number; action(): PinAction };

function actionFor(meals: LngLat[]): PinAction {
  const bounds = boundsOf(meals);
  const { west, south, east, north } = bounds;
  if (Math.max(east - west, north - south) > SAME_SPOT_DEGREES)
    return { zoomTo: frameFitting(bounds, SAME_SPOT_DEGREES) };
  const margin = ROUNDING_DEGREES;
  return {
    spot: {
      west: west - margin,
      south: south - margin,
      east: east + margin,
      north: north + margin,
    },
  };
}

/** Fits every place or, if the map can't show that much, those around the latest meal. */
function firstFrame(places: LngLat[], widestView: number, latestLng: number): Bounds {
  const all = frameFitting(boundsOf(places));
  if (all.east - all.west <= widestView) return all;
  return frameFitting(
    boundsOf(places.filter(([lng]) => Math.abs(lng - latestLng) < widestView / 3)),
  );
}

export function createPins(places: LngLat[], widestView = 360, latestLng = 0) {
  // Each zoom is clustered when it is first shown, since most never are.
  const indexes: Record<number, Supercluster> = {};
  const indexAt = (zoom: number) =>
    (indexes[zoom] ??= new Supercluster({
      radius: CLUSTER_RADIUS,
      extent: 256,
      minZoom: zoom,
      maxZoom: zoom,
    }).load([
      { type: 'Feature', properties: {}, geometry: { type: 'MultiPoint', coordinates: places } },
    ]));

  return {
    count: places.length,
    frame: firstFrame(places, widestView, latestLng),

    within(view: Bounds, mapWidth: number): Pin[] {
      const zoom = Math.max(0, Math.min(Math.round(zoomOf(view, mapWidth)), CLOSEST_ZOOM));
      const index = indexAt(zoom);
      const features = index.getClusters([view.west, view.south, view.east, view.north], zoom);
      return features.slice(0, MAX_PINS).map((feature) => {
        const [lng, lat] = feature.geometry.coordinates as LngLat;
        const count = Number(feature.properties.point_count ?? 1);
        const meals = () => (count > 1 ? index.getLeaves(Number(feature.id), Infinity) : [feature]);
        const action = () => actionFor(meals().map((meal) => meal.geometry.coordinates as LngLat));
        return { key: `${lng},${lat},${count}`, lat, lng, count, action };
      });
    },
  };
}

export type Pins = ReturnType<typeof createPins>;
