/** A text's signature has a bit for each three letters in a row. Where one of a word's bits is off, the text lacks it. */
import { wordPatterns } from '@contract/rules/matcher';

const bitsOfIndex = 13;

function forEachBit(text: string, visit: (bit: number) => void): void {
  for (let end = 2; end < text.length; end++) {
    const letters = (text.charCodeAt(end - 2) << 20) ^ (text.charCodeAt(end - 1) << 10) ^ text.charCodeAt(end);
    visit(Math.imul(letters, 0x9e3779b1) >>> (32 - bitsOfIndex));
  }
}

/** Numbered as PostgreSQL's `get_bit` reads a `bytea`. */
export function signatureOf(foldedText: string): Uint8Array {
  const signature = new Uint8Array(2 ** bitsOfIndex / 8);
  forEachBit(foldedText, (bit) => (signature[bit >> 3]! |= 1 << (bit & 7)));
  return signature;
}

/** The bits that every text with a match has. An "e" that may be missing ends a run of letters. */
export function bitsNeededFor(query: string): number[] {
  const bits = new Set<number>();
  for (const run of wordPatterns(query).flatMap((pattern) => pattern.split('e?')))
    forEachBit(run.replace(/\\(.)/g, '$1'), (bit) => bits.add(bit));
  return [...bits];
}
