import type { AppPart } from '@/lib/parts/app-part';
import { t } from './locales';

export const adminPeople: AppPart = {
  id: null,
  adminEntries: [
    {
      href: '/admin/users',
      icon: 'person-outline',
      tone: 'accent',
      title: () => t('people'),
      description: () => t('peopleDescription'),
    },
    {
      href: '/admin/groups',
      icon: 'people-outline',
      tone: 'cyan',
      title: () => t('field.groups'),
      description: () => t('groupsDescription'),
    },
    {
      href: '/admin/company',
      icon: 'business-outline',
      tone: 'gold',
      title: () => t('company'),
      description: () => t('companyDescription'),
    },
  ],
};
