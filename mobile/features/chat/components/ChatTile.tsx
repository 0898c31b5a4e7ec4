import { router } from 'expo-router';
import { useStore } from 'zustand';
import { ActionTile } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { chatStoreOf, totalUnread } from '../logic/chat-store';

export const useUnreadTotal = (): number => useStore(chatStoreOf(useWorkspace()).state, totalUnread);

export function ChatTile() {
  const t = useT();
  const count = useUnreadTotal();
  return (
    <ActionTile
      icon="chatbubbles-outline"
      tone="accent"
      title={useModuleTitle('chat')}
      caption={count > 0 ? t('unreadMessages', { count }) : t('writeToColleagues')}
      badge={count}
      onPress={() => router.navigate('/chat')}
    />
  );
}
