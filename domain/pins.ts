import Supercluster from 'supercluster';

import {
  boundsOf,
  degreesAcross,
  frameAround,
  frameFitting,
  zoomOf,
  type Bounds,
  type LngLat,
} from './bounds';
import type { Coordinates } from './meal';

export const MAX_PINS = 200;
// Meals still together at this zoom, within about 30 m, are at one spot: fixes scatter that much.
const CLOSEST_ZOOM = 18;
const CLUSTER_RADIUS = 64;

export type Pin = Coordinates & { key: string; count: number; clusterId?: number };

/** What a tap on a pin leads to: a closer view, or the meals at that spot. */
export type PinAction = { zoomTo: Bounds } | { spot: Bounds };

export function createPins(places: LngLat[]) {
  const index = new Supercluster({ radius: CLUSTER_RADIUS, extent: 256, maxZoom: CLOSEST_ZOOM });
  index.load([
    { type: 'Feature', properties: {}, geometry: { type: 'MultiPoint', coordinates: places } },
  ]);

  // The index gives coordinates back a hair off, so a spot is a few centimetres wider.
  function spotOf(meals: LngLat[]): Bounds {
    const { west, south, east, north } = boundsOf(meals);
    const hair = 5e-7;
    return { west: west - hair, south: south - hair, east: east + hair, north: north + hair };
  }

  return {
    count: places.length,
    frame: frameFitting(boundsOf(places)),

    within(view: Bounds, mapWidth: number): Pin[] {
      const zoom = Math.min(Math.round(zoomOf(view, mapWidth)), CLOSEST_ZOOM);
      const features = index.getClusters([view.west, view.south, view.east, view.north], zoom);
      return features.slice(0, MAX_PINS).map(({ geometry, properties }) => {
        const [lng, lat] = geometry.coordinates as LngLat;
        const count = 'point_count' in properties ? Number(properties.point_count) : 1;
        const clusterId = 'cluster_id' in properties ? Number(properties.cluster_id) : undefined;
        return { key: `${lng},${lat},${count}`, lat, lng, count, clusterId };
      });
    },

    actionFor(pin: Pin, mapWidth: number): PinAction {
      if (pin.clusterId === undefined) return { spot: spotOf([[pin.lng, pin.lat]]) };
      const splitsAt = index.getClusterExpansionZoom(pin.clusterId);
      if (splitsAt <= CLOSEST_ZOOM)
        return { zoomTo: frameAround(pin, degreesAcross(splitsAt, mapWidth)) };
      const meals = index.getLeaves(pin.clusterId, Infinity);
      return { spot: spotOf(meals.map((meal) => meal.geometry.coordinates as LngLat)) };
    },
  };
}

export type Pins = ReturnType<typeof createPins>;
