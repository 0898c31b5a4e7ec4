import dayjs from 'dayjs';
import type { Period } from '@contract/modules/planner/schemas';
import { addDays } from '@contract/rules/wall-clock';
import { useCompanyClock } from '@/lib/session/use-company-clock';

export const formatWeekday = (date: string): string => dayjs(date).format('ddd, ll');

export function usePlannerClock() {
  const clock = useCompanyClock();
  return {
    ...clock,
    days: (first: string, last = first): Period => ({ start: clock.at(first), end: clock.at(addDays(last, 1)) }),

    /** Such as `10:00–11:00`. A date stands before a time when it is not the `shownDate` or the start's. */
    formatPeriod(period: Period, shownDate?: string): string {
      const [start, end] = [clock.read(period.start), clock.read(period.end)];
      if (start.date !== end.date) return `${clock.format(period.start)} – ${clock.format(period.end)}`;
      return `${start.date === shownDate ? '' : `${formatWeekday(start.date)}, `}${start.time}–${end.time}`;
    },
  };
}
