import type { AppModule } from '@/lib/parts/app-part';
import { useWaiting, WaitingTile } from './components/WaitingTile';
import { t } from './locales';

const entry = { icon: 'clipboard-outline', tone: 'success', title: () => t('forms') } as const;
const notificationKinds = ['submitted', 'approved', 'rejected', 'needs-approver'] as const;

export const forms: AppModule = {
  ...entry,
  id: 'forms',
  description: () => t('description'),
  inMenu: true,
  useBadge: useWaiting,
  HomeTiles: WaitingTile,
  adminEntries: [{ ...entry, href: '/admin/forms', description: () => t('adminDescription') }],
  hrefOfHit: ({ id, place }) => (place?.kind === 'template' ? `/forms/${id}` : `/forms/submissions/${id}`),
  describeImpact: ({ kind, count }) => t(kind === 'approvers' ? 'listedApprovers' : 'waitingRequests', { count }),
  describeNotification({ params, recordId, ...notification }) {
    const kind = notificationKinds.find((known) => known === notification.kind);
    const href = kind === 'needs-approver' ? `/admin/forms/${recordId}` : `/forms/submissions/${recordId}`;
    return kind && { title: t(`notice.${kind}`, { name: params.name }), body: String(params.title), href };
  },
};
