import type { AppModule } from '@/lib/parts/app-part';
import { useWaiting, WaitingTile } from './components/WaitingTile';
import { t } from './locales';

const entry = { icon: 'stats-chart-outline', tone: 'purple', title: () => t('surveys') } as const;

export const surveys: AppModule = {
  ...entry,
  id: 'surveys',
  description: () => t('description'),
  inMenu: true,
  useBadge: useWaiting,
  HomeTiles: WaitingTile,
  adminEntries: [{ ...entry, href: '/admin/surveys', description: () => t('adminDescription') }],
  hrefOfHit: ({ id }) => `/surveys/${id}`,
  describeImpact: ({ count }) => t('openSurveys', { count }),
  describeNotification: ({ params, recordId }) => ({
    title: t('newSurvey'),
    body: String(params.title),
    href: `/surveys/${recordId}`,
  }),
};
