import { useLocalSearchParams } from 'expo-router';
import { bookingRoutes } from '@contract/modules/planner/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { BookingForm } from '../components/BookingForm';
import { useT } from '../locales';

export function EditBookingScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScrollScreen title={t('editBooking')}>
      <Loaded query={useRouteQuery(bookingRoutes.get, { params: { id } })}>
        {(booking) => <BookingForm {...booking} />}
      </Loaded>
    </ScrollScreen>
  );
}
