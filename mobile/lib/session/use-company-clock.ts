import { instantOf, wallClockOf } from '@contract/rules/wall-clock';
import { formatDate } from '../i18n/format';
import { useMe } from './use-workspace';

/** Dates and times as the company's clocks show them, wherever the phone is. */
export function useCompanyClock() {
  const { timeZone } = useMe().company;
  const read = (instant: string | number) => wallClockOf(instant, timeZone);
  return {
    read,
    today: () => read(Date.now()).date,
    at: (date: string, time = '00:00') => instantOf({ date, time }, timeZone),
    format: (instant: string) => `${formatDate(read(instant).date)}, ${read(instant).time}`,
  };
}
