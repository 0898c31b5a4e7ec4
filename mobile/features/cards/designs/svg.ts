// A small pen for SVG text. It keeps to what phones, browsers and print engines all draw: no filters, no CSS.

export const cardSize = { width: 600, height: 840 } as const;

export type Drawing = string | Drawing[];
type Attributes = Record<string, string | number>;

const flatten = (drawing: Drawing): string => (typeof drawing === 'string' ? drawing : drawing.map(flatten).join(''));
const rounded = (value: string | number) => (typeof value === 'number' ? Math.round(value * 100) / 100 : value);

export function element(name: string, attributes: Attributes, content: Drawing = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${rounded(value)}"`);
  return `<${name}${pairs.join('')}>${flatten(content)}</${name}>`;
}

export const path = (d: string, fill: string, opacity = 1): string => element('path', { d, fill, opacity });

export const line = (d: string, stroke: string, width: number, opacity = 1): string =>
  element('path', {
    d,
    stroke,
    opacity,
    fill: 'none',
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

export const dashes = (d: string, stroke: string, width: number, pattern: string): string =>
  element('g', { 'stroke-dasharray': pattern }, line(d, stroke, width));

export const oval = (cx: number, cy: number, rx: number, ry: number, fill: string, opacity = 1): string =>
  element('ellipse', { cx, cy, rx, ry, fill, opacity });

export const disc = (cx: number, cy: number, radius: number, fill: string, opacity = 1): string =>
  oval(cx, cy, radius, radius, fill, opacity);

export const box = (x: number, y: number, width: number, height: number, fill: string, rx = 0, opacity = 1): string =>
  element('rect', { x, y, width, height, fill, rx, opacity });

export const backdrop = (fill: string, height: number = cardSize.height): string =>
  box(0, 0, cardSize.width, height, fill);

/** Fills the card from an edge, drawn from left to right, down to its foot. */
export const ground = (edge: string, fill: string): string => path(`${edge}V${cardSize.height}H0Z`, fill);

/** Puts something that was drawn around 0,0 at a place. */
export const at = (x: number, y: number, drawing: Drawing, scale = 1, degrees = 0): string =>
  element(
    'g',
    { transform: `translate(${rounded(x)} ${rounded(y)}) rotate(${rounded(degrees)}) scale(${rounded(scale)})` },
    drawing,
  );

export const copies = (
  drawing: Drawing,
  ...places: [x: number, y: number, scale: number, degrees?: number][]
): Drawing => places.map(([x, y, scale, degrees]) => at(x, y, drawing, scale, degrees));

export const dots = (fill: string, ...places: [x: number, y: number, radius: number][]): Drawing =>
  places.map((place) => disc(...place, fill));

export const mirrored = (drawing: Drawing): string => element('g', { transform: 'scale(-1 1)' }, drawing);
export const pair = (drawing: Drawing): Drawing => [drawing, mirrored(drawing)];
export const faint = (opacity: number, drawing: Drawing): string => element('g', { opacity }, drawing);

export const repeat = (count: number, draw: (index: number) => Drawing): Drawing =>
  Array.from({ length: count }, (_, index) => draw(index));

export const around = (count: number, drawing: Drawing, offset = 0): Drawing =>
  repeat(count, (index) => at(0, 0, drawing, 1, offset + (index * 360) / count));

type Area = [x: number, y: number, width: number, height: number];

/** Spreads things evenly but without a pattern, and the same way every time. `chance` runs from 0 to 1. */
export const scatter = (
  count: number,
  [x, y, width, height]: Area,
  draw: (x: number, y: number, chance: number, index: number) => Drawing,
): Drawing =>
  repeat(count, (index) => {
    const step = index + count;
    const noise = (salt: number) => Math.abs(Math.sin(step * salt) * 1000) % 1;
    const across = (step * 0.75488 + noise(12.9) * 0.07) % 1;
    const down = (step * 0.56984 + noise(78.2) * 0.07) % 1;
    return draw(x + across * width, y + down * height, noise(37.7), index);
  });

export const cycle = (colors: readonly string[], index: number): string => colors[index % colors.length]!;

// A gradient's name spells out its colours, so that `toSvg` can define it and equal names never clash.
const gradientShapes = {
  down: ['linearGradient', { x1: 0, y1: 0, x2: 0, y2: 1 }],
  across: ['linearGradient', { x1: 0, y1: 0, x2: 1, y2: 0 }],
  ball: ['radialGradient', { cx: 0.36, cy: 0.3, r: 0.8 }],
  halo: ['radialGradient', { cx: 0.5, cy: 0.5, r: 0.5 }],
} as const;

const gradient =
  (shape: keyof typeof gradientShapes) =>
  (...colors: string[]): string =>
    `url(#${shape}${colors.join('').replace(/#/g, '_')})`;

export const down = gradient('down');
export const across = gradient('across');
export const ball = gradient('ball');
export const glow = (color: string): string => gradient('halo')(color, `${color}55`, `${color}00`);

function defineGradient(id: string): string {
  const [shape, ...colors] = id.split('_');
  const [name, geometry] = gradientShapes[shape as keyof typeof gradientShapes];
  const stops = colors.map((color, index) =>
    element('stop', {
      offset: index / (colors.length - 1),
      'stop-color': `#${color.slice(0, 6)}`,
      'stop-opacity': parseInt(color.slice(6) || 'ff', 16) / 255,
    }),
  );
  return element(name, { id, ...geometry }, stops);
}

export function toSvg(drawing: Drawing): string {
  const shapes = flatten(drawing);
  const gradients = new Set(Array.from(shapes.matchAll(/="url\(#(\w+)\)"/g), ([, id]) => id!));
  const { width, height } = cardSize;
  return element('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}`, width, height }, [
    element('defs', {}, [...gradients].map(defineGradient)),
    shapes,
  ]);
}
