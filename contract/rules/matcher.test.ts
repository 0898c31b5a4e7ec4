import { expect, test } from 'vitest';
import { createMatcher, foldText, matchRanges, snippetOf } from './matcher';

const finds = (query, text) => createMatcher(query)(foldText(text));

test.each([
  ['antrag', 'Ferienantrag'],
  ['MUELLER', 'Müller'],
  ['müller', 'Mueller'],
  ['muller', 'Mu\u0308ller'],
  ['strasse', 'Bahnhofstraße'],
  ['joao', 'João'],
  ['erlaubnis', 'Bauerlaubnis'],
  ['steuererklaerung', 'Steuererklärung'],
  ['plan dienst', 'Dienstplan'],
  ['(c++)', 'Kurs (C++)'],
])('"%s" finds "%s"', (query, text) => expect(finds(query, text)).toBe(true));

test.each([
  ['plan ferien', 'Dienstplan'],
  ['a.c', 'abc'],
  ['%', 'abc'],
])('"%s" does not find "%s"', (query, text) => expect(finds(query, text)).toBe(false));

test('ranges point into the original text', () => {
  const text = '🙂 Große Tür';
  expect(matchRanges(text, 'tuer grosse').map(({ start, end }) => text.slice(start, end))).toEqual(['Große', 'Tür']);
});

test('ranges hold the marks and soft hyphens of their letters', () => {
  const text = 'ﬁx Tu\u0308r… Cafe\u0301 Dienst\u00adplan';
  expect(matchRanges(text, 'cafe dienstplan tür').map(({ start, end }) => text.slice(start, end))).toEqual([
    'Tu\u0308r',
    'Cafe\u0301',
    'Dienst\u00adplan',
  ]);
});

test('a snippet surrounds the first match', () => {
  const snippet = snippetOf(`${'vorher '.repeat(100)}Notausgang ${'nachher '.repeat(100)}`, 'ausgang');
  expect(snippet).toMatch(/^…vorher .*Notausgang nachher.*…$/);
  expect(snippet.length).toBeLessThan(170);
});
