import {
  around,
  at,
  ball,
  box,
  cycle,
  disc,
  down,
  glow,
  line,
  mirrored,
  oval,
  pair,
  path,
  repeat,
  scatter,
  type Drawing,
} from './svg';

// What several scenes share. Each is drawn around 0,0; plants stand on it and point up.

export const sparkle = (color: string): Drawing =>
  path('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', color);

export const heart = (color: string): Drawing =>
  path('M0 11C-17 0-13-12-5.5-11C-2.5-10.6-.8-8.5 0-6.500C.8-8.5 2.5-10.6 5.5-11C13-12 17 0 0 11Z', color);

export const leaf = (light: string, dark: string): Drawing => [
  path('M0 0C-15-12-14-34 0-50C14-34 15-12 0 0Z', light),
  path('M0 0V-50C14-34 15-12 0 0Z', dark),
];

export const sprig = (light: string, dark: string, pairs = 5): Drawing => [
  line(`M0 0V${-pairs * 24}`, dark, 2.5),
  repeat(pairs, (index) => at(0, -14 - index * 23, pair(at(0, 0, leaf(light, dark), 0.78 - index * 0.05, 52)))),
  at(0, -pairs * 23, leaf(light, dark), 0.6),
];

export const daisy = (petal = '#FFFFFF', shade = '#EBDDD3'): Drawing => [
  around(11, oval(0, -19, 5.5, 14, shade), 16),
  around(11, oval(0, -19, 5.2, 14, petal)),
  disc(0, 0, 10, ball('#FFD95E', '#E8961E')),
  around(7, disc(0, -5.5, 1, '#C97A12')),
];

export const blossom = (petal: string, centre = '#FFD66B'): Drawing => [
  around(5, oval(0, -7, 5.2, 6.5, petal)),
  disc(0, 0, 3.4, centre),
];

export const cloud = (fill: string): Drawing =>
  path('M-70 0C-84 0-82-22-62-21C-62-42-32-48-22-32C-14-62 34-60 36-28C48-38 66-30 64-17C82-18 82 0 70 0Z', fill);

export const fir = (light: string, dark: string): Drawing => [
  box(-2, -8, 4, 12, dark),
  path('M0-84L11-60L6-61L18-37L10-39L25-8Q0-2-25-8L-10-39L-18-37L-6-61L-11-60Z', light),
  path('M0-84L11-60L6-61L18-37L10-39L25-8Q12-5 0-5Z', dark),
];

export const swift = (color: string): Drawing => path('M-14-3Q-6-8 0 0Q6-9 15-5Q6-4 0 4Q-5-3-14-3Z', color);

export const starfield = (count: number, height: number): Drawing =>
  scatter(count, [8, 8, 584, height], (x, y, chance, index) =>
    index % 8 === 0
      ? at(x, y, sparkle('#FFE9B0'), 0.45 + chance * 0.5)
      : disc(x, y, 0.7 + chance * 1.2, '#FFFFFF', 0.35 + chance * 0.55),
  );

export const confetti = (count: number, height: number, colors: string[]): Drawing =>
  scatter(count, [10, 10, 580, height], (x, y, chance, index) => {
    const color = cycle(colors, index);
    const pieces = [box(-5, -2, 10, 4, color, 1), disc(0, 0, 3, color), line('M-8 0q4-6 8 0t8 0', color, 2.4)];
    return at(x, y, pieces[index % 3]!, 0.7 + chance * 0.5, chance * 360);
  });

/** Pennants on a cord that sags by `sag` between the card's edges. */
export const bunting = (y: number, sag: number, colors: string[], cord: string): Drawing => [
  repeat(11, (index) => {
    const along = (index + 0.5) / 11;
    const pennant = [
      path('M-20 0H20L0 42Z', cycle(colors, index)),
      path('M0 0H20L0 42Z', '#000000', 0.09),
      disc(0, 13, 3.5, '#FFFFFF', 0.75),
    ];
    return at(
      along * 600,
      y + 4 * sag * along * (1 - along),
      pennant,
      1,
      (Math.atan((sag * (4 - 8 * along)) / 600) * 180) / Math.PI,
    );
  }),
  line(`M0 ${y}Q300 ${y + 2 * sag} 600 ${y}`, cord, 2),
];

