import { expect, test } from 'vitest';
import { parseInput } from '@contract/kit/validation';
import { formatFrancs } from './numbers';
import { valuesSchemaOf } from './values';

const read = (type, value, required = true) =>
  parseInput(
    valuesSchemaOf([{ id: 'a', type, label: 'A', options: ['Yes', 'No'], required }]),
    value === undefined ? {} : { a: value },
  );

test.each([
  ['45.50', 4550],
  ['45,50', 4550],
  ['45.5', 4550],
  [45.5, 4550],
  ["1'250.–", 125000],
  ['1’250.-', 125000],
  ['1 250,--', 125000],
  ['CHF 19.99', 1999],
  ['Fr. 20.— ', 2000],
  ['20 chf', 2000],
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ['1.250,-', 125000],
  ['.05', 5],
  ['1.15', 115],
])('the amount %j is %i Rappen', (typed, rappen) => {
  expect(read('amount', typed)).toEqual({ a: { rappen } });
});

test.each([
  ['amount', '0', 'above 0'],
  ['amount', 0, 'above 0'],
  ['amount', '-5', 'above 0'],
  ['amount', '1.005', '2 decimals'],
  ['amount', '1,250', '2 decimals'],
  ['amount', '1e3', 'Enter an amount'],
  ['amount', '1.2.3', 'Enter an amount'],
  ['amount', '9'.repeat(20), 'At most'],
  ['number', '-', 'Enter a number'],
  ['date', '2027-02-30', 'not valid'],
  ['dateRange', { start: '2027-02-02', end: '2027-02-01' }, 'on or after'],
  ['dateRange', { start: '2027-02-02', end: '' }, 'both'],
  ['choice', 'Maybe', 'not valid'],
])('a %s of %j is refused', (type, value, cause) => {
  expect(() => read(type, value)).toThrow(cause);
});

test.each(['text', 'number', 'amount', 'date', 'dateRange', 'choice', 'photo'])(
  'an empty %s passes only when optional',
  (type) => {
    for (const blank of [undefined, null, ' ', [], { start: '', end: '' }]) {
      expect(read(type, blank, false)).toStrictEqual({});
      expect(() => read(type, blank)).toThrow('Required');
    }
  },
);

test('zero, a one-day range and large amounts', () => {
  const day = { start: '2027-02-02', end: '2027-02-02' };
  expect([read('number', '0').a, read('number', '-7,5').a, read('dateRange', day).a]).toEqual([0, -7.5, day]);
  expect([5, 123456789].map(formatFrancs)).toEqual(['CHF\u00a00.05', 'CHF\u00a01’234’567.89']);
});
