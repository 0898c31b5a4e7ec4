import fc from 'fast-check';
import { expect, test } from 'vitest';
import { translateBySentence } from './by-sentence';

test('nothing is lost or added between the sentences', async () => {
  const piece = fc.oneof(
    fc.lorem({ mode: 'sentences' }),
    fc.lorem({ maxCount: 200 }),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('\n', '\r\n', '  ', '\t', ' 14.30 ', ' https://a.ch/b?c=1. ', '$&', '«Ja.» '),
  );
  const text = fc.array(piece).map((pieces) => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(
      text,
      async (source) => void expect(await translateBySentence(source, 'de', async (sentence) => sentence)).toBe(source),
    ),
    { seed: 1 },
  );
});

test('the model sees neither links nor more than it can finish', async () => {
  const seen = [];
  await translateBySentence(
    `Siehe www.firma.ch oder hr@firma.ch. ${'und weiter '.repeat(200)}`,
    'de',
    async (sentence) => (seen.push(sentence), sentence),
  );
  expect(seen.join()).not.toContain('firma');
  expect(Math.max(...seen.map((sentence) => sentence.length))).toBeLessThanOrEqual(302);
});

test('a number that the model changes is put back', async () => {
  expect(
    await translateBySentence('Gib 2.5 mg um 14:30.', 'de', async (sentence) =>
      sentence.toUpperCase().replace('2.5', '25'),
    ),
  ).toBe('GIB 2.5 MG UM 14:30.');
});