export const softShadow = (x: number, y: number, width: number, color: string): Drawing =>
  oval(x, y, width, width / 7, glow(color));

const soot = '#3A2530';

/** Closed, smiling eyes and rosy cheeks, for a head about 80 wide. */
export const happyFace: Drawing = pair([line('M10-3q5-7 11 0', soot, 2.6), oval(25, 9, 7, 4.5, '#FF7F7F', 0.5)]);

const smallMuzzle = (nose: string): Drawing => [
  path('M-4.5 5Q0 2.5 4.5 5Q3 10 0 10Q-3 10-4.5 5Z', nose),
  pair(line('M0 10q1 7 7 4', soot, 1.8)),
];

export const bearHead: Drawing = [
  pair([disc(29, -28, 14, '#A5673F'), disc(29, -27, 7.5, '#E8B48A')]),
  oval(0, 0, 42, 37, ball('#CB8E5C', '#9E6039')),
  oval(0, 13, 16, 13, '#F7DDBC'),
  happyFace,
  at(0, 2, smallMuzzle(soot), 1.1),
];

export const rabbitHead: Drawing = [
  [-12, 16].map((degrees) =>
    at(degrees, -22, [oval(0, -28, 11, 33, '#F4E6DC'), oval(0, -26, 5, 23, '#F7B3B5')], 1, degrees),
  ),
  oval(0, 0, 37, 32, ball('#FFFFFF', '#EBD8CC')),
  happyFace,
  smallMuzzle('#E8798A'),
];

export const foxHead: Drawing = [
  pair([path('M10-27L38-54Q45-30 36-8Z', '#D95F25'), path('M21-26L35-42Q38-29 34-18Z', soot)]),
  path('M-48 8Q-38-33 0-33Q38-33 48 8Q26 32 0 32Q-26 32-48 8Z', ball('#FA9646', '#DD6326')),
  pair(path('M48 8Q16-4 0 18V32Q26 32 48 8Z', '#FFF4E6')),
  at(0, -3, happyFace),
  at(0, 10, smallMuzzle(soot)),
];

/** It looks to the right, with its feet on 0,0. */
export const songbird = (back: string, breast: string): Drawing => [
  line('M-3-8V0M5-8V0', '#7A4A2B', 1.8),
  path('M-14-24L-42-36L-38-24L-14-14Z', back),
  path('M-21-24C-12-28-8-48 8-48C20-48 24-38 23-28C22-14 12-6 0-6C-10-6-19-13-21-24Z', back),
  path('M21-39C27-22 16-6 0-6Q-8-6-13-11C2-12 0-38 12-41Z', down(breast, breast, '#FFF3E0')),
  path('M-1-30C2-18-8-13-25-21Q-12-32-1-30Z', '#000000', 0.17),
  path('M21-39L31-36L22-32Z', '#F2A63B'),
  disc(14, -38, 2.2, soot),
];

export const butterfly = (upper: string, lower: string): Drawing => {
  const wing = [
    path('M0 2C14 0 22 16 12 20C5 22 1 12 0 2Z', lower),
    path('M0 1C2-18 26-26 25-10C24 0 10 4 0 1Z', upper),
    disc(16, -10, 3, '#FFFFFF', 0.8),
    line('M0-6q1-8 6-11', soot, 1),
  ];
  return [wing, mirrored(wing), oval(0, 3, 2, 10, soot)];
};

export const fairyLight = (x: number, y: number, radius: number): Drawing => [
  disc(x, y, radius * 5, glow('#FFD772'), 0.7),
  disc(x, y, radius, '#FFF6CF'),
];
