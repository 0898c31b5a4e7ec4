import type { Generated } from 'kysely';
import type { Invitee, Period, ResourceDraft } from '@contract/modules/planner/schemas';

declare module '@server/platform/database/tables' {
  interface Tables {
    resources: ResourceDraft & {
      id: Generated<string>;
      companyId: string;
      searchText: string;
      isRemoved: Generated<boolean>;
    };
    bookings: Period & {
      id: Generated<string>;
      companyId: string;
      organizerId: string;
      clientId: string | null;
      title: string;
      searchText: string;
    };
    bookingResources: Period & { companyId: string; bookingId: string; resourceId: string };
    bookingInvitees: { companyId: string; bookingId: string; userId: string; response: Generated<Invitee['response']> };
  }
}
