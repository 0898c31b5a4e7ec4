import { splitGraphemes } from 'unicode-segmenter/grapheme';

// SVG does not wrap text, so lines are broken here. The card brings its own font, whose widths are known.

/** Nunito SemiBold, in hundredths of the font size, rounded up. */
const lettersByWidth = {
  25: "!',.:;ij’‘",
  30: ' /I\\|',
  35: '()J[]flł',
  40: '`rt{}',
  45: '"-?“”„',
  50: '*_csz«»',
  55: 'aekvxy',
  60: '#$+0123456789<=>EFLZ^bdghnopqu~đø€',
  65: 'KPSTYß',
  70: 'BCRVX',
  75: '&AGNU…',
  80: 'DHOQ',
  85: 'w',
  90: 'Mm',
  95: '%@',
  115: 'W',
};
const widths = new Map(
  Object.entries(lettersByWidth).flatMap(([width, letters]) =>
    [...letters].map((letter) => [letter, Number(width) / 100] as const),
  ),
);

const emojiWidth = 1.28;
const emoji = /^[\u{1F000}-\u{1FAFF}\u2190-\u2BFF]|\uFE0F/u;
const accent = /[\u0300-\u036f\u200b-\u200f]/;
/** Lower-case Greek and Cyrillic, Hebrew and Arabic. */
const slimScript = /[\u03b1-\u03c9\u0430-\u045f\u0590-\u06ff]/;

/** Other scripts are drawn in the device's fonts, so they get a generous guess. */
function widthOfCharacter(character: string): number {
  if (emoji.test(character)) return emojiWidth;
  const parts = [...character.normalize('NFKD').replace(/[\u1160-\u11ff]/g, '')].filter((part) => !accent.test(part));
  return parts.reduce((sum, part) => sum + (widths.get(part) ?? (slimScript.test(part) ? 0.7 : 1.05)), 0);
}

interface Piece {
  text: string;
  /** In font sizes. */
  width: number;
}

const toPieces = (text: string): Piece[] =>
  Array.from(splitGraphemes(text), (text) => ({ text, width: widths.get(text) ?? widthOfCharacter(text) }));
const widthOf = (pieces: Piece[]) => pieces.reduce((sum, { width }) => sum + width, 0);
const textOf = (pieces: Piece[]) => pieces.map(({ text }) => text).join('');

export const measure = (text: string): number => widthOf(toPieces(text));

/** Breaks at spaces, and inside a word only when it is longer than a line. */
function wrap(paragraph: Piece[], maxWidth: number): string[] {
  const lines: string[] = [];
  let line: Piece[] = [];
  let lineWidth = 0;
  for (const piece of paragraph) {
    if (piece.text !== ' ' && line.length > 0 && lineWidth + piece.width > maxWidth) {
      const end = line.map(({ text }) => text).lastIndexOf(' ') + 1 || line.length;
      lines.push(textOf(line.slice(0, end)).trim());
      line = line.slice(end);
      lineWidth = widthOf(line);
    }
    line.push(piece);
    lineWidth += piece.width;
  }
  return [...lines, textOf(line).trim()];
}

/** As many lines as `wrap` makes, but of similar length, as centred text needs. */
function wrapEvenly(paragraph: Piece[], maxWidth: number): string[] {
  const lines = wrap(paragraph, maxWidth);
  const narrower = [0.6, 0.7, 0.8, 0.87, 0.94].map((share) => wrap(paragraph, maxWidth * share));
  const keepsWords = (candidate: string[]) => candidate.join(' ') === lines.join(' ');
  return narrower.find((candidate) => candidate.length === lines.length && keepsWords(candidate)) ?? lines;
}

export const lineHeight = 1.32;
const largestSize = 32;
const comfortableSize = 20;

/** The largest type at which all of the text fits. The writer's line breaks give way before it gets small. */
export function fitText(text: string, width: number, height: number): { size: number; lines: string[] } {
  const tidy = (paragraph: string) => toPieces(paragraph.replace(/\s+/g, ' ').trim());
  const asWritten = text.trim().split(/\n/).map(tidy);
  const candidates = [
    { paragraphs: asWritten, smallest: comfortableSize },
    { paragraphs: [tidy(text)], smallest: 1 },
  ];
  for (const { paragraphs, smallest } of candidates) {
    for (let size = largestSize; size >= smallest; size--) {
      const count = paragraphs.reduce((sum, paragraph) => sum + wrap(paragraph, width / size).length, 0);
      if (count * size * lineHeight <= height)
        return { size, lines: paragraphs.flatMap((paragraph) => wrapEvenly(paragraph, width / size)) };
    }
  }
  return { size: 1, lines: [text] };
}

/** One line, cut with an ellipsis if it is wider than `maxWidth` font sizes. */
export function shorten(text: string, maxWidth: number): string {
  const pieces = toPieces(text);
  if (widthOf(pieces) <= maxWidth) return text;
  while (widthOf(pieces) > maxWidth - 1) pieces.pop();
  return `${textOf(pieces).trim()}…`;
}
