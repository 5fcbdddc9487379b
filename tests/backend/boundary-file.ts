import { parquetWriteBuffer } from 'hyparquet-writer';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const box = (west: number, south: number, east: number, north: number) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const polygon = (...rings: number[][][]) => ({ type: 'Polygon', coordinates: rings });

const ENCLAVE = box(127.105, 37.36, 127.115, 37.37);

/** Real names on made-up rectangles. */
const AREAS = [
  ['성동구', '성수2가3동', polygon(box(127.04, 37.53, 127.07, 37.555))],
  ['마포구', '서교동', polygon(box(126.91, 37.545, 126.935, 37.565))],
  ['해운대구', '중1동', polygon(box(129.155, 35.155, 129.175, 35.17))],
  ['성남시분당구', '수내1동', polygon(box(127.09, 37.35, 127.13, 37.39), ENCLAVE)],
  ['성남시분당구', '정자1동', polygon(ENCLAVE)],
  [
    '제주시',
    '애월읍',
    {
      type: 'MultiPolygon',
      coordinates: [[box(126.3, 33.44, 126.35, 33.47)], [box(126.42, 33.4, 126.45, 33.43)]],
    },
  ],
] as const;

/**
 * Writes a small boundary file into the folder, and gives its path.
 * In it, 37.5446, 127.0559 is `성동구 성수동`, or `Seongsu-dong, Seongdong-gu`.
 */
export function writeBoundaryFile(folder: string): string {
  const bytes = parquetWriteBuffer({
    columnData: [
      { name: 'sggnm', type: 'STRING', data: AREAS.map((area) => area[0]) },
      { name: 'emdnm', type: 'STRING', data: AREAS.map((area) => area[1]) },
      { name: 'geometry', type: 'GEOMETRY', data: AREAS.map((area) => area[2]) },
    ],
  });
  const file = path.join(folder, 'boundaries.parquet');
  mkdirSync(folder, { recursive: true });
  writeFileSync(file, Buffer.from(bytes));
  return file;
}
