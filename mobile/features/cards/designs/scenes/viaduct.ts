import { cloud, fir, heart, swift } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
  at,
  backdrop,
  box,
  copies,
  disc,
  dots,
  down,
  faint,
  glow,
  ground,
  line,
  path,
  repeat,
  scatter,
  type Drawing,
} from '../svg';

const deck = 252;
const span = 100;

const arches: Drawing = repeat(7, (index) =>
  at(index * span - 50, deck, [
    path('M0 0H100.5V200H86L88 62A38 38 0 0 0 12 62L14 200H0Z', down('#F9DDBC', '#D9A08E', '#6E5486')),
    path('M12 62A38 38 0 0 1 58 25C36 28 22 42 21 64L22 200H14Z', down('#A8687A', '#54447A')),
    at(
      50,
      62,
      repeat(9, (stone) => at(0, 0, line('M0-39V-47', '#B87C78', 1.4, 0.7), 1, stone * 20 - 80)),
    ),
    scatter(5, [-10, 64, 12, 80], (x, y) => box(x, y, 9, 4, '#A8687A', 1, 0.35)),
  ]),
);

const red = down('#F2564E', '#C22638');

const wheels = (positions: number[]): Drawing =>
  positions.map((x) => [disc(x, -6, 6.5, '#3A2848'), disc(x, -6, 2.2, '#D9B8B0')]);

const carriage: Drawing = [
  line('M-8-15H100', '#3A2848', 3),
  box(0, -50, 92, 41, red, 5),
  box(-2, -55, 96, 9, '#F6E6DC', 4.5),
  repeat(4, (index) => [
    box(7 + index * 21, -41, 15, 16, down('#FFF6C8', '#FFCE6E'), 3),
    index % 2 ? '' : [disc(14.5 + index * 21, -33, 3.4, '#7C4458'), box(10 + index * 21, -29.5, 9, 4.5, '#7C4458', 2)],
  ]),
  box(0, -20, 92, 2.5, '#FFE9D0'),
  wheels([14, 29, 63, 78]),
];

const engine: Drawing = [
  path('M92-34L190-58V-6Z', across('#FFF8D0CC', '#FFF8D000')),
  path('M64-40L60-66H80L76-40Z', '#3A2848'),
  box(40, -52, 13, 14, '#F6C24E', 6),
  box(26, -44, 62, 30, down('#4E4070', '#2E2244'), 12),
  line('M46-43V-16M66-43V-16', '#F6C24E', 2),
  box(0, -58, 34, 46, red, 4),
  box(-4, -63, 42, 8, '#3A2848', 4),
  box(8, -49, 18, 17, down('#FFF6C8', '#FFCE6E'), 3),
  path('M0-17H88L100-3H0Z', '#C22638'),
  disc(90, -33, 4.5, '#FFF6C8'),
  wheels([16, 40, 57, 74]),
];

const handkerchief: Drawing = [
  line('M14-30L-8-48', '#F9CFA8', 3.5),
  path('M-8-48Q-16-66-32-60Q-26-54-30-44Q-18-50-8-48Z', '#FFFFFF'),
];

export const viaduct: Scene = {
  headlineInk: '#FFD3A0',
  ink: '#F8F0F4',
  accent: '#7A4C86',
  draw: () => [
    backdrop(down('#6A64B0', '#E890A0', '#FFC48A', '#FFE2A8'), 400),
    disc(452, 168, 230, glow('#FFF0B8')),
    disc(452, 168, 62, down('#FFFBE4', '#FFDC8C')),
    faint(0.5, [at(84, 70, cloud('#FFD9D0'), 0.9), at(548, 82, cloud('#FFE6D0'), 0.65)]),
    path(
      'M0 420V176L58 128L120 182L176 146L270 226L340 196L420 240L520 190L600 232V420Z',
      down('#A878B0', '#F4B09C', '#FBCB9E'),
    ),
    path('M58 128L84 151L66 148L56 162L48 146L30 151ZM176 146L200 166L182 164L174 175L166 162L152 162Z', '#FFE6DC'),
    path('M0 440V300L90 326L190 296L300 350L410 304L510 330L600 290V440Z', down('#C488A4', '#E8A498')),
    path('M0 470V350Q140 340 300 396Q460 340 600 346V470Z', '#8A6498'),
    path('M296 392Q330 400 296 412T330 460H250Q236 420 276 410T296 392Z', '#FFD9A8'),
    arches,
    box(0, deck - 2, 600, 8, '#FFEBD2'),
    box(0, deck + 6, 600, 3, '#A8687A', 0, 0.4),
    [60, 160, 260].map((x) => at(x, deck - 2, carriage)),
    at(60, deck - 2, handkerchief),
    at(360, deck - 2, engine),
    dots(
      down('#FFFFFF', '#FFE6E0'),
      [426, 174, 8],
      [412, 158, 12],
      [390, 143, 16],
      [366, 138, 13],
      [344, 126, 18],
      [320, 126, 12],
    ),
    at(272, 104, heart(down('#FFFFFF', '#FFE0E0')), 2.3, -14),
    at(216, 86, heart('#FFEDEA'), 1.3, -20),
    at(180, 78, heart('#FFE2E2'), 0.75, -26),
    ground('M0 400Q120 404 230 436T420 428T600 396', down('#45356E', '#33275A', '#231B44')),
    copies(fir('#43356E', '#30265A'), [14, 440, 1.65], [96, 432, 0.85], [556, 436, 1.2], [476, 434, 0.65]),
    copies(fir('#F2AC4E', '#CB763C'), [56, 436, 1.15], [134, 436, 0.62], [592, 432, 1.55], [514, 432, 0.9]),
    copies(swift('#5A3F78'), [470, 70, 1], [500, 50, 0.75], [440, 48, 0.6], [524, 128, 0.6]),
  ],
};
