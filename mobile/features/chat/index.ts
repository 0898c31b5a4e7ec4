import { useStore } from 'zustand';
import type { AppModule } from '@/lib/parts/app-part';
import { useWorkspace } from '@/lib/session/use-workspace';
import { t } from './locales';
import { chatLogic } from './logic/chat-logic';
import { chatStoreOf, totalUnread } from './logic/chat-store';

export const chat: AppModule = {
  ...chatLogic,
  icon: 'chatbubbles-outline',
  tone: 'accent',
  title: () => t('chats'),
  description: () => t('description'),
  inMenu: true,
  useBadge: () => useStore(chatStoreOf(useWorkspace()).state, totalUnread),
};
