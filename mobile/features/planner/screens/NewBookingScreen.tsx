import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { resourceSchema } from '@contract/modules/planner/schemas';
import { ScrollScreen } from '@/components/layout';
import { BookingForm } from '../components/BookingForm';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';
import { hourMs } from '../logic/calendar';

/** The link can name a `date`, a `time`, and a resource by its fields. */
export function NewBookingScreen() {
  const t = useT();
  const clock = usePlannerClock();
  const params = useLocalSearchParams();
  const resource = resourceSchema.safeParse(params).data;
  const [start] = useState(() => {
    const date = z.iso.date().catch(clock.today()).parse(params.date);
    const time = z.iso.time({ precision: -1 }).safeParse(params.time).data;
    const nextHour = Math.ceil(Date.now() / hourMs) * hourMs;
    return date === clock.today() && !time ? nextHour : Date.parse(clock.at(date, time ?? '09:00'));
  });
  return (
    <ScrollScreen title={t('newBooking')}>
      <BookingForm
        title=""
        start={new Date(start).toISOString()}
        end={new Date(start + hourMs).toISOString()}
        resources={resource ? [resource] : []}
        invitees={[]}
      />
    </ScrollScreen>
  );
}
