import type { Me } from '@contract/core/accounts';
import { menuEntriesFor } from '@/lib/parts/menu-entries';

export const hrefOfRoute = (routeName: string): string => `/${routeName.replace(/\/?index$/, '')}`;

export const isInMenu = (routeName: string, me: Me): boolean =>
  menuEntriesFor(me).some(({ href }) => href === hrefOfRoute(routeName));
