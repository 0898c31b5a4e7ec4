import { foxHead, sparkle, starfield } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
  around,
  at,
  backdrop,
  ball,
  box,
  disc,
  dots,
  down,
  glow,
  ground,
  line,
  oval,
  pair,
  path,
  type Drawing,
} from '../svg';

const red = across('#FF8A70', '#EE5253', '#B92F45');

const ship: Drawing = [
  oval(0, 150, 90, 130, glow('#FFB45E')),
  path('M-30 96C-44 160-30 220-44 300H44C30 220 44 160 30 96Z', down('#FFC46B', '#FFE0C0', '#FFF6EC')),
  path('M-27 96C-40 140-12 170 0 212C12 170 40 140 27 96Z', down('#FF7A45', '#FFB648')),
  path('M-15 96C-22 126-6 142 0 168C6 142 22 126 15 96Z', down('#FFFFFF', '#FFE680')),
  path('M-30 76H30L35 100H-35Z', across('#9AA2C8', '#565C8C')),
  pair(path('M44 6C84 26 96 70 88 116C74 90 58 80 34 76Z', down('#FF7A66', '#C2334A'))),
  path('M0-146C62-96 68 0 38 82Q0 92-38 82C-68 0-62-96 0-146Z', across('#FFFFFF', '#F6F0F4', '#B9B4D8')),
  path('M0-146C20-130 34-109 43-85Q0-72-43-85C-34-109-20-130 0-146Z', red),
  path('M-47 52Q0 64 47 52L43 67Q0 78-43 67Z', '#F6B83F'),
  box(-5, 38, 10, 76, red, 5),
  disc(0, -22, 39, down('#FFD978', '#D9952B')),
  disc(0, -22, 31, down('#BDEBF5', '#5FB2DA')),
  at(0, -14, foxHead, 0.56),
  at(0, -22, around(8, disc(0, -35, 1.6, '#9C6417'))),
  line('M-14-124Q-26-110-31-96', '#FFFFFF', 4, 0.55),
];

const ringedPlanet: Drawing = [
  line('M-72 0A72 17 0 0 1 72 0', '#D9A4C8', 7),
  disc(0, 0, 42, ball('#FFD59A', '#F08A6C', '#A8507E')),
  line('M-33-22Q0-14 33-22M-39-8Q0 2 39-8', '#FFF0D0', 4, 0.35),
  line('M-72 0A72 17 0 0 0 72 0', '#FBD3DF', 7),
];

const moon: Drawing = [
  disc(0, 0, 70, glow('#9FE3E0'), 0.5),
  disc(0, 0, 30, ball('#D6FAF0', '#52A9BE')),
  [
    [-10, -8, 6],
    [10, 8, 8],
    [-9, 15, 3.5],
    [12, -14, 3],
  ].map(([x, y, radius]) => disc(x!, y!, radius!, '#3D8FAA', 0.4)),
];

const billows = (y: number, shift: number, fill: string): Drawing =>
  [
    [-10, -34, 70],
    [76, -6, 56],
    [150, 4, 52],
    [226, -4, 58],
    [304, 14, 50],
    [376, 20, 46],
    [450, 10, 54],
    [528, -8, 58],
    [606, -40, 68],
  ].map(([x, rise, radius]) => disc(x! + shift, y + rise!, radius!, fill));

const goldStar: Drawing = [
  disc(0, 0, 76, glow('#FFD772')),
  around(5, [path('M0 0L0-38L-11.5-15Z', '#FFF0A8'), path('M0 0L0-38L11.5-15Z', '#F9BE3C')]),
];

export const rocket: Scene = {
  headlineInk: '#4B35A0',
  ink: '#352C55',
  accent: '#4B3B9E',
  draw: () => [
    backdrop(down('#15154A', '#33288A', '#8A4FA8', '#F59A9A'), 450),
    oval(130, 200, 260, 150, glow('#5E7BE8'), 0.45),
    oval(520, 230, 220, 170, glow('#E86AB0'), 0.35),
    starfield(110, 330),
    at(112, 116, ringedPlanet, 1, -18),
    at(526, 252, moon),
    at(486, 68, goldStar, 1.05, 14),
    path('M246 40L180 74L182 77Z', across('#FFFFFF00', '#FFFFFF')),
    at(247, 40, sparkle('#FFFFFF'), 0.8),
    billows(408, 34, down('#D590C2', '#B678BC')),
    billows(432, -30, down('#FBCFD2', '#EDB0C8')),
    at(340, 196, ship, 1, 27),
    billows(458, 0, '#FFF6EC'),
    ground('M0 460H600', down('#FFF6EC', '#FFF6EC', '#F6ECF6')),
    dots('#FFF6EC', [170, 372, 9], [148, 350, 5], [316, 392, 7], [338, 376, 4]),
  ],
};
