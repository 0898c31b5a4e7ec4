import { daisy, heart, leaf, softShadow, songbird, sparkle, sprig } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
  at,
  backdrop,
  ball,
  box,
  copies,
  disc,
  down,
  element,
  faint,
  glow,
  ground,
  line,
  oval,
  path,
  repeat,
  type Drawing,
} from '../svg';

const cup: Drawing = [
  oval(0, 4, 152, 30, '#CDB9A6'),
  oval(0, -2, 154, 29, across('#FFFFFF', '#FBF3E8', '#E6D6C4')),
  oval(0, -3, 138, 23, '#D9534A'),
  oval(0, -4, 135, 22, across('#FFFFFF', '#F6EBDD')),
  oval(8, -2, 84, 15, glow('#8A6248')),
  line('M96-122C168-140 164-44 74-46', '#B93833', 17),
  line('M110-127C136-130 148-116 148-100', '#F08A76', 4, 0.7),
  path('M-108-142C-110-64-78-16-44-4Q0 6 44-4C78-16 110-64 108-142Z', across('#F57C66', '#E0544A', '#AE3030')),
  [
    [-76, -96],
    [-28, -86],
    [26, -86],
    [76, -96],
    [-50, -52],
    [0, -44],
    [50, -52],
  ].map(([x, y]) => at(x!, y!, heart('#FFF1E2'), 0.78 - Math.abs(x!) / 500, x! / -8)),
  line('M-96-116Q-92-76-72-48', '#FFFFFF', 5, 0.3),
  oval(0, -142, 108, 32, '#FFF8EE'),
  oval(0, -141, 99, 26, '#E5D2BD'),
  oval(0, -138, 93, 23, ball('#C98A4E', '#83461F')),
  element('g', { transform: 'translate(0 -138) scale(4.2 1.6)' }, [
    heart('#FFF3DF'),
    at(0, -0.8, heart('#D9A56D'), 0.68),
    at(0, -1, heart('#FFF3DF'), 0.52),
  ]),
];

const crust = down('#F7C46E', '#DE9238', '#AE5F20');
const roll = (width: number, height: number): Drawing => [
  path(
    `M${-width} ${-height * 0.75}Q0 ${-height * 1.35} ${width} ${-height * 0.75}Q${width * 1.1} ${height * 0.3} ${width * 0.5} ${height * 0.8}Q0 ${height} ${-width * 0.5} ${height * 0.8}Q${-width * 1.1} ${height * 0.3} ${-width} ${-height * 0.75}Z`,
    crust,
  ),
  line(`M${-width * 0.5} ${-height * 0.6}Q0 ${-height * 0.85} ${width * 0.4} ${-height * 0.65}`, '#FFE7B0', 3, 0.8),
];
const croissant: Drawing = [
  [-1, 1].map((side) => [
    at(side * 66, 20, roll(12, 13), 1, side * 68),
    at(side * 53, 8, roll(15, 20), 1, side * 46),
    at(side * 31, -2, roll(19, 27), 1, side * 24),
  ]),
  at(0, -6, roll(26, 33)),
];

const windowPane: Drawing = [
  path('M150 300V170A150 150 0 0 1 450 170V300Z', '#F8EFD9'),
  path('M162 290V170A138 138 0 0 1 438 170V290Z', down('#BFE3E4', '#FFF0C4', '#FFD9A0')),
  disc(370, 150, 66, glow('#FFFFFF')),
  disc(370, 150, 24, '#FFFBE6'),
  path('M162 290V214L206 160L240 196L276 168L330 226L384 186L438 228V290Z', '#B4C9CE'),
  path('M206 160L222 177L210 175L203 186L196 175L188 182ZM276 168L292 185L278 182L270 190L263 178Z', '#FFFFFF'),
  path('M162 290V246Q230 220 300 250T438 240V290Z', '#93B99C'),
  box(136, 288, 328, 13, '#FFF9EA', 4),
];

const gingham: Drawing = [
  repeat(20, (index) => path(`M${index * 36 - 42} 330h17L${index * 46 - 138} 446h-22Z`, '#E0685C', 0.2)),
  [
    [336, 9],
    [356, 12],
    [382, 15],
    [414, 18],
  ].map(([y, height]) => box(0, y!, 600, height!, '#E0685C', 0, 0.2)),
];

export const coffee: Scene = {
  headlineInk: '#A8362F',
  ink: '#48332A',
  accent: '#3F7F78',
  draw: () => [
    backdrop(down('#2F6B68', '#5C9C8C'), 340),
    repeat(15, (index) => box(index * 42 + 4, 0, 14, 340, '#FFFFFF', 0, 0.05)),
    disc(300, 190, 290, glow('#FFF0C4'), 0.45),
    windowPane,
    [
      [28, 168],
      [62, 186],
      [96, 160],
    ].map(([x, degrees], index) =>
      at(x!, -12, sprig('#9CCB9A', '#6FAE84', 5 - (index % 2) - (index >> 1) * 2), 1.05, degrees),
    ),
    ground('M0 330H600', '#FFF8EE'),
    gingham,
    box(0, 372, 600, 76, down('#FFF8EE00', '#FFF8EE')),
    box(0, 330, 600, 14, down('#23494755', '#23494700')),
    softShadow(536, 366, 60, '#8A6248'),
    line('M528 330Q520 260 502 212M530 330Q540 280 556 250', '#D4E8B4', 3),
    at(522, 280, leaf('#B5D99C', '#8CC084'), 0.7, -52),
    at(500, 200, daisy(), 1.05),
    at(558, 240, daisy('#FFE08A', '#F0B94A'), 0.75),
    path('M517 292H541V308C562 320 562 366 544 366H514C496 366 496 320 517 308Z', across('#FBE3A6', '#E8B554')),
    softShadow(330, 424, 190, '#8A6248'),
    at(322, 402, cup),
    faint(0.9, [
      line('M296 238C274 210 312 196 294 168', '#FFFFFF', 7),
      line('M332 236C352 206 316 192 334 166', '#FFFFFF', 7),
    ]),
    at(310, 116, heart(ball('#FF9C88', '#DE4A48')), 2.7, -8),
    at(262, 92, heart('#F58F7C'), 0.9, -24),
    at(352, 72, heart('#F58F7C'), 0.7, 18),
    at(226, 250, songbird('#8A6A52', '#F27E3D'), 1.25),
    softShadow(106, 432, 100, '#8A6248'),
    at(104, 400, croissant, 1.05, -6),
    [
      [520, 420, 30],
      [544, 408, -40],
      [552, 430, 80],
    ].map(([x, y, degrees]) =>
      at(
        x!,
        y!,
        [oval(0, 0, 10, 7, ball('#8B5430', '#52290F')), line('M-8 0q4-3 8 0t8 0', '#D1A173', 1.2)],
        1,
        degrees,
      ),
    ),
    copies(sparkle('#FFF0C4'), [520, 70, 1.2], [554, 112, 0.7], [84, 236, 0.9]),
  ],
};
