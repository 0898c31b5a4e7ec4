import { expect, test } from 'vitest';
import { piecesOf } from './text-pieces';

const hrefsIn = (text) => piecesOf(text).flatMap(({ href }) => href ?? []);

test.each([
  ['See (https://example.ch/a?b=1), then www.sbb.ch.', ['https://example.ch/a?b=1', 'https://www.sbb.ch']],
  ['Call 079 123 45 67 or +41 (0)44 123 45 67.', ['tel:0791234567', 'tel:+41441234567']],
  ['0791234567, 044/123.45.67', ['tel:0791234567', 'tel:0441234567']],
  ['Write to hr@example.ch', ['mailto:hr@example.ch']],
  ['https://example.ch/0791234567', ['https://example.ch/0791234567']],
  ['On 01.02.2027 08:30, z.B. room 012, CHF 1200.50, order 20270201123', []],
  ['javascript:alert(1) file:///etc/hosts', []],
])('finds what can be tapped in “%s”, and loses no letter', (text, hrefs) => {
  expect(hrefsIn(text)).toEqual(hrefs);
  expect(
    piecesOf(text)
      .map((piece) => piece.text)
      .join(''),
  ).toBe(text);
});

test('finds a mentioned name', () => {
  expect(piecesOf('Hi @Luca Rossi!', { luca: 'Luca Rossi' })[1]).toEqual({ text: '@Luca Rossi', mentionId: 'luca' });
});
