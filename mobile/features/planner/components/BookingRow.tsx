import { router } from 'expo-router';
import type { Booking, Invitee } from '@contract/modules/planner/schemas';
import { ListRow, StatusChip } from '@/components/ui';
import { usePlannerClock } from '../hooks/use-planner-clock';
import { useT } from '../locales';

export const responseTones = { pending: 'gold', accepted: 'success', declined: 'neutral' } as const;

export function ResponseChip({ response }: Pick<Invitee, 'response'>) {
  return <StatusChip tone={responseTones[response]} label={useT()(`response.${response}`)} />;
}

export function useBookingLine({ resources, ...period }: Booking, shownDate?: string): string {
  return [usePlannerClock().formatPeriod(period, shownDate), ...resources.map(({ name }) => name)].join(' · ');
}

export function BookingRow({ booking, shownDate }: { booking: Booking; shownDate?: string }) {
  return (
    <ListRow
      title={booking.title}
      subtitle={useBookingLine(booking, shownDate)}
      onPress={() => router.push(`/planner/${booking.id}`)}
    >
      {booking.response && <ResponseChip response={booking.response} />}
    </ListRow>
  );
}
