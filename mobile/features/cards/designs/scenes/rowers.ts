import { bearHead, cloud, fir, foxHead, heart, rabbitHead, songbird, swift } from '../motifs';
import type { Scene } from '../scene';
import {
  at,
  backdrop,
  box,
  copies,
  disc,
  dots,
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

const sailor = (head: Drawing, stripe: string): Drawing => [
  path('M-36 90C-40 40-26 22 0 22S40 40 36 90Z', '#FFF9F0'),
  line('M-29 44Q0 52 29 44M-33 58Q0 66 33 58M-34 72Q0 80 34 72', stripe, 6),
  at(0, 0, head, 1, -6),
];

const oar = (fur: string): Drawing => [
  line('M16-26L-52 78', '#F1CE94', 6),
  at(-56, 84, [box(-10, -22, 20, 46, '#F1CE94', 9), box(-10, -4, 20, 8, '#E24B4B')], 1, 33),
  disc(13, -22, 9, fur),
  disc(0, -3, 9, fur),
  oval(-64, 102, 30, 7, '#24709C'),
  line('M-96 100q32 14 64 0M-84 111q20 6 40 0', '#DFF6FA', 2.4, 0.85),
  dots('#FFFFFF', [-92, 84, 3], [-82, 74, 2], [-36, 88, 2.4]),
];

const hull: Drawing = [
  path('M88 296Q300 330 528 278C514 340 474 378 420 382H160C120 374 96 340 88 296Z', down('#E8604F', '#B32F3C')),
  line('M99 328Q300 358 512 316M120 358Q300 378 484 351', '#8E2334', 1.8, 0.55),
  line('M86 296Q300 330 530 277', '#FFF1DA', 10),
  at(478, 322, heart('#FFF1DA'), 0.95, -10),
];

const crew = [
  { x: 192, y: 238, head: rabbitHead, stripe: '#F0A92E', fur: '#F4E6DC' },
  { x: 302, y: 230, head: bearHead, stripe: '#2E6FA8', fur: '#B4764A' },
  { x: 412, y: 234, head: foxHead, stripe: '#3B9A7C', fur: '#E8742E' },
];

export const rowers: Scene = {
  headlineInk: '#FFE3A0',
  ink: '#F1F8FC',
  accent: '#2A76A4',
  draw: () => [
    backdrop(down('#7CC4EA', '#C9EAF2', '#FFF1D0'), 310),
    disc(478, 84, 130, glow('#FFF8D6')),
    disc(478, 84, 36, '#FFF3B8'),
    at(110, 82, cloud('#FFFFFF'), 0.9),
    at(540, 124, cloud('#FFFFFF'), 0.6),
    path('M0 300V190L70 124L128 176L214 92L290 164L348 118L440 200L520 156L600 212V300Z', down('#8CA9D6', '#C4DDE6')),
    path(
      'M214 92L290 164L250 230L222 170L230 138ZM70 124L128 176L92 220L74 170ZM348 118L440 200L380 230L352 166Z',
      '#6F8CC4',
      0.4,
    ),
    path(
      'M214 92L250 126L230 122L218 140L202 122L176 129ZM70 124L96 147L78 146L68 158L60 144L44 149ZM348 118L376 143L358 141L348 154L338 138L320 140Z',
      '#FFFFFF',
    ),
    path('M0 300V226Q90 206 200 270T420 268T600 222V300Z', down('#8CC48C', '#5CA582')),
    copies(
      fir('#3E8C6E', '#2C7060'),
      [14, 270, 0.8],
      [44, 282, 0.95],
      [76, 286, 0.6],
      [556, 280, 0.7],
      [586, 284, 0.95],
    ),
    ground('M0 288H600', down('#6CC6D8', '#2B80AA', '#1B5A88', '#174C78', '#15426C', '#133C62', '#11365A')),
    scatter(26, [0, 296, 600, 130], (x, y, chance) => line(`M${x} ${y}h${14 + chance * 30}`, '#FFFFFF', 2, 0.32)),
    line('M104 296L92 200', '#8A5A32', 4),
    path('M92 202Q66 196 56 210T22 214Q44 238 66 232T97 240Z', '#F9C440'),
    path('M88 296Q300 270 528 278Q300 340 88 296Z', '#7C2030'),
    crew.map(({ x, y, head, stripe }) => at(x, y, sailor(head, stripe), 1.05)),
    oval(300, 388, 230, 26, glow('#0F3558'), 0.8),
    hull,
    repeat(9, (index) => line(`M${116 + index * 40} 380q20 12 40 0`, '#DFF6FA', 4.5)),
    crew.map(({ x, fur }) => at(x + 4, 312, oar(fur))),
    at(
      514,
      276,
      [songbird('#3F7FC4', '#FFD45E'), path('M-2-46Q8-62 20-47Z', '#FFFFFF'), line('M-2-46L25-46', '#22406B', 3)],
      1.1,
    ),
    copies(swift('#FFFFFF'), [300, 52, 0.9], [330, 38, 0.65], [352, 62, 0.55]),
  ],
};
