import type { Artwork, BuiltInDesignId } from '@contract/modules/cards/designs';
import { fitText, lineHeight, measure, shorten } from './lines';
import type { Scene } from './scene';
import { scenes } from './scenes';
import { box, cardSize, element, toSvg, type Drawing } from './svg';

// The one definition of a card: a picture, and words laid out on it. Screens, the image and the print all draw this.

export interface Look {
  design: string;
  artwork: Artwork | null;
}

/** Already in the reader's language. */
export interface Words {
  headline: string;
  message: string;
  /** Who it is for and from. */
  byline: string;
  value: string | null;
}

export const cardFonts = { headline: 'CardHeadline', text: 'CardText' } as const;

/** One centred line. */
export interface Lettering {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  fontFamily: string;
  fill: string;
}

const builtInArea = { x: 24, y: 440, width: 552, height: 388 };
const padding = 18;

const inks = {
  dark: { headlineInk: '#2B2238', ink: '#2B2238', accent: '#5B5488', panel: '#FFFFFF' },
  light: { headlineInk: '#FFFFFF', ink: '#FFFFFF', accent: '#5B5488', panel: '#14101F' },
};

/** A design from a later release than this app's is drawn as the first one. */
export const knownDesign = (design: string): BuiltInDesignId =>
  design in scenes ? (design as BuiltInDesignId) : 'bouquet';

const sceneOf = (design: string): Scene => scenes[knownDesign(design)];

export const colorsOf = ({ design, artwork }: Look): Omit<Scene, 'draw'> =>
  artwork ? inks[artwork.ink] : sceneOf(design);

function areaOf({ artwork }: Look): typeof builtInArea {
  if (!artwork) return builtInArea;
  const { x, y, width, height } = artwork.textArea;
  return {
    x: x * cardSize.width,
    y: y * cardSize.height,
    width: width * cardSize.width,
    height: height * cardSize.height,
  };
}

/** What lies under the words. On a company's picture, that is a veil that keeps them readable on anything. */
function drawPicture(look: Look): Drawing {
  if (!look.artwork) return sceneOf(look.design).draw();
  const { x, y, width, height } = areaOf(look);
  return box(x, y, width, height, inks[look.artwork.ink].panel, 22, 0.8);
}

export const pictureSvg = (look: Look): string => toSvg(drawPicture(look));

/** The headline's font runs this much wider than the one that `measure` knows. */
const headlineStretch = 1.04;

export function layOutWords(look: Look, { headline, message, byline, value }: Words): Lettering[] {
  const area = areaOf(look);
  const { ink, headlineInk } = colorsOf(look);
  const width = area.width - 2 * padding;
  const centred = (text: string, y: number, fontSize: number, fill: string, fontFamily: string = cardFonts.text) => ({
    text,
    x: area.x + area.width / 2,
    y,
    fontSize,
    fontFamily,
    fill,
  });

  const headlineSize = Math.min(area.height / 7, 56, width / (measure(headline) * headlineStretch));
  const bylineSize = Math.max(15, Math.min(20, width / measure(byline)));
  const bylineY = area.y + area.height - padding - (value ? 24 : 2);
  const top = area.y + padding + headlineSize * 1.2;
  const room = bylineY - bylineSize - 12 - top;
  const { size, lines } = fitText(message, width, room);
  const step = size * lineHeight;
  // A short message pulls the headline down with it, so that the two read as one.
  const slack = room - lines.length * step;
  const firstLine = top + slack * 0.42 + size;

  return [
    centred(
      headline,
      area.y + padding + headlineSize * 0.8 + slack * 0.26,
      headlineSize,
      headlineInk,
      cardFonts.headline,
    ),
    ...lines.map((line, index) => centred(line, firstLine + index * step, size, ink)),
    centred(shorten(byline, width / bylineSize + 0.01), bylineY, bylineSize, headlineInk),
    ...(value ? [centred(`• ${value} •`, bylineY + 24, Math.min(16, width / measure(`• ${value} •`)), ink)] : []),
  ];
}

/** Keeps people's text from being read as markup. XML allows no control characters. */
export const escapeMarkup = (text: string): string =>
  text.replace(/[^\t\n -\ufffd\u{10000}-\u{10ffff}]/gu, '').replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** What a card needs from outside, as data addresses, so that the file stands alone. */
export interface Embedded {
  fonts: Record<string, string>;
  /** The company's picture, for a design that has one. */
  image?: string;
}

export const fontFaces = (fonts: Embedded['fonts']): string =>
  Object.entries(fonts)
    .map(([family, uri]) => `@font-face{font-family:${family};src:url(${uri})}`)
    .join('');

/** The whole card as one SVG document. */
export function cardSvg(look: Look, words: Words, { fonts, image }: Embedded): string {
  return toSvg([
    element('style', {}, fontFaces(fonts)),
    image ? element('image', { href: image, ...cardSize, preserveAspectRatio: 'xMidYMid slice' }) : '',
    drawPicture(look),
    layOutWords(look, words).map(({ text, fontSize, fontFamily, ...place }) =>
      element(
        'text',
        { ...place, 'font-size': fontSize, 'font-family': `${fontFamily}, sans-serif`, 'text-anchor': 'middle' },
        escapeMarkup(text),
      ),
    ),
  ]);
}
