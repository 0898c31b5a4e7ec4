import { cloud, fir, sparkle, swift } from '../motifs';
import type { Scene } from '../scene';
import {
  around,
  at,
  backdrop,
  box,
  copies,
  disc,
  down,
  faint,
  glow,
  ground,
  line,
  path,
  repeat,
  type Drawing,
} from '../svg';

const climber: Drawing = [
  line('M26 2V-74', '#4A3450', 2.4),
  path('M27-74Q40-79 50-73T72-72V-42Q60-38 50-43T27-44Z', '#E23D3D'),
  path('M45-68h7v6.5h6.5v7H52v6.5h-7v-6.5h-6.5v-7H45Z', '#FFFFFF'),
  line('M-4-18L-9 2M4-18L11-8L11 1', '#34406E', 6.5),
  box(-17, -40, 13, 21, '#2E8C8A', 5),
  line('M-4-35L-19-54M5-35L24-42', '#F08A24', 6),
  box(-8, -41, 17, 26, '#F79A2E', 7),
  disc(-20, -56, 3.5, '#F9CFA8'),
  disc(25, -42, 3.5, '#F9CFA8'),
  disc(1, -49, 8, '#F9CFA8'),
  path('M-7.5-51A8.5 9 0 0 1 9.5-51Z', '#E23D3D'),
  disc(1, -61, 3, '#FFFFFF'),
  line('M-1-46q3 3 6 0', '#4A3450', 1.1),
];

const peak: Drawing = [
  path(
    'M40 420L150 330L206 262L246 204L262 150L284 120L314 116L330 140L344 200L388 268L452 320L570 420Z',
    down('#F7B6A0', '#B77A9A', '#6F6AA0'),
  ),
  path(
    'M300 117L314 116L330 140L344 200L388 268L452 320L570 420H290L318 340L292 286L312 230L292 176Z',
    down('#6F62A4', '#454F8C'),
  ),
  path(
    'M284 120L300 117L292 176L312 230L298 268L282 236L262 272L254 240L214 276L206 262L246 204L262 150Z',
    down('#FFFFFF', '#FFE4D6'),
  ),
  path(
    'M300 117L314 116L330 140L344 200L376 250L350 238L354 274L326 240L298 268L312 230L292 176Z',
    down('#D5D2F2', '#AFB2E2'),
  ),
  path('M270 160L262 200L276 184ZM246 214L236 246L256 222ZM286 196L280 218L294 216Z', '#D9979C'),
  path('M316 150L312 178L326 196ZM330 206L328 226L344 226Z', '#7F78B6'),
  path('M196 296L160 344L206 318L216 340L232 290L212 304Z', '#FFE4D6', 0.75),
  path('M378 290L372 322L396 310L432 336L404 296Z', '#AFB2E2', 0.6),
];

const chalet: Drawing = [
  path('M-22 0V-22L0-36L22-22V0Z', '#8A5238'),
  line('M-29-19L0-38L29-19', '#F6E3D6', 5),
  disc(0, -13, 30, glow('#FFD772'), 0.6),
  [-14, 5].map((x) => box(x, -19, 9, 9, '#FFE08A', 1)),
];

export const summit: Scene = {
  headlineInk: '#FFD98A',
  ink: '#F2F6F4',
  accent: '#2B6470',
  draw: () => [
    backdrop(down('#6F9BD6', '#F4BDB4', '#FFD9A0', '#FFE9B8'), 440),
    at(300, 150, around(18, path('M0 0L-42-520H42Z', '#FFFFFF', 0.12), 10)),
    disc(300, 136, 230, glow('#FFF1C2')),
    disc(300, 136, 108, down('#FFF8DC', '#FFD98A')),
    faint(0.85, [
      at(92, 150, cloud(down('#FFFFFF', '#FBD0C4')), 0.85),
      at(520, 196, cloud(down('#FFFFFF', '#FBD0C4')), 0.95),
    ]),
    path(
      'M0 420V300L46 256L84 290L128 246L200 320L420 310L484 250L520 282L560 240L600 280V420Z',
      down('#B99CC4', '#F0C0B4'),
    ),
    path(
      'M46 256L64 272L50 270L42 280L32 269ZM128 246L150 269L132 264L122 276L110 264ZM484 250L502 266L486 265L478 274L468 265ZM560 240L580 260L564 257L554 268L545 256Z',
      '#FFF3EA',
    ),
    peak,
    at(296, 117, climber, 1.05),
    faint(0.92, copies(cloud(down('#FFF6EE', '#E9C2CB')), [120, 376, 1.3], [250, 392, 1.05], [470, 380, 1.4])),
    ground('M0 372Q110 352 240 392T600 366', '#4B8590'),
    repeat(27, (index) =>
      at(
        index * 23,
        392 + Math.sin(index * 0.21 - 0.9) * 18 + (index % 3) * 4,
        fir('#3E7783', '#336873'),
        0.36 + (index % 4) * 0.04,
      ),
    ),
    ground('M0 420Q160 396 320 422T600 404', down('#245A64', '#173F4C', '#102E3B')),
    at(196, 416, chalet, 0.95),
    copies(
      fir('#1F5560', '#143C48'),
      [18, 446, 1.5],
      [62, 436, 1.1],
      [98, 424, 0.75],
      [584, 444, 1.6],
      [540, 436, 1.15],
      [504, 432, 0.75],
    ),
    copies(swift('#5A4F86'), [452, 96, 1], [484, 78, 0.75], [500, 108, 0.6], [132, 206, 0.7]),
    copies(sparkle('#FFFFFF'), [226, 66, 1.1], [250, 38, 0.6], [394, 128, 0.8], [206, 112, 0.55]),
  ],
};
