import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { MultiPolygon, Polygon } from 'geojson';
import { parquetReadObjects } from 'hyparquet';
import { readFile } from 'node:fs/promises';
import * as z from 'zod/mini';

import type { Coordinates } from '@/domain/meal';

import { koreanPlaceNames } from './korean-names';

/** The outlines are simplified, so a pier or a beach may fall just outside them all. */
const SHORE_KM = 2;

type Position = [lng: number, lat: number];

const isArea = z.object({ type: z.enum(['Polygon', 'MultiPolygon']) });
const rowsSchema = z
  .array(
    z.object({
      sggnm: z.string(),
      emdnm: z.string(),
      geometry: z.custom<Polygon | MultiPolygon>((value) => isArea.safeParse(value).success),
    }),
  )
  .check(z.minLength(1));

async function readAreas(path: string) {
  const file = new Uint8Array(await readFile(path)).buffer;
  const rows = rowsSchema.safeParse(await parquetReadObjects({ file })).data;
  if (!rows) throw new Error('every row needs sggnm, emdnm and a polygon in geometry');

  return rows.flatMap(({ sggnm, emdnm, geometry }) => {
    const names = koreanPlaceNames(sggnm, emdnm);
    const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return parts.map((coordinates) => ({
      names,
      polygon: { type: 'Polygon' as const, coordinates },
      outline: coordinates[0] as Position[],
    }));
  });
}

/** Gives a search for the Korean neighbourhood that holds a point. */
export async function loadBoundaries(path: string) {
  const areas = await readAreas(path);
  const index = new Flatbush(areas.length);
  for (const { outline } of areas) {
    const lngs = outline.map(([lng]) => lng);
    const lats = outline.map(([, lat]) => lat);
    index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  index.finish();

  const areasIn = (...box: [number, number, number, number]) =>
    index.search(...box).flatMap((found) => areas[found] ?? []);

  function nearestShore(point: Position) {
    const ruler = new CheapRuler(point[1]);
    return areasIn(...ruler.bufferPoint(point, SHORE_KM))
      .map(({ names, outline }) => ({
        names,
        km: ruler.distance(point, ruler.pointOnLine(outline, point).point),
      }))
      .filter(({ km }) => km <= SHORE_KM)
      .sort((a, b) => a.km - b.km)[0];
  }

  return ({ lat, lng }: Coordinates) => {
    const point: Position = [lng, lat];
    const holder = areasIn(...point, ...point).find((area) =>
      booleanPointInPolygon(point, area.polygon),
    );
    return (holder ?? nearestShore(point))?.names;
  };
}
