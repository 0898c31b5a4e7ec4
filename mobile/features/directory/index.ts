import { router } from 'expo-router';
import { moduleEvents } from '@contract/core/modules';
import type { AppModule } from '@/lib/parts/app-part';
import { t } from './locales';

export const directory: AppModule = {
  id: 'directory',
  icon: 'people-outline',
  tone: 'cyan',
  title: () => t('directory'),
  description: () => t('description'),
  inMenu: true,
  hrefOfHit: ({ id }) => `/directory/${id}`,
  personActions: [
    {
      icon: 'person-circle-outline',
      title: () => t('profile'),
      run: (_workspace, { id }) => router.push(`/directory/${id}`),
    },
  ],
  start: ({ connection, queries }) =>
    connection.on(moduleEvents.dataChanged, ({ topic }) => {
      if (topic === 'people') void queries.invalidateQueries({ queryKey: ['directory'] });
    }),
};
