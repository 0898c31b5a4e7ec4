import { expect, test } from 'vitest';
import { isQuiet } from './quiet-hours';

const times = ['00:00', '05:59', '06:00', '12:00', '21:59', '22:00', '23:59'];
const quietOf = (hours) => times.filter((time) => isQuiet(hours, new Date(`2027-01-06T${time}`)));

test('quiet hours include their start and not their end, by day and across midnight', () => {
  expect(quietOf({ from: '22:00', until: '06:00' })).toEqual(['00:00', '05:59', '22:00', '23:59']);
  expect(quietOf({ from: '06:00', until: '22:00' })).toEqual(['06:00', '12:00', '21:59']);
  expect(quietOf({ from: '22:00', until: '00:00' })).toEqual(['22:00', '23:59']);
  expect(quietOf(null)).toEqual([]);
});
