import type { AppModule } from '@/lib/parts/app-part';
import { useWaiting, WaitingTile } from './components/WaitingTile';
import { t } from './locales';

const entry = { icon: 'calendar-outline', tone: 'cyan' } as const;
const notificationKinds = ['invited', 'changed', 'cancelled', 'accepted', 'declined', 'resource-removed'] as const;

export const planner: AppModule = {
  ...entry,
  id: 'planner',
  title: () => t('planner'),
  description: () => t('description'),
  inMenu: true,
  useBadge: useWaiting,
  HomeTiles: WaitingTile,
  adminEntries: [
    { ...entry, href: '/admin/resources', title: () => t('view.resources'), description: () => t('adminDescription') },
  ],
  hrefOfHit: ({ id }) => `/planner/${id}`,
  describeImpact: ({ count }) => t('futureBookings', { count }),
  describeNotification({ params, recordId, ...notification }) {
    const kind = notificationKinds.find((known) => known === notification.kind);
    const href = recordId ? `/planner/${recordId}` : '/planner';
    return kind && { title: t(`notice.${kind}`, { name: params.name }), body: String(params.title), href };
  },
};
