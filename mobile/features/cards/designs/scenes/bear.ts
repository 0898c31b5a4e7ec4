import { bearHead, blossom, cloud, daisy, heart, leaf, songbird } from '../motifs';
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
  type Drawing,
} from '../svg';

const wood = across('#D9A06A', '#B87A48');

const paint = across('#7C9FE0', '#5578C0');

const sunnyWindow: Drawing = [
  disc(0, 0, 150, glow('#FFF6C8')),
  disc(0, 0, 66, '#FFFDF4'),
  disc(0, 0, 57, down('#9CD6F2', '#E4F6F4')),
  at(6, -4, [
    around(12, line('M0-31V-39', '#FBC440', 3.5)),
    disc(0, 0, 25, ball('#FFEE9C', '#FBC440')),
    pair([line('M5-3q3-5 7 0', '#9A5F1A', 1.8), disc(15, 5, 3.5, '#FF9C6B', 0.6)]),
    line('M-6 7q6 7 12 0', '#9A5F1A', 1.8),
  ]),
  at(-12, 42, cloud('#FFFFFF'), 0.38),
];

const bed: Drawing = [
  path('M-146 240V40C-110 40-90-30 0-30S110 40 146 40V240Z', paint),
  line('M-130 58C-96 52-80-12 0-12S96 52 130 58', '#C4D8F7', 3),
  pair([box(140, 14, 18, 230, paint, 6), disc(149, 6, 14, ball('#A9C4F2', '#4A6CB4'))]),
  path('M-128 66Q0 40 128 66Q116 120 132 190H-132Q-116 120-128 66Z', down('#FFFFFF', '#DDE4F2')),
  repeat(9, (index) => line(`M${index * 26 - 104} 68V186`, '#A9C4EA', 3, 0.35)),
];

const patient: Drawing = [
  path('M-84 190C-92 90-54 56 0 56S92 90 84 190Z', ball('#C58856', '#965A34')),
  path('M26 66L58 70L70 138L38 142Z', '#D9485A'),
  line('M36 104l26-3M39 120l26-3', '#FFF1E2', 5),
  line('M-56 56Q0 92 56 56', '#EE6070', 27),
  line('M-42 54l-9 20M-15 63l-3 21M15 63l3 21M42 54l9 20', '#FFF1E2', 5),
  at(0, 0, bearHead, 1.7, -5),
  line('M-40 124C-66 120-64 152-36 152', '#F0B42E', 7),
  path('M-36 110H30V150Q30 168 12 168H-18Q-36 168-36 150Z', across('#FFDE7A', '#F0B42E')),
  oval(-3, 110, 33, 8, '#FFF3CC'),
  oval(-3, 111, 28, 5.5, '#B8642A'),
  at(-3, 140, heart('#FFFFFF'), 0.95),
  at(-52, 150, oval(0, 0, 24, 17, ball('#D29866', '#A86A40')), 1, -22),
  at(46, 150, oval(0, 0, 24, 17, ball('#D29866', '#A86A40')), 1, 22),
  line('M-14 102q-7-8 0-15M6 102q-7-8 0-15', '#FFFFFF', 3.5, 0.85),
];

const patches = ['#F9B4B0', '#FBDD8E', '#9CD2C0', '#B4C4F0', '#FFF1DE'];

const quilt: Drawing = repeat(22, (index) => {
  const [column, row] = [index % 11, Math.floor(index / 11)];
  const corner = (right: number, below: number) => {
    const offset = column + right - 5.5;
    return [300 + offset * (42 + (row + below) * 11), 352 + (row + below) * 42 + offset * offset * 0.8] as const;
  };
  const outline = `M${corner(0, 0)}L${corner(1, 0)}L${corner(1, 1)}L${corner(0, 1)}Z`;
  return [
    path(outline, cycle(patches, column + row * 3)),
    dashes(outline, '#FFFFFF', 1.6, '4 5'),
    index % 2 ? at(...corner(0.5, 0.55), index % 4 === 1 ? blossom('#FFFFFF') : heart('#FFFFFF'), 0.7) : '',
  ];
});

const posy: Drawing = [
  box(-46, 0, 92, 9, wood, 3),
  line('M-30 9v14l16-14M30 9v14l-16-14', '#B87A48', 4),
  line('M0-30L-18-78M0-30L4-98M0-30L24-70', '#4E9468', 2.5),
  [-58, 54].map((degrees) => at(0, -34, leaf('#7CBC84', '#4E9468'), 0.65, degrees)),
  at(4, -100, daisy(), 0.68),
  at(-20, -78, blossom('#F58A9C'), 1.35),
  at(25, -70, blossom('#A892E8'), 1.2),
  path('M-10-40H10C8-28 22-24 20-10Q19 0 10 0H-10Q-19 0-20-10C-22-24-8-28-10-40Z', across('#8CB8EE', '#5484CB')),
];

export const bear: Scene = {
  headlineInk: '#23705F',
  ink: '#33423E',
  accent: '#5FAF98',
  draw: () => [
    backdrop(down('#9FD6C4', '#D2EEDA'), 460),
    repeat(88, (index) =>
      at(
        (index % 11) * 60 + (Math.floor(index / 11) % 2) * 30 - 10,
        Math.floor(index / 11) * 52 + 18,
        [-32, 32].map((degrees) => at(0, 0, leaf('#E2F5E8', '#D4EFE0'), 0.26, degrees)),
      ),
    ),
    at(512, 88, sunnyWindow),
    at(72, 196, posy),
    at(300, 132, bed),
    at(300, 180, patient),
    quilt,
    path('M62 366Q300 318 538 366L544 388Q300 340 56 388Z', down('#FFFFFF', '#E9EAF4')),
    at(
      152,
      126,
      [songbird('#5C94D6', '#FFC96B'), line('M28-35L44-48', '#4E9468', 2), at(46, -52, blossom('#F58A9C'), 0.85)],
      1,
    ),
    copies(heart('#F27A88'), [236, 56, 1, -16], [270, 34, 0.65, 10], [366, 56, 0.8, 14]),
    ground('M0 446Q300 416 600 446', down('#FFFDF6', '#FFFDF6', '#EDF8EE')),
    repeat(25, (index) => disc(index * 25, 446 - 60 * (index / 24) * (1 - index / 24), 13, '#FFFDF6')),
  ],
};
