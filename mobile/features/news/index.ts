import type { AppModule } from '@/lib/parts/app-part';
import { Feed } from './components/Feed';
import { t } from './locales';

export const news: AppModule = {
  id: 'news',
  icon: 'newspaper-outline',
  tone: 'indigo',
  title: () => t('news'),
  description: () => t('description'),
  inMenu: false,
  HomeFeed: Feed,
  adminEntries: [
    {
      href: '/admin/news',
      icon: 'newspaper-outline',
      tone: 'indigo',
      title: () => t('news'),
      description: () => t('adminDescription'),
    },
  ],
  hrefOfHit: ({ id }) => `/news/${id}`,
  describeNotification: ({ params, recordId }) => ({
    title: t('newPost'),
    body: String(params.title),
    href: `/news/${recordId}`,
  }),
};
