import { expect, test } from 'vitest';
import { hoursWithin, inLanes, weekOf } from './calendar';

test('a week runs from Monday to Sunday, across the end of a year', () => {
  for (const date of ['2026-12-28', '2027-01-03'])
    expect([weekOf(date)[0], weekOf(date)[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('a night shift is cut at midnight, also on the day that has 25 hours', () => {
  const longDay = { start: '2027-10-30T22:00:00.000Z', end: '2027-10-31T23:00:00.000Z' };
  expect(hoursWithin(longDay, { start: '2027-10-30T20:00:00.000Z', end: '2027-10-31T05:00:00.000Z' })).toEqual({
    from: 0,
    to: 7,
  });
  expect(hoursWithin(longDay, { start: '2027-10-31T21:00:00.000Z', end: '2027-11-01T05:00:00.000Z' })).toEqual({
    from: 23,
    to: 25,
  });
});

test('only blocks that overlap share the width', () => {
  const blocks = [
    [8, 12],
    [9, 10],
    [10, 11],
    [12, 13],
  ].map(([from, to]) => ({ from, to }));
  expect(inLanes(blocks).map(({ lane, lanes }) => `${lane + 1}/${lanes}`)).toEqual(['1/2', '2/2', '2/2', '1/1']);
});
