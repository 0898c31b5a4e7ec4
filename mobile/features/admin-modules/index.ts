import type { AppPart } from '@/lib/parts/app-part';
import { t } from './locales';

export const adminModules: AppPart = {
  id: null,
  adminEntries: [
    {
      href: '/admin/modules',
      icon: 'grid-outline',
      tone: 'purple',
      title: () => t('modules'),
      description: () => t('modulesDescription'),
    },
    {
      href: '/admin/appearance',
      icon: 'color-palette-outline',
      tone: 'pink',
      title: () => t('appearance'),
      description: () => t('appearanceDescription'),
    },
    {
      href: '/admin/history',
      icon: 'time-outline',
      tone: 'neutral',
      title: () => t('history'),
      description: () => t('historyDescription'),
    },
  ],
};
