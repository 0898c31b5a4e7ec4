import { blossom, bunting, confetti, leaf, softShadow, sparkle } from '../motifs';
import type { Scene } from '../scene';
import {
  across,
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

const party = ['#FF8FA3', '#FFD166', '#6FD6C8', '#B9A2F5', '#FF9F68'];

/** A tier stands on 0,0. `sag` follows its round front edge. */
function tier(radius: number, height: number, sponge: string, icing: string, top: string): Drawing {
  const depth = radius * 0.15;
  const sag = (x: number) => depth * Math.sqrt(Math.max(0, 1 - (x / radius) ** 2));
  const drips = Math.round(radius / 10);
  const width = (2 * radius) / drips;
  const edge = Array.from({ length: drips }, (_, index) => {
    const x = -radius + index * width;
    const length = index % 2 ? 14 : 20 + ((index * 7) % 5) * 3.5;
    return `V${-height + sag(x + width / 2) + length}a${width / 2} ${width / 2.2} 0 0 ${index % 2} ${width} 0`;
  });
  return [
    path(`M${-radius} ${-height}V0A${radius} ${depth} 0 0 0 ${radius} 0V${-height}Z`, sponge),
    path(`M${-radius} ${-height}${edge.join('')}V${-height}Z`, icing),
    oval(0, -height, radius, depth, top),
    repeat(drips + 4, (index) => {
      const x = -radius * Math.cos((index / (drips + 3)) * Math.PI) * 0.98;
      return disc(x, sag(x) - 1, 7, ball('#FFFFFF', '#F3D9C8'));
    }),
  ];
}

const candle = (color: string): Drawing => [
  disc(0, -62, 40, glow('#FFD772'), 0.8),
  box(-4.5, -46, 9, 46, color, 3),
  line('M-3.5-34l7-5M-3.5-21l7-5M-3.5-8l7-5', '#FFFFFF', 2.4),
  path('M0-76C11-61 9-49 0-49S-11-61 0-76Z', down('#FFE9A0', '#FF9F3C')),
  path('M0-64C4-57 4-50 0-50S-4-57 0-64Z', '#FFFFFF'),
];

const cherry: Drawing = [
  line('M0-8Q1-20 8-25', '#5C8A47', 2),
  disc(0, 0, 10.5, ball('#FF6B72', '#A8122F')),
  oval(-3.5, -4, 2.5, 1.8, '#FFFFFF', 0.85),
];

const present = (width: number, height: number, paper: string, ribbon: string): Drawing => [
  box(-width / 2, -height, width, height, paper, 3),
  scatter(9, [-width / 2 + 6, -height + 22, width - 12, height - 28], (x, y) => disc(x, y, 2.4, '#FFFFFF', 0.6)),
  box(-width / 2, -height + 14, width, 5, '#000000', 0, 0.14),
  box(-width / 2 - 4, -height, width + 8, 15, paper, 3),
  box(-6, -height, 12, height, ribbon),
  at(0, -height - 2, line('M0 0C-34-2-22-32 0 0C22-32 34-2 0 0', ribbon, 5.5)),
];

export const cake: Scene = {
  headlineInk: '#A82A62',
  ink: '#472A40',
  accent: '#8E3570',
  draw: () => [
    backdrop(down('#3A1A4F', '#6E2A68', '#B0487A'), 410),
    disc(300, 190, 280, glow('#FFB88A'), 0.6),
    scatter(16, [0, 90, 600, 280], (x, y, chance) => disc(x, y, 10 + chance * 18, '#FFD9A8', 0.09)),
    confetti(58, 370, party),
    bunting(2, 26, party, '#FFE9D6'),
    ground('M0 392H600', down('#F9DDE0', '#FFF6F2', '#FFF8F3', '#FFF8F3', '#FFF1EF')),
    softShadow(300, 436, 130, '#A8607A'),
    path('M280 384H320C314 412 326 420 356 428Q300 446 244 428C274 420 286 412 280 384Z', across('#A8E6DC', '#4FAFA8')),
    oval(300, 378, 166, 24, '#4FAFA8'),
    oval(300, 372, 168, 23, across('#D2F5EE', '#8AD6CC')),
    at(
      300,
      364,
      tier(134, 84, across('#FFC4CE', '#FB9DB4', '#DB6A92'), across('#FFFDF6', '#FFF4E4', '#EBCFC2'), '#FFFBF2'),
    ),
    [-104, -54, 0, 54, 104].map((x) => at(300 + x, 358 - (x * x) / 1300, blossom('#FFF6E8'), 0.75, x)),
    at(
      300,
      276,
      tier(90, 74, across('#FFEFC4', '#FCD98E', '#E3AC5E'), across('#96553C', '#74392A', '#52241E'), '#9A5A40'),
    ),
    [
      [184, 276],
      [416, 276],
    ].map(([x, y]) => [at(x!, y! + 4, leaf('#7CC47C', '#4E9E62'), 0.5, x! < 300 ? -70 : 70), at(x!, y!, cherry)]),
    [-56, -28, 0, 28, 56].map((x, index) =>
      at(300 + x, 202 + (index % 2 ? -5 : 4), candle(cycle(party, index)), index % 2 ? 1.12 : 1),
    ),
    [-74, -28, 28, 74].map((x) => at(300 + x, Math.abs(x) > 50 ? 199 : 207, cherry, 0.72)),
    [
      [72, 70],
      [534, 76],
    ].map(([x, width]) => softShadow(x!, 430, width!, '#A8607A')),
    at(70, 428, present(76, 74, across('#7ADCCD', '#3FA9A4'), '#FFD166')),
    at(540, 428, present(70, 92, across('#BFA8F7', '#8668D6'), '#FF8FA3')),
    at(488, 436, present(50, 44, across('#FFD97A', '#F0A93C'), '#E8506E'), 0.9),
    copies(sparkle('#FFE9B0'), [176, 150, 1.3], [432, 130, 1.1], [462, 190, 0.7], [140, 210, 0.7]),
  ],
};
