import { blossom, butterfly, daisy, heart, leaf, softShadow, sparkle, sprig } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
  around,
  at,
  backdrop,
  box,
  copies,
  dashes,
  disc,
  down,
  glow,
  ground,
  line,
  oval,
  pair,
  path,
  repeat,
  scatter,
  type Drawing,
} from '../svg';

const petal = 'M0 0C-26-10-30-44-10-48Q0-54 10-48C30-44 26-10 0 0Z';

const peony = (light: string, middle: string, deep: string): Drawing => [
  disc(3, 6, 58, glow('#4A2030'), 0.55),
  around(7, path(petal, down(light, middle, deep))),
  at(0, 0, around(6, path(petal, down(light, middle, deep))), 0.76, 24),
  at(0, 0, around(5, path(petal, down(light, middle, deep))), 0.52, 8),
  at(0, 0, around(4, path(petal, down(middle, deep))), 0.3, 40),
  around(8, disc(0, -6, 2, '#FFD66B')),
  disc(0, 0, 3, '#FFE9A8'),
];

const tulip = (light: string, deep: string): Drawing => [
  line('M0 0V-150', '#5C8A57', 4),
  at(0, -150, [
    path('M-13-20Q-8-44 0-50Q8-44 13-20Z', deep),
    path('M0 2C26 2 26-28 19-46C2-38-8-16 0 2Z', down(light, deep)),
    path('M2 2C-26 4-27-28-19-46C2-38 14-14 2 2Z', down(light, light, deep)),
  ]),
];

const lavender: Drawing = [
  line('M0 0V-200', '#6E9468', 2.5),
  repeat(8, (index) =>
    at(0, -142 - index * 9, pair(at(0, 0, oval(0, -7, 4, 8, index % 2 ? '#9C84D4' : '#7E66BD'), 1 - index * 0.05, 42))),
  ),
  oval(0, -214, 3, 6, '#B39DE3'),
];

const jug: Drawing = [
  line('M48-100C104-112 104-36 56-32', '#2F5590', 13),
  path(
    'M-62-128H52C40-104 68-82 68-48C68-20 54-6 44 0H-44C-54-6-68-20-68-48C-68-82-40-102-62-128Z',
    across('#5F8FCB', '#4573B4', '#28497F'),
  ),
  line('M-62-76Q0-62 62-76M-59-19Q0-5 59-19', '#EAF2FF', 2.5, 0.9),
  [-44, 44].map((x) => at(x, -45, blossom('#EAF2FF'), 0.85)),
  at(0, -40, heart('#EAF2FF'), 1.25),
  [-25, 25].map((x) => disc(x, -41, 2.5, '#EAF2FF')),
  line('M-53-82Q-62-60-59-42', '#FFFFFF', 5, 0.28),
];

export const bouquet: Scene = {
  headlineInk: '#B0304F',
  ink: '#4A3038',
  accent: '#D9667F',
  draw: () => [
    backdrop(down('#F9C9C0', '#FDE3D0'), 430),
    scatter(46, [0, 0, 600, 400], (x, y, chance) =>
      at(x, y, blossom('#FFF1E6', '#F9C9C0'), 0.4 + chance * 0.25, chance * 70),
    ),
    path('M96 430V226A204 204 0 0 1 504 226V430Z', down('#FFF6E8', '#FFE9D2')),
    line('M84 430V226A216 216 0 0 1 516 226V430', '#FFF6E8', 2),
    ground('M0 408H600', down('#FBEBDD', '#FFF9F1', '#FFF9F1', '#FFF6EC')),
    box(0, 406, 600, 3, '#EBC3B0'),
    softShadow(312, 433, 130, '#B9806A'),
    [-84, -56, -22, 14, 48, 80].map((degrees, index) =>
      at(300, 282, at(0, -52, index % 2 ? sprig('#9DBFA0', '#76A085') : sprig('#6B9E78', '#487D62')), 1.12, degrees),
    ),
    [-66, -38, 2, 33, 63].map((degrees) => at(300, 290, lavender, 1.12, degrees)),
    at(300, 296, tulip('#FFD470', '#F09A36'), 1.06, -13),
    at(300, 296, tulip('#FF8D7B', '#DB4550'), 1.06, 21),
    at(300, 296, tulip('#FF8D7B', '#DB4550'), 1, -48),
    at(300, 432, jug),
    disc(300, 236, 76, '#3F6E56'),
    [-128, -100, -70, -30, 30, 66, 104, 132, 165, 200].map((degrees) =>
      at(300, 244, at(0, -44, leaf('#5A9169', '#38694F')), 1.2, degrees * 0.8),
    ),
    at(402, 200, daisy(), 0.95, 10),
    at(194, 254, daisy(), 0.95),
    at(312, 168, peony('#FFE8D2', '#FFC196', '#EE8A5A'), 0.92, 12),
    at(240, 204, peony('#F58FA0', '#DB5273', '#9F2450'), 0.95),
    at(366, 250, peony('#FFB199', '#F47A68', '#C23F48'), 0.92, 30),
    at(284, 264, peony('#FFE3E6', '#FBAEBE', '#DF6388'), 1.08, 15),
    at(322, 212, daisy(), 0.66),
    [
      [222, 290],
      [238, 304],
      [338, 304],
      [420, 252],
      [262, 144],
      [366, 174],
      [186, 208],
    ].map(([x, y]) => at(x!, y!, blossom('#8FB4F0'), 0.95, x)),
    at(176, 430, daisy('#FFFFFF', '#E6CDBD'), 0.6),
    [
      [420, 432, 80],
      [452, 424, 120],
      [132, 426, -70],
    ].map(([x, y, degrees]) => at(x!, y!, path(petal, down('#FBAEBE', '#DF6388')), 0.3, degrees)),
    dashes('M556 214C590 170 520 176 548 150S540 112 532 104', '#C9707F', 1.6, '1 7'),
    at(524, 78, butterfly('#F4A23C', '#E8735A'), 1.15, -24),
    at(62, 318, butterfly('#7FA6E6', '#9C84D4'), 0.8, 28),
    copies(sparkle('#FFFFFF'), [70, 84, 1.2], [102, 50, 0.7], [552, 330, 0.9]),
  ],
};
