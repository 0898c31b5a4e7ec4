import { blossom, happyFace, heart, leaf, softShadow, sparkle, sprig } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
  around,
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
  mirrored,
  oval,
  pair,
  path,
  repeat,
  scatter,
  type Drawing,
} from '../svg';

const greens = [leaf('#6FAE6E', '#4A8C5C'), leaf('#4F9362', '#34704F')];
const geranium = (color: string): Drawing => [
  around(5, at(0, -8, blossom(color, '#FFE0B0'), 0.55)),
  at(0, 0, blossom(color, '#FFE0B0'), 0.6),
];

const shutteredWindow: Drawing = [
  box(-36, -50, 72, 100, '#FFF8EA', 5),
  box(-29, -43, 58, 86, down('#FFE9A8', '#F9BC62'), 2),
  pair(path('M29-43H4Q8-6 29 6Z', '#FFFFFF', 0.7)),
  line('M0-43V43M-29-6H29', '#FFF8EA', 4),
  pair([
    box(37, -48, 26, 96, across('#3D8E8A', '#2B7274'), 3),
    at(50, -18, heart('#174B52'), 0.5),
    line('M42 12h16M42 22h16M42 32h16', '#174B52', 1.5, 0.5),
  ]),
  repeat(9, (index) => at(index * 9 - 36, 54, greens[index % 2]!, 0.6, index * 24 - 96)),
  box(-44, 50, 88, 22, down('#A9683F', '#84492A'), 4),
  [
    [-32, 42],
    [-10, 34],
    [13, 42],
    [34, 37],
  ].map(([x, y], index) => at(x!, y!, geranium(cycle(['#E63E4B', '#F77A8A'], index)))),
];

const door: Drawing = [
  path('M186 396V204A114 114 0 0 1 414 204V396Z', '#FFF6E4'),
  at(
    300,
    204,
    repeat(9, (index) => at(0, 0, line('M0-96V-113', '#E3C9A4', 2), 1, index * 22.5 - 90)),
  ),
  path('M206 396V204A94 94 0 0 1 394 204V396Z', down('#F7B04E', '#FFDC8C', '#FFF3C8')),
  disc(322, 236, 72, glow('#FFFFFF')),
  line('M322 112V166', '#9A5F2A', 2),
  disc(322, 194, 8, '#FFFFFF'),
  path('M298 192Q302 164 322 164T346 192Z', '#D9573F'),
  box(206, 352, 188, 44, down('#EDB76A', '#FBDC9C')),
  line('M356 296V356M340 357h32', '#A9683F', 5),
  box(326, 290, 62, 7, '#A9683F', 3),
  path('M344 290C334 272 344 264 354 264S374 272 364 290Z', '#3D8E8A'),
  line('M366 272q12 2 0 13M343 280l-9-10', '#3D8E8A', 3.5),
  line('M333 262q-5-7 0-13t0-12', '#FFFFFF', 2.5),
  path('M206 396V204C206 160 232 128 270 124V414Z', across('#226568', '#3D9690')),
  line('M222 166V398M238 142V404M254 130V408', '#174B52', 1.5, 0.45),
  path('M270 124L277 126V412L270 414Z', '#174B52'),
  disc(260, 288, 5, '#F9CE62'),
  at(238, 216, [around(12, at(0, -19, greens[0]!, 0.36, 76)), around(6, disc(0, -19, 3, '#F77A8A'))], 0.95),
];

