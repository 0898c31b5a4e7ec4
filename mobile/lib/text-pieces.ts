import { find } from 'linkifyjs';

export interface TextPiece {
  text: string;
  href?: string;
  mentionId?: string;
}

type Found = Omit<TextPiece, 'text'> & { start: number; end: number };

const safeSchemes = /^(https?|mailto):/i;

/** With a country code or a trunk zero. Dots and dashes count only after a prefix, which keeps dates out. */
const phoneNumber = /(^|[^\w+.,/-])((?:\+\d{1,3}(?: ?\(0\))?|0\d{2})(?:[ ./-]?\d){7,12})(?![\w:]|[.,]\d)/g;

/** Far quicker than linkify, which first builds its tables. Dates and times do not pass. */
const mayHoldLink = /\.\p{L}{2}|:\/\/|mailto:/iu;

const linksIn = (text: string): Found[] =>
  mayHoldLink.test(text) ? find(text, { defaultProtocol: 'https' }).filter(({ href }) => safeSchemes.test(href)) : [];

const phonesIn = (text: string): Found[] =>
  [...text.matchAll(phoneNumber)].map(({ index, 0: whole, 2: number = '' }) => ({
    start: index + whole.length - number.length,
    end: index + whole.length,
    href: `tel:${number.replace(/\(0\)|[^\d+]/g, '')}`,
  }));

function mentionsIn(text: string, names: Record<string, string>): Found[] {
  const found: Found[] = [];
  for (const [mentionId, name] of Object.entries(names))
    for (let start = text.indexOf(`@${name}`); start >= 0; start = text.indexOf(`@${name}`, start + 1))
      found.push({ start, end: start + name.length + 1, mentionId });
  return found;
}

/** Cuts a text into plain runs, links, phone numbers and mentions. `names` are by user id. */
export function piecesOf(text: string, names: Record<string, string> = {}): TextPiece[] {
  const found = [...mentionsIn(text, names), ...linksIn(text), ...phonesIn(text)];
  const pieces: TextPiece[] = [];
  let position = 0;
  for (const { start, end, href, mentionId } of found.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (start < position) continue;
    pieces.push({ text: text.slice(position, start) }, { text: text.slice(start, end), href, mentionId });
    position = end;
  }
  return [...pieces, { text: text.slice(position) }].filter((piece) => piece.text !== '');
}
