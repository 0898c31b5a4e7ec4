import type { Booking } from '@contract/modules/planner/schemas';
import { RowGroup, Section, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { formatWeekday, usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { overlaps } from '../logic/calendar';
import { BookingRow } from './BookingRow';

export function WeekView({ dates, bookings }: { dates: string[]; bookings: Booking[] }) {
  const t = useT();
  const common = useCommonT();
  const clock = usePlannerClock();
  return dates.map((date) => {
    const day = clock.days(date);
    const ofDay = bookings.filter((booking) => overlaps(booking, day));
    return (
      <Section key={date} title={formatWeekday(date) + (date === clock.today() ? ` · ${common('today')}` : '')}>
        {ofDay.length === 0 ? (
          <Text ink="secondary">{t('nothingPlanned')}</Text>
        ) : (
          <RowGroup>
            {ofDay.map((booking) => (
              <BookingRow key={booking.id} booking={booking} shownDate={date} />
            ))}
          </RowGroup>
        )}
      </Section>
    );
  });
}
