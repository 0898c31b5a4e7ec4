import { useStore } from 'zustand';
import { notificationRoutes } from '@contract/core/notifications';
import { ListScreen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useT } from '../locales';
import { inboxOf } from '../logic/inbox';

export function NotificationsScreen() {
  const t = useT();
  const inbox = inboxOf(useWorkspace());
  const unread = useStore(inbox.state, (state) => state.unread);
  const list = useRouteList(notificationRoutes.list, {});
  // The device keeps only the unread ones, which stand in for the list while offline.
  const data = list.data ?? (list.error && unread.length > 0 ? unread : undefined);

  return (
    <ListScreen
      title={t('notifications')}
      actions={
        unread.some(({ module }) => module !== null) && (
          <IconButton
            kind="glass"
            icon="checkmark-done"
            label={t('markAllRead')}
            onPress={() => inbox.markRead().catch(showError)}
          />
        )
      }
      header={<PermissionNotice onlyToAsk />}
      list={{ ...list, data }}
      gap="sm"
      renderItem={(notification) => <NotificationRow notification={notification} />}
      empty={{ icon: 'notifications-outline', title: t('none'), caption: t('noneCaption') }}
    />
  );
}
