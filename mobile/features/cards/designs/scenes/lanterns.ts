import { fairyLight, fir, foxHead, leaf, rabbitHead, starfield } from '../motifs';
import type { Scene } from '../scene';
import {
  at,
  backdrop,
  ball,
  box,
  copies,
  cycle,
  disc,
  down,
  glow,
  ground,
  line,
  oval,
  path,
  repeat,
  scatter,
  type Drawing,
} from '../svg';

const bark = '#3A2640';

const trunk: Drawing = [
  path(
    'M244 416C282 398 284 350 280 300C278 270 262 250 236 228L250 218Q282 240 294 258Q298 220 292 180H312Q318 226 312 262Q336 232 372 214L380 228C346 248 326 272 324 304C322 352 326 398 366 416Z',
    down('#4A2F48', '#5E3A48', bark),
  ),
  line(
    'M244 224Q190 212 136 220M374 222Q420 206 470 216M246 224Q220 190 214 160M372 220Q392 186 392 156',
    '#4A2F48',
    8,
  ),
  line('M296 300q-4 40-2 70M310 320q2 30 8 62M286 384q-4 14-14 22', '#C98A5A', 1.8, 0.45),
];

const tuft = (x: number, y: number, radius: number, [light, middle, dark]: string[]): Drawing => [
  disc(x, y, radius, ball(middle!, dark!)),
  at(
    x,
    y,
    repeat(24, (index) =>
      at(
        0,
        0,
        at(
          0,
          -radius * Math.sqrt((24 - index) / 24) * 0.86,
          leaf(cycle([light!, middle!, middle!], index), middle!),
          0.42,
          24,
        ),
        1,
        index * 137.5,
      ),
    ),
  ),
];

const shade = ['#C9783C', '#A85636', '#6E3640'];
const gold = ['#FFD772', '#EDA83E', '#B8662F'];

const lantern = (x: number, top: number, y: number, size: number, color: string): Drawing => [
  line(`M${x} ${top}V${y}`, '#E8C48A', 1.2),
  at(
    x,
    y,
    [
      disc(0, 0, 60, glow('#FFC862'), 0.75),
      box(-7, -21, 14, 42, bark, 2),
      oval(0, 0, 20, 18, ball('#FFFBE0', color)),
      line('M0-18C-15-10-15 10 0 18C15 10 15-10 0-18V18', '#B8502F', 1, 0.4),
      line('M0 21V32', color, 2.5),
    ],
    size,
  ),
];

const friends: Drawing = [
  line('M-52-30H52M-52-42H52', '#B8784A', 7),
  path('M38-16C74-12 84-40 74-58C62-40 50-34 36-32Z', '#E8742E'),
  path('M74-58Q80-46 77-36L66-47Z', '#FFF4E6'),
  oval(20, -32, 18, 22, '#E8742E'),
  oval(20, -29, 9, 14, '#FFF4E6'),
  oval(-19, -30, 17, 20, '#F4E6DC'),
  line('M-44-14V4M44-14V4', '#8A5238', 6),
  line('M-56-13H56', '#D9975C', 7),
  at(19, -62, foxHead, 0.52, -10),
  at(-17, -57, rabbitHead, 0.5, 12),
];

export const lanterns: Scene = {
  headlineInk: '#FFD98A',
  ink: '#F4F0F6',
  accent: '#2C3470',
  draw: () => [
    backdrop(down('#121A48', '#2A3478', '#6A4C8E', '#D9888A'), 420),
    starfield(90, 300),
    disc(536, 62, 70, glow('#CFD8FF'), 0.5),
    path('M540 34A28 28 0 1 0 563 72A24 24 0 0 1 540 34Z', '#FFF4CF'),
    path('M0 420V346L70 306L140 350L220 322L330 360L440 316L510 346L600 300V420Z', down('#4C4486', '#6A4C86')),
    copies(fir('#2A3068', '#20265A'), [16, 400, 1], [50, 404, 0.7], [552, 400, 0.75], [586, 402, 1.05]),
    ground('M0 404Q300 366 600 404', down('#2A3A66', '#1A234E', '#12183A')),
    disc(300, 190, 270, glow('#FFB85C'), 0.4),
    oval(300, 412, 270, 34, glow('#FFC862'), 0.55),
    [
      [150, 176, 52],
      [452, 174, 52],
      [226, 104, 58],
      [378, 102, 58],
      [300, 170, 62],
    ].map(([x, y, radius]) => tuft(x!, y!, radius!, shade)),
    trunk,
    [
      [302, 82, 58],
      [172, 138, 42],
      [432, 136, 42],
      [112, 196, 30],
      [490, 194, 30],
      [232, 168, 48],
      [370, 166, 48],
      [300, 146, 42],
    ].map(([x, y, radius]) => tuft(x!, y!, radius!, gold)),
    lantern(112, 222, 272, 0.9, '#FF8A6B'),
    lantern(172, 216, 308, 1.1, '#FFC24A'),
    lantern(232, 220, 266, 0.8, '#FF9CB0'),
    lantern(376, 222, 270, 0.85, '#FFC24A'),
    lantern(436, 212, 258, 1, '#FF8A6B'),
    lantern(494, 222, 296, 0.9, '#FF9CB0'),
    at(420, 420, friends, 1.05),
    scatter(12, [90, 402, 270, 30], (x, y, chance) => at(x, y, leaf('#EDA83E', '#C9783C'), 0.24, 60 + chance * 70)),
    scatter(16, [20, 240, 560, 170], (x, y, chance) => fairyLight(x, y, 1 + chance * 1.2)),
  ],
};
