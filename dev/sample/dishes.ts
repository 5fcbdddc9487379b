import { seededRandom } from './random';

// Dishes seen from above, drawn around the origin, about 300 units across.

const disc = (r: number, fill: string, more = '') => `<circle r="${r}" fill="${fill}" ${more}/>`;
const oval = (rx: number, ry: number, fill: string) =>
  `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const line = (d: string, colour: string, width: number) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
const ring = (r: number, colour: string, width: number) =>
  disc(r, 'none', `stroke="${colour}" stroke-width="${width}"`);
const at = (x: number, y: number, shape: string, turn = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${turn})">${shape}</g>`;
const around = (r: number, shapes: string[]) =>
  shapes.map((shape, i) => at(0, 0, at(r, 0, shape), (360 * i) / shapes.length)).join('');

function scatter(count: number, r: number, ...shapes: string[]) {
  const random = seededRandom(count * r);
  return Array.from({ length: count }, (_, i) =>
    at(
      0,
      0,
      at(r * Math.sqrt((i + 0.5) / count), 0, shapes[i % shapes.length] ?? '', random() * 360),
      i * 137.5,
    ),
  ).join('');
}

const plate = (r: number, rim: string, inside: string) =>
  at(5, 9, disc(r + 2, '#000', 'opacity=".18"')) + disc(r, rim) + disc(r * 0.89, inside);
const strips = (light: string, dark: string) =>
  scatter(46, 33, line('M-15 0q15-5 30 0', light, 6), line('M-13 0h26', dark, 6));
const yolk = (r: number) =>
  disc(r, '#F7A81B') + at(-r / 3, -r / 3, oval(r / 4, r / 6, '#FFD782'), -40);
const sesame = (count: number, r: number) => scatter(count, r, oval(2.6, 1.3, '#F6E7C1'));
const leaf = oval(15, 8, '#3F8A3C') + line('M-11 0h22', '#77B86A', 1.5);
const chopsticks = at(0, 205, line('M-130 0H140M-130 16L140 12', '#4A3426', 7), -8);
const sides =
  at(
    -75,
    -222,
    plate(54, '#FFFDF8', '#F1ECE0') +
      scatter(26, 24, oval(17, 9, '#D8452B'), oval(15, 6, '#F08B5A')),
  ) +
  at(
    62,
    -232,
    plate(48, '#FFFDF8', '#F1ECE0') + scatter(7, 20, disc(16, '#F6D44A', 'stroke="#E2B92C"')),
  );

const bibimbap =
  plate(158, '#2E2B29', '#F8F3E6') +
  around(90, [
    strips('#F58A2C', '#DE6C18'),
    strips('#4C9141', '#2E6B2E'),
    strips('#7A4A2E', '#59321D'),
    strips('#F3E4A6', '#E2CC7A'),
    strips('#D8452B', '#B23320'),
    strips('#B6D67A', '#7FB04F'),
  ]) +
  oval(56, 50, '#FFFFFF') +
  yolk(25) +
  sesame(50, 120) +
  sides +
  chopsticks;

const ramyeon =
  plate(158, '#F5F1E8', '#D9572B') +
  scatter(
    120,
    98,
    line('M-28 0q7-11 14 0t14 0t14 0t14 0', '#F7D478', 6),
    line('M-28 0q7-11 14 0t14 0t14 0t14 0', '#E8B24E', 6),
  ) +
  at(48, -42, oval(40, 31, '#FFFDF6') + yolk(19), -30) +
  at(74, 26, oval(40, 31, '#FFFDF6') + yolk(19), 15) +
  at(-34, 22, scatter(20, 48, ring(6, '#3F8A3C', 4), ring(5, '#A9D37F', 4))) +
  sides +
  chopsticks;

const gimbapSlice =
  disc(40, '#1F2A22') +
  disc(35, '#FBF8EE') +
  around(
    12,
    ['#F58A2C', '#3F8A3C', '#F6D44A', '#E79A94', '#7A4A2E'].map((filling) => disc(8.5, filling)),
  ) +
  sesame(5, 26);
const gimbap =
  plate(160, '#9DBFAE', '#B8D3C4') +
  around(86, Array(6).fill(gimbapSlice)) +
  gimbapSlice +
  sides +
  chopsticks;

const pizza =
  plate(160, '#DDA458', '#C8412A') +
  scatter(30, 112, oval(28, 21, '#FAE6AE'), oval(22, 19, '#F4D27F')) +
  scatter(11, 116, disc(19, '#B0301F') + scatter(6, 13, disc(2, '#E9927B'))) +
  scatter(8, 100, leaf) +
  around(0, Array(6).fill(line('M0 0h158', '#8A5A2866', 2.5)));

const coffee = at(
  48,
  -232,
  line('M50 14l24 8', '#FFFDF8', 16) +
    plate(56, '#FFFDF8', '#FFFDF8') +
    disc(45, '#A9713F') +
    ring(26, '#E9D2B0', 6) +
    disc(14, '#F6EAD5'),
);
const pancakes =
  plate(160, '#FFFDF8', '#F3EEE3') +
  [14, 3, -8]
    .map((shift) => at(shift, shift, disc(108, '#F0CB87') + disc(98, '#D5953F')))
    .join('') +
  scatter(6, 46, oval(40, 26, '#A85E1C')) +
  at(-6, -8, '<rect x="-18" y="-18" width="36" height="36" rx="6" fill="#FCE9A0"/>', 18) +
  at(
    54,
    58,
    scatter(
      14,
      50,
      disc(11, '#3B4A86') + disc(3, '#232C55'),
      oval(17, 13, '#D6323C') + sesame(5, 9),
    ),
  ) +
  at(22, 70, leaf, 40) +
  coffee;

export const DISHES = [
  { titles: ['Bibimbap', '돌솥비빔밥'], table: '#C89B68', drawing: bibimbap },
  { titles: ['Spicy ramyeon', '계란 라면'], table: '#47605A', drawing: ramyeon },
  { titles: ['Gimbap', '참치김밥'], table: '#B9835A', drawing: gimbap },
  { titles: ['Pepperoni pizza', '페퍼로니 피자'], table: '#5B4A40', drawing: pizza },
  { titles: ['Berry pancakes', 'Café brunch'], table: '#8FA9B8', drawing: pancakes },
] as const;

export const dishAt = (index: number) => DISHES[index % DISHES.length] ?? DISHES[0];

/** An SVG of a dish on its table, at any size. */
export function drawDish(index: number, width: number, height: number): string {
  const { table, drawing } = dishAt(index);
  const planks = line(
    [-450, -300, -150, 0, 150, 300, 450].map((x) => `M${x + 40} -600v1200`).join(''),
    '#00000018',
    3,
  );
  const scale = Math.min(width / 400, height / 530);
  const scene = `<g transform="translate(${width / 2} ${height / 2}) scale(${scale})">${planks}${drawing}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${table}"/>${scene}</svg>`;
}
