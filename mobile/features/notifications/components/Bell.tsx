import { router } from 'expo-router';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { inboxOf } from '../logic/inbox';

export function Bell() {
  const t = useT();
  const count = useStore(inboxOf(useWorkspace()).state, ({ unread }) => unread.length);
  return (
    <IconButton
      kind="glass"
      icon="notifications-outline"
      label={t('notifications')}
      badge={count}
      onPress={() => router.push('/notifications')}
    />
  );
}
