import { bookingRoutes } from '@contract/modules/planner/routes';
import { ListScreen } from '@/components/layout';
import { RowGroup } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { BookingRow } from '../components/BookingRow';
import { useT } from '../locales';

export function InvitationsScreen() {
  const t = useT();
  return (
    <ListScreen
      title={t('invitations')}
      list={useRouteList(bookingRoutes.invitations, {})}
      gap="sm"
      empty={{ icon: 'mail-outline', tone: 'cyan', title: t('noInvitations'), caption: t('noInvitationsHint') }}
      renderItem={(booking) => (
        <RowGroup>
          <BookingRow booking={booking} />
        </RowGroup>
      )}
    />
  );
}
