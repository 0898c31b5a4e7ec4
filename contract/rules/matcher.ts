/**
 * The one matcher behind every search, on the server and offline in the app. Every word must occur,
 * in any order and anywhere in a compound; case and accents are ignored, ß is ss, and ü is ue.
 */

const maxWords = 8;

/** The form in which text is stored for searching. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/œ/g, 'oe')
    .replace(/ς/g, 'σ')
    .replace(/[’‘]/g, "'");
}

/** The words of a query that count, each a query by itself. */
export const queryWords = (query: string): string[] =>
  [...new Set(query.split(/\s+/))].filter((word) => foldText(word).trim()).slice(0, maxWords);

/**
 * One regular expression for each word, valid in JavaScript and PostgreSQL, to run on folded text.
 * "ue" is made optional in the query and left alone in the text, so "erlaubnis" still finds "Bauerlaubnis".
 */
export function wordPatterns(query: string): string[] {
  const spelledOut = query.normalize('NFC').toLowerCase().replace(/[äöü]/g, '$&e');
  const words = new Set(foldText(spelledOut).split(/\s+/).filter(Boolean));
  return [...words]
    .slice(0, maxWords)
    .map((word) => word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/[aou]e/g, '$&?'));
}

/** A test for text that `foldText` has folded. An empty query matches everything. */
export function createMatcher(query: string): (folded: string) => boolean {
  const expressions = wordPatterns(query).map((pattern) => new RegExp(pattern));
  return (folded) => expressions.every((expression) => expression.test(folded));
}

export interface TextRange {
  start: number;
  end: number;
}

/** Leads from a position in the folded text back to its letter. Ask for positions in rising order. */
function createOriginFinder(text: string): (position: number) => number {
  let origin = 0;
  let foldedLength = 0;
  return (position) => {
    while (origin < text.length) {
      const code = text.codePointAt(origin)!;
      const width = code < 0x80 ? 1 : foldText(String.fromCodePoint(code)).length;
      if (foldedLength + width > position) break;
      foldedLength += width;
      origin += code > 0xffff ? 2 : 1;
    }
    return origin;
  };
}

/** Where the query's words stand in the original text, in order and without overlap. */
export function matchRanges(text: string, query: string, most = Infinity): TextRange[] {
  const patterns = wordPatterns(query).sort((a, b) => b.length - a.length);
  if (patterns.length === 0) return [];
  const originOf = createOriginFinder(text);
  return [...foldText(text).matchAll(new RegExp(patterns.join('|'), 'g'))].slice(0, most).map((match) => ({
    start: originOf(match.index),
    end: originOf(match.index + match[0].length),
  }));
}

const snippetLead = 40;
const snippetLength = 160;

/** One line of the text around its first match. */
export function snippetOf(text: string, query: string): string {
  const line = text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
  const matchStart = matchRanges(line, query, 1)[0]?.start ?? 0;
  const wordStart = line.lastIndexOf(' ', Math.max(0, matchStart - snippetLead)) + 1;
  const start = matchStart - wordStart > 2 * snippetLead ? matchStart : wordStart;
  const excerpt = [...line.slice(start, start + 2 * snippetLength)].slice(0, snippetLength).join('');
  return `${start > 0 ? '…' : ''}${excerpt}${start + excerpt.length < line.length ? '…' : ''}`;
}