const cat: Drawing = [
  line('M22-8C62-6 62-40 50-56', '#D9782E', 11),
  path('M-27 0C-36-34-20-66 0-66S36-34 27 0Z', ball('#FBAE5C', '#DB7A30')),
  oval(0, -34, 12, 20, '#FFF4E2'),
  pair([oval(11, -3, 10, 6, '#FFF4E2'), line('M28-32l-8 2M29-21l-8 1', '#B85C1E', 3)]),
  at(
    0,
    -78,
    [
      pair([path('M10-26L34-48Q42-28 36-8Z', '#E88838'), path('M21-25L32-37Q35-27 33-18Z', '#F9B8B0')]),
      oval(0, 0, 41, 33, ball('#FDB868', '#E48434')),
      oval(0, 14, 16, 12, '#FFF4E2'),
      line('M0-31v11M-10-30l2 8M10-30l-2 8', '#B85C1E', 3.5),
      happyFace,
      path('M-4 6H4L0 11Z', '#D9576A'),
      pair([line('M0 11q1 7 7 4', '#3A2530', 1.8), line('M30 12l20-3M30 17l19 4', '#FFF4E2', 1.4)]),
    ],
    0.72,
    8,
  ),
];

const pottedTree: Drawing = [
  [-26, 0, 26].map((degrees) => at(0, -36, sprig('#6FAE6E', '#3F8158', degrees ? 2 : 3), 0.8, degrees)),
  path('M-23-36H23L17 0H-17Z', across('#E08A5C', '#B85A38')),
  box(-27, -42, 54, 11, '#E8986A', 3),
];

const roses: Drawing = [
  line('M-6 110C30 60 60 40 130 34S220 40 262 22', '#6B5236', 4),
  scatter(44, [0, 0, 250, 1], (x, _, chance, index) =>
    at(x, 28 + 60 * (1 - x / 250) ** 3 + chance * 12, greens[index % 2]!, 0.55 + chance * 0.25, index * 83),
  ),
  [
    [16, 88],
    [52, 50],
    [96, 52],
    [134, 24],
    [176, 46],
    [224, 28],
    [22, 36],
  ].map(([x, y], index) =>
    at(x!, y!, [
      at(0, 0, blossom(cycle(['#F77A8A', '#FFC2C6'], index)), 1.45),
      at(0, 0, blossom(cycle(['#DB4C68', '#F792A0'], index)), 0.8, 36),
    ]),
  ),
];

export const doorway: Scene = {
  headlineInk: '#1E6668',
  ink: '#45342A',
  accent: '#D9825A',
  draw: () => [
    backdrop(down('#F0B48C', '#F9D6AE'), 400),
    scatter(22, [0, 70, 580, 280], (x, y, chance) => box(x, y, 22 + chance * 14, 10, '#D98F66', 4, 0.2)),
    box(0, 356, 600, 44, '#D9B896'),
    repeat(24, (index) =>
      box(
        (index % 12) * 52 - (index < 12 ? 4 : 22),
        index < 12 ? 359 : 379,
        48,
        17,
        cycle(['#E8CFB0', '#E0C2A0', '#EFD9BC'], index * 2),
        6,
      ),
    ),
    ground('M0 396H600', down('#F3DFC4', '#FFF8EC', '#FFF8EC', '#FFF8EC', '#FFF5E6')),
    [92, 508].map((x) => at(x, 206, shutteredWindow)),
    box(176, 394, 248, 14, '#E3C9A4', 4),
    path('M276 396H394L470 470H236Z', down('#FFE08A', '#FFE9B000')),
    door,
    at(300, 96, heart('#D9573F'), 0.75),
    roses,
    at(600, 0, mirrored(roses)),
    path('M250 416H372L388 442H236Z', '#C0553E'),
    line('M255 421H368L378 437H246Z', '#FBDDB0', 1.5),
    at(312, 429, heart('#FBDDB0'), 0.55),
    [
      [146, 64],
      [420, 70],
      [530, 56],
    ].map(([x, width]) => softShadow(x!, 424, width!, '#9A6A48')),
    at(142, 422, pottedTree, 1.05),
    at(526, 422, pottedTree, 0.8),
    at(414, 422, cat, 0.95),
    copies(sparkle('#FFFFFF'), [300, 232, 0.7], [372, 222, 0.55]),
  ],
};
