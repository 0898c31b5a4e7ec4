import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { dismissOverlays } from '@/lib/overlays';
import { moduleById } from '@/lib/parts/registry';
import { useWorkspace } from '@/lib/session/use-workspace';
import { hideToast, showToast } from '@/lib/toast';
import type { PushNotification } from '@/services/push/push';
import type { Workspace } from '@/services/workspace/workspace';
import { inboxOf } from './logic/inbox';
import type { ShowBanner } from './logic/presenter';

/** A tap can start the app, so it waits here until there is a screen to leave from. */
export const useTapped = create<{ tapped?: PushNotification }>(() => ({}));

export function openNotification(
  workspace: Workspace,
  { href, module, subject }: Pick<PushNotification, 'href' | 'module' | 'subject'>,
): void {
  // Offline it just stays unread. A notice about the account is confirmed on its own strip.
  if ('storedId' in subject && module !== null)
    inboxOf(workspace)
      .markRead([subject.storedId])
      .catch(() => undefined);
  router.navigate(href);
}

export function useFollowTaps(): void {
  const workspace = useWorkspace();
  const hasTap = useTapped(({ tapped }) => tapped !== undefined);
  useEffect(() => {
    // Every screen in the stack gets here, and the first takes it.
    const { tapped } = useTapped.getState();
    if (!tapped) return;
    useTapped.setState({ tapped: undefined });
    dismissOverlays();
    openNotification(workspace, tapped);
  }, [hasTap, workspace]);
}

export const showBanner: ShowBanner = (notification) => {
  const { title, body, module } = notification;
  const id = showToast({
    ...(body ? { title, text: body } : { text: title }),
    icon: moduleById(module)?.icon,
    onPress: () => useTapped.setState({ tapped: notification }),
  });
  return () => hideToast(id);
};
