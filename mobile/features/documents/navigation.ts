import { router } from 'expo-router';
import type { Workspace } from '@/services/workspace/workspace';

/** While the module is off for an admin, its screens stay open to them under `/admin`. */
export function openScreen({ me }: Workspace, path: string, how: 'push' | 'dismissTo' = 'push'): void {
  router[how](`${me.getState().modules.includes('documents') ? '' : '/admin'}/documents${path}`);
}

export const pathOfHit = ({ id, place }: { id: string; place?: Record<string, string | number> }): string =>
  `/${id}${place?.page ? `?page=${place.page}&q=${encodeURIComponent(place.q ?? '')}` : ''}`;
