import { heart, sparkle } from './motifs';
import { around, at, backdrop, ball, copies, disc, down, line, path, type Drawing } from './svg';

// An upright envelope in a design's accent colour, in the layers that its opening moves.

const flapOutline = 'M0 0H600V150Q600 172 580 186L330 372Q300 392 270 372L20 186Q0 172 0 150Z';
const pocketOutline = 'M0 90L300 300L600 90V840H0Z';

const seal: Drawing = [
  disc(3, 8, 70, '#000000', 0.18),
  around(11, disc(0, -50, 20, '#E2AE45')),
  disc(0, 0, 58, ball('#FCE28F', '#D9A036')),
  disc(0, 0, 46, ball('#D9A036', '#F7D474')),
  at(0, 3, heart('#B07A1E'), 2.4),
  at(0, 0, heart('#FFF6D9'), 2.4),
];

export const envelopeLayers = {
  back: (accent: string): Drawing => [backdrop(accent), backdrop(down('#00000055', '#00000055'))],
  pocket: (accent: string): Drawing => [
    path(pocketOutline, accent),
    path(pocketOutline, down('#00000030', '#00000000', '#FFFFFF24')),
    path('M0 840L250 560Q300 512 350 560L600 840Z', down('#FFFFFF26', '#FFFFFF08')),
    copies(sparkle('#FFF6D9'), [104, 500, 2], [150, 566, 1.1], [496, 470, 1.5], [522, 560, 2.2], [300, 700, 1.4]),
  ],
  flap: (accent: string): Drawing => [
    at(0, 12, path(flapOutline, '#000000', 0.16)),
    path(flapOutline, accent),
    path(flapOutline, down('#FFFFFF10', '#FFFFFF40')),
    line('M24 0V152L300 356L576 152V0', '#FFF6D9', 3, 0.7),
    at(300, 356, seal),
  ],
  lining: (accent: string): Drawing => [
    path(flapOutline, accent),
    path('M28 0H572V150L300 350L28 150Z', '#FFF6D9'),
    copies(
      heart(accent),
      [120, 70, 1.6, 180],
      [300, 70, 1.6, 180],
      [480, 70, 1.6, 180],
      [210, 170, 1.6, 180],
      [390, 170, 1.6, 180],
      [300, 264, 1.6, 180],
    ),
  ],
};
export type EnvelopeLayer = keyof typeof envelopeLayers;
