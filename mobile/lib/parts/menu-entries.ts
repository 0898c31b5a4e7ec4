import type { Me } from '@contract/core/accounts';
import { i18n } from '../i18n/define-texts';
import { commonT } from '../i18n/locales';
import type { IconName } from '../icon-name';
import { modulesFor, moduleTitle } from './registry';

export interface MenuEntry {
  href: string;
  icon: IconName;
  title: string;
  useBadge?(): number;
}

/** The drawer of a person with these modules and rights. */
export function menuEntriesFor({
  modules,
  moduleViews,
  user,
}: Pick<Me, 'modules' | 'moduleViews'> & { user: { isAdmin: boolean } }): MenuEntry[] {
  return [
    { href: '/', icon: 'home-outline', title: commonT('home') },
    ...modulesFor(modules)
      .filter((module) => module.inMenu)
      .map((module) => ({
        href: `/${module.id}`,
        icon: module.icon,
        title: moduleTitle(module, moduleViews, i18n.language),
        useBadge: module.useBadge,
      })),
    { href: '/settings', icon: 'settings-outline', title: commonT('settings') },
    ...(user.isAdmin ? [{ href: '/admin', icon: 'shield-checkmark-outline' as const, title: commonT('admin') }] : []),
  ];
}
