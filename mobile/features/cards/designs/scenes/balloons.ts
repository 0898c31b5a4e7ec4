import { cloud, confetti, heart, rabbitHead, songbird, sparkle } from '../motifs';
import type { Scene } from '../scene';
import {
  at,
  backdrop,
  ball,
  box,
  copies,
  disc,
  down,
  faint,
  glow,
  ground,
  line,
  oval,
  path,
  repeat,
  type Drawing,
} from '../svg';

const paints = {
  coral: ['#FFB09C', '#F2605C', '#C43650'],
  gold: ['#FFF0A8', '#FCC440', '#E08E20'],
  mint: ['#C4F7E4', '#56CDB4', '#23968F'],
  lilac: ['#E4D4FF', '#A688EE', '#7256C4'],
  rose: ['#FFE0EA', '#FB96B8', '#DB5C92'],
  blue: ['#C4E4FF', '#5CA6F0', '#356CCB'],
} as const;

const hand = { x: 330, y: 296 };

const bunch: [x: number, y: number, size: number, paint: keyof typeof paints][] = [
  [250, 66, 0.88, 'lilac'],
  [410, 74, 0.9, 'mint'],
  [330, 62, 0.98, 'gold'],
  [178, 122, 0.9, 'mint'],
  [474, 140, 0.86, 'rose'],
  [226, 186, 0.84, 'gold'],
  [428, 196, 0.82, 'lilac'],
  [266, 128, 1, 'rose'],
  [388, 136, 1, 'blue'],
  [324, 168, 1.12, 'coral'],
];

const balloon = (paint: keyof typeof paints): Drawing => [
  path('M0 48L-6 59Q0 62 6 59Z', paints[paint][2]),
  path('M0-48C56-48 54 30 0 52C-54 30-56-48 0-48Z', ball(...paints[paint])),
  paint === 'gold'
    ? [
        [-18, 8],
        [6, -18],
        [20, 10],
        [0, 30],
        [0, 4],
        [26, -14],
      ].map(([x, y]) => disc(x!, y!, 4, '#FFFFFF', 0.6))
    : '',
  paint === 'coral' ? at(2, 2, heart('#FFF1E8'), 1.5) : '',
  line('M-29-14Q-27-31-13-36', '#FFFFFF', 5.5, 0.7),
];

const fur = '#F7EBE2';

const rabbit: Drawing = [
  disc(-28, 72, 10, '#FFFFFF'),
  line('M-12 78L-24 102M10 80L6 106', fur, 14),
  oval(-29, 105, 12, 7.5, fur),
  oval(2, 110, 12, 7.5, fur),
  line('M16 34L52-16M-18 38L-46 46', fur, 12),
  path('M-22 26Q0 18 22 26C32 54 28 88 0 88S-32 54-22 26Z', ball('#6CB4F2', '#3874CE')),
  [48, 62].map((y) => disc(2, y, 2.8, '#FFE08A')),
  path('M-14 28Q-40 16-66 26L-58 32L-64 40Q-40 28-14 36Z', '#E24B56'),
  line('M-20 28Q0 38 20 28', '#F2605C', 9),
  at(-4, -2, rabbitHead, 0.92, -22),
  line('M-46 46V62', '#B5835A', 1.5),
  at(
    -48,
    62,
    [
      box(-14, 0, 28, 24, '#FCC440', 3),
      box(-3, 0, 6, 24, '#F2605C'),
      line('M0 0C-16-2-10-14 0 0C10-14 16-2 0 0', '#F2605C', 2.5),
    ],
    1,
    8,
  ),
];

export const balloons: Scene = {
  headlineInk: '#C4364F',
  ink: '#30395A',
  accent: '#4F9BD9',
  draw: () => [
    backdrop(down('#5FAEEC', '#8FCBF5', '#A8D4F7', '#D9DCF9'), 470),
    disc(320, 130, 230, glow('#FFFFFF'), 0.7),
    faint(
      0.8,
      repeat(5, (index) =>
        line(
          `M${330 + index * 13} 450A${190 - index * 13} ${190 - index * 13} 0 0 1 610 ${282 + index * 14}`,
          ['#FF8F8F', '#FFC47A', '#FFF09A', '#9CE6B8', '#A8B4F7'][index]!,
          13,
        ),
      ),
    ),
    faint(0.9, [
      at(66, 96, cloud('#FFFFFF'), 0.7),
      at(566, 64, cloud('#FFFFFF'), 0.55),
      at(84, 300, cloud(down('#FFFFFF', '#E6F0FC')), 0.95),
    ]),
    confetti(44, 380, ['#FFFFFF', '#FCC440', '#F2788A', '#A688EE']),
    at(84, 252, songbird('#56A8C4', '#FFD45E'), 0.85),
    [-20, 90, 200, 400, 520, 620].map((x, index) =>
      at(x, 446 - (index % 2) * 6, cloud(down('#F3E4F7', '#DCD8F5')), 1.25),
    ),
    bunch.map(([x, y, size]) =>
      line(`M${x} ${y + 40 * size}Q${(x + hand.x) / 2} ${y + 110} ${hand.x} ${hand.y}`, '#7C86AE', 1.2),
    ),
    bunch.map(([x, y, size, paint]) => at(x, y, balloon(paint), size, (x - hand.x) / 7)),
    line(`M${hand.x} ${hand.y}q14 20 4 36t8 30`, '#7C86AE', 1.4),
    [30, 160, 280, 400, 550].map((x, index) => at(x, 468, cloud('#FFFFFF'), index === 2 ? 0.6 : 1.2)),
    ground('M0 450H600', down('#FFFFFF', '#FFFFFF', '#EEF6FE')),
    at(282, 312, rabbit, 0.95),
    copies(sparkle('#FFFFFF'), [132, 200, 1], [538, 232, 1.1], [508, 40, 0.7]),
  ],
};
