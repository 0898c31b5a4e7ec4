import { commonT } from '@/lib/i18n/locales';
import { signOut } from '@/lib/session/session';
import type { Workspace } from '@/services/workspace/workspace';
import { confirm } from './ui';

/** Signing out wipes the device, so it asks first, and warns when something is unsent. */
export async function confirmSignOut({ storage }: Workspace): Promise<void> {
  const count = await storage.countUnsent();
  const isSure = await confirm({
    icon: 'log-out-outline',
    title: commonT('signOutTitle'),
    message: count > 0 ? commonT('signOutUnsent', { count }) : commonT('signOutMessage'),
    confirmLabel: commonT('signOut'),
    danger: true,
  });
  if (isSure) await signOut();
}
