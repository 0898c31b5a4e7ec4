import { limits } from '@contract/limits';
import { foldText } from '@contract/rules/matcher';
import { batchesOf } from '@server/platform/batches';

export const extractionLimits = {
  seconds: 45,
  memoryMegabytes: 512,
  /** More would not fit into that memory. */
  wordXmlMegabytes: 20,
  characters: 12_000_000,
  distinctWords: 200_000,
} as const;

export interface SearchableText {
  pages: { page: number; text: string; searchText: string }[];
  /** Every folded word once, separated by spaces, in pieces that the database stores in a few milliseconds. */
  slices: { words: string; firstPages: number[] }[];
}

const wordsPerSlice = 200;
const pageLength = 3_000;
const longestWord = 2 * limits.searchLength;

/** For text that has no pages of its own: pieces that end between two words where they can. */
export const splitIntoPages = (text: string): string[] =>
  text.match(new RegExp(`[^]{1,${pageLength}}\\S{0,${longestWord}}`, 'gu')) ?? [];

/** Text without spaces, such as Chinese, is cut into pieces that overlap by the length of the longest query. */
function piecesOf(word: string): string[] {
  if (word.length <= longestWord) return [word];
  const letters = [...word];
  return Array.from({ length: Math.ceil(letters.length / limits.searchLength) }, (_, index) =>
    letters.slice(index * limits.searchLength, index * limits.searchLength + longestWord).join(''),
  );
}

const cleaned = (text: string) =>
  text
    .replace(/\p{Cs}/gu, '')
    // A word that the layout broke at the end of a line.
    .replace(/(?<=\p{Ll})[-\u00ad]\n(?!(?:und|oder|bzw|and|or|et|ou)\b)(?=\p{Ll})/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export function toSearchableText(rawPages: string[]): SearchableText {
  const pages: SearchableText['pages'] = [];
  const firstPages = new Map<string, number>();
  let characters = 0;
  for (const [index, raw] of rawPages.entries()) {
    characters += raw.length;
    if (characters > extractionLimits.characters || firstPages.size > extractionLimits.distinctWords) break;
    const text = cleaned(raw);
    if (!text) continue;
    const searchText = foldText(text);
    pages.push({ page: index + 1, text, searchText });
    for (const word of searchText.match(/\S+/g) ?? [])
      for (const piece of piecesOf(word)) if (!firstPages.has(piece)) firstPages.set(piece, index + 1);
  }

  // In the order of their first use, so that a common word is found in the first slice.
  const slices = batchesOf([...firstPages.keys()], wordsPerSlice).map((words) => ({
    words: words.join(' '),
    firstPages: words.map((word) => firstPages.get(word)!),
  }));
  return { pages, slices };
}
