/**
 * A text's signature has a bit for each run of three letters in it, and of six, which tells compounds of the same parts
 * apart. Where one of a word's bits is off, the text lacks that word.
 */
import { wordPatterns } from '@contract/rules/matcher';

const bitsOfIndex = 12;

const scatter = (value: number) => Math.imul(value, 0x9e3779b1);
const threeLetters = (text: string, start: number) =>
  (text.charCodeAt(start) << 20) ^ (text.charCodeAt(start + 1) << 10) ^ text.charCodeAt(start + 2);

function forEachBit(text: string, visit: (bit: number) => void): void {
  for (let start = 0; start + 3 <= text.length; start++) {
    const hash = scatter(threeLetters(text, start));
    visit(hash >>> (32 - bitsOfIndex));
    if (start >= 3) visit(scatter(hash ^ threeLetters(text, start - 3)) >>> (32 - bitsOfIndex));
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
