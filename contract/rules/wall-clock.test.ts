import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, instantOf, wallClockOf } from './wall-clock';

test.each([
  ['2027-01-06', '00:00', '2027-01-05T23:00'],
  ['2027-07-06', '10:00', '2027-07-06T08:00'],
  ['2027-03-28', '01:59', '2027-03-28T00:59'],
  ['2027-03-28', '02:30', '2027-03-28T01:30'],
  ['2027-03-28', '03:00', '2027-03-28T01:00'],
  ['2027-10-31', '02:30', '2027-10-31T00:30'],
  ['2027-10-31', '03:00', '2027-10-31T02:00'],
])('%s %s in Zurich is %s UTC', (date, time, utc) => {
  expect(instantOf({ date, time }, 'Europe/Zurich')).toBe(`${utc}:00.000Z`);
});

test('whatever a wall clock shows leads back to the same reading', () => {
  const zones = fc.constantFrom('Europe/Zurich', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu');
  const times = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') });
  fc.assert(
    fc.property(zones, times, (zone, time) => {
      const wall = wallClockOf(time, zone);
      expect(wallClockOf(instantOf(wall, zone), zone)).toEqual(wall);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('days are added across the end of a month', () => {
  expect([addDays('2028-02-28', 2), addDays('2027-01-01', -1)]).toEqual(['2028-03-01', '2026-12-31']);
});
