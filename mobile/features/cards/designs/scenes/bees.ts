import { blossom, cloud, daisy, leaf } from '../motifs';
import type { Scene } from '../scene';
import {
  around,
  at,
  backdrop,
  ball,
  cycle,
  dashes,
  disc,
  down,
  faint,
  glow,
  ground,
  line,
  mirrored,
  oval,
  path,
  repeat,
  type Drawing,
} from '../svg';

const brown = '#4A2F22';

const wing = (degrees: number, size: number): Drawing =>
  at(
    -4,
    -20,
    [
      path('M0 0C-24-18-20-52 0-52S24-18 0 0Z', down('#FFFFFF', '#CDEBF7'), 0.92),
      line('M0-4V-36M0-18L-8-28M0-18L8-28', '#A4CFE3', 1.2),
    ],
    size,
    degrees,
  );

const bee: Drawing = [
  wing(-42, 0.85),
  line('M20-20Q20-38 28-42M28-16Q34-32 43-33M-6 24l2 12M8 24l-4 12', brown, 2.2),
  disc(28, -42, 3.4, brown),
  disc(43, -33, 3.4, brown),
  path('M-36-5L-50 2L-36 7Z', brown),
  oval(0, 0, 40, 28, ball('#FFE680', '#FBC02D', '#E8941A')),
  path('M-6-27.7Q-16 0-6 27.7L4 27.9Q-5 0 4-27.9ZM-25-21.8Q-32 0-25 21.8L-16 25.7Q-24 0-16-25.7Z', brown),
  wing(-6, 1),
  disc(23, -5, 3.8, brown),
  disc(24.2, -6.3, 1.3, '#FFFFFF'),
  oval(16, 6, 5.5, 4, '#FF7F6B', 0.65),
  line('M25 7q6 5 11-2', brown, 2),
];

const strawberry: Drawing = [
  path(
    'M0-56C44-76 84-50 76-2C70 38 28 80 0 84C-28 80-70 38-76-2C-84-50-44-76 0-56Z',
    ball('#FF8672', '#EA3C48', '#A81B3A'),
  ),
  [5, 6, 5, 4, 3].map((count, row) =>
    repeat(count, (index) => {
      const x = (index - (count - 1) / 2) * 24;
      const y = -26 + row * 22 - (x * x) / 500;
      return [oval(x, y + 1, 3.6, 5.2, '#A81B3A', 0.45), oval(x, y, 2, 3.6, '#FFE9A0')];
    }),
  ),
  line('M-64-26Q-60-44-44-50', '#FFFFFF', 6, 0.45),
  [-98, 98, -132, 132, 178].map((degrees) =>
    at(0, -64, leaf('#6DB85C', '#3F9150'), degrees === 178 ? 0.7 : 1, degrees),
  ),
  line('M0-62Q-2-78 6-88', '#3F9150', 8),
];

const cell = (column: number, row: number, isFull: boolean): Drawing => {
  const hexagon = 'M0-27L23.4-13.5V13.5L0 27L-23.4 13.5V-13.5Z';
  return at(column * 47 + (row % 2) * 23.5, row * 40.5, [
    path(hexagon, isFull ? ball('#FFD65C', '#EE9A16') : '#FFE9A6'),
    line(hexagon, '#FFF6D6', 4.5),
    isFull ? line('M-13-8L-3-14', '#FFFFFF', 3, 0.7) : '',
  ]);
};
const comb: Drawing = [3, 2, 2, 1].map((count, row) =>
  repeat(count, (column) => cell(column, row, (column + row) % 3 !== 1)),
);

const poppy: Drawing = [
  around(5, oval(0, -14, 15, 16, down('#FF7A5C', '#D9363E'))),
  disc(0, 0, 7, brown),
  around(9, disc(0, -10, 1.2, brown)),
];

const onStalk = (x: number, y: number, flower: Drawing, size: number): Drawing => [
  line(`M${x} ${y}Q${x + 8} ${(y + 440) / 2} ${x + 2} 440`, '#4E9457', 3.5),
  at(x + 4, 428, leaf('#6DB85C', '#4E9457'), 0.85, x % 20 ? 38 : -38),
  at(x, y, flower, size, x),
];

export const bees: Scene = {
  headlineInk: '#9A4E0B',
  ink: '#463522',
  accent: '#E0A020',
  draw: () => [
    backdrop(down('#8FD3E8', '#D4EFE8', '#FFF4C4'), 440),
    disc(300, 230, 260, glow('#FFFFFF'), 0.75),
    faint(0.9, [at(96, 256, cloud('#FFFFFF'), 0.8), at(520, 236, cloud('#FFFFFF'), 0.65)]),
    at(6, 4, comb),
    at(594, 4, mirrored(comb)),
    ground('M0 356Q130 306 290 362T600 330', '#C5E3A0'),
    ground('M0 384Q160 400 320 384T600 380', down('#9CD07C', '#6DB468')),
    oval(304, 398, 90, 11, glow('#2F6B3C'), 0.8),
    dashes('M134 160C96 190 70 150 92 142S104 200 20 206', '#B07A2A', 2, '2 8'),
    line('M186 178L300 216M298 120L303 212M422 172L306 216', '#8A5A32', 2),
    at(300, 290, strawberry, 0.98, 5),
    at(186, 144, bee, 0.98, -10),
    at(298, 88, bee, 1, -4),
    at(420, 138, bee, 0.98, -14),
    at(414, 346, mirrored(bee), 0.5, 34),
    onStalk(40, 312, daisy(), 1.2),
    onStalk(104, 352, poppy, 0.95),
    onStalk(160, 388, daisy(), 0.66),
    onStalk(560, 300, poppy, 1.15),
    onStalk(502, 346, daisy(), 1),
    repeat(40, (index) =>
      at(index * 15.5, 446, leaf('#5FAA5E', '#4E9457'), 0.6 + (index % 3) * 0.16, ((index * 37) % 50) - 25),
    ),
    repeat(13, (index) =>
      at(
        14 + index * 48,
        412 + (index % 3) * 5,
        blossom(cycle(['#FFFFFF', '#B9A2F0', '#FFD1DC'], index)),
        0.75,
        index * 20,
      ),
    ),
    ground('M0 426Q150 448 300 436T600 428', down('#FFFBEA', '#FFFBEA', '#FFF1C6')),
  ],
};
