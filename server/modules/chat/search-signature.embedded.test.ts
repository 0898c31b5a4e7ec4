import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMatcher, foldText } from '@contract/rules/matcher';
import { bitsNeededFor, signatureOf } from './search-signature';

const passes = (text, query) => {
  const signature = signatureOf(foldText(text));
  return bitsNeededFor(query).every((bit) => signature[bit >> 3] & (1 << (bit & 7)));
};

test('a signature never hides a match', () => {
  const piece = fc.string({ unit: fc.constantFrom(...'aeuüÄßs e?\\.(😀'), maxLength: 14 });
  const spellings = [(text) => text, (text) => text.replaceAll('ü', 'ue'), (text) => text.replaceAll('ue', 'ü')];
  const property = fc.property(piece, piece, piece, fc.constantFrom(...spellings), (before, query, after, spell) => {
    const text = before + spell(query) + after;
    fc.pre(createMatcher(query)(foldText(text)));
    expect(passes(text, query)).toBe(true);
  });
  fc.assert(property, { seed: 2027, numRuns: 2_000 });
});

test('a signature rules out a compound whose parts are all there', () => {
  expect(passes('Küchenwagen Medikamentenschrank', 'Medikamentenwagen')).toBe(false);
});
